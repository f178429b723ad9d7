import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, type IconName} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {
  selectBackupStatus,
  selectUnsyncedRecords,
  type BackupStatus,
} from '@store/syncSelectors';
import {SPACING} from '@theme/metrics';

const ICONS_BY_STATUS: Record<BackupStatus, IconName> = {
  backedUp: 'cloud-check-outline',
  syncing: 'cloud-sync-outline',
  waiting: 'cloud-upload-outline',
};

/** The quiet backup status beside a tab's title. */
export function SyncStatus(): ReactElement {
  const {t} = useTranslation('sync');
  const formatter = useFormatter();
  const status = useAppSelector(selectBackupStatus);
  const changeCount = useAppSelector(
    state => selectUnsyncedRecords(state).length,
  );
  return (
    <View accessible style={styles.status}>
      <Icon name={ICONS_BY_STATUS[status]} size={18} color="secondaryText" />
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {t(`status.${status}`, {
          changeCount: formatter.formatNumber(changeCount),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.tiny + 2,
  },
  label: {flexShrink: 1},
});
