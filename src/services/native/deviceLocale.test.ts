import {createDeviceLocale} from './deviceLocale';

jest.mock('react-native-localize', () =>
  jest.requireActual('react-native-localize/mock'),
);

test('lists the language tags in order of preference', () => {
  expect(createDeviceLocale().getLanguageTags()).toEqual(['en-US', 'fr-FR']);
});

test("reports the device's clock format", () => {
  expect(createDeviceLocale().uses24HourClock()).toBe(true);
});
