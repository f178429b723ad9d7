import type {Files} from '@services/services';

export class FakeFiles implements Files {
  readonly contentsByPath = new Map<string, string | Uint8Array>();
  /** When set, writing rejects with it. */
  writeError: Error | null = null;

  constructor(readonly readFont: Files['readFont']) {}

  writeTemporaryFile = async (
    fileName: string,
    content: string | Uint8Array,
  ): Promise<string> => {
    if (this.writeError) {
      throw this.writeError;
    }
    const path = `/temporary/${fileName}`;
    this.contentsByPath.set(path, content);
    return path;
  };

  removeTemporaryFiles = async (): Promise<void> => {
    this.contentsByPath.clear();
  };

  getContent(path: string): string | Uint8Array {
    const content = this.contentsByPath.get(path);
    if (content === undefined) {
      throw new Error(`No temporary file at path "${path}"`);
    }
    return content;
  }
}
