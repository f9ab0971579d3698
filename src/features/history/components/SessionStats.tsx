import type { ReactElement } from 'react';

import type { WeightUnit } from '../../../api/generated';
import { StatRow } from '../../../components/StatRow';
import { formatSessionDuration } from '../../../domain/duration';
import { formatCount } from '../../../domain/numbers';
import type { SessionTotals } from '../../../domain/totals';
import { formatVolume } from '../../../domain/weight';

interface SessionStatsProps {
  totals: SessionTotals;
  unit: WeightUnit;
  variant?: 'card' | 'inline';
}

/** Time, volume and sets. The volume is omitted if no weight was lifted. */
export function SessionStats({ totals, unit, variant }: SessionStatsProps): ReactElement {
  const { durationSec, volumeKg, setCount } = totals;
  const stats = [
    { label: 'Time', value: formatSessionDuration(durationSec) },
    ...(volumeKg > 0 ? [{ label: 'Volume', value: formatVolume(volumeKg, unit) }] : []),
    { label: setCount === 1 ? 'Set' : 'Sets', value: formatCount(setCount) },
  ];
  return <StatRow stats={stats} variant={variant} />;
}
