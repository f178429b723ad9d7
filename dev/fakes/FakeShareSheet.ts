import type {SharedFile, ShareSheet} from '@services/services';

export class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: SharedFile[] = [];
  result: 'shared' | 'cancelled' = 'shared';
  /** When set, sharing rejects with it. */
  error: Error | null = null;

  shareFile = async (file: SharedFile): Promise<'shared' | 'cancelled'> => {
    if (this.error) {
      throw this.error;
    }
    this.sharedFiles.push(file);
    return this.result;
  };
}
