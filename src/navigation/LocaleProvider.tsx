import {
  useLayoutEffect,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type {Profile} from '@domain/records';
import {createFormatter} from '@i18n/formatter';
import {FormatterContext} from '@i18n/FormatterContext';
import {i18n} from '@i18n/i18n';
import {chooseLanguage} from '@i18n/languages';
import {useServices} from '@services/ServicesContext';
import {useAppSelector} from '@store/hooks';

interface LocaleProviderProps extends PropsWithChildren {
  /** Choices that are not yet saved in the profile. */
  overrides?: Pick<Profile, 'currency' | 'weightUnit'>;
}

/** Applies the profile's language, currency and weight unit. Without a profile, the language is the phone's. */
export function LocaleProvider({
  overrides,
  children,
}: LocaleProviderProps): ReactElement {
  const {deviceLocale} = useServices();
  const profile = useAppSelector(state => state.household.profile);
  const {
    locale,
    currency = 'EUR',
    weightUnit = 'kg',
  } = {...profile, ...overrides};

  const formatter = useMemo(() => {
    const deviceLanguageTags = deviceLocale.getLanguageTags();
    return createFormatter({
      language: locale ?? chooseLanguage(deviceLanguageTags),
      deviceLanguageTags,
      uses24HourClock: deviceLocale.uses24HourClock(),
      currency,
      weightUnit,
    });
  }, [deviceLocale, locale, currency, weightUnit]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(formatter.language);
  }, [formatter.language]);

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
