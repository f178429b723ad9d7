import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, ScrollView, StyleSheet, View} from 'react-native';
import {Button} from '@components/atoms/Button';
import {PalletIllustration} from '@components/atoms/PalletIllustration';
import {Text} from '@components/atoms/Text';
import {useOverlay} from '@components/organisms/useOverlay';
import {FormBody} from '@components/templates/FormBody';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import type {RootState} from '@store/createStore';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {selectConnectionProblem} from '@store/syncSelectors';
import {syncNow} from '@sync/syncThunks';
import {SPACING} from '@theme/metrics';
import {useTheme} from '@theme/useTheme';
import {IllustrationCard} from '../shared/settings/IllustrationCard';
import {SignOutDialog} from '../shared/SignOutDialog';
import {SyncProgressBar} from '../shared/SyncProgressBar';

const PALLET_BAG_COUNT = 5;

function selectRestoreStatus(
  state: RootState,
): 'running' | 'offline' | 'unreachable' {
  const {lastOutcome, isSyncing} = state.sync;
  return lastOutcome === 'rateLimited' && !isSyncing
    ? 'unreachable'
    : (selectConnectionProblem(state) ?? 'running');
}

/** Shown until the first pull is complete, because partial data would give wrong figures. */
export function RestoreScreen(): ReactElement {
  const {t} = useTranslation('account');
  const {t: translateCommon} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();
  const signOutDialog = useOverlay();
  const status = useAppSelector(selectRestoreStatus);
  const {progress, isSyncing} = useAppSelector(state => state.sync);
  const ratio = progress ? progress.doneCount / progress.totalCount : 0;

  const footer = (
    <>
      {status !== 'running' && (
        <Button
          icon="refresh"
          label={translateCommon('actions.retry')}
          isBusy={isSyncing}
          onPress={() => dispatch(syncNow())}
        />
      )}
      <Button
        variant="text"
        label={t('signOut.confirm')}
        onPress={signOutDialog.open}
      />
    </>
  );

  return (
    <ScreenFrame>
      <FormBody isScrollable={false} footer={footer}>
        <ScrollView contentContainerStyle={styles.content}>
          <IllustrationCard style={styles.picture}>
            <PalletIllustration
              bagCount={Math.max(1, Math.round(ratio * PALLET_BAG_COUNT))}
            />
          </IllustrationCard>
          <Text role="heading" variant="heading" align="center">
            {t(`restore.${status}.title`)}
          </Text>
          <Text color="secondaryText" align="center">
            {t(`restore.${status}.message`)}
          </Text>
          <View style={styles.progress}>
            {progress && <SyncProgressBar {...progress} />}
            {!progress && status === 'running' && (
              <ActivityIndicator
                aria-label={translateCommon('controls.loading')}
                color={colors.primary}
              />
            )}
          </View>
        </ScrollView>
      </FormBody>
      <SignOutDialog overlay={signOutDialog} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.small,
    padding: SPACING.gutter,
  },
  picture: {marginBottom: SPACING.gutter, paddingVertical: 36},
  progress: {minHeight: 56, justifyContent: 'center'},
});
