import type { ReactElement } from 'react';

import { UnavailableState } from '../../../components/UnavailableState';

export function MissingExerciseState(): ReactElement {
  return (
    <UnavailableState
      illustration="search"
      title="Exercise not found"
      message="It was deleted, or it hasn’t downloaded to this phone yet."
    />
  );
}
