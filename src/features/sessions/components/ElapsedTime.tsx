import type { ReactElement } from 'react';

import { AppText } from '../../../components/AppText';
import { formatDuration } from '../../../domain/duration';
import type { TextVariant } from '../../../theme';
import { useElapsedSeconds } from '../hooks/useElapsedSeconds';

interface ElapsedTimeProps {
  startedAt: string;
  variant: TextVariant;
}

export function ElapsedTime({ startedAt, variant }: ElapsedTimeProps): ReactElement {
  const elapsedSec = useElapsedSeconds(startedAt);
  return (
    <AppText role="timer" variant={variant} isTabular numberOfLines={1}>
      {formatDuration(elapsedSec)}
    </AppText>
  );
}
