import {NUMBER_LIMITS, type NumberLimits} from '@domain/limits';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {z} from 'zod';
import type {EntryValues} from '../shared/entryForm/entryValues';
import {useEditedEntry} from '../shared/entryForm/useEditedEntry';
import {
  useEntryForm,
  type EnteredFields,
  type EntryForm,
} from '../shared/entryForm/useEntryForm';
import {useEntrySchemas} from '../shared/entryForm/useEntrySchemas';
import {useInitialValues} from '../shared/entryForm/useInitialValues';

export const DIRECTIONS = ['added', 'removed'] as const;

/** The sign is a separate choice, because the decimal keypad has no minus. */
export const UNSIGNED_LIMITS: NumberLimits = {
  ...NUMBER_LIMITS.adjustmentBags,
  min: NUMBER_LIMITS.adjustmentBags.step,
};

interface AdjustmentValues extends EntryValues {
  direction: (typeof DIRECTIONS)[number];
}

export function useAdjustmentFormScreen(
  entryId: string,
): EntryForm<AdjustmentValues> {
  const {createBagsSchema} = useFieldSchemas();
  const {entry, isDeleted} = useEditedEntry('adjustment', entryId);
  const schema = z
    .object({
      ...useEntrySchemas(),
      bags: createBagsSchema(UNSIGNED_LIMITS),
      direction: z.enum(DIRECTIONS),
    })
    .transform(({time, bags, direction, ...fields}): EnteredFields => ({
      ...fields,
      kind: 'adjustment',
      at: new Date(time).toISOString(),
      bags: direction === 'added' ? bags : -bags,
    }));
  return useEntryForm<AdjustmentValues>({
    entry,
    isDeleted,
    defaultValues: {
      ...useInitialValues(entry),
      direction: entry && entry.bags < 0 ? 'removed' : 'added',
    },
    schema,
  });
}
