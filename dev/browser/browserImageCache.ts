import type { ImageCache } from '../../src/services/imageCache';

/** Stores nothing, because in a browser expo-image has only the HTTP cache. */
export const browserImageCache: ImageCache = {
  findImageUri: async () => null,
  storeImage: async () => undefined,
  clearImages: async () => undefined,
};
