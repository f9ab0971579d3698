import type { DocumentService, PickedDocument } from '../../src/services/documents';

export class FakeDocumentService implements DocumentService {
  readonly textsByUri = new Map<string, string>();
  /** The result of the picker. Null simulates a cancellation. */
  pickedDocument: PickedDocument | null = null;

  setPickedText(text: string): void {
    this.pickedDocument = {
      name: 'export.csv',
      sizeBytes: text.length,
      readText: async () => text,
    };
  }

  async pickDocument(): Promise<PickedDocument | null> {
    return this.pickedDocument;
  }

  async writeTemporaryFile(fileName: string, text: string): Promise<string> {
    const uri = `file:///cache/${fileName}`;
    this.textsByUri.set(uri, text);
    return uri;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.textsByUri.clear();
  }
}
