import {parseNumber} from '@domain/numberInput';
import type {WeightUnit} from '@domain/records';
import {BAG_WORDS} from './keywords';
import {foldText} from './foldText';
import type {DecimalSign} from './types';

export type Unit = WeightUnit | 'bags' | 'money';

export interface Amount {
  value: number;
  unit: Unit | null;
}

const UNIT_WORDS: [Unit, RegExp][] = [
  ['bags', BAG_WORDS],
  ['bags', /^(x|pcs?|stk|stuck|pz|uds?)$/],
  ['kg', /\bkgs?\b|\b(k|ch)il[oi]/],
  ['lb', /\b(lbs?|pounds?)\b/],
  ['money', /^((us|ca?)?\$|[€£]|euros?|eur|chf|usd|gbp|cad|s?fr|kr)$/],
];

/** A sign, a unit, digits with separators, an exponent and a unit. */
const NUMBER_WITH_UNIT =
  /^([-+−–]?)([^\d.,+\-−]*|S?Fr\. ?)([-+−]? ?[.,]?\d(?:[\d.,'’ ]*\d)?)[.,]?(?:e([-+]?\d+))?(\D*)$/i;

/** Returns the units that `text` mentions: bags and kg for "Bag weight (kg)". */
export function listUnits(text: string): Unit[] {
  const words = foldText(text);
  return UNIT_WORDS.filter(([, pattern]) => pattern.test(words)).map(
    ([unit]) => unit,
  );
}

/** Rewrites "1½", "7€50", "72,–" and the accountant's "(2)" with plain digits. */
function normalizeDigits(cell: string): string {
  return cell
    .replace(/^(\d*) ?½|^(?:(\d+) )?1\/2\b/, '0$1$2.5')
    .normalize('NFKC')
    .replace(/^([^\d(]*)\((.+)\)$/, '-$1$2')
    .replace(/^(\d+) ?€ ?(\d\d)$/, '$1,$2 €')
    .replace(/(\d)[.,][-–—]+/, '$1');
}

/** Returns the sign that `cell` proves to be the decimal one, or `ambiguous` for a form like "1,500". */
export function findDecimalSign(
  cell: string,
): DecimalSign | 'ambiguous' | null {
  const digits = /\d([\d.,'’\s]*\d)?/.exec(cell)?.[0] ?? '';
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) {
    return 'ambiguous';
  }
  const separators = digits.replace(/[^.,]/g, '');
  if (separators === '') {
    return null;
  }
  const isGrouping = /^(\.\.+|,,+)$/.test(separators);
  return separators.endsWith('.') === isGrouping ? 'comma' : 'point';
}

/** `decimalSign` decides only forms like "1,500". Returns null if `cell` is not a number with a known unit. */
export function parseAmount(
  cell: string,
  decimalSign: DecimalSign = 'point',
): Amount | null {
  const match = NUMBER_WITH_UNIT.exec(normalizeDigits(cell));
  if (!match) {
    return null;
  }
  const [, sign = '', prefix = '', digits = '', exponent = 0, suffix = ''] =
    match;
  const unitText = (prefix + suffix).trim();
  const [unit = null] = unitText === '' ? [] : listUnits(unitText);
  const groupingSeparator = decimalSign === 'point' ? ',' : '.';
  const result = parseNumber(
    sign.replace('–', '-') + digits,
    digits.includes(groupingSeparator) &&
      findDecimalSign(digits) === 'ambiguous'
      ? {quantity: 'price', groupingSeparator}
      : {quantity: 'weight'},
  );
  if (
    'error' in result ||
    (unitText !== '' && (!unit || /[\s?<>~()]/.test(unitText)))
  ) {
    return null;
  }
  // Fifteen digits are what a spreadsheet keeps; beyond them is rounding error.
  const value = Number((result.value * 10 ** Number(exponent)).toPrecision(15));
  return {value, unit};
}
