import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {KeyboardAwareScrollView} from 'react-native-keyboard-controller';
import {z} from 'zod';
import {Button} from '@components/atoms/Button';
import {Notice} from '@components/molecules/Notice';
import {screenStyles} from '@components/templates/screenStyles';
import type {AccountScreenProps} from '@navigation/routes';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {signIn} from '@sync/accountThunks';
import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {AccountField} from '../shared/account/AccountField';
import {SubmitButton} from '../shared/account/SubmitButton';
import {useRequestForm} from '../shared/account/useRequestForm';
import {useAccountSchemas} from '../shared/account/useAccountSchemas';
import {WelcomeHero} from './partials/WelcomeHero';

/** The distance from the email field to the end of the Sign in button, which the keyboard must not cover. */
const KEYBOARD_OFFSET = 230;

export function WelcomeScreen({
  navigation,
}: AccountScreenProps<'Welcome'>): ReactElement {
  const {t} = useTranslation('account');
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const {notice, email = ''} = useAppSelector(state => state.session);
  const schemas = useAccountSchemas();
  const form = useRequestForm({
    schema: z.object({
      email: schemas.email,
      password: schemas.existingPassword,
    }),
    defaultValues: {email, password: ''},
    sendValues: values => dispatch(signIn(values)),
    fieldsByCode: {invalid_credentials: 'password'},
  });

  function openScreen(name: 'Register' | 'ForgotPassword'): void {
    navigation.navigate(name, {email: form.getValues('email')});
  }

  return (
    <View style={screenStyles.fill}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom: insets.bottom + SPACING.gap}}>
        <WelcomeHero />
        <View style={[screenStyles.column, screenStyles.content, styles.form]}>
          {notice && (
            <Notice
              isAlert
              tone={notice === 'expired' ? 'warning' : 'success'}
              message={t(`welcome.notices.${notice}`)}
            />
          )}
          <AccountField
            form={form}
            name="email"
            type="email"
            label={t('fields.email')}
            nextName="password"
          />
          <View>
            <AccountField
              form={form}
              name="password"
              type="password"
              label={t('fields.password')}
            />
            <Button
              variant="text"
              label={t('forgotPassword.title')}
              onPress={() => openScreen('ForgotPassword')}
              style={styles.link}
            />
          </View>
          <SubmitButton form={form} label={t('welcome.signIn')} />
          <Button
            variant="secondary"
            label={t('createAccount.title')}
            onPress={() => openScreen('Register')}
          />
        </View>
      </KeyboardAwareScrollView>
      <View
        style={[
          styles.statusBarCover,
          {height: insets.top, backgroundColor: colors.hero},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  form: {paddingTop: SPACING.large},
  link: {alignSelf: 'flex-end'},
  statusBarCover: {position: 'absolute', top: 0, left: 0, right: 0},
});
