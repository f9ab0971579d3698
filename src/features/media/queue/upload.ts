import * as v from 'valibot';

import type { MediaFailureReason, UploadRequest } from '../../../api/generated';

/** A media file on the device that the server does not serve yet. `id` is the media id. */
export interface Upload extends UploadRequest {
  fileName: string;
  /** A `draft` becomes `pending` once the server has a record or an account that uses it. */
  status: 'draft' | 'pending' | 'processing' | 'failed';
  failedAttemptCount: number;
  /** Why the server rejected the file. Null for a failed upload means that a retry may succeed. */
  rejectionReason: MediaFailureReason | null;
}

export const uploadSchema: v.GenericSchema<Upload> = v.object({
  id: v.string(),
  kind: v.picklist(['image', 'video']),
  contentType: v.string(),
  byteCount: v.number(),
  durationSec: v.nullable(v.number()),
  fileName: v.string(),
  status: v.picklist(['draft', 'pending', 'processing', 'failed']),
  failedAttemptCount: v.number(),
  rejectionReason: v.nullable(
    v.picklist([
      'upload_missing',
      'unsupported_format',
      'file_too_large',
      'dimensions_too_large',
      'video_too_long',
      'unknown_duration',
    ]),
  ),
});
