import {Button} from '@components/atoms/Button';
import {ProgressBar} from '@components/atoms/ProgressBar';
import {Text} from '@components/atoms/Text';
import {Notice} from '@components/molecules/Notice';
import {useFormatter} from '@i18n/FormatterContext';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ExportFormat} from '../createExportFile';
import type {ExportStatus} from '../useExportTask';

interface ExportActionsProps {
  format: ExportFormat;
  status: ExportStatus;
  isDisabled: boolean;
  onStart: () => void;
  onCancel: () => void;
}

export function ExportActions({
  format,
  status,
  isDisabled,
  onStart,
  onCancel,
}: ExportActionsProps): ReactElement {
  const {t} = useTranslation(['export', 'common']);
  const formatter = useFormatter();
  const actionLabel = t(`format.${format}.action`);
  const labelsByStep = {
    idle: actionLabel,
    creating: t('progress.creating'),
    sharing: actionLabel,
    failed: t('common:actions.retry'),
  };
  return (
    <>
      {status.step === 'failed' && (
        <Notice tone="danger" message={t(`failures.${status.cause}`)} />
      )}
      {status.step === 'creating' && (
        <View style={styles.progressRow}>
          {status.progress !== undefined && (
            <>
              <ProgressBar
                label={t('progress.label')}
                progress={status.progress}
                style={styles.progressBar}
              />
              <Text
                variant="label"
                color="secondaryText"
                style={styles.percent}>
                {formatter.formatPercent(status.progress)}
              </Text>
            </>
          )}
          <Button
            variant="text"
            label={t('common:actions.cancel')}
            onPress={onCancel}
          />
        </View>
      )}
      <Button
        label={labelsByStep[status.step]}
        icon={status.step === 'failed' ? 'refresh' : 'export-variant'}
        isBusy={status.step === 'creating' || status.step === 'sharing'}
        isDisabled={isDisabled}
        onPress={onStart}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progressRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gap,
    paddingLeft: SPACING.tiny,
  },
  progressBar: {flex: 1},
  percent: {minWidth: 40},
});
