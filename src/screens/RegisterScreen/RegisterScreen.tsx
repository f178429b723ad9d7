import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {StackScreen} from '@components/templates/StackScreen';
import {useFormatter} from '@i18n/FormatterContext';
import type {AccountScreenProps} from '@navigation/routes';
import {useAppDispatch} from '@store/hooks';
import {registerAccount} from '@sync/codeThunks';
import {AccountField} from '../shared/account/AccountField';
import {IntroCard} from '../shared/account/IntroCard';
import {SubmitButton} from '../shared/account/SubmitButton';
import {useRequestForm} from '../shared/account/useRequestForm';
import {useAccountSchemas} from '../shared/account/useAccountSchemas';

export function RegisterScreen({
  navigation,
  route,
}: AccountScreenProps<'Register'>): ReactElement {
  const {t} = useTranslation('account');
  const {language} = useFormatter();
  const dispatch = useAppDispatch();
  const schemas = useAccountSchemas();
  const form = useRequestForm({
    schema: z
      .object({
        email: schemas.email,
        password: schemas.newPassword,
        confirmation: z.string(),
      })
      .refine(values => values.confirmation === values.password, {
        path: ['confirmation'],
        message: t('validation.passwordMismatch'),
      }),
    defaultValues: {email: route.params.email, password: '', confirmation: ''},
    async sendValues({email, password}) {
      const registrationId = await dispatch(
        registerAccount({email, password, locale: language}),
      );
      navigation.navigate('VerifyEmail', {email, registrationId});
    },
  });

  return (
    <StackScreen
      title={t('createAccount.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('createAccount.title')} />}>
      <IntroCard
        icon="cloud-lock-outline"
        heading={t('createAccount.heading')}
        message={t('createAccount.message')}
      />
      <AccountField
        form={form}
        name="email"
        type="email"
        label={t('fields.email')}
        nextName="password"
      />
      <AccountField
        form={form}
        name="password"
        type="newPassword"
        label={t('fields.password')}
        hasLengthHint
        nextName="confirmation"
      />
      <AccountField
        form={form}
        name="confirmation"
        type="newPassword"
        label={t('fields.confirmPassword')}
      />
    </StackScreen>
  );
}
