import { screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../../dev/fakes/api/FakeRouter';
import { createFakeServices, type FakeServices } from '../../../../dev/fakes/fakeServices';
import type { Media } from '../../../api/generated';
import { pressControl } from '../../../testing/loggerActions';
import { buildMedia } from '../../../testing/mediaBuilders';
import { renderScreen } from '../../../testing/renderScreen';

const MEDIA_ID = 'media-1';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function setMedia(overrides: Partial<Media> = {}) {
  services.api.setRoute('get', '/media/{id}', () => buildMedia({ id: MEDIA_ID, ...overrides }));
}

function renderViewer() {
  return renderScreen('MediaViewer', { title: 'Squat', mediaIds: [MEDIA_ID] }, { services });
}

async function findImageSources() {
  return (await screen.findByLabelText('Squat')).props.source;
}

test('an image loads from its presigned URL, with the media id as cache key', async () => {
  setMedia();

  await renderViewer();

  expect(await findImageSources()).toEqual([
    { uri: 'http://storage.knurl.test/signed', cacheKey: 'media-1' },
  ]);
});

test('a cached image shows without a connection', async () => {
  services.imageCache.cacheKeys.add(MEDIA_ID);
  services.api.setRoute('get', '/media/{id}', () => Promise.reject(new TypeError('No network')));

  await renderViewer();

  expect(await findImageSources()).toEqual([{ uri: 'file:///image-cache/media-1' }]);
});

test('a cached image is hidden once the server denies access', async () => {
  services.imageCache.cacheKeys.add(MEDIA_ID);

  await renderViewer();

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('a video starts playing', async () => {
  setMedia({ kind: 'video' });

  await renderViewer();

  expect((await screen.findByTestId('video')).props.player.play).toHaveBeenCalledTimes(1);
});

test('media that another device is uploading says so', async () => {
  setMedia({ status: 'uploading', url: null });

  await renderViewer();

  expect(await screen.findByText('Still uploading')).toBeOnTheScreen();
});

test('Retry loads the image after a server error', async () => {
  services.api.setRoute('get', '/media/{id}', () => createErrorResponse(500, 'internal'));
  await renderViewer();
  await screen.findByText('Retry');
  setMedia();

  await pressControl('Retry');

  expect(await screen.findByLabelText('Squat')).toBeOnTheScreen();
});
