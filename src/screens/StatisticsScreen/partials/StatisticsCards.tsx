import {Notice} from '@components/molecules/Notice';
import {getPeriodKey} from '@domain/periods';
import {formatYears, type Period} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {Fragment, memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BudgetCard} from './BudgetCard';
import {ConsumptionCard} from './ConsumptionCard';
import {PeakMonthsCard} from './PeakMonthsCard';
import {PriceTrendCard} from './PriceTrendCard';
import {PurchasesCard} from './PurchasesCard';
import {SupplierCard} from './SupplierCard';
import {TotalsCard} from './TotalsCard';
import {YearOverYearCard} from './YearOverYearCard';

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
  const {period, prices, totals, seasonCurves} = statistics;
  const latestSeason = seasonCurves[0]?.season;
  // Households buy in a gap and rarely burn, so its purchases come first.
  const isGap = period?.kind === 'gap';
  const consumptionCard = <ConsumptionCard statistics={statistics} />;
  return (
    <>
      <TotalsCard statistics={statistics} />
      {totals.burned.grams === 0 && latestSeason && (
        <Notice
          tone="consumption"
          icon="history"
          message={t('totals.showSeason', {years: formatYears(latestSeason)})}
          onPress={() => onSelectPeriod(latestSeason)}
        />
      )}
      {/* The key clears each chart's tapped month when the period changes. */}
      <Fragment key={period && getPeriodKey(period)}>
        {!isGap && consumptionCard}
        <PurchasesCard
          statistics={statistics}
          onSelectPeriod={onSelectPeriod}
        />
        {isGap && consumptionCard}
      </Fragment>
      <BudgetCard statistics={statistics} />
      <YearOverYearCard statistics={statistics} />
      <PeakMonthsCard statistics={statistics} />
      <PriceTrendCard prices={prices} />
      {prices.suppliers.length > 0 && (
        <SupplierCard suppliers={prices.suppliers} />
      )}
    </>
  );
});
