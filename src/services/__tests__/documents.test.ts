import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceDocuments } from '../documents';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

test('a cancelled picker resolves to null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceDocuments.pickDocument()).toBeNull();
});

test.each([
  ['android', false],
  ['ios', true],
] as const)('on %s, copyToCacheDirectory is %s', async (platform, copyToCacheDirectory) => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await deviceDocuments.pickDocument();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory });
});

test('the size of a document comes from its file if the provider reports none', async () => {
  const uri = await deviceDocuments.writeTemporaryFile('strong.csv', 'a,b');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ name: 'strong.csv', uri, lastModified: 0 }],
  });

  expect(await deviceDocuments.pickDocument()).toMatchObject({ name: 'strong.csv', sizeBytes: 3 });
});

test('a second file with the same name replaces the first', async () => {
  await deviceDocuments.writeTemporaryFile('export.csv', 'first and longer');

  const uri = await deviceDocuments.writeTemporaryFile('export.csv', 'second');

  expect(await new File(uri).text()).toBe('second');
});

test('deleteTemporaryFiles removes a written file', async () => {
  const uri = await deviceDocuments.writeTemporaryFile('export.csv', 'a,b');

  await deviceDocuments.deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});
