import {HeroCard} from '@components/organisms/HeroCard';
import {formatRange} from '@files/formatRange';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectEntries} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ExportRange} from '../useExportRange';

interface ExportSummaryProps {
  /** Null for the whole account. */
  exportRange: ExportRange | null;
}

export function ExportSummary({exportRange}: ExportSummaryProps): ReactElement {
  const {t} = useTranslation('export');
  const formatter = useFormatter();
  const allEntries = useAppSelector(selectEntries);
  const count = (exportRange?.entries ?? allEntries).length;

  function formatCaption({range, isReversed}: ExportRange): string | undefined {
    return isReversed || allEntries.length === 0
      ? undefined
      : formatRange(range, formatter);
  }

  return (
    <HeroCard
      testID="export-summary"
      overline={exportRange?.title ?? t('account.title')}
      value={formatter.formatNumber(count)}
      unit={t('entryUnit', {count})}
      caption={exportRange ? formatCaption(exportRange) : t('account.caption')}
    />
  );
}
