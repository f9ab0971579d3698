import type { MediaFailureReason, MediaKind, UploadRequest } from '../api/generated';
import { FILE_LIMITS } from './limits';

/** The content types that the app uploads. A video player infers the format from the extension. */
export const FILE_EXTENSIONS: Readonly<Record<string, string>> = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

export const MAX_BYTE_COUNTS: Record<MediaKind, number> = {
  image: FILE_LIMITS.maxImageBytes,
  video: FILE_LIMITS.maxVideoBytes,
};

/** Returns why the server would reject the file, or null. The server measures an unknown duration. */
export function findLimitViolation(file: Omit<UploadRequest, 'id'>): MediaFailureReason | null {
  if (Math.round(file.durationSec ?? 0) > FILE_LIMITS.maxVideoDurationSec) {
    return 'video_too_long';
  }
  if (file.byteCount > MAX_BYTE_COUNTS[file.kind]) {
    return 'file_too_large';
  }
  if (file.byteCount === 0 || FILE_EXTENSIONS[file.contentType] === undefined) {
    return 'unsupported_format';
  }
  return null;
}
