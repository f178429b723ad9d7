import type {NumberLimits} from './limits';

export type NumberInputError =
  'required' | 'notANumber' | 'tooSmall' | 'tooLarge' | 'tooPrecise';

export type NumberInputResult = {value: number} | {error: NumberInputError};

/**
 * How to read a lone separator before exactly three digits, as in "1,500". A
 * weight reads it as a decimal. A price or a bag count reads it as grouping if
 * it is the language's `groupingSeparator`, and refuses it otherwise.
 */
export type NumberNotation =
  | {quantity: 'weight'}
  | {quantity: 'price' | 'bags'; groupingSeparator: string};

const CURRENCY_SIGNS = /^[€$£¥]|[€$£¥]$/g;
const AMBIGUOUS_NUMBER = /^(\d+)([.,])\d{3}$/;
const GROUP_PREFIX = /^[1-9]\d{0,2}$/;
const PLAIN_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_NUMBER =
  /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

function parseUnsignedNumber(
  text: string,
  notation: NumberNotation,
): NumberInputResult {
  const [, prefix = '', separator] = AMBIGUOUS_NUMBER.exec(text) ?? [];
  if (separator && notation.quantity !== 'weight') {
    return separator === notation.groupingSeparator && GROUP_PREFIX.test(prefix)
      ? {value: Number(text.replace(separator, ''))}
      : {error: 'tooPrecise'};
  }
  if (PLAIN_NUMBER.test(text) && /\d/.test(text)) {
    return {value: Number(text.replace(',', '.'))};
  }
  const [, groups, , decimals = ''] = GROUPED_NUMBER.exec(text) ?? [];
  return groups
    ? {value: Number(`${groups.replace(/\D/g, '')}.${decimals}`)}
    : {error: 'notANumber'};
}

/** Parses a number as people type it: with either decimal sign, and with or without grouped digits. */
export function parseNumber(
  input: string,
  notation: NumberNotation,
): NumberInputResult {
  const trimmedInput = input.trim().replace(/\s+/g, ' ');
  if (trimmedInput === '') {
    return {error: 'required'};
  }
  const signedText =
    notation.quantity === 'price'
      ? trimmedInput.replace(CURRENCY_SIGNS, '').trim()
      : trimmedInput;
  const result = parseUnsignedNumber(
    signedText.replace(/^[+\-−] ?/, ''),
    notation,
  );
  const isNegative = /^[-−]/.test(signedText);
  return 'value' in result && isNegative ? {value: 0 - result.value} : result;
}

export function checkLimits(
  value: number,
  {min, max, step}: NumberLimits,
): NumberInputResult {
  if (value < min) {
    return {error: 'tooSmall'};
  }
  if (value > max) {
    return {error: 'tooLarge'};
  }
  const stepsPerUnit = Math.round(1 / step);
  return Math.round(value * stepsPerUnit) / stepsPerUnit === value
    ? {value}
    : {error: 'tooPrecise'};
}

export function parseNumberWithinLimits(
  input: string,
  notation: NumberNotation,
  limits: NumberLimits,
): NumberInputResult {
  const result = parseNumber(input, notation);
  return 'value' in result ? checkLimits(result.value, limits) : result;
}
