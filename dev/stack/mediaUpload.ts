import { setTimeout as sleep } from 'node:timers/promises';

import { requireSuccess, type ApiUser } from './apiUser';

const POLL_INTERVAL_MS = 100;
const PROCESSING_TIMEOUT_MS = 30_000;

/** Sends `png` to the bucket as media `id`, without completing the upload. */
export async function sendImage(user: ApiUser, id: string, png: Buffer): Promise<void> {
  const contentType = 'image/png';
  const { uploadUrl } = await requireSuccess(
    user.api.POST('/media', {
      body: { id, kind: 'image', contentType, byteCount: png.length, durationSec: null },
    }),
  );
  if (uploadUrl !== null) {
    const headers = { 'Content-Type': contentType };
    const response = await fetch(uploadUrl, { method: 'PUT', headers, body: new Uint8Array(png) });
    if (!response.ok) {
      throw new Error(`The PUT of media ${id} returned ${response.status}.`);
    }
  }
}

/** Uploads `png` as media `id`, and resolves once it is ready. A second call has no effect. */
export async function uploadImage(user: ApiUser, id: string, png: Buffer): Promise<void> {
  await sendImage(user, id, png);
  const options = { params: { path: { id } } };
  const deadline = Date.now() + PROCESSING_TIMEOUT_MS;
  let media = await requireSuccess(user.api.POST('/media/{id}/complete', options));
  while (media.status === 'processing' && Date.now() < deadline) {
    await sleep(POLL_INTERVAL_MS);
    media = await requireSuccess(user.api.GET('/media/{id}', options));
  }
  if (media.status !== 'ready') {
    throw new Error(`Media ${id} has status ${media.status} and reason ${media.failureReason}.`);
  }
}
