import type {WeightUnit} from '@domain/records';
import {createFormatter, type Formatter} from '@i18n/formatter';

export function createEnglishFormatter(
  weightUnit: WeightUnit = 'kg',
): Formatter {
  return createFormatter({
    language: 'en',
    deviceLanguageTags: [],
    uses24HourClock: true,
    currency: 'EUR',
    weightUnit,
  });
}
