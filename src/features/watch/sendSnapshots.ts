import { createAction } from '@reduxjs/toolkit';

import type { WatchService } from '../../services/watch';
import { addStateListener } from '../../store/listeners';
import type { AppThunk, BackgroundTask } from '../../store/types';
import { startRetryingTask } from '../../sync/retryingTask';
import { PROTOCOL_VERSION, type Snapshot } from './protocol';
import { createSnapshotUser, selectSnapshotSource } from './snapshotContent';

export const snapshotRequested = createAction('watch/snapshotRequested');

/** Returns a function that sends snapshots with increasing revisions. */
export function createSnapshotSender(
  watch: WatchService,
  senderId: string,
): (content: Pick<Snapshot, 'user' | 'deletedUserId'>) => Promise<void> {
  let revision = 0;
  return (content) => {
    revision += 1;
    const snapshot: Snapshot = { version: PROTOCOL_VERSION, senderId, revision, ...content };
    return watch.sendSnapshot(JSON.stringify(snapshot));
  };
}

/** Sends a snapshot at once, whenever its content changes, and on `snapshotRequested`. */
export function startSnapshotSender(watch: WatchService): BackgroundTask {
  return (dispatch, getState, { services }) => {
    const sendSnapshot = createSnapshotSender(watch, services.generateId());

    function sendCurrentSnapshot(): AppThunk {
      return async () => {
        const source = selectSnapshotSource(getState());
        if (source === null) return;

        const user = createSnapshotUser(source, services.getCurrentTime());
        await sendSnapshot({ user, deletedUserId: null });
      };
    }

    const stopTask = dispatch(startRetryingTask(sendCurrentSnapshot, snapshotRequested.match));
    const removeListener = dispatch(
      addStateListener(selectSnapshotSource, () => void dispatch(snapshotRequested())),
    );
    return () => {
      removeListener();
      stopTask();
    };
  };
}
