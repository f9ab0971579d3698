import type { Media } from '../../../src/api/generated';
import { createErrorResponse, type FakeRouter } from './FakeRouter';

const STORAGE_URL = 'http://storage.knurl.test';

/** Adds media routes that accept every file, and make it ready as soon as its upload completes. */
export function addMediaRoutes(router: FakeRouter, ownerId: string): void {
  const mediaById = new Map<string | undefined, Media>();

  router.setRoute('post', '/media', ({ body: { id, kind, durationSec } }) => {
    const media: Media = {
      id,
      ownerId,
      kind,
      durationSec,
      status: 'uploading',
      failureReason: null,
      url: null,
    };
    mediaById.set(id, media);
    return { media, uploadUrl: `${STORAGE_URL}/staging/${id}` };
  });

  router.setRoute('post', '/media/{id}/complete', ({ pathParameters: { id } }) => {
    const media = mediaById.get(id);
    if (media === undefined) {
      return createErrorResponse(404, 'not_found');
    }
    const readyMedia: Media = { ...media, status: 'ready', url: `${STORAGE_URL}/media/${id}` };
    mediaById.set(id, readyMedia);
    return readyMedia;
  });

  router.setRoute(
    'get',
    '/media/{id}',
    ({ pathParameters: { id } }) => mediaById.get(id) ?? createErrorResponse(404, 'not_found'),
  );
}
