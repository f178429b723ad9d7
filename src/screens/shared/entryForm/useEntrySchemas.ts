import {getLocalDay} from '@domain/calendar';
import {MAX_LENGTHS} from '@domain/limits';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useAppSelector} from '@store/hooks';
import {
  selectBagTypesById,
  selectLocationsById,
  selectToday,
} from '@store/householdSelectors';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';

export interface EntrySchemas {
  time: z.ZodType<number, number>;
  locationId: z.ZodType<string, string>;
  bagTypeId: z.ZodType<string, string>;
  note: z.ZodType<string | null, string>;
}

/** The schemas of the fields that have the same rules in every entry form. */
export function useEntrySchemas(): EntrySchemas {
  const {t} = useTranslation('entries');
  const {createEntryDaySchema, createOptionalTextSchema} = useFieldSchemas();
  const daySchema = createEntryDaySchema(useAppSelector(selectToday));
  const locationsById = useAppSelector(selectLocationsById);
  const bagTypesById = useAppSelector(selectBagTypesById);

  function createIdSchema(itemsById: Map<string, unknown>): z.ZodString {
    return z.string().refine(id => itemsById.has(id), t('form.choiceRequired'));
  }

  return {
    time: z.number().superRefine((time, context) => {
      const {error} = daySchema.safeParse(getLocalDay(time));
      error?.issues.forEach(issue => context.addIssue(issue.message));
    }),
    locationId: createIdSchema(locationsById),
    bagTypeId: createIdSchema(bagTypesById),
    note: createOptionalTextSchema(MAX_LENGTHS.note),
  };
}
