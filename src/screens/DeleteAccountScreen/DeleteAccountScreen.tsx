import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '@components/atoms/Button';
import {Card} from '@components/atoms/Card';
import {EmptyState} from '@components/molecules/EmptyState';
import {StackScreen} from '@components/templates/StackScreen';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectProfile} from '@store/householdSelectors';
import {deleteAccount} from '@sync/accountThunks';
import {AccountField} from '../shared/account/AccountField';
import {SubmitButton} from '../shared/account/SubmitButton';
import {useRequestForm} from '../shared/account/useRequestForm';
import {useAccountSchemas} from '../shared/account/useAccountSchemas';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen(): ReactElement {
  const {t} = useTranslation('account');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {email} = useAppSelector(selectProfile);
  const schemas = useAccountSchemas();
  const word = CONFIRMATION_WORD;
  const form = useRequestForm({
    schema: z.object({
      confirmation: z
        .string()
        .refine(
          text => text.trim().toUpperCase() === word,
          t('validation.confirmationMismatch', {word}),
        ),
      password: schemas.existingPassword,
    }),
    defaultValues: {confirmation: '', password: ''},
    sendValues: ({password}) => dispatch(deleteAccount(password)),
    fieldsByCode: {wrong_password: 'password'},
    unreachableMessage: t('deleteAccount.unreachable'),
  });

  return (
    <StackScreen
      title={t('deleteAccount.title')}
      onBack={navigation.goBack}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          label={t('deleteAccount.submit')}
        />
      }>
      <Card>
        <EmptyState
          icon="trash-can-outline"
          tone="danger"
          title={t('deleteAccount.heading')}
          message={t('deleteAccount.message', {email})}>
          <Button
            variant="secondary"
            icon="export-variant"
            label={t('deleteAccount.export')}
            onPress={() => navigation.navigate('Export')}
          />
        </EmptyState>
      </Card>
      <AccountField
        form={form}
        name="confirmation"
        type="keyword"
        label={t('deleteAccount.confirmation', {word})}
        nextName="password"
      />
      <AccountField
        form={form}
        name="password"
        type="password"
        label={t('fields.password')}
      />
    </StackScreen>
  );
}
