import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {StackScreen} from '@components/templates/StackScreen';
import type {AccountScreenProps} from '@navigation/routes';
import {useAppDispatch} from '@store/hooks';
import {resetPassword} from '@sync/codeThunks';
import {AccountField} from '../shared/account/AccountField';
import {CodeInput} from '../shared/account/CodeInput';
import {ResendCode} from '../shared/account/ResendCode';
import {IntroCard} from '../shared/account/IntroCard';
import {SubmitButton} from '../shared/account/SubmitButton';
import {useRequestForm} from '../shared/account/useRequestForm';
import {useAccountSchemas} from '../shared/account/useAccountSchemas';

export function ResetPasswordScreen({
  navigation,
  route,
}: AccountScreenProps<'ResetPassword'>): ReactElement {
  const {email} = route.params;
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const schemas = useAccountSchemas();
  const form = useRequestForm({
    schema: z.object({code: schemas.code, password: schemas.newPassword}),
    defaultValues: {code: '', password: ''},
    async sendValues(values) {
      const isSignedIn = await dispatch(resetPassword({email, ...values}));
      if (!isSignedIn) {
        navigation.reset({routes: [{name: 'Welcome'}]});
      }
    },
    fieldsByCode: {invalid_code: 'code', code_expired: 'code'},
  });

  return (
    <StackScreen
      title={t('resetPassword.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('resetPassword.submit')} />}>
      <IntroCard
        icon="email-fast-outline"
        heading={t('code.heading')}
        message={t('resetPassword.message', {email})}
      />
      <CodeInput
        form={form}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <AccountField
        form={form}
        name="password"
        type="newPassword"
        label={t('fields.newPassword')}
        hasLengthHint
      />
      <ResendCode
        target={{email, registrationId: null}}
        onSent={() => form.resetField('code')}
      />
    </StackScreen>
  );
}
