import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { pushRecords, requireSuccess } from '../../../dev/stack/apiUser';
import type { PushResponse } from '../../../src/api/generated';
import { buildBodyEntry, buildSession, buildWorkout } from '../../../src/testing/recordBuilders';
import { API_HOSTNAME } from '../../support/appExport';
import { chooseFiles, createImageFile } from '../../support/media';
import { fillField, performActions, waitForText } from '../support/actions';
import { pushRoute } from '../support/navigation';
import type { RecordIds } from '../support/scenario';
import { createNamedUser, type DataSet } from './dataSet';

/** A pull has a query string, so this matches only a push. */
const PUSH_URL = `http://${API_HOSTNAME}/sync`;

const REJECTED_PUSH: PushResponse = {
  results: [
    {
      status: 'invalid',
      current: null,
      error: { code: 'validation_failed', message: 'record is invalid', fieldErrors: [] },
    },
  ],
};

/** Creates a lifter with a workout that two devices have edited. */
export async function createUnsyncedDataSet(demoIds: RecordIds): Promise<DataSet> {
  const user = await createNamedUser('jo_travels', { displayName: 'Jo Lindgren' });
  const workout = buildWorkout();
  const conflictingWorkout = buildWorkout({ title: 'Bench Volume' });
  const session = buildSession();
  const entry = buildBodyEntry();
  await pushRecords(user, [
    { kind: 'workout', data: workout },
    { kind: 'workout', data: conflictingWorkout },
    { kind: 'session', data: session },
    { kind: 'body_entry', data: entry },
  ]);
  const data = { ...conflictingWorkout, title: 'Bench Technique' };
  await requireSuccess(
    user.api.POST('/sync', {
      body: {
        deviceId: randomUUID(),
        mutations: [{ mutationId: 1, baseVersion: null, record: { kind: 'workout', data } }],
      },
    }),
  );
  return {
    loginNames: { lifter: user.loginName, trainer: user.loginName },
    ids: {
      ...demoIds,
      userId: user.id,
      workoutId: workout.id,
      sessionId: session.id,
      entryId: entry.id,
    },
  };
}

/** Makes one edit whose push is rejected, and then several whose push or upload gets no response. */
export async function createUnsentRecords(page: Page, ids: RecordIds): Promise<void> {
  const { workoutId, sessionId, entryId } = ids;
  await page.route(PUSH_URL, (route) => route.fulfill({ json: REJECTED_PUSH }));
  await performActions(page, ['Library', waitForText('Heavy Push')]);
  await pushRoute(page, 'WorkoutBuilder', { workoutId });
  await performActions(page, [
    fillField('Title', 'Heavier Push'),
    'Save',
    waitForText(/^Couldn’t sync$/),
  ]);

  await page.route(PUSH_URL, (route) => route.abort());
  await page.route(`http://${API_HOSTNAME}/media`, (route) => route.abort());
  await pushRoute(page, 'SessionEditor', { sessionId });
  await performActions(page, [fillField('Title', 'Hotel Gym'), 'Save', 'Library']);
  await pushRoute(page, 'BodyEntryEditor', { entryId });
  await performActions(page, [fillField('Weight', '79.4'), 'Add a photo']);
  await chooseFiles(page, 'Choose a photo', createImageFile());
  await performActions(page, [waitForText(/^Change$/), 'Save', 'Library']);
  await pushRoute(page, 'ShareSession', { sessionId });
  await performActions(page, ['Post', 'Library']);
}
