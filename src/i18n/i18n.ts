// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {DEFAULT_LANGUAGE} from './languages';
import type {en} from './locales/en';
import {RESOURCES} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** Initialized on import. Outside React, translate with `i18n.getFixedT(language, namespace)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  // Messages are rendered as text, never as HTML.
  interpolation: {escapeValue: false},
});
