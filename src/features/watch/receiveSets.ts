import { createAction, isAnyOf } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { WatchService } from '../../services/watch';
import type { AppThunk, BackgroundTask, RootState } from '../../store/types';
import { startRetryingTask } from '../../sync/retryingTask';
import { pullProgressStored } from '../../sync/syncSlice';
import { selectUserId } from '../account/accountSlice';
import { setBatchSchema, watchSetSchema, type Acknowledgement, type SetBatch } from './protocol';
import { snapshotRequested } from './sendSnapshots';
import { storeWatchSet, type SetOutcome } from './storeWatchSet';
import { editedSessionChanged, selectAcknowledgements } from './watchSlice';
import { updateWatchState } from './watchStorage';

/** Each paired watch and each installation of the watch app has its own queue. */
const MAX_QUEUE_COUNT = 5;

const messageReceived = createAction('watch/messageReceived');

/** Stores the sets that the watch sends, and answers each message with a snapshot. */
export function startSetReceiver(watch: WatchService): BackgroundTask {
  return (dispatch) => {
    // The watch repeats an unacknowledged message, and a Set holds it once.
    const pendingMessages = new Set<string>();

    function processPendingMessages(): AppThunk {
      return async () => {
        for (const json of [...pendingMessages]) {
          if ((await dispatch(processMessage(json))) === 'processed') pendingMessages.delete(json);
          dispatch(snapshotRequested());
        }
      };
    }

    const stopTask = dispatch(
      startRetryingTask(
        processPendingMessages,
        isAnyOf(messageReceived, pullProgressStored, editedSessionChanged),
      ),
    );
    const removeListener = watch.onMessage((json) => {
      pendingMessages.add(json);
      dispatch(messageReceived());
    });
    return () => {
      removeListener();
      stopTask();
    };
  };
}

function processMessage(json: string): AppThunk<Promise<'processed' | 'deferred'>> {
  return async (dispatch, getState) => {
    const batch = v.safeParse(setBatchSchema, json);
    if (!batch.success) {
      console.warn(`Ignored an invalid watch message: ${v.summarize(batch.issues)}`);
      return 'processed';
    }
    const { queueId, userId, sets } = batch.output;
    // Another user's sets stay on the watch until that user signs in.
    if (userId !== selectUserId(getState())) return 'processed';

    for (const set of sets) {
      const { sequenceNumber } = set;
      const previous = selectAcknowledgement(getState(), queueId);
      if (sequenceNumber <= previous.sequenceNumber) continue;

      const outcome = await dispatch(processSet(set));
      if (outcome === 'deferred') return 'deferred';
      const lastRejectedSequenceNumber =
        outcome === 'rejected' ? sequenceNumber : previous.lastRejectedSequenceNumber;
      await dispatch(storeAcknowledgement({ queueId, sequenceNumber, lastRejectedSequenceNumber }));
    }
    return 'processed';
  };
}

function processSet(set: SetBatch['sets'][number]): AppThunk<Promise<SetOutcome>> {
  return async (dispatch) => {
    const watchSet = v.safeParse(watchSetSchema, set);
    if (watchSet.success) return dispatch(storeWatchSet(watchSet.output));

    console.warn(`Rejected watch set ${set.sequenceNumber}: ${v.summarize(watchSet.issues)}`);
    return 'rejected';
  };
}

function selectAcknowledgement(state: RootState, queueId: string): Acknowledgement {
  const stored = selectAcknowledgements(state).find((other) => other.queueId === queueId);
  return stored ?? { queueId, sequenceNumber: 0, lastRejectedSequenceNumber: null };
}

function storeAcknowledgement(acknowledgement: Acknowledgement): AppThunk {
  return updateWatchState(({ acknowledgements }) => {
    const others = acknowledgements.filter(({ queueId }) => queueId !== acknowledgement.queueId);
    return { acknowledgements: [acknowledgement, ...others].slice(0, MAX_QUEUE_COUNT) };
  });
}
