import {DeferredMount} from '@components/atoms/DeferredMount';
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
import {YearOverYearCard} from './YearOverYearCard';

interface ChartCardsProps {
  statistics: Statistics;
  onSelectPeriod: (period: Period) => void;
}

/** Memoized, so that it renders only when the deferred `statistics` changes. */
export const ChartCards = memo(function ChartCards({
  statistics,
  onSelectPeriod,
}: ChartCardsProps): ReactElement {
  const {period, prices} = statistics;
  // Households buy in a gap and rarely burn, so its purchases come first.
  const isGap = period?.kind === 'gap';
  const consumptionCard = <ConsumptionCard statistics={statistics} />;
  return (
    <>
      {/* The key clears each chart's tapped month when the period changes. */}
      <Fragment key={period && getPeriodKey(period)}>
        {!isGap && consumptionCard}
        <PurchasesCard
          statistics={statistics}
          onSelectPeriod={onSelectPeriod}
        />
        {isGap && consumptionCard}
      </Fragment>
      <DeferredMount>
        <BudgetCard statistics={statistics} />
        <YearOverYearCard statistics={statistics} />
        <PeakMonthsCard statistics={statistics} />
        <PriceTrendCard prices={prices} />
        {prices.suppliers.length > 0 && (
          <SupplierCard suppliers={prices.suppliers} />
        )}
      </DeferredMount>
    </>
  );
});
