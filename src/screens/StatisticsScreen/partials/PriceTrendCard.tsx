import {EmptyState} from '@components/molecules/EmptyState';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {LineChart} from '@components/organisms/charts/LineChart';
import type {PriceAnalysis} from '@domain/statistics/priceAnalysis';
import type {ReactElement} from 'react';
import {
  formatPriceUnit,
  mapCheapestMonthInsight,
  mapPriceChangeInsight,
  mapPriceChart,
} from '../mappers/prices';
import {useWording} from '../useWording';
import {CardNote} from './CardNote';
import {InsightNotice} from './InsightNotice';

export function PriceTrendCard({
  prices: {trend, change, cheapestMonth},
}: {
  prices: PriceAnalysis;
}): ReactElement {
  const wording = useWording();
  const {t} = wording;
  const cardProps = {title: t('prices.title'), testID: 'price-trend-card'};

  if (trend.length === 0) {
    return (
      <ChartCard {...cardProps}>
        <EmptyState
          icon="chart-line"
          tone="purchase"
          title={t('prices.emptyTitle')}
          message={t('prices.emptyMessage')}
        />
      </ChartCard>
    );
  }
  return (
    <ChartCard {...cardProps} aside={formatPriceUnit(wording)}>
      <LineChart {...mapPriceChart(trend, wording)} />
      {change ? (
        <InsightNotice {...mapPriceChangeInsight(change, wording)} />
      ) : (
        <CardNote>{t('prices.singleMonth')}</CardNote>
      )}
      {cheapestMonth && (
        <InsightNotice {...mapCheapestMonthInsight(cheapestMonth, wording)} />
      )}
    </ChartCard>
  );
}
