import { Image } from 'expo-image';

import { deviceImageCache } from '../imageCache';

test.each([
  ['/cache/images/3f9a', 'file:///cache/images/3f9a'],
  [null, null],
])('the cache path %s is returned as %s', async (path, expectedUri) => {
  jest.spyOn(Image, 'getCachePathAsync').mockResolvedValue(path);

  expect(await deviceImageCache.findImageUri('media-1')).toBe(expectedUri);
});

test('storeImage writes the file under the cache key', async () => {
  const writeToCache = jest.spyOn(Image, 'writeToCacheAsync').mockResolvedValue();

  await deviceImageCache.storeImage('media-1', 'file:///documents/photo.jpg');

  expect(writeToCache).toHaveBeenCalledWith('file:///documents/photo.jpg', 'media-1');
});

test.each(['clearMemoryCache', 'clearDiskCache'] as const)('clearImages calls %s', async (name) => {
  jest.spyOn(Image, 'clearMemoryCache').mockReset().mockResolvedValue(true);
  jest.spyOn(Image, 'clearDiskCache').mockReset().mockResolvedValue(true);

  await deviceImageCache.clearImages();

  expect(Image[name]).toHaveBeenCalledTimes(1);
});
