import {getPeriodKey} from '@domain/periods';
import type {Period} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {Fragment, memo, type ReactElement} from 'react';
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
  const {period, prices} = statistics;
  return (
    <>
      <TotalsCard statistics={statistics} />
      {/* The key clears each chart's tapped month when the period changes. */}
      <Fragment key={period && getPeriodKey(period)}>
        <ConsumptionCard statistics={statistics} />
        <PurchasesCard
          statistics={statistics}
          onSelectPeriod={onSelectPeriod}
        />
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
