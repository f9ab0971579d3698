// These tests run on the in-memory file system that expo-file-system provides for Jest.
import { File, Paths } from 'expo-file-system';

import { deviceMediaFiles, type MediaFilePath } from '../mediaFiles';

const PHOTO_PATH: MediaFilePath = { userId: 'user-1', fileName: 'photo.jpg' };
const UPLOAD_OPTIONS = {
  url: 'http://storage.knurl.test/staging',
  contentType: 'image/jpeg',
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

afterEach(async () => {
  jest.restoreAllMocks();
  await deviceMediaFiles.pruneFiles('user-1', []);
});

function writeTemporaryFile(): File {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  file.write('12345');
  return file;
}

async function storeFile(path: MediaFilePath): Promise<File> {
  await deviceMediaFiles.storeFile(writeTemporaryFile().uri, path);
  return new File(deviceMediaFiles.getFileUri(path));
}

test('storeFile copies the file into the user’s directory under the document directory', async () => {
  const file = await storeFile(PHOTO_PATH);

  expect(file.uri).toBe('file:///mock/document/media/user-1/photo.jpg');
  expect(await file.text()).toBe('12345');
});

test('getByteCount returns the size of the file', async () => {
  expect(await deviceMediaFiles.getByteCount(writeTemporaryFile().uri)).toBe(5);
});

test('pruneFiles deletes only the unlisted files of one user', async () => {
  const files = [
    await storeFile(PHOTO_PATH),
    await storeFile({ userId: 'user-1', fileName: 'orphan.jpg' }),
    await storeFile({ userId: 'user-2', fileName: 'other.jpg' }),
  ];

  await deviceMediaFiles.pruneFiles('user-1', ['photo.jpg']);

  expect(files.map(({ exists }) => exists)).toEqual([true, false, true]);
});

test('deleteFile accepts a missing file', async () => {
  await expect(deviceMediaFiles.deleteFile(PHOTO_PATH)).resolves.toBeUndefined();
});

test('deleteTemporaryFile deletes only within the cache directory', async () => {
  const files = [writeTemporaryFile(), await storeFile(PHOTO_PATH)];

  await Promise.all(files.map(({ uri }) => deviceMediaFiles.deleteTemporaryFile(uri)));

  expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

test('uploadFile sends a PUT, not the default POST, with the signed content type', async () => {
  const upload = jest.spyOn(File.prototype, 'upload');

  await deviceMediaFiles.uploadFile(PHOTO_PATH, UPLOAD_OPTIONS);

  expect(upload).toHaveBeenCalledWith(
    'http://storage.knurl.test/staging',
    expect.objectContaining({ httpMethod: 'PUT', headers: { 'Content-Type': 'image/jpeg' } }),
  );
});

test('uploadFile reports the sent bytes', async () => {
  await storeFile(PHOTO_PATH);

  await deviceMediaFiles.uploadFile(PHOTO_PATH, UPLOAD_OPTIONS);

  expect(UPLOAD_OPTIONS.onProgress).toHaveBeenLastCalledWith(5);
});

test('uploadFile resolves to the status and headers of an error response', async () => {
  const result = { status: 503, headers: { 'retry-after': '30' }, body: '' };
  jest.spyOn(File.prototype, 'upload').mockResolvedValue(result);

  const response = await deviceMediaFiles.uploadFile(PHOTO_PATH, UPLOAD_OPTIONS);

  expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '30']);
});
