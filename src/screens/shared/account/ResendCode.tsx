import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {Text} from '@components/atoms/Text';
import {Notice} from '@components/molecules/Notice';
import {showToast} from '@components/organisms/toast/showToast';
import {useServices} from '@services/ServicesContext';
import type {CodeTarget} from '@storage/sessionStorage';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {requestCode} from '@sync/codeThunks';
import {SPACING} from '@theme/metrics';
import {describeRequestFailure} from './describeRequestFailure';

const RESEND_DELAY_SECONDS = 30;

/** Reads the clock on each tick, because timers pause while the user is in the mail app. */
function useRemainingSeconds(): number {
  const {clock} = useServices();
  const sentTime = useAppSelector(
    state => state.session.codeRequest?.sentTime ?? 0,
  );
  const [, setTickCount] = useState(0);
  const elapsedSeconds = Math.floor((clock.getTime() - sentTime) / 1000);
  const isWaiting =
    elapsedSeconds >= 0 && elapsedSeconds < RESEND_DELAY_SECONDS;

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    const timer = setInterval(() => setTickCount(count => count + 1), 1000);
    return () => clearInterval(timer);
  }, [isWaiting]);

  return isWaiting ? RESEND_DELAY_SECONDS - elapsedSeconds : 0;
}

interface ResendCodeProps {
  target: CodeTarget;
  onSent: () => void;
}

export function ResendCode({target, onSent}: ResendCodeProps): ReactElement {
  const {t} = useTranslation('account');
  const dispatch = useAppDispatch();
  const seconds = useRemainingSeconds();
  const [isSending, setIsSending] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function resendCode(): Promise<void> {
    setIsSending(true);
    setFailure(undefined);
    try {
      await dispatch(requestCode(target));
      onSent();
      showToast(t('code.resent'));
    } catch (error) {
      setFailure(describeRequestFailure(t, error));
    }
    setIsSending(false);
  }

  return (
    <View style={styles.container}>
      <Text variant="caption" color="secondaryText" align="center">
        {t('code.help')}
      </Text>
      {seconds > 0 ? (
        <Text
          isTabular
          variant="label"
          color="secondaryText"
          align="center"
          style={styles.countdown}>
          {t('code.resendCountdown', {seconds})}
        </Text>
      ) : (
        <Button
          variant="text"
          icon="email-sync-outline"
          label={t('code.resend')}
          isBusy={isSending}
          onPress={resendCode}
        />
      )}
      {failure ? <Notice tone="danger" message={failure} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {marginTop: SPACING.small},
  countdown: {paddingVertical: SPACING.gap},
});
