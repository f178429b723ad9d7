import {LANGUAGES, type Language} from '@domain/records';

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  it: 'Italiano',
  de: 'Deutsch',
  es: 'Español',
};

function parseLanguage(languageTag: string): Language | undefined {
  return LANGUAGES.find(language => language === languageTag.split('-')[0]);
}

/** Returns the region of a BCP 47 tag: `CH` for `fr-CH`. */
export function parseRegion(languageTag: string): string | undefined {
  return /-([A-Z]{2}|\d{3})(-|$)/.exec(languageTag)?.[1];
}

/** Returns the first of the phone's languages that the app supports. */
export function chooseLanguage(deviceLanguageTags: string[]): Language {
  return (
    deviceLanguageTags.map(parseLanguage).find(Boolean) ?? DEFAULT_LANGUAGE
  );
}

/** Returns `language` with the region that the phone has for it, such as `fr-CH`, or else alone. */
export function resolveLocale(
  language: Language,
  deviceLanguageTags: string[],
): string {
  const languageTag = deviceLanguageTags.find(
    tag => parseLanguage(tag) === language,
  );
  const region = languageTag && parseRegion(languageTag);
  return region ? `${language}-${region}` : language;
}
