import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  /** The cause, in the user's words. */
  message: string;
  illustration?: 'error' | 'offline';
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  illustration = 'error',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
