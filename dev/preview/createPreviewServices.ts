import {FakeConnectivity} from '@dev/fakes/FakeConnectivity';
import {FakeHaptics} from '@dev/fakes/FakeHaptics';
import {FakeNotifications} from '@dev/fakes/FakeNotifications';
import {FakeSplashScreen} from '@dev/fakes/FakeSplashScreen';
import type {Connectivity, Services} from '@services/services';
import {BrowserDatePicker} from './BrowserDatePicker';
import {
  browserDocumentPicker,
  browserFiles,
  browserShareSheet,
} from './browserFiles';
import {browserKeyValueStorage, browserTokenStore} from './browserStorage';

export interface PreviewServices extends Services {
  haptics: FakeHaptics;
  notifications: FakeNotifications;
  splashScreen: FakeSplashScreen;
}

declare global {
  interface Window {
    /** Lets end-to-end tests observe the services that have no visible effect. */
    previewServices: PreviewServices;
  }
}

function createConnectivity(): Connectivity {
  const connectivity = new FakeConnectivity(navigator.onLine);
  window.addEventListener('online', () => connectivity.setOnline(true));
  window.addEventListener('offline', () => connectivity.setOnline(false));
  return connectivity;
}

function uses24HourClock(): boolean {
  const format = new Intl.DateTimeFormat(navigator.language, {hour: 'numeric'});
  return !format.resolvedOptions().hour12;
}

export function createPreviewServices(): PreviewServices {
  return {
    apiUrl: `${location.origin}/api`,
    clock: {getTime: () => Date.now()},
    connectivity: createConnectivity(),
    DatePicker: BrowserDatePicker,
    deviceLocale: {
      getLanguageTags: () => [...navigator.languages],
      uses24HourClock,
    },
    documentPicker: browserDocumentPicker,
    files: browserFiles,
    haptics: new FakeHaptics(),
    keyValueStorage: browserKeyValueStorage,
    notifications: new FakeNotifications(),
    shareSheet: browserShareSheet,
    splashScreen: new FakeSplashScreen(),
    tokenStore: browserTokenStore,
  };
}
