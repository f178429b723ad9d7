import {fromCents} from '@domain/units';

export const MISSING_VALUE = '—';
const MINUS_SIGN = '−';

export interface NumberOptions {
  /** Defaults to 1. Trailing zeros are dropped. */
  maxDecimals?: number;
  /** Adds a plus sign to a positive value. */
  isSigned?: boolean;
}

/** Every method formats null as a dash. */
export interface NumberFormatter {
  decimalSeparator: string;
  groupingSeparator: string;
  currencySymbol: string;
  currencySymbolPosition: 'before' | 'after';
  /** "1,230.5" */
  formatNumber(value: number | null, options?: NumberOptions): string;
  /** "1230.5", for a text field. With `decimalCount` 2, "1230.50". */
  formatEditableNumber(value: number, decimalCount?: number): string;
  /** "75%" for 0.75. */
  formatPercent(ratio: number | null): string;
  /** "€462.00" */
  formatMoney(cents: number | null): string;
  /** "€462" */
  formatRoundedMoney(cents: number | null): string;
  /** "€0.455" */
  formatPreciseMoney(cents: number | null): string;
}

// Hermes on iOS has neither formatToParts nor signDisplay, so signs, separators
// and the currency symbol are derived from formatted text.
export function createNumberFormatter(
  locale: string,
  currency: string,
): NumberFormatter {
  const formatsByKey = new Map<string, Intl.NumberFormat>();

  function getFormat(
    key: string,
    options: Intl.NumberFormatOptions,
  ): Intl.NumberFormat {
    let format = formatsByKey.get(key);
    if (!format) {
      format = new Intl.NumberFormat(locale, options);
      formatsByKey.set(key, format);
    }
    return format;
  }

  function formatNumber(
    value: number | null,
    {maxDecimals = 1, isSigned}: NumberOptions = {},
  ): string {
    const format = getFormat(`number ${maxDecimals}`, {
      maximumFractionDigits: maxDecimals,
    });
    return formatWithSign(format, value, isSigned);
  }

  /** An undefined `decimalCount` selects the currency's own. */
  function formatCurrency(cents: number | null, decimalCount?: number): string {
    const format = getFormat(`currency ${decimalCount}`, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    return formatWithSign(format, cents === null ? null : fromCents(cents));
  }

  // Seven digits, because some languages leave four digits ungrouped.
  const separators = formatNumber(1_000_000.5).replace(/\d/g, '');
  const decimalSeparator = separators.slice(-1);
  const zeroAmount = formatCurrency(0, 0);

  return {
    decimalSeparator,
    groupingSeparator: separators.charAt(0),
    currencySymbol: zeroAmount.replace('0', '').trim(),
    currencySymbolPosition: zeroAmount.startsWith('0') ? 'after' : 'before',
    formatNumber,
    formatEditableNumber: (value, decimalCount) =>
      (decimalCount === undefined
        ? String(Number(value.toFixed(3)))
        : value.toFixed(decimalCount)
      ).replace('.', decimalSeparator),
    formatPercent: ratio =>
      formatWithSign(getFormat('percent', {style: 'percent'}), ratio),
    formatMoney: cents => formatCurrency(cents),
    formatRoundedMoney: cents => formatCurrency(cents, 0),
    formatPreciseMoney: cents => formatCurrency(cents, 3),
  };
}

function formatWithSign(
  format: Intl.NumberFormat,
  value: number | null,
  isSigned = false,
): string {
  if (value === null) {
    return MISSING_VALUE;
  }
  // iOS rounds a tie to the even digit, so the value is moved just above a tie.
  const text = format.format(Math.abs(value) * (1 + Number.EPSILON));
  const positiveSign = isSigned ? '+' : '';
  const sign = value < 0 ? MINUS_SIGN : positiveSign;
  const roundsToZero = !/[1-9]/.test(text);
  return roundsToZero ? text : sign + text;
}
