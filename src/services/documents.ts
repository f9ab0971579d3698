import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedDocument {
  name: string;
  sizeBytes: number;
  readText(): Promise<string>;
}

export interface DocumentService {
  /** Opens the system file picker. Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Writes `text` to `fileName` in the cache directory and resolves to the file's URI. */
  writeTemporaryFile(fileName: string, text: string): Promise<string>;
  /** Deletes the files that `writeTemporaryFile` wrote, and the copies of picked documents. */
  deleteTemporaryFiles(): Promise<void>;
}

const OUTPUT_DIRECTORY_NAME = 'documents';
/** On iOS, expo-document-picker copies each picked file to this directory of the cache. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export const deviceDocuments: DocumentService = {
  async pickDocument() {
    // No type filter: Android file providers report a CSV file under many MIME types.
    const { assets } = await getDocumentAsync({
      // Android would copy a file of any size on the UI thread, and can read its content URI.
      copyToCacheDirectory: Platform.OS !== 'android',
    });
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },

  async writeTemporaryFile(fileName, text) {
    const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  },

  async deleteTemporaryFiles() {
    [OUTPUT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]
      .map((name) => new Directory(Paths.cache, name))
      .filter((directory) => directory.exists)
      .forEach((directory) => directory.delete());
  },
};
