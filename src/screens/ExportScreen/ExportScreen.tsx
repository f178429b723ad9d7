import {StackScreen} from '@components/templates/StackScreen';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccountNotice} from './partials/AccountNotice';
import {EmptyRangeNotice} from './partials/EmptyRangeNotice';
import {ExportActions} from './partials/ExportActions';
import {ExportSummary} from './partials/ExportSummary';
import {FormatSection} from './partials/FormatSection';
import {RangeSection} from './partials/RangeSection';
import {useExportScreen} from './useExportScreen';

export function ExportScreen(): ReactElement {
  const {t} = useTranslation('export');
  const navigation = useNavigation();
  const {format, exportRange, status, ...actions} = useExportScreen();
  const hasRange = format !== 'json';
  const isEmpty = hasRange && exportRange.entries.length === 0;

  const footer = (
    <>
      {!hasRange && status.step === 'idle' && <AccountNotice />}
      {isEmpty && !exportRange.isReversed && (
        <EmptyRangeNotice
          choice={exportRange.choice}
          onChange={actions.selectRange}
        />
      )}
      <ExportActions
        format={format}
        status={status}
        isDisabled={isEmpty}
        onStart={actions.startExport}
        onCancel={actions.cancelExport}
      />
    </>
  );

  return (
    <StackScreen title={t('title')} onBack={navigation.goBack} footer={footer}>
      <ExportSummary exportRange={hasRange ? exportRange : null} />
      <FormatSection format={format} onChange={actions.selectFormat} />
      {hasRange && (
        <RangeSection
          exportRange={exportRange}
          onChange={actions.selectRange}
        />
      )}
    </StackScreen>
  );
}
