import type {
  FileUploadOptions,
  MediaFilePath,
  MediaFileService,
} from '../../src/services/mediaFiles';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

function openUserCache(userId: string): Promise<Cache> {
  return caches.open(`media-${userId}`);
}

/** Keeps files in Cache Storage, which survives a reload, and serves them through object URLs. */
export class BrowserMediaFiles implements MediaFileService {
  private readonly objectUrlsByFileName = new Map<string, string>();

  async getByteCount(temporaryUri: string): Promise<number> {
    return (await readBlob(temporaryUri)).size;
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    URL.revokeObjectURL(temporaryUri);
  }

  async storeFile(temporaryUri: string, { userId, fileName }: MediaFilePath): Promise<void> {
    const blob = await readBlob(temporaryUri);
    await (await openUserCache(userId)).put(`/${fileName}`, new Response(blob));
    this.objectUrlsByFileName.set(fileName, URL.createObjectURL(blob));
  }

  getFileUri({ fileName }: MediaFilePath): string {
    return this.objectUrlsByFileName.get(fileName) ?? 'about:invalid';
  }

  /** The app prunes at launch, so this also creates the object URLs of the files that it keeps. */
  async pruneFiles(userId: string, keptFileNames: readonly string[]): Promise<void> {
    const cache = await openUserCache(userId);
    for (const request of await cache.keys()) {
      const fileName = new URL(request.url).pathname.slice(1);
      const response = keptFileNames.includes(fileName) ? await cache.match(request) : undefined;
      if (response) {
        this.objectUrlsByFileName.set(fileName, URL.createObjectURL(await response.blob()));
      } else {
        await cache.delete(request);
      }
    }
  }

  async deleteFile({ userId, fileName }: MediaFilePath): Promise<void> {
    await (await openUserCache(userId)).delete(`/${fileName}`);
  }

  async uploadFile(path: MediaFilePath, options: FileUploadOptions): Promise<Response> {
    const blob = await readBlob(this.getFileUri(path));
    return new Promise((resolve, reject) => {
      // `fetch` reports no upload progress.
      const request = new XMLHttpRequest();
      request.open('PUT', options.url);
      request.setRequestHeader('Content-Type', options.contentType);
      request.upload.onprogress = ({ loaded }) => options.onProgress(loaded);
      request.onload = () => resolve(new Response(null, { status: request.status }));
      request.onerror = () => reject(new Error('The PUT request got no response'));
      request.onabort = () => reject(new Error('The PUT request was aborted'));
      options.signal.addEventListener('abort', () => request.abort());
      request.send(blob);
    });
  }
}
