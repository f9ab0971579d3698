import { Directory, File, Paths } from 'expo-file-system';

/** Identifies a stored file. An absolute URI would not, because it changes with an iOS app update. */
export interface MediaFilePath {
  userId: string;
  fileName: string;
}

export interface FileUploadOptions {
  url: string;
  contentType: string;
  signal: AbortSignal;
  onProgress: (sentByteCount: number) => void;
}

/** Keeps each user's media files in a directory that the system does not purge. */
export interface MediaFileService {
  getByteCount(temporaryUri: string): Promise<number>;
  /** Has no effect on a missing file, or on one outside the cache directory. */
  deleteTemporaryFile(temporaryUri: string): Promise<void>;
  /** Copies the file at `temporaryUri` to `path`. */
  storeFile(temporaryUri: string, path: MediaFilePath): Promise<void>;
  getFileUri(path: MediaFilePath): string;
  /** Deletes every file of the user that `keptFileNames` does not list. */
  pruneFiles(userId: string, keptFileNames: readonly string[]): Promise<void>;
  deleteFile(path: MediaFilePath): Promise<void>;
  /** Streams the file in a PUT request. Resolves for any status, and rejects without a response. */
  uploadFile(path: MediaFilePath, options: FileUploadOptions): Promise<Response>;
}

function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'media', userId);
}

function getStoredFile({ userId, fileName }: MediaFilePath): File {
  return new File(getUserDirectory(userId), fileName);
}

function deleteIfPresent(file: File): void {
  if (file.exists) {
    file.delete();
  }
}

export const deviceMediaFiles: MediaFileService = {
  getByteCount: async (temporaryUri) => new File(temporaryUri).size,

  async deleteTemporaryFile(temporaryUri) {
    if (temporaryUri.startsWith(Paths.cache.uri)) {
      deleteIfPresent(new File(temporaryUri));
    }
  },

  async storeFile(temporaryUri, path) {
    getUserDirectory(path.userId).create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).copy(getStoredFile(path));
  },

  getFileUri: (path) => getStoredFile(path).uri,

  async pruneFiles(userId, keptFileNames) {
    const directory = getUserDirectory(userId);
    const entries = directory.exists ? directory.list() : [];
    entries.filter(({ name }) => !keptFileNames.includes(name)).forEach((entry) => entry.delete());
  },

  deleteFile: async (path) => deleteIfPresent(getStoredFile(path)),

  async uploadFile(path, { url, contentType, signal, onProgress }) {
    const { status, headers } = await getStoredFile(path).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': contentType },
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return new Response(null, { status, headers });
  },
};
