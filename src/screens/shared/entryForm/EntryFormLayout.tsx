import {Button, type ButtonVariant} from '@components/atoms/Button';
import {ListCard} from '@components/molecules/ListCard';
import {ListRow} from '@components/molecules/ListRow';
import {Notice} from '@components/molecules/Notice';
import {DiscardDialog} from '@components/organisms/DiscardDialog';
import {StackScreen} from '@components/templates/StackScreen';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EntryValues} from './entryValues';
import {UnavailableForm} from './UnavailableForm';
import type {EntryForm} from './useEntryForm';

interface EntryFormLayoutProps<Values extends EntryValues> {
  entryForm: EntryForm<Values>;
  title: string;
  /** For a new entry. */
  saveLabel?: string;
  saveVariant?: ButtonVariant;
  children: ReactNode;
}

export function EntryFormLayout<Values extends EntryValues>({
  entryForm: {entry, isDeleted, form, dialogProps, saveEntry, deleteEntry},
  title,
  saveLabel,
  saveVariant,
  children,
}: EntryFormLayoutProps<Values>): ReactElement {
  const {t} = useTranslation('entries');
  const navigation = useNavigation();
  if (isDeleted && !entry) {
    return <UnavailableForm title={title} cause="deleted" />;
  }
  return (
    <FormProvider {...form}>
      <StackScreen
        title={title}
        onBack={navigation.goBack}
        footer={
          <Button
            label={saveLabel && !entry ? saveLabel : t('form.saveChanges')}
            variant={saveVariant}
            onPress={saveEntry}
          />
        }>
        {isDeleted && (
          <Notice isAlert tone="warning" message={t('form.deletedElsewhere')} />
        )}
        {children}
        {entry && !isDeleted && (
          <ListCard>
            <ListRow
              isDanger
              icon="trash-can-outline"
              label={t('form.delete')}
              hasChevron={false}
              onPress={deleteEntry}
            />
          </ListCard>
        )}
      </StackScreen>
      <DiscardDialog {...dialogProps} />
    </FormProvider>
  );
}
