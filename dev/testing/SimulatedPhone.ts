import {omitPosition} from '@domain/entries';
import {listRecords, type Household} from '@domain/household';
import type {LiveRecord, StoredRecord} from '@domain/records';
import type {RecordDraft} from '@domain/versions';
import type {Services} from '@services/services';
import type {LocalSettings} from '@storage/localSettings';
import {createStore, type AppStore, type RootState} from '@store/createStore';
import {saveRecords} from '@store/recordThunks';
import {signIn} from '@sync/accountThunks';
import {restoreSession, stopSync} from '@sync/sessionThunks';
import {syncNow} from '@sync/syncThunks';
import type {Credentials} from '../api/accounts';
import {FakeClock} from '../fakes/FakeClock';
import {FakeConnectivity} from '../fakes/FakeConnectivity';
import {FakeFiles} from '../fakes/FakeFiles';
import {createFetchAdapter} from '../fakes/fakeHttpAdapters';
import {FakeKeyValueStorage} from '../fakes/FakeKeyValueStorage';
import {FakeNotifications} from '../fakes/FakeNotifications';
import {FakeTokenStore} from '../fakes/FakeTokenStore';

/** The app's store, storage and sync without screens. It needs no React Native, so it also runs in plain Node.js. */
export class SimulatedPhone {
  readonly clock = new FakeClock();
  readonly connectivity = new FakeConnectivity();
  readonly files = new FakeFiles(async () => new Uint8Array());
  readonly notifications = new FakeNotifications();
  keyValueStorage = new FakeKeyValueStorage();
  tokenStore = new FakeTokenStore();
  store: AppStore;

  /** `fetch` can be replaced at any time, to change the network. */
  constructor(
    public fetch: typeof globalThis.fetch,
    private readonly apiUrl = 'https://api.pelletry.test',
  ) {
    this.store = this.createAppStore();
  }

  get household(): Household {
    return this.store.getState().household;
  }

  get session(): RootState['session'] {
    return this.store.getState().session;
  }

  get settings(): LocalSettings {
    return this.store.getState().storage.settings;
  }

  /** Resolves when the session is open. The first sync is then in flight. */
  signIn(credentials: Credentials): Promise<void> {
    return this.store.dispatch(signIn(credentials));
  }

  async signInAndSync(credentials: Credentials): Promise<void> {
    await this.signIn(credentials);
    await this.sync();
  }

  sync(): Promise<boolean> {
    return this.store.dispatch(syncNow());
  }

  save(...drafts: RecordDraft[]): LiveRecord[] {
    return this.store.dispatch(saveRecords(drafts));
  }

  findRecord(id: string): StoredRecord | undefined {
    return listRecords(this.household).find(record => record.id === id);
  }

  /** Returns everything but tombstones, sorted by id, for comparing phones. */
  listLiveRecords(): StoredRecord[] {
    return listRecords(this.household)
      .filter(record => record.kind !== 'tombstone')
      .map(omitPosition)
      .sort((first, second) => (first.id < second.id ? -1 : 1));
  }

  stop(): Promise<void> {
    return this.store.dispatch(stopSync());
  }

  /** Kills the app, so that only what is stored at this instant survives, and launches it again. */
  async restart(): Promise<void> {
    const {valuesByKey} = this.keyValueStorage;
    this.keyValueStorage = new FakeKeyValueStorage();
    valuesByKey.forEach((value, key) =>
      this.keyValueStorage.valuesByKey.set(key, value),
    );
    this.tokenStore = new FakeTokenStore(this.tokenStore.tokens);
    void this.stop();
    this.store = this.createAppStore();
    await this.store.dispatch(restoreSession());
  }

  private createAppStore(): AppStore {
    const services: Partial<Services> = {
      apiUrl: this.apiUrl,
      clock: this.clock,
      connectivity: this.connectivity,
      files: this.files,
      httpAdapter: createFetchAdapter((url, init) => this.fetch(url, init)),
      keyValueStorage: this.keyValueStorage,
      notifications: this.notifications,
      tokenStore: this.tokenStore,
    };
    return createStore(services as Services);
  }
}
