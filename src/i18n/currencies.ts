import {data as isoCurrencies} from 'currency-codes';
import {normalizeText} from '@domain/text';

export interface Currency {
  /** ISO 4217 code. */
  code: string;
  name: string;
  /** The words of the code, the name and the English name. */
  searchWords: string[];
}

/** Those of the countries that heat most with pellets. */
export const COMMON_CURRENCY_CODES = [
  'EUR',
  'USD',
  'CHF',
  'GBP',
  'CAD',
  'SEK',
  'DKK',
  'PLN',
];

/** ISO 4217 also lists funds, precious metals and test codes, in which nobody pays. */
const NON_TENDER_CODE =
  /^(X(?!AF|CD|CG|OF|PF)|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)/;

/** Hermes has no Intl.DisplayNames, so the name is taken from a formatted amount such as "1 Swiss franc". */
function getCurrencyName(code: string, locale: string): string {
  const name = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: code,
    currencyDisplay: 'name',
    minimumFractionDigits: 0,
    maximumFractionDigits: 0,
  })
    .format(1)
    .replace('1', '')
    .trim();
  return name.charAt(0).toUpperCase() + name.slice(1);
}

function splitWords(text: string): string[] {
  return normalizeText(text).split(/[ ()-]/);
}

/** Lists the currencies in the order of their names in `locale`. */
export function listCurrencies(locale: string): Currency[] {
  const collator = new Intl.Collator(locale);
  return isoCurrencies
    .filter(({code}) => !NON_TENDER_CODE.test(code))
    .map(({code, currency: englishName}) => {
      const name = getCurrencyName(code, locale);
      return {
        code,
        name,
        searchWords: splitWords(`${code} ${name} ${englishName}`),
      };
    })
    .sort((first, second) => collator.compare(first.name, second.name));
}

/** Returns the currencies in which each word of `query` starts a word. An exact code comes first. */
export function searchCurrencies(
  currencies: readonly Currency[],
  query: string,
): Currency[] {
  const prefixes = splitWords(query);
  const typedCode = query.trim().toUpperCase();
  const matches = currencies.filter(({searchWords}) =>
    prefixes.every(prefix => searchWords.some(word => word.startsWith(prefix))),
  );
  return [
    ...matches.filter(({code}) => code === typedCode),
    ...matches.filter(({code}) => code !== typedCode),
  ];
}
