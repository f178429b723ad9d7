import type {DeviceLocale} from '@services/services';

export class FakeDeviceLocale implements DeviceLocale {
  constructor(
    public languageTags = ['en-GB'],
    public is24HourClock = true,
  ) {}

  getLanguageTags = (): string[] => this.languageTags;

  uses24HourClock = (): boolean => this.is24HourClock;
}
