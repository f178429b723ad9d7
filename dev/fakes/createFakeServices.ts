import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {Services} from '@services/services';
import {FakeClock} from './FakeClock';
import {FakeConnectivity} from './FakeConnectivity';
import {FakeDatePicker} from './FakeDatePicker';
import {FakeDeviceLocale} from './FakeDeviceLocale';
import {FakeDocumentPicker} from './FakeDocumentPicker';
import {FakeFiles} from './FakeFiles';
import {FakeHaptics} from './FakeHaptics';
import {rejectAsUnreachable} from './fakeHttpAdapters';
import {FakeKeyValueStorage} from './FakeKeyValueStorage';
import {FakeNotifications} from './FakeNotifications';
import {FakeShareSheet} from './FakeShareSheet';
import {FakeSplashScreen} from './FakeSplashScreen';
import {FakeTokenStore} from './FakeTokenStore';

const FONT_DIRECTORY = path.join(__dirname, '../../assets/fonts');

export interface FakeServices extends Services {
  clock: FakeClock;
  connectivity: FakeConnectivity;
  deviceLocale: FakeDeviceLocale;
  documentPicker: FakeDocumentPicker;
  files: FakeFiles;
  haptics: FakeHaptics;
  keyValueStorage: FakeKeyValueStorage;
  notifications: FakeNotifications;
  shareSheet: FakeShareSheet;
  splashScreen: FakeSplashScreen;
  tokenStore: FakeTokenStore;
}

async function readFont(fileName: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(path.join(FONT_DIRECTORY, fileName)));
}

/** Creates the services of one simulated phone. Reusing them for a second `App` simulates a restart. */
export function createFakeServices(
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {
    apiUrl: 'https://api.pelletry.test',
    clock: new FakeClock(),
    connectivity: new FakeConnectivity(),
    DatePicker: FakeDatePicker,
    deviceLocale: new FakeDeviceLocale(),
    documentPicker: new FakeDocumentPicker(),
    files: new FakeFiles(readFont),
    haptics: new FakeHaptics(),
    httpAdapter: rejectAsUnreachable,
    keyValueStorage: new FakeKeyValueStorage(),
    notifications: new FakeNotifications(),
    shareSheet: new FakeShareSheet(),
    splashScreen: new FakeSplashScreen(),
    tokenStore: new FakeTokenStore(),
    ...overrides,
  };
}
