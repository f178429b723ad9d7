import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {StackScreen} from '@components/templates/StackScreen';
import type {AccountScreenProps} from '@navigation/routes';
import {useAppDispatch} from '@store/hooks';
import {requestCode} from '@sync/codeThunks';
import {AccountField} from '../shared/account/AccountField';
import {IntroCard} from '../shared/account/IntroCard';
import {SubmitButton} from '../shared/account/SubmitButton';
import {useRequestForm} from '../shared/account/useRequestForm';
import {useAccountSchemas} from '../shared/account/useAccountSchemas';

export function ForgotPasswordScreen({
  navigation,
  route,
}: AccountScreenProps<'ForgotPassword'>): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const schemas = useAccountSchemas();
  const form = useRequestForm({
    schema: z.object({email: schemas.email}),
    defaultValues: {email: route.params.email},
    async sendValues({email}) {
      await dispatch(requestCode({email, registrationId: null}));
      navigation.navigate('ResetPassword', {email});
    },
  });

  return (
    <StackScreen
      title={t('forgotPassword.title')}
      onBack={navigation.goBack}
      footer={<SubmitButton form={form} label={t('forgotPassword.submit')} />}>
      <IntroCard
        icon="lock-reset"
        heading={t('forgotPassword.heading')}
        message={t('forgotPassword.message')}
      />
      <AccountField
        form={form}
        name="email"
        type="email"
        label={t('fields.email')}
      />
    </StackScreen>
  );
}
