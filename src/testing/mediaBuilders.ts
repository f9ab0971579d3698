import { v7 as generateId } from 'uuid';

import { FAKE_USER_ID } from '../../dev/fakes/api/FakeApi';
import type { Media } from '../api/generated';
import { queueMediaFile } from '../features/media/queue/queueMediaFile';
import type { FileUploadOptions } from '../services/mediaFiles';
import type { LocalMediaFile } from '../services/mediaPicker';
import type { UserStore } from '../store/userStore';
import { saveRecord } from '../sync/editRecords';
import { buildExercise } from './recordBuilders';

export const PHOTO_FILE: LocalMediaFile = { kind: 'image', uri: 'file:///cache/photo.heic' };

export function buildVideoFile(
  durationSec: number | null,
  contentType = 'video/mp4',
): LocalMediaFile {
  return { kind: 'video', uri: 'file:///cache/video.mp4', contentType, durationSec };
}

export function buildMedia(overrides: Partial<Media> = {}): Media {
  return {
    id: generateId(),
    ownerId: FAKE_USER_ID,
    kind: 'image',
    status: 'ready',
    durationSec: null,
    failureReason: null,
    url: 'http://storage.knurl.test/signed',
    ...overrides,
  };
}

/** Resolves to the media id of the photo. */
export async function saveExerciseWithPhoto(
  store: UserStore,
  exercise = buildExercise(),
): Promise<string> {
  const mediaId = await store.dispatch(queueMediaFile(PHOTO_FILE));
  await store.dispatch(
    saveRecord({ kind: 'exercise', data: { ...exercise, mediaIds: [mediaId] } }),
  );
  return mediaId;
}

export async function rejectUpload(): Promise<Response> {
  return new Response(null, { status: 500 });
}

/** Sends 400 bytes, and then nothing until the request is aborted. */
export function stallUpload({ signal, onProgress }: FileUploadOptions): Promise<Response> {
  onProgress(400);
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The upload was aborted')));
  });
}
