import { FILE_EXTENSIONS } from '../../../domain/mediaLimits';
import type { AppServices } from '../../../services/AppServices';
import type { ScopedStorage } from '../../../services/scopedStorage';
import type { AppThunk } from '../../../store/types';
import { readQuarantinedIds, readRawIds } from '../../../sync/quarantine';
import { getRecordKey } from '../../../sync/storageKeys';
import { localRecordSchema } from '../../../sync/storedSchemas';
import { selectUserId } from '../../account/accountSlice';
import { listMediaIds, selectFilePath } from './selectors';
import { type Upload, uploadSchema } from './upload';
import { draftAdded, selectUpload, uploadRemoved, uploadsStored } from './uploadsSlice';

const UPLOAD_KEY_PREFIX = 'uploads/';
const RECORD_KINDS_WITH_MEDIA = ['exercise', 'body_entry', 'post'] as const;

function getUploadKey(id: string): string {
  return UPLOAD_KEY_PREFIX + id;
}

function isUploadKey(key: string): boolean {
  return key.startsWith(UPLOAD_KEY_PREFIX);
}

/** The type of a corrupt upload is unknown, so its id is listed with every extension. */
function listKeptFileNames(uploads: readonly Upload[], corruptIds: readonly string[]): string[] {
  const extensions = Object.values(FILE_EXTENSIONS);
  return [
    ...uploads.map(({ fileName }) => fileName),
    ...corruptIds.flatMap((id) => extensions.map((extension) => `${id}.${extension}`)),
  ];
}

export function loadUploads(): AppThunk {
  return async (dispatch, getState, { services, userStorage }) => {
    const keys = await userStorage.listKeys();
    const uploads = await userStorage.readValues(keys.filter(isUploadKey), uploadSchema);
    dispatch(uploadsStored(uploads));
    // A file is written before its upload and deleted after it, so a crash can leave one behind.
    const fileNames = listKeptFileNames(uploads, await readQuarantinedIds(userStorage, keys));
    await services.mediaFiles
      .pruneFiles(selectUserId(getState()), fileNames)
      .catch((error: unknown) => console.warn('Deleting orphaned media files failed', error));
  };
}

export function addDraft(upload: Upload): AppThunk {
  return async (dispatch, _getState, { userStorage }) => {
    await userStorage.writeValue(getUploadKey(upload.id), upload);
    dispatch(draftAdded(upload));
  };
}

/** Has no effect on an upload that was removed in the meantime. */
export function updateUpload(id: string, changes: Partial<Upload>): AppThunk {
  return (dispatch, getState, { recordMutex, userStorage }) =>
    recordMutex.runExclusive(async () => {
      const upload = selectUpload(getState(), id);
      if (upload !== undefined) {
        const changedUpload = { ...upload, ...changes };
        await userStorage.writeValue(getUploadKey(id), changedUpload);
        dispatch(uploadsStored([changedUpload]));
      }
    });
}

/** Removes `upload` from the queue and deletes its file. */
export function removeUpload(upload: Upload): AppThunk {
  return (dispatch, getState, { recordMutex, services, userStorage }) =>
    recordMutex.runExclusive(async () => {
      await userStorage.removeValues([getUploadKey(upload.id)]);
      dispatch(uploadRemoved(upload.id));
      await services.mediaFiles.deleteFile(selectFilePath(getState(), upload));
    });
}

/**
 * Clears the image cache, and deletes each media file of the user that no unsent upload or
 * corrupt value names. It reads the stored records, so it runs before `clearSyncedData`.
 */
export async function clearSentMedia(
  services: AppServices,
  userId: string,
  userStorage: ScopedStorage,
): Promise<void> {
  const keys = await userStorage.listKeys();
  const recordKeys = keys.filter((key) =>
    RECORD_KINDS_WITH_MEDIA.some((kind) => key.startsWith(getRecordKey(kind, ''))),
  );
  const records = await userStorage.readValidValues(recordKeys, localRecordSchema);
  const uploads = await userStorage.readValidValues(keys.filter(isUploadKey), uploadSchema);
  const corruptIds = [
    ...(await readRawIds(userStorage, [...records.corruptKeys, ...uploads.corruptKeys])),
    ...(await readQuarantinedIds(userStorage, keys)),
  ];
  const usedIds = new Set([...records.values.flatMap(listMediaIds), ...corruptIds]);
  const isUnsent = ({ id, status }: Upload): boolean => status !== 'draft' || usedIds.has(id);

  const discardedDrafts = uploads.values.filter((upload) => !isUnsent(upload));
  const keptFileNames = listKeptFileNames(uploads.values.filter(isUnsent), corruptIds);
  await userStorage.removeValues(discardedDrafts.map(({ id }) => getUploadKey(id)));
  await services.mediaFiles.pruneFiles(userId, keptFileNames);
  await services.imageCache.clearImages();
}
