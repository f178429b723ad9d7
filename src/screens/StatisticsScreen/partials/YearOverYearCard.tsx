import {EmptyState} from '@components/molecules/EmptyState';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {ChartLegend} from '@components/organisms/charts/ChartLegend';
import {LineChart} from '@components/organisms/charts/LineChart';
import type {Statistics} from '@domain/statistics/statistics';
import type {ReactElement} from 'react';
import {mapYearOverYearChart} from '../mappers/yearOverYear';
import {useWording} from '../useWording';
import {CardNote} from './CardNote';

export function YearOverYearCard({
  statistics,
}: {
  statistics: Statistics;
}): ReactElement {
  const wording = useWording();
  const {t, formatter} = wording;
  const seasonCount = statistics.seasonCurves.length;
  const cardProps = {
    title: t('yearOverYear.title'),
    testID: 'year-over-year-card',
  };

  if (seasonCount === 0) {
    return (
      <ChartCard {...cardProps}>
        <EmptyState
          icon="chart-multiple"
          tone="consumption"
          title={t('yearOverYear.emptyTitle')}
          message={t('yearOverYear.emptyMessage')}
        />
      </ChartCard>
    );
  }
  const {chart, legendItems} = mapYearOverYearChart(statistics, wording);
  return (
    <ChartCard {...cardProps} aside={formatter.weightUnit}>
      <ChartLegend items={legendItems} />
      <LineChart {...chart} />
      {seasonCount === 1 && (
        <CardNote>{t('yearOverYear.singleSeason')}</CardNote>
      )}
    </ChartCard>
  );
}
