import type { BackgroundTask } from '../../store/types';
import { startSetReceiver } from './receiveSets';
import { startSnapshotSender } from './sendSnapshots';

/** Exchanges snapshots and sets with the watch, on a platform that has the watch app. */
export function startWatchSync(): BackgroundTask {
  return (dispatch, _getState, { services: { watch } }) => {
    const tasks = watch === null ? [] : [startSnapshotSender(watch), startSetReceiver(watch)];
    const stopFunctions = tasks.map((task) => dispatch(task));
    return () => stopFunctions.forEach((stopTask) => stopTask());
  };
}
