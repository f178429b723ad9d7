import type {AxiosAdapter} from 'axios';
import type {ComponentType} from 'react';

/** Everything that the app needs from the device. The entry point provides it. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  clock: Clock;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  deviceLocale: DeviceLocale;
  documentPicker: DocumentPicker;
  files: Files;
  haptics: Haptics;
  /** Sends API requests. Without it, axios uses the platform's XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
  keyValueStorage: KeyValueStorage;
  notifications: Notifications;
  shareSheet: ShareSheet;
  splashScreen: SplashScreen;
  tokenStore: TokenStore;
}

export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTime(): number;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DatePickerProps {
  isVisible: boolean;
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** BCP 47 language tag. */
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface DeviceLocale {
  /** Returns BCP 47 tags in the user's order of preference, such as `['fr-CH', 'en-US']`. */
  getLanguageTags(): string[];
  uses24HourClock(): boolean;
}

export interface PickedDocument {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedDocument | null>;
}

export interface Files {
  /** Writes a string as UTF-8, or bytes as they are. Resolves to the file's path. */
  writeTemporaryFile(
    fileName: string,
    content: string | Uint8Array,
  ): Promise<string>;
  /** Removes every file that `writeTemporaryFile` wrote, in this run or an earlier one. */
  removeTemporaryFiles(): Promise<void>;
  /** Reads a font in assets/fonts, such as `Inter-Regular.ttf`. */
  readFont(fileName: string): Promise<Uint8Array>;
}

export interface Haptics {
  playImpact(): void;
}

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** Missing keys map to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all values or none. Before Android 12, more than 999 keys reject. */
  setMany(valuesByKey: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface ScheduledNotification {
  /** Scheduling an existing id replaces that notification. */
  id: string;
  /** Milliseconds since the Unix epoch; must be in the future. */
  time: number;
  title: string;
  body: string;
  /** The name that Android's settings show for the notification channel. */
  channelName: string;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  /** Resolves to whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface SharedFile {
  path: string;
  fileName: string;
  mimeType: string;
}

export interface ShareSheet {
  /**
   * Android reports most completed shares as 'cancelled', and the receiving app
   * may read the file after this resolves.
   */
  shareFile(file: SharedFile): Promise<'shared' | 'cancelled'>;
}

export interface SplashScreen {
  hide(): Promise<void>;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface TokenStore {
  load(): Promise<Tokens | null>;
  save(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}
