import type { UnknownAction } from '@reduxjs/toolkit';

import { ApiError, NetworkError } from '../api/ApiError';
import { CorruptValueError, StorageError } from '../services/scopedStorage';
import { addActionListener } from '../store/listeners';
import type { AppThunk, BackgroundTask } from '../store/types';

const INITIAL_BACKOFF_MS = 2_000;
const MAX_BACKOFF_MS = 120_000;

/**
 * Runs an operation at once and after each action that satisfies `isTrigger`, one run at a time.
 * A failed run is repeated with backoff, unless it read a corrupt value.
 */
export function startRetryingTask(
  createOperation: () => AppThunk,
  isTrigger: (action: UnknownAction) => boolean,
): BackgroundTask {
  return (dispatch) => {
    const task = new RetryingTask(() => dispatch(createOperation()));
    const removeListener = dispatch(addActionListener(isTrigger, () => task.requestRun()));
    task.requestRun();

    return () => {
      removeListener();
      task.stop();
    };
  };
}

class RetryingTask {
  private readonly operation: () => Promise<void>;
  private state: 'idle' | 'running' | 'rate_limited' | 'stopped' = 'idle';
  private isRunRequested = false;
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(operation: () => Promise<void>) {
    this.operation = operation;
  }

  /** Starts a run now, or after the current run or the server's Retry-After delay. */
  requestRun(): void {
    this.isRunRequested = true;
    if (this.state === 'idle') {
      void this.runOperation();
    }
  }

  stop(): void {
    this.state = 'stopped';
    clearTimeout(this.retryTimer);
  }

  private async runOperation(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.state = 'running';
    this.isRunRequested = false;
    try {
      await this.operation();
      this.failureCount = 0;
    } catch (error) {
      this.scheduleRetry(error);
    }
    this.finishRun();
  }

  private finishRun(): void {
    if (this.state !== 'running') {
      return;
    }
    this.state = 'idle';
    if (this.isRunRequested) {
      this.requestRun();
    }
  }

  private scheduleRetry(error: unknown): void {
    if (this.state === 'stopped' || error instanceof CorruptValueError) {
      return;
    }
    if (!isExpectedFailure(error)) {
      console.error('A background task failed unexpectedly', error);
    }

    const retryAfterMs = error instanceof ApiError ? error.retryAfterMs : 0;
    if (retryAfterMs > 0) {
      this.state = 'rate_limited';
    }
    const backoffMs = Math.min(INITIAL_BACKOFF_MS * 2 ** this.failureCount, MAX_BACKOFF_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.runOperation(), retryAfterMs || backoffMs);
  }
}

function isExpectedFailure(error: unknown): boolean {
  return (
    error instanceof ApiError || error instanceof NetworkError || error instanceof StorageError
  );
}
