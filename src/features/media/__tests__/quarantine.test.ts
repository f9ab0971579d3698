import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { runWithQuarantine } from '../../../sync/quarantine';
import { syncRecords } from '../../../sync/syncRecords';
import { saveExerciseWithPhoto } from '../../../testing/mediaBuilders';
import { openTestStore } from '../../../testing/openTestStore';
import { clearCredentials, signIn } from '../../auth/credentials';
import { startUploadQueue } from '../queue/uploadQueue';

let services: FakeServices;
let mediaId: string;

beforeEach(async () => {
  services = createFakeServices();
  await signIn(services);
  mediaId = await saveExerciseWithPhoto(await openTestStore(services));
});

/** Truncates the values whose key contains `keyPart`, and quarantines them in a restart. */
function quarantineValues(keyPart: string) {
  for (const [key, text] of services.storage.values) {
    if (key.includes(keyPart)) services.storage.values.set(key, text.slice(0, -1));
  }
  return runWithQuarantine(services, () => openTestStore(services));
}

test('launch keeps the file of a quarantined upload', async () => {
  await quarantineValues('/uploads/');

  expect(services.mediaFiles.files).toMatchObject([{ fileName: `${mediaId}.jpg` }]);
});

test('a sync keeps the file that only a quarantined record uses', async () => {
  const store = await quarantineValues('/records/');
  const stopQueue = store.dispatch(startUploadQueue());

  await store.dispatch(syncRecords());
  await new Promise((resolve) => setTimeout(resolve));
  stopQueue();

  expect(services.mediaFiles.files).toMatchObject([{ fileName: `${mediaId}.jpg` }]);
});

test('sign-out keeps the file that only a quarantined record uses', async () => {
  await quarantineValues('/records/');

  await clearCredentials(services, 'requested');

  expect(services.mediaFiles.files).toMatchObject([{ fileName: `${mediaId}.jpg` }]);
});
