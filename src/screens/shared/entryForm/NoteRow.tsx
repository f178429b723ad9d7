import {InputRow} from '@components/molecules/InputRow';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EntryValues} from './entryValues';

export function NoteRow(): ReactElement {
  const {t} = useTranslation('entries');
  const {field, fieldState} = useController<EntryValues, 'note'>({
    name: 'note',
  });
  return (
    <InputRow
      ref={field.ref}
      icon="note-outline"
      label={t('fields.note')}
      autoComplete="off"
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
