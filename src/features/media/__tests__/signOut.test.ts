import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { UserStore } from '../../../store/userStore';
import { syncRecords } from '../../../sync/syncRecords';
import { PHOTO_FILE, saveExerciseWithPhoto } from '../../../testing/mediaBuilders';
import { openTestStore } from '../../../testing/openTestStore';
import { clearCredentials, signIn } from '../../auth/credentials';
import { prepareSignOut } from '../../auth/signOutThunks';
import { queueMediaFile } from '../queue/queueMediaFile';
import { selectUploads } from '../queue/selectors';
import { sendPendingUploads } from '../queue/sendUploads';
import { startUpload } from '../queue/uploadTransitions';

let services: FakeServices;
let store: UserStore;
let unsentId: string;

/** Leaves one pending upload whose record is synced, and one photo that no record uses. */
beforeEach(async () => {
  services = createFakeServices();
  await signIn(services);
  store = await openTestStore(services);
  await store.dispatch(queueMediaFile(PHOTO_FILE));
  unsentId = await saveExerciseWithPhoto(store);
  await store.dispatch(syncRecords());
  await store.dispatch(startUpload(unsentId));
});

test('sign-out counts the unsent upload', async () => {
  expect(await store.dispatch(prepareSignOut())).toBe(1);
});

test('sign-out keeps only the file of the unsent upload', async () => {
  await clearCredentials(services, 'requested');

  expect(services.mediaFiles.files).toMatchObject([{ fileName: `${unsentId}.jpg` }]);
});

test('sign-out clears the image cache', async () => {
  services.imageCache.cacheKeys.add('body-photo');

  await clearCredentials(services, 'requested');

  expect(services.imageCache.cacheKeys.size).toBe(0);
});

test('the upload is sent after the same user signs in again', async () => {
  await clearCredentials(services, 'requested');
  const nextStore = await openTestStore(services);

  await nextStore.dispatch(sendPendingUploads(new AbortController().signal));

  expect(services.mediaFiles.uploadUrls).toHaveLength(1);
});

test('another user does not get the upload', async () => {
  await clearCredentials(services, 'requested');
  services.api.account.id = 'another-user';

  const nextStore = await openTestStore(services);

  expect(selectUploads(nextStore.getState())).toEqual([]);
});

test('account deletion deletes every file', async () => {
  await clearCredentials(services, 'account_deleted');

  expect(services.mediaFiles.files).toEqual([]);
});
