import type {KeyValueStorage} from '@services/services';

export class FakeKeyValueStorage implements KeyValueStorage {
  readonly valuesByKey = new Map<string, string>();
  /** The argument of each successful `setMany` call, oldest first. */
  readonly writes: Record<string, string>[] = [];
  /** When set, `getAllKeys` and `getMany` reject with it. */
  readError: Error | null = null;
  /** When set, `setMany` and `removeMany` reject with it. */
  writeError: Error | null = null;

  getAllKeys = async (): Promise<string[]> => {
    throwIfSet(this.readError);
    return [...this.valuesByKey.keys()];
  };

  getMany = async (keys: string[]): Promise<Record<string, string | null>> => {
    throwIfSet(this.readError);
    return Object.fromEntries(
      keys.map(key => [key, this.valuesByKey.get(key) ?? null]),
    );
  };

  setMany = async (valuesByKey: Record<string, string>): Promise<void> => {
    throwIfSet(this.writeError);
    this.writes.push(valuesByKey);
    for (const [key, value] of Object.entries(valuesByKey)) {
      this.valuesByKey.set(key, value);
    }
  };

  removeMany = async (keys: string[]): Promise<void> => {
    throwIfSet(this.writeError);
    keys.forEach(key => this.valuesByKey.delete(key));
  };
}

function throwIfSet(error: Error | null): void {
  if (error) {
    throw error;
  }
}
