import type { MediaFailureReason, MediaKind } from '../../api/generated';
import { FILE_LIMITS } from '../../domain/limits';
import { MAX_BYTE_COUNTS } from '../../domain/mediaLimits';
import type { PickerSource } from '../../services/mediaPicker';

export const MEDIA_NOUNS: Record<MediaKind, string> = { image: 'photo', video: 'video' };

export const PERMISSION_MESSAGES: Record<PickerSource, string> = {
  gallery: 'Knurl isn’t allowed to open your photos. You can still save without one.',
  camera: 'Knurl isn’t allowed to use the camera. You can still save without it.',
};

/** Returns why a file cannot be used and what to do instead, in the user's words. */
export function describeRejection(reason: MediaFailureReason, kind: MediaKind): string {
  const noun = MEDIA_NOUNS[kind];
  switch (reason) {
    case 'video_too_long':
      return `That video is too long. Trim it to ${FILE_LIMITS.maxVideoDurationSec} seconds or less.`;
    case 'file_too_large':
      return `That ${noun} is too large. Choose one of ${MAX_BYTE_COUNTS[kind] / 2 ** 20} MB or less.`;
    case 'dimensions_too_large':
      return `That ${noun} is too large. Choose a smaller one.`;
    case 'unknown_duration':
      return 'Knurl can’t tell how long that video is. Choose another one.';
    case 'unsupported_format':
      return `Knurl can’t read that ${noun}. Choose ${kind === 'video' ? 'an MP4 or MOV file' : 'another one'}.`;
    case 'upload_missing':
      return `The ${noun} didn’t reach Knurl. It’s still on this phone.`;
  }
}
