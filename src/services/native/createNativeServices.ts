import * as RNFS from '@dr.pogodin/react-native-fs';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import * as Picker from '@react-native-documents/picker';
import BootSplash from 'react-native-bootsplash';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';
import type {Services} from '../services';
import {getDevelopmentApiUrl} from './apiUrl';
import {createConnectivity} from './connectivity';
import {DatePicker} from './DatePicker';
import {createDeviceLocale} from './deviceLocale';
import {createDocumentPicker} from './documentPicker';
import {createFiles} from './files';
import {createHaptics} from './haptics';
import {createKeyValueStorage} from './keyValueStorage';
import {createNotifications} from './notifications';
import {createShareSheet} from './shareSheet';
import {createSplashScreen} from './splashScreen';
import {createTokenStore} from './tokenStore';

/** Only a development build can omit `apiUrl`; a release build fails to bundle without it. */
export function createNativeServices(
  apiUrl: string = getDevelopmentApiUrl(),
): Services {
  return {
    apiUrl,
    clock: {getTime: Date.now},
    connectivity: createConnectivity(apiUrl),
    DatePicker,
    deviceLocale: createDeviceLocale(),
    documentPicker: createDocumentPicker(Picker, RNFS),
    files: createFiles(RNFS),
    haptics: createHaptics(HapticFeedback),
    keyValueStorage: createKeyValueStorage(createAsyncStorage('pelletry')),
    notifications: createNotifications(),
    shareSheet: createShareSheet(Share),
    splashScreen: createSplashScreen(BootSplash),
    tokenStore: createTokenStore(Keychain),
  };
}
