import type { ReactElement } from 'react';

import { IconLabel } from '../../../components/IconLabel';
import { formatSuperset } from '../../../domain/supersets';

interface SupersetLabelProps {
  /** A group number from `normalizeSupersets`. */
  supersetGroup: number | null;
}

export function SupersetLabel({ supersetGroup }: SupersetLabelProps): ReactElement | null {
  if (supersetGroup === null) {
    return null;
  }
  return <IconLabel icon="link" tone="accent" label={formatSuperset(supersetGroup)} />;
}
