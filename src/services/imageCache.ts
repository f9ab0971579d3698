import { Image } from 'expo-image';

/** The cache of expo-image, in which a downloaded image has its media id as key. */
export interface ImageCache {
  /** Resolves to the URI of the cached file, or to null if `cacheKey` is absent. */
  findImageUri(cacheKey: string): Promise<string | null>;
  storeImage(cacheKey: string, fileUri: string): Promise<void>;
  clearImages(): Promise<void>;
}

export const deviceImageCache: ImageCache = {
  async findImageUri(cacheKey) {
    const path = await Image.getCachePathAsync(cacheKey);
    return path ? `file://${path}` : null;
  },

  storeImage: (cacheKey, fileUri) => Image.writeToCacheAsync(fileUri, cacheKey),

  async clearImages() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
