import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useState } from 'react';

import { hasErrorCode } from '../../../api/ApiError';
import type { MediaKind } from '../../../api/generated';
import { useServices } from '../../../services/ServicesContext';
import { useAppSelector } from '../../../store/hooks';
import { selectUserId } from '../../account/accountSlice';
import { mediaApi } from '../mediaEndpoints';
import { selectUpload } from '../queue/uploadsSlice';

/** A URL is valid for at least 20 minutes. */
const MAX_URL_AGE_SEC = 600;
const UPLOAD_POLL_INTERVAL_MS = 15_000;

export type MediaState =
  | { status: 'available'; kind: MediaKind; source: { uri: string; cacheKey?: string } }
  | { status: 'loading' | 'uploading' | 'unavailable' }
  | { status: 'error'; error: unknown; refetch: () => void };

/**
 * Finds the content of media: the queued file, else the cached image, else a presigned URL.
 * An `imageUrl` from the response that named `mediaId` saves the request for that URL.
 */
export function useMedia(mediaId: string | null, imageUrl: string | null = null): MediaState {
  const { mediaFiles } = useServices();
  const userId = useAppSelector(selectUserId);
  const upload = useAppSelector((state) => (mediaId ? selectUpload(state, mediaId) : undefined));
  const remoteState = useRemoteMedia(upload || imageUrl ? null : mediaId);

  if (mediaId === null) {
    return { status: 'unavailable' };
  }
  if (upload) {
    const uri = mediaFiles.getFileUri({ userId, fileName: upload.fileName });
    return { status: 'available', kind: upload.kind, source: { uri } };
  }
  if (imageUrl) {
    // The signature in a URL changes, so the URL is no cache key.
    return { status: 'available', kind: 'image', source: { uri: imageUrl, cacheKey: mediaId } };
  }
  return remoteState;
}

function useRemoteMedia(mediaId: string | null): MediaState {
  const { getMedia } = mediaApi.endpoints;
  const cachedUri = useCachedImageUri(mediaId);
  const { currentData: media, error, isFetching } = getMedia.useQueryState(mediaId ?? skipToken);
  const isUploading = media?.status === 'uploading' || media?.status === 'processing';
  const { refetch } = getMedia.useQuerySubscription(mediaId ?? skipToken, {
    refetchOnMountOrArgChange: MAX_URL_AGE_SEC,
    pollingInterval: isUploading ? UPLOAD_POLL_INTERVAL_MS : 0,
  });

  if (hasErrorCode(error, 'not_found') || media?.status === 'failed') {
    return { status: 'unavailable' };
  }
  if (cachedUri !== null) {
    return { status: 'available', kind: 'image', source: { uri: cachedUri } };
  }
  if (media?.url && media.kind) {
    const source = { uri: media.url, cacheKey: media.id };
    return { status: 'available', kind: media.kind, source };
  }
  if (error && !isFetching) {
    return { status: 'error', error, refetch };
  }
  return { status: isUploading ? 'uploading' : 'loading' };
}

function useCachedImageUri(mediaId: string | null): string | null {
  const { imageCache } = useServices();
  const [entry, setEntry] = useState<{ mediaId: string; uri: string } | null>(null);

  useEffect(() => {
    if (mediaId !== null) {
      imageCache.findImageUri(mediaId).then(
        (uri) => uri !== null && setEntry({ mediaId, uri }),
        (error: unknown) => console.warn(`Reading cached image ${mediaId} failed`, error),
      );
    }
  }, [imageCache, mediaId]);

  return entry !== null && entry.mediaId === mediaId ? entry.uri : null;
}
