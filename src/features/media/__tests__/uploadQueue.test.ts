import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { UserStore } from '../../../store/userStore';
import { deleteRecord, saveRecord } from '../../../sync/editRecords';
import { syncRecords } from '../../../sync/syncRecords';
import {
  buildMedia,
  PHOTO_FILE,
  rejectUpload,
  saveExerciseWithPhoto,
  stallUpload,
} from '../../../testing/mediaBuilders';
import { openTestStore } from '../../../testing/openTestStore';
import { buildBodyEntry, buildExercise } from '../../../testing/recordBuilders';
import { queueMediaFile } from '../queue/queueMediaFile';
import { selectUploads } from '../queue/selectors';
import { selectUploadProgress } from '../queue/uploadsSlice';
import { startUpload } from '../queue/uploadTransitions';

const HOUR_MS = 3_600_000;

let services: FakeServices;
let store: UserStore;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  services = createFakeServices();
  await launchApp();
});

afterEach(() => jest.useRealTimers());

async function launchApp() {
  store = await openTestStore(services);
  store.startBackgroundTasks();
  await jest.advanceTimersByTimeAsync(0);
}

async function restartApp() {
  store.close();
  await launchApp();
}

async function savePhoto() {
  const mediaId = await saveExerciseWithPhoto(store);
  await jest.advanceTimersByTimeAsync(0);
  return mediaId;
}

function listUploads() {
  return selectUploads(store.getState());
}

describe('a saved photo', () => {
  test('is uploaded once, and its local file is deleted', async () => {
    const mediaId = await savePhoto();

    expect(services.mediaFiles.uploadUrls).toEqual([
      `http://storage.knurl.test/staging/${mediaId}`,
    ]);
    expect(services.mediaFiles.files).toEqual([]);
  });

  test('is in the image cache after its upload', async () => {
    const mediaId = await savePhoto();

    expect([...services.imageCache.cacheKeys]).toEqual([mediaId]);
  });

  test('reports its progress', async () => {
    services.mediaFiles.handleUpload = stallUpload;

    const mediaId = await savePhoto();

    expect(selectUploadProgress(store.getState(), mediaId)).toBe(0.4);
  });

  test('keeps its local file while the server lacks the record', async () => {
    services.api.setRoute('post', '/sync', () => createErrorResponse(500, 'internal'));

    await savePhoto();

    expect(services.mediaFiles.files).toHaveLength(1);
  });

  test('is uploaded after a restart that interrupted the transfer', async () => {
    services.mediaFiles.handleUpload = stallUpload;
    await savePhoto();
    services.mediaFiles.handleUpload = async () => new Response();

    await restartApp();

    expect(services.api.listRequests('post', '/media/{id}/complete')).toHaveLength(1);
  });

  test('is deleted with its record, during the transfer', async () => {
    services.mediaFiles.handleUpload = stallUpload;
    const entry = buildBodyEntry({
      photoMediaId: await store.dispatch(queueMediaFile(PHOTO_FILE)),
    });
    await store.dispatch(saveRecord({ kind: 'body_entry', data: entry }));
    await jest.advanceTimersByTimeAsync(0);

    await store.dispatch(deleteRecord('body_entry', entry.id));
    await jest.advanceTimersByTimeAsync(0);

    expect(services.mediaFiles.files).toEqual([]);
    expect(store.getState().uploads.transfer).toBeNull();
  });

  test('is uploaded if only the losing copy of a conflict uses it', async () => {
    const data = buildExercise({ mediaIds: [await store.dispatch(queueMediaFile(PHOTO_FILE))] });
    services.api.conflicts = [
      {
        id: 'conflict',
        record: { kind: 'exercise', data },
        createdAt: data.createdAt,
        resolved: false,
      },
    ];

    await restartApp();

    expect(services.mediaFiles.uploadUrls).toHaveLength(1);
  });
});

describe('a photo that no record uses', () => {
  beforeEach(() => store.dispatch(queueMediaFile(PHOTO_FILE)));

  test('is not uploaded', async () => {
    await savePhoto();

    expect(services.api.listRequests('post', '/media')).toHaveLength(1);
  });

  test('is kept after a sync, because its form may be open', async () => {
    await store.dispatch(syncRecords());
    await jest.advanceTimersByTimeAsync(0);

    expect(services.mediaFiles.files).toHaveLength(1);
  });

  test('is deleted after a restart', async () => {
    await restartApp();

    expect(services.mediaFiles.files).toEqual([]);
  });
});

