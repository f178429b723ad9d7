import {getLocales, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../services';

export function createDeviceLocale(): DeviceLocale {
  return {
    getLanguageTags: () => getLocales().map(locale => locale.languageTag),
    uses24HourClock,
  };
}
