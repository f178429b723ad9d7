import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {useFormatter} from '@i18n/FormatterContext';
import type {SyncProgress} from '@store/syncSlice';
import {SPACING} from '@theme/metrics';

export function SyncProgressBar({
  direction,
  doneCount,
  totalCount,
}: SyncProgress): ReactElement {
  const {t} = useTranslation('sync');
  const formatter = useFormatter();
  const label = t(`progress.${direction}`, {
    done: formatter.formatNumber(doneCount),
    total: formatter.formatNumber(totalCount),
  });
  return (
    <View style={styles.container}>
      <Text aria-hidden isTabular variant="caption" color="secondaryText">
        {label}
      </Text>
      <ProgressBar progress={doneCount / totalCount} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.small, padding: SPACING.tiny},
});
