import {NUMBER_LIMITS} from '@domain/limits';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import type {HouseholdParamList} from '@navigation/routes';
import {useTranslation} from 'react-i18next';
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

export function useConsumptionFormScreen(
  params: HouseholdParamList['ConsumptionForm'],
): EntryForm<EntryValues> {
  const {t} = useTranslation('entries');
  const {createBagsSchema} = useFieldSchemas();
  const editedEntry = useEditedEntry('consumption', params?.entryId);
  const schema = z
    .object({
      ...useEntrySchemas(),
      bags: createBagsSchema(NUMBER_LIMITS.consumptionBags),
    })
    .transform(({time, ...fields}): EnteredFields => ({
      ...fields,
      kind: 'consumption',
      at: new Date(time).toISOString(),
    }));
  return useEntryForm<EntryValues>({
    ...editedEntry,
    defaultValues: useInitialValues(editedEntry.entry, params?.locationId),
    schema,
    savedMessage: t('consumption.saved'),
  });
}
