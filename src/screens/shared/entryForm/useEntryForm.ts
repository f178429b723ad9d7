import {showToast} from '@components/organisms/toast/showToast';
import {getBagWeightKg} from '@domain/catalog';
import type {EntryFields} from '@domain/records';
import {zodResolver} from '@hookform/resolvers/zod';
import {useDiscardGuard, type DiscardGuard} from '@hooks/useDiscardGuard';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectBagTypes} from '@store/householdSelectors';
import {saveRecords} from '@store/recordThunks';
import {useForm, type DefaultValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {useDeleteEntry} from '../useDeleteEntry';
import type {EntryValues} from './entryValues';
import type {EditedEntry} from './useEditedEntry';

/** What a form's schema produces. The weight of a bag is added on saving. */
export type EnteredFields<Fields = EntryFields> = Fields extends unknown
  ? Omit<Fields, 'weightKgPerBag'>
  : never;

interface EntryFormOptions<Values> extends EditedEntry {
  defaultValues: DefaultValues<Values>;
  schema: z.ZodType<EnteredFields, Values>;
  /** For a new entry. */
  savedMessage?: string;
}

export interface EntryForm<Values extends EntryValues> extends EditedEntry {
  form: UseFormReturn<Values, unknown, EnteredFields>;
  dialogProps: DiscardGuard['dialogProps'];
  saveEntry: () => void;
  deleteEntry: () => void;
}

/** Validates, saves and deletes an entry of any kind. */
export function useEntryForm<Values extends EntryValues>({
  entry,
  isDeleted,
  defaultValues,
  schema,
  savedMessage,
}: EntryFormOptions<Values>): EntryForm<Values> {
  const {t} = useTranslation('entries');
  const dispatch = useAppDispatch();
  const bagTypes = useAppSelector(selectBagTypes);
  const deleteWithUndo = useDeleteEntry();
  const form = useForm<Values, unknown, EnteredFields>({
    defaultValues,
    resolver: zodResolver(schema),
  });
  const {dialogProps, runAndLeave} = useDiscardGuard(form.formState.isDirty);

  function storeEntry(fields: EnteredFields): void {
    const weightKgPerBag = getBagWeightKg(bagTypes, fields.bagTypeId, entry);
    dispatch(
      saveRecords([
        {...fields, weightKgPerBag, id: entry?.id, createdAt: entry?.createdAt},
      ]),
    );
    showToast(savedMessage && !entry ? savedMessage : t('form.changesSaved'));
  }

  return {
    entry,
    isDeleted,
    form,
    dialogProps,
    saveEntry: form.handleSubmit(fields =>
      runAndLeave(() => storeEntry(fields)),
    ),
    deleteEntry: () =>
      runAndLeave(() => {
        if (entry) {
          deleteWithUndo(entry.id);
        }
      }),
  };
}
