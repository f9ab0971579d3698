import type { ImageCache } from '../../src/services/imageCache';

export class FakeImageCache implements ImageCache {
  readonly cacheKeys = new Set<string>();

  async findImageUri(cacheKey: string): Promise<string | null> {
    return this.cacheKeys.has(cacheKey) ? `file:///image-cache/${cacheKey}` : null;
  }

  async storeImage(cacheKey: string): Promise<void> {
    this.cacheKeys.add(cacheKey);
  }

  async clearImages(): Promise<void> {
    this.cacheKeys.clear();
  }
}
