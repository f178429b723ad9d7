import {EmptyState} from '@components/molecules/EmptyState';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {RankedBars} from '@components/organisms/charts/RankedBars';
import type {Statistics} from '@domain/statistics/statistics';
import type {ReactElement} from 'react';
import {useWording} from '../useWording';

export function PeakMonthsCard({
  statistics: {peakMonths, period},
}: {
  statistics: Statistics;
}): ReactElement {
  const {t, formatter} = useWording();
  const formatMonth = period
    ? formatter.formatMonth
    : formatter.formatMonthWithYear;
  return (
    <ChartCard testID="peak-months-card" title={t('peakMonths.title')}>
      {peakMonths.length > 0 ? (
        <RankedBars
          color="consumption"
          items={peakMonths.map(({month, burned}) => ({
            label: formatMonth(month, 'long'),
            value: formatter.formatWeight(burned.grams),
            amount: burned.grams,
          }))}
        />
      ) : (
        <EmptyState
          icon="podium"
          tone="consumption"
          title={t('peakMonths.emptyTitle')}
          message={t('peakMonths.emptyMessage')}
        />
      )}
    </ChartCard>
  );
}
