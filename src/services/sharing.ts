import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface SharedFile {
  /** A local file. iOS derives the file type from its extension. */
  uri: string;
  mimeType: string;
}

/** Opens the system share sheet. A cancelled share resolves too, as Android does not report it. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceSharing: SharingService = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
