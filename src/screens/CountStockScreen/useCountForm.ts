import type {Day} from '@domain/calendar';
import {NUMBER_LIMITS} from '@domain/limits';
import {getStockQuantity, type HoldingKey} from '@domain/stock';
import {suggestFirstBurnDay} from '@domain/stockCount';
import {zodResolver} from '@hookform/resolvers/zod';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useFormatter} from '@i18n/FormatterContext';
import {selectSuggestedHolding} from '@store/entrySelectors';
import {useAppSelector} from '@store/hooks';
import {
  selectEntries,
  selectProfile,
  selectToday,
} from '@store/householdSelectors';
import {selectStock} from '@store/stockSelectors';
import {useMemo} from 'react';
import {useForm, useWatch, type UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {useEntrySchemas} from '../shared/entryForm/useEntrySchemas';

/** A null field is untouched, and follows the records as they change with the location or a sync. */
export interface CountValues extends HoldingKey {
  bags: string | null;
  isBurned: boolean;
  firstBurnDay: Day | null;
  note: string;
}

export interface ValidCount extends HoldingKey {
  bags: number;
  isBurned: boolean;
  firstBurnDay: Day | null;
  note: string | null;
}

export interface CountForm {
  form: UseFormReturn<CountValues, unknown, ValidCount>;
  holding: HoldingKey;
  recordedBags: number;
  countText: string;
  /** Null while `countText` is invalid. */
  countedBags: number | null;
  firstBurnDay: Day;
  hasChanges: boolean;
}

export const UNTOUCHED_VALUES = {
  bags: null,
  isBurned: true,
  firstBurnDay: null,
  note: '',
};

export function useCountForm(
  initialLocationId: string | undefined,
  isOpeningStock: boolean,
): CountForm {
  const formatter = useFormatter();
  const {createBagsSchema, createEntryDaySchema} = useFieldSchemas();
  const {time, ...entrySchemas} = useEntrySchemas();
  const entries = useAppSelector(selectEntries);
  const profile = useAppSelector(selectProfile);
  const stock = useAppSelector(selectStock);
  const today = useAppSelector(selectToday);
  const initialHolding = useAppSelector(state =>
    selectSuggestedHolding(state, initialLocationId),
  );

  function getCountText(values: HoldingKey & {bags: string | null}): string {
    const {bags} = getStockQuantity(stock, values);
    const recordedText =
      isOpeningStock && bags === 0
        ? ''
        : formatter.formatEditableNumber(Math.max(bags, 0));
    return values.bags ?? recordedText;
  }

  const bagsSchema = createBagsSchema(NUMBER_LIMITS.countedBags);
  const schema = z
    .custom<CountValues>()
    .transform((values): CountValues & {bags: string} => ({
      ...values,
      bags: getCountText(values),
    }))
    .pipe(
      z.object({
        ...entrySchemas,
        bags: bagsSchema,
        isBurned: z.boolean(),
        firstBurnDay: createEntryDaySchema(today).nullable(),
      }),
    );
  const form = useForm<CountValues, unknown, ValidCount>({
    defaultValues: {...initialHolding, ...UNTOUCHED_VALUES},
    resolver: zodResolver(schema),
  });
  const [locationId, bagTypeId, bags, firstBurnDay, note] = useWatch({
    control: form.control,
    name: ['locationId', 'bagTypeId', 'bags', 'firstBurnDay', 'note'],
  });
  const suggestedFirstBurnDay = useMemo(
    () => suggestFirstBurnDay(entries, {locationId, bagTypeId}, today, profile),
    [entries, locationId, bagTypeId, today, profile],
  );
  const holding = {locationId, bagTypeId};
  const countText = getCountText({...holding, bags});

  return {
    form,
    holding,
    recordedBags: getStockQuantity(stock, holding).bags,
    countText,
    countedBags: bagsSchema.safeParse(countText).data ?? null,
    firstBurnDay: firstBurnDay ?? suggestedFirstBurnDay,
    hasChanges: bags !== null || note !== '',
  };
}
