import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

export interface ImageEncoder {
  /**
   * Writes the image at `uri` to a temporary JPEG file without metadata, scaled down so that no
   * side exceeds `maxSidePixels`. Resolves to the URI of that file.
   */
  encodeJpeg(uri: string, maxSidePixels: number): Promise<string>;
}

export const deviceImageEncoder: ImageEncoder = {
  async encodeJpeg(uri, maxSidePixels) {
    const context = ImageManipulator.manipulate(uri);
    // The size that the picker reports can be 0, or can ignore the EXIF orientation.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxSidePixels) {
      context.resize(width >= height ? { width: maxSidePixels } : { height: maxSidePixels });
    }
    const scaled = await context.renderAsync();
    const result = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // A decoded photo holds tens of megabytes of native memory until it is released.
    [original, scaled, context].forEach((sharedObject) => sharedObject.release());
    return result.uri;
  },
};
