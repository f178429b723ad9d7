import type {StoredRecord} from '@domain/records';
import type {KeyValueStorage} from '@services/services';
import {DEFAULT_LOCAL_SETTINGS, type LocalSettings} from './localSettings';
import {RecordChunks} from './recordChunks';
import {parseChunk, parseLocalSettings} from './storedValues';

const FORMAT_VERSION = 1;
const VERSION_NAME = 'formatVersion';
const SETTINGS_NAME = 'settings';
const CHUNK_NAME_PREFIX = 'records:';

export class NewerFormatError extends Error {}

export interface LoadedHousehold {
  records: StoredRecord[];
  settings: LocalSettings;
}

/**
 * Persists one user's records and local settings. Call `load` first. Changes
 * are staged, and `flush` writes all of them in one transaction, so a pulled
 * page and its cursor are stored together.
 */
export class HouseholdStorage {
  private readonly keyPrefix: string;
  private readonly chunks = new RecordChunks();
  /** Serializers of the values that differ from what is stored, by value name. */
  private stagedValues = new Map<string, () => string>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly keyValueStorage: KeyValueStorage,
    userId: string,
  ) {
    this.keyPrefix = `user:${userId}:`;
  }

  /** Rejects with `NewerFormatError` if a later release wrote the data. */
  async load(): Promise<LoadedHousehold> {
    const textsByName = await this.readAll();
    const storedVersion = Number(textsByName.get(VERSION_NAME));
    if (storedVersion > FORMAT_VERSION) {
      throw new NewerFormatError(
        `Stored formatVersion ${storedVersion} is newer than ${FORMAT_VERSION}`,
      );
    }
    if (storedVersion !== FORMAT_VERSION) {
      this.stagedValues.set(VERSION_NAME, () => String(FORMAT_VERSION));
    }

    const chunks = [...textsByName]
      .filter(([name]) => name.startsWith(CHUNK_NAME_PREFIX))
      .map(([name, text]) => this.restoreChunk(name, text));
    const storedSettings = parseLocalSettings(
      textsByName.get(SETTINGS_NAME) ?? '{}',
    );
    let settings = {...DEFAULT_LOCAL_SETTINGS, ...storedSettings};
    if (!storedSettings || chunks.includes(null)) {
      // Pulling everything again restores whatever had been synced.
      settings = {...settings, syncPosition: null, hasUnreadableData: true};
      this.stageSettings(settings);
    }
    return {records: chunks.flatMap(records => records ?? []), settings};
  }

  stageRecords(records: readonly StoredRecord[]): void {
    records.forEach(record => this.stageChunk(this.chunks.putRecord(record)));
  }

  /** Removes records without leaving tombstones. */
  stageRemovals(ids: readonly string[]): void {
    ids.forEach(id => this.stageChunk(this.chunks.removeRecord(id)));
  }

  stageSettings(settings: LocalSettings): void {
    this.stagedValues.set(SETTINGS_NAME, () => JSON.stringify(settings));
  }

  /** If the write fails, its changes stay staged for the next call. */
  flush(): Promise<void> {
    return this.enqueueWrite(() => this.writeStagedValues());
  }

  /** Removes all of this user's values. The instance must not be used afterwards. */
  clear(): Promise<void> {
    this.stagedValues.clear();
    return this.enqueueWrite(async () =>
      this.keyValueStorage.removeMany(await this.listKeys()),
    );
  }

  /** Returns null for an unreadable chunk, whose text is kept under another name. */
  private restoreChunk(name: string, text: string): StoredRecord[] | null {
    const index = Number(name.slice(CHUNK_NAME_PREFIX.length));
    const records = parseChunk(text);
    this.chunks.restoreChunk(index, records ?? []);
    if (!records) {
      this.stagedValues.set(`unreadable:${index}:${text.length}`, () => text);
      this.stageChunk(index);
    }
    return records;
  }

  private stageChunk(index: number | undefined): void {
    if (index !== undefined) {
      this.stagedValues.set(CHUNK_NAME_PREFIX + index, () =>
        this.chunks.serializeChunk(index),
      );
    }
  }

  private async listKeys(): Promise<string[]> {
    const keys = await this.keyValueStorage.getAllKeys();
    return keys.filter(key => key.startsWith(this.keyPrefix));
  }

  private async readAll(): Promise<Map<string, string>> {
    const textsByKey = await this.keyValueStorage.getMany(
      await this.listKeys(),
    );
    return new Map(
      Object.entries(textsByKey).map(([key, text]) => [
        key.slice(this.keyPrefix.length),
        text ?? '',
      ]),
    );
  }

  private enqueueWrite(write: () => Promise<void>): Promise<void> {
    const result = this.lastWrite.then(write, write);
    this.lastWrite = result;
    return result;
  }

  private async writeStagedValues(): Promise<void> {
    const values = [...this.stagedValues];
    if (values.length === 0) {
      return;
    }
    this.stagedValues.clear();
    try {
      await this.keyValueStorage.setMany(
        Object.fromEntries(
          values.map(([name, serialize]) => [
            this.keyPrefix + name,
            serialize(),
          ]),
        ),
      );
    } catch (error) {
      this.stagedValues = new Map([...values, ...this.stagedValues]);
      throw error;
    }
  }
}