describe('retries', () => {
  test.each([
    ['an error status', rejectUpload],
    ['a dropped connection', () => Promise.reject(new Error('Connection reset'))],
    ['a stalled transfer', stallUpload],
  ])('%s is retried 3 times, and then marks the upload failed', async (_cause, handleUpload) => {
    services.mediaFiles.handleUpload = handleUpload;

    await savePhoto();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(services.mediaFiles.uploadUrls).toHaveLength(4);
    expect(listUploads()).toMatchObject([{ status: 'failed' }]);
  });

  test('a manual retry allows 4 further attempts', async () => {
    services.mediaFiles.handleUpload = rejectUpload;
    const mediaId = await savePhoto();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    await store.dispatch(startUpload(mediaId));
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(services.mediaFiles.uploadUrls).toHaveLength(8);
  });

  test('a failed upload does not block the next one', async () => {
    services.mediaFiles.handleUpload = rejectUpload;
    const failingId = await savePhoto();
    services.mediaFiles.handleUpload = async ({ url }) =>
      url.endsWith(failingId) ? rejectUpload() : new Response();

    await savePhoto();
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listUploads()).toMatchObject([{ id: failingId }]);
  });

  test('a suspension of the app does not abort the transfer', async () => {
    services.mediaFiles.handleUpload = stallUpload;
    await savePhoto();

    // On resume, each timer that came due fires once.
    await jest.advanceTimersToNextTimerAsync();

    expect(listUploads()).toMatchObject([{ status: 'pending', failedAttemptCount: 0 }]);
  });

  test('time offline uses no retry', async () => {
    services.mediaFiles.handleUpload = stallUpload;
    await savePhoto();

    services.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listUploads()).toMatchObject([{ status: 'pending', failedAttemptCount: 0 }]);
  });

  test('a connection loss that the system has not reported uses no retry', async () => {
    services.mediaFiles.handleUpload = stallUpload;
    await savePhoto();

    services.network.isOnline = false;
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listUploads()).toMatchObject([{ status: 'pending', failedAttemptCount: 0 }]);
  });

  test.each([
    [29_000, 1],
    [30_000, 2],
  ])('%i ms after Retry-After: 30, the request count is %i', async (elapsedMs, expectedCount) => {
    services.api.setRoute('post', '/media', () =>
      createErrorResponse(429, 'service_unavailable', { 'Retry-After': '30' }),
    );
    await savePhoto();

    await savePhoto();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(services.api.listRequests('post', '/media')).toHaveLength(expectedCount);
  });
});

describe('while the server checks the file', () => {
  beforeEach(async () => {
    const media = buildMedia({ status: 'processing', url: null });
    services.api.setRoute('post', '/media/{id}/complete', () => media);
    services.api.setRoute('get', '/media/{id}', () => media);
    await savePhoto();
    await jest.advanceTimersByTimeAsync(10_000);
  });

  test('the local file is kept', () => {
    expect(services.mediaFiles.files).toHaveLength(1);
  });

  test('polling resumes after a restart', async () => {
    services.api.setRoute('get', '/media/{id}', () => buildMedia());

    await restartApp();
    await jest.advanceTimersByTimeAsync(500);

    expect(listUploads()).toEqual([]);
  });

  test('a rejection fails the upload without a retry', async () => {
    const media = buildMedia({ status: 'failed', failureReason: 'unsupported_format' });
    services.api.setRoute('get', '/media/{id}', () => media);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(listUploads()).toMatchObject([
      { status: 'failed', rejectionReason: 'unsupported_format' },
    ]);
    expect(services.mediaFiles.uploadUrls).toHaveLength(1);
  });

  test('a file that did not arrive is retried 3 times', async () => {
    const media = buildMedia({ status: 'failed', failureReason: 'upload_missing' });
    services.api.setRoute('get', '/media/{id}', () => media);

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(services.mediaFiles.uploadUrls).toHaveLength(4);
  });
});
