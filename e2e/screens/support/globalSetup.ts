import { rm } from 'node:fs/promises';

import { loadDemoData } from '../../../dev/demo/loadDemoData';
import { readTestSettings } from '../../../dev/stack/settings';
import { writeDataSets } from '../data/dataSet';
import { readDemoDataSet } from '../data/demoDataSet';
import { createEmptyDataSet } from '../data/emptyDataSet';
import { createLongDataSet } from '../data/longDataSet';
import { createUnsyncedDataSet } from '../data/unsyncedDataSet';
import { OUTPUT_DIRECTORY } from './ScreenRecorder';

/** Creates the users and records of every state. The backend must be running. */
export default async function createDataSets(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await loadDemoData(readTestSettings());
  const demo = await readDemoDataSet();
  writeDataSets({
    loaded: demo,
    loading: demo,
    error: demo,
    offline: demo,
    empty: await createEmptyDataSet(demo.ids),
    long: await createLongDataSet(demo.ids),
    unsynced: await createUnsyncedDataSet(demo.ids),
  });
}
