import type {Day} from '@domain/calendar';
import {
  EARLIEST_ENTRY_DAY,
  MAX_DAYS_AHEAD,
  MAX_LENGTHS,
  NUMBER_LIMITS,
  type NumberLimits,
} from '@domain/limits';
import {
  parseNumberWithinLimits,
  type NumberInputError,
  type NumberNotation,
} from '@domain/numberInput';
import type {WeightUnit} from '@domain/records';
import {fromGrams, toGrams} from '@domain/units';
import type {Formatter} from '@i18n/formatter';
import {i18n} from '@i18n/i18n';
import {z} from 'zod';

type TextSchema<Output> = z.ZodType<Output, string>;

/** Schemas from what is typed to what is stored, with messages in the user's language. */
export interface FieldSchemas {
  createBagsSchema(limits: NumberLimits): TextSchema<number>;
  createPriceSchema(limits: NumberLimits): TextSchema<number>;
  /** Empty text gives null. */
  createOptionalTextSchema(maxLength: number): TextSchema<string | null>;
  createEntryDaySchema(today: Day): z.ZodType<Day, Day>;
  /** Empty text gives null. */
  budgetSchema: TextSchema<number | null>;
  nameSchema: TextSchema<string>;
  /** From text in the profile's weight unit to kilograms. */
  weightSchema: TextSchema<number>;
}

/** The pound limits convert to the kilogram limits, so every stored weight is valid in pounds. */
const WEIGHT_LIMITS: Record<WeightUnit, NumberLimits> = {
  kg: NUMBER_LIMITS.weightKg,
  lb: {...NUMBER_LIMITS.weightKg, min: 1.102, max: 220.462},
};

const PRECISION_KEYS = new Map<
  number,
  'wholeBags' | 'halfBags' | 'twoDecimals'
>([
  [1, 'wholeBags'],
  [0.5, 'halfBags'],
  [0.01, 'twoDecimals'],
]);

/** PostgreSQL cannot store NUL, which pasted text may contain. */
function cleanText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

export function createFieldSchemas(formatter: Formatter): FieldSchemas {
  const t = i18n.getFixedT(formatter.language, 'validation');
  const {groupingSeparator, weightUnit} = formatter;

  function describeError(
    error: NumberInputError,
    limits: NumberLimits,
  ): string {
    if (error === 'tooPrecise') {
      return t(PRECISION_KEYS.get(limits.step) ?? 'threeDecimals');
    }
    return t(error, {
      min: formatter.formatNumber(limits.min, {maxDecimals: 3}),
      max: formatter.formatNumber(limits.max, {maxDecimals: 3}),
    });
  }

  function createNumberSchema(
    notation: NumberNotation,
    limits: NumberLimits,
  ): TextSchema<number> {
    return z.string().transform((text, context) => {
      const result = parseNumberWithinLimits(text, notation, limits);
      if ('value' in result) {
        return result.value;
      }
      context.addIssue(describeError(result.error, limits));
      return z.NEVER;
    });
  }

  function createPriceSchema(limits: NumberLimits): TextSchema<number> {
    return createNumberSchema({quantity: 'price', groupingSeparator}, limits);
  }

  function createTextSchema(maxLength: number): z.ZodString {
    return z
      .string()
      .overwrite(cleanText)
      .max(maxLength, t('tooLong', {maxLength}));
  }

  return {
    createBagsSchema: limits =>
      createNumberSchema({quantity: 'bags', groupingSeparator}, limits),
    createPriceSchema,
    createOptionalTextSchema: maxLength =>
      createTextSchema(maxLength).transform(text => text || null),
    createEntryDaySchema: today =>
      z
        .number()
        .min(EARLIEST_ENTRY_DAY, t('dateTooEarly'))
        .max(today + MAX_DAYS_AHEAD, t('dateTooLate')),
    budgetSchema: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(createPriceSchema(NUMBER_LIMITS.annualBudget).nullable()),
    nameSchema: createTextSchema(MAX_LENGTHS.name).min(1, t('nameRequired')),
    weightSchema: createNumberSchema(
      {quantity: 'weight'},
      WEIGHT_LIMITS[weightUnit],
    ).transform(weight => fromGrams(toGrams(weight, weightUnit))),
  };
}
