import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {StackScreen} from '@components/templates/StackScreen';
import type {AccountScreenProps} from '@navigation/routes';
import {useAppDispatch} from '@store/hooks';
import {verifyRegistration} from '@sync/codeThunks';
import {CodeInput} from '../shared/account/CodeInput';
import {ResendCode} from '../shared/account/ResendCode';
import {IntroCard} from '../shared/account/IntroCard';
import {SubmitButton} from '../shared/account/SubmitButton';
import {useRequestForm} from '../shared/account/useRequestForm';
import {useAccountSchemas} from '../shared/account/useAccountSchemas';

export function VerifyEmailScreen({
  navigation,
  route,
}: AccountScreenProps<'VerifyEmail'>): ReactElement {
  const {email, registrationId} = route.params;
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const schemas = useAccountSchemas();
  const form = useRequestForm({
    schema: z.object({code: schemas.code}),
    defaultValues: {code: ''},
    sendValues: ({code}) =>
      dispatch(verifyRegistration({registrationId, code})),
    fieldsByCode: {invalid_code: 'code', code_expired: 'code'},
  });

  return (
    <StackScreen
      title={t('verifyEmail.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('verifyEmail.submit')} />}>
      <IntroCard
        icon="email-fast-outline"
        heading={t('code.heading')}
        message={t('verifyEmail.message', {email})}
      />
      <CodeInput form={form} name="code" onComplete={form.submit} />
      <ResendCode
        target={{email, registrationId}}
        onSent={() => form.reset()}
      />
    </StackScreen>
  );
}
