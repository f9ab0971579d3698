import type { ReactElement } from 'react';

import { NetworkError } from '../api/ApiError';
import { getErrorMessage } from '../api/errorMessages';
import { ErrorState } from './ErrorState';

interface RequestErrorStateProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** An ErrorState whose message and illustration are derived from `error`. */
export function RequestErrorState({ title, error, onRetry }: RequestErrorStateProps): ReactElement {
  return (
    <ErrorState
      title={title}
      message={getErrorMessage(error)}
      illustration={error instanceof NetworkError ? 'offline' : 'error'}
      onRetry={onRetry}
    />
  );
}
