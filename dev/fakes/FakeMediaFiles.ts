import type {
  FileUploadOptions,
  MediaFilePath,
  MediaFileService,
} from '../../src/services/mediaFiles';

/** Keeps files in memory. The content of a stored file is the URI that it was copied from. */
export class FakeMediaFiles implements MediaFileService {
  files: (MediaFilePath & { sourceUri: string })[] = [];
  /** The size of every temporary file. */
  byteCount = 1000;
  readonly deletedTemporaryUris: string[] = [];
  /** The URL of each PUT request, oldest first. */
  readonly uploadUrls: string[] = [];
  handleUpload: (options: FileUploadOptions) => Promise<Response> = async () => new Response();

  async getByteCount(): Promise<number> {
    return this.byteCount;
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    this.deletedTemporaryUris.push(temporaryUri);
  }

  async storeFile(temporaryUri: string, path: MediaFilePath): Promise<void> {
    this.files.push({ ...path, sourceUri: temporaryUri });
  }

  getFileUri({ userId, fileName }: MediaFilePath): string {
    return `file:///documents/media/${userId}/${fileName}`;
  }

  async pruneFiles(userId: string, keptFileNames: readonly string[]): Promise<void> {
    this.files = this.files.filter(
      (file) => file.userId !== userId || keptFileNames.includes(file.fileName),
    );
  }

  async deleteFile(path: MediaFilePath): Promise<void> {
    this.files = this.files.filter((file) => this.getFileUri(file) !== this.getFileUri(path));
  }

  uploadFile(_path: MediaFilePath, options: FileUploadOptions): Promise<Response> {
    this.uploadUrls.push(options.url);
    return this.handleUpload(options);
  }
}
