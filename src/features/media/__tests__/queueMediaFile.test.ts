import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import { StorageError } from '../../../services/scopedStorage';
import type { UserStore } from '../../../store/userStore';
import { buildVideoFile, PHOTO_FILE } from '../../../testing/mediaBuilders';
import { openTestStore } from '../../../testing/openTestStore';
import { queueMediaFile } from '../queue/queueMediaFile';

let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  services = createFakeServices();
  store = await openTestStore(services);
});

test('an image is stored as a JPEG of at most 2048 pixels', async () => {
  const mediaId = await store.dispatch(queueMediaFile(PHOTO_FILE));

  expect(services.mediaFiles.files).toMatchObject([
    { fileName: `${mediaId}.jpg`, sourceUri: 'file:///cache/photo.heic.2048.jpg' },
  ]);
});

test.each([
  { durationSec: 60.4, byteCount: 104_857_600 },
  { durationSec: null, byteCount: 1 },
])(
  'a video of $durationSec s and $byteCount bytes is accepted',
  async ({ durationSec, byteCount }) => {
    services.mediaFiles.byteCount = byteCount;

    await store.dispatch(queueMediaFile(buildVideoFile(durationSec)));

    expect(services.mediaFiles.files).toHaveLength(1);
  },
);

test.each([
  { file: buildVideoFile(60.5), byteCount: 1, reason: 'video_too_long' },
  { file: buildVideoFile(30), byteCount: 104_857_601, reason: 'file_too_large' },
  { file: buildVideoFile(30, 'video/webm'), byteCount: 1, reason: 'unsupported_format' },
  { file: PHOTO_FILE, byteCount: 10_485_761, reason: 'file_too_large' },
])(
  '$reason rejects a file of kind $file.kind before it is stored',
  async ({ file, byteCount, reason }) => {
    services.mediaFiles.byteCount = byteCount;

    await expect(store.dispatch(queueMediaFile(file))).rejects.toMatchObject({ reason });
    expect(services.mediaFiles.files).toEqual([]);
  },
);

test('an image that does not decode is rejected', async () => {
  services.imageEncoder.encodeJpeg = () => Promise.reject(new Error('Decoding failed'));

  await expect(store.dispatch(queueMediaFile(PHOTO_FILE))).rejects.toMatchObject({
    reason: 'unsupported_format',
  });
});

test('a file whose queue entry could not be written is deleted at the next launch', async () => {
  services.storage.shouldFailWrite = (key) => key.includes('uploads/');
  await expect(store.dispatch(queueMediaFile(PHOTO_FILE))).rejects.toThrow(StorageError);

  await openTestStore(services);

  expect(services.mediaFiles.files).toEqual([]);
});
