import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentService } from '../../src/services/documents';

const objectUrls: string[] = [];

export const browserDocuments: DocumentService = {
  async pickDocument() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readText: () => file.text() } : null;
  },

  async writeTemporaryFile(fileName, text) {
    const url = URL.createObjectURL(new File([text], fileName));
    objectUrls.push(url);
    return url;
  },

  async deleteTemporaryFiles() {
    objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url));
  },
};
