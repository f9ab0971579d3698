import type { ReactElement } from 'react';

import { EmptyState } from '../../../components/EmptyState';

export function MissingExerciseState(): ReactElement {
  return (
    <EmptyState
      illustration="search"
      title="Exercise not found"
      message="It was deleted, or it hasn’t downloaded to this phone yet."
    />
  );
}
