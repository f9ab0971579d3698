import { useAsyncAction } from '../../../components/useAsyncAction';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectUnsentUploads } from '../queue/selectors';
import { selectUploadProgress } from '../queue/uploadsSlice';
import { startUpload } from '../queue/uploadTransitions';

type UploadStatus =
  | { state: 'waiting' | 'rejected' }
  | { state: 'sending'; progress: number }
  | { state: 'failed'; retryUpload: () => void };

/** Returns null for media that is ready, belongs to another user, or is not saved yet. */
export function useUploadStatus(mediaId: string): UploadStatus | null {
  const dispatch = useAppDispatch();
  const upload = useAppSelector((state) =>
    selectUnsentUploads(state).find(({ id }) => id === mediaId),
  );
  const progress = useAppSelector((state) => selectUploadProgress(state, mediaId));
  const [retryUpload] = useAsyncAction(() => dispatch(startUpload(mediaId)));

  if (upload === undefined) {
    return null;
  }
  if (upload.status === 'failed') {
    return upload.rejectionReason ? { state: 'rejected' } : { state: 'failed', retryUpload };
  }
  if (upload.status === 'processing') {
    return { state: 'sending', progress: 1 };
  }
  return progress === null ? { state: 'waiting' } : { state: 'sending', progress };
}
