import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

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
  /** Deletes every file that `writeTemporaryFile` wrote. */
  deleteTemporaryFiles(): Promise<void>;
}

function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, 'documents');
}

export const deviceDocuments: DocumentService = {
  async pickDocument() {
    // No type filter: Android file providers report a CSV file under many MIME types.
    const { assets } = await getDocumentAsync();
    const asset = assets?.[0];
    if (asset === undefined) {
      return null;
    }
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: asset.size ?? file.size, readText: () => file.text() };
  },

  async writeTemporaryFile(fileName, text) {
    const file = new File(getTemporaryDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    return file.uri;
  },

  async deleteTemporaryFiles() {
    const directory = getTemporaryDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
