import {NUMBER_LIMITS} from '@domain/limits';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import type {HouseholdParamList} from '@navigation/routes';
import {selectSuggestedMove} from '@store/entrySelectors';
import {useAppSelector} from '@store/hooks';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {EntryValues} from '../shared/entryForm/entryValues';
import type {LocationFieldName} from '../shared/entryForm/useCatalogField';
import {useEditedEntry} from '../shared/entryForm/useEditedEntry';
import {
  useEntryForm,
  type EnteredFields,
  type EntryForm,
} from '../shared/entryForm/useEntryForm';
import {useEntrySchemas} from '../shared/entryForm/useEntrySchemas';
import {useInitialValues} from '../shared/entryForm/useInitialValues';

interface TransferValues extends EntryValues {
  toLocationId: string;
}

interface TransferFormModel {
  entryForm: EntryForm<TransferValues>;
  /** Call before the field `name` changes. Selecting the other field's location swaps the two. */
  keepLocationsDistinct: (name: LocationFieldName, selectedId: string) => void;
}

export function useTransferFormScreen(
  params: HouseholdParamList['TransferForm'],
): TransferFormModel {
  const {t} = useTranslation('entries');
  const {createBagsSchema} = useFieldSchemas();
  const entrySchemas = useEntrySchemas();
  const editedEntry = useEditedEntry('transfer', params?.entryId);
  const suggestedMove = useAppSelector(state =>
    selectSuggestedMove(state, params?.locationId),
  );
  const move = editedEntry.entry ?? suggestedMove;
  const schema = z
    .object({
      ...entrySchemas,
      bags: createBagsSchema(NUMBER_LIMITS.transferBags),
      toLocationId: entrySchemas.locationId,
    })
    .transform(({time, locationId, ...fields}): EnteredFields => ({
      ...fields,
      kind: 'transfer',
      at: new Date(time).toISOString(),
      fromLocationId: locationId,
    }));
  const entryForm = useEntryForm<TransferValues>({
    ...editedEntry,
    defaultValues: {
      ...useInitialValues(editedEntry.entry, move?.fromLocationId),
      toLocationId: move?.toLocationId ?? '',
    },
    schema,
    savedMessage: t('transfer.saved'),
  });
  const {getValues, setValue} = entryForm.form;

  return {
    entryForm,
    keepLocationsDistinct(name, selectedId) {
      const otherName = name === 'locationId' ? 'toLocationId' : 'locationId';
      if (getValues(otherName) === selectedId) {
        setValue(otherName, getValues(name), {shouldDirty: true});
      }
    },
  };
}
