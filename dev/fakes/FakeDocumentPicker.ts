import type {DocumentPicker, PickedDocument} from '@services/services';

/** Behaves as a user who cancels, until `selectFile` is called. */
export class FakeDocumentPicker implements DocumentPicker {
  document: PickedDocument | null = null;
  /** When set, picking rejects with it. */
  error: Error | null = null;

  pickCsvFile = async (): Promise<PickedDocument | null> => {
    if (this.error) {
      throw this.error;
    }
    return this.document;
  };

  selectFile(name: string, content: string | Uint8Array): void {
    const bytes = new Uint8Array(Buffer.from(content));
    this.document = {
      name,
      byteCount: bytes.length,
      readBytes: async () => bytes,
    };
  }
}
