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

function truncateValues(keyPart: string) {
  for (const [key, text] of services.storage.values) {
    if (key.includes(keyPart)) services.storage.values.set(key, text.slice(0, -1));
  }
}

/** Truncates the values whose key contains `keyPart`, and quarantines them in a restart. */
function quarantineValues(keyPart: string) {
  truncateValues(keyPart);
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

test.each(['/records/', '/uploads/'])(
  'a file survives a sign-out with a corrupt value under %s, and its later quarantine',
  async (keyPart) => {
    truncateValues(keyPart);
    await clearCredentials(services, 'requested');
    await signIn(services);

    await runWithQuarantine(services, () => openTestStore(services));

    expect(services.mediaFiles.files).toMatchObject([{ fileName: `${mediaId}.jpg` }]);
  },
);

test('account deletion deletes the file that a quarantined record uses', async () => {
  await quarantineValues('/records/');

  await clearCredentials(services, 'account_deleted');

  expect(services.mediaFiles.files).toEqual([]);
});
