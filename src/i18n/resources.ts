import type {Language} from '@domain/records';
import {de} from './locales/de';
import {en} from './locales/en';
import {es} from './locales/es';
import {fr} from './locales/fr';
import {it} from './locales/it';

export interface Messages {
  [key: string]: string | Messages;
}

/**
 * French, Italian and Spanish put exact millions in the `many` plural category.
 * Its wording is that of `other` here, so the locale files leave it out.
 */
function addManyPlurals(messages: Messages): Messages {
  const result: Messages = {};
  for (const [key, value] of Object.entries(messages)) {
    result[key] = typeof value === 'string' ? value : addManyPlurals(value);
    if (key.endsWith('_other')) {
      result[key.replace(/_other$/, '_many')] = value;
    }
  }
  return result;
}

export const RESOURCES: Record<Language, Messages> = {
  en,
  fr: addManyPlurals(fr),
  it: addManyPlurals(it),
  de,
  es: addManyPlurals(es),
};
