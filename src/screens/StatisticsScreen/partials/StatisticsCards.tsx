import {Notice} from '@components/molecules/Notice';
import {formatYears, type Period} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {memo, useDeferredValue, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChartCards} from './ChartCards';
import {TotalsCard} from './TotalsCard';

interface StatisticsCardsProps {
  statistics: Statistics;
  onSelectPeriod: (period: Period) => void;
}

/** Memoized, because the screen also renders on each change of focus or sync status. */
export const StatisticsCards = memo(function StatisticsCards({
  statistics,
  onSelectPeriod,
}: StatisticsCardsProps): ReactElement {
  const {t} = useTranslation('statistics');
  // The charts take several frames to render, so they follow the totals in an interruptible render.
  const chartStatistics = useDeferredValue<Statistics | null>(statistics, null);
  const latestSeason = statistics.seasonCurves[0]?.season;
  return (
    <>
      <TotalsCard statistics={statistics} />
      {statistics.totals.burned.grams === 0 && latestSeason && (
        <Notice
          tone="consumption"
          icon="history"
          message={t('totals.showSeason', {years: formatYears(latestSeason)})}
          onPress={() => onSelectPeriod(latestSeason)}
        />
      )}
      {chartStatistics && (
        <ChartCards
          statistics={chartStatistics}
          onSelectPeriod={onSelectPeriod}
        />
      )}
    </>
  );
});
