import {EmptyState} from '@components/molecules/EmptyState';
import {Notice} from '@components/molecules/Notice';
import {BarChart} from '@components/organisms/charts/BarChart';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import type {Period} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import type {ReactElement} from 'react';
import {mapPurchasesChart} from '../mappers/barCharts';
import {useWording} from '../useWording';

interface PurchasesCardProps {
  statistics: Statistics;
  onSelectPeriod: (period: Period) => void;
}

export function PurchasesCard({
  statistics,
  onSelectPeriod,
}: PurchasesCardProps): ReactElement {
  const wording = useWording();
  const {t, formatter} = wording;
  const {totals, seasonTotals, preSeasonPurchased, budget} = statistics;
  const {bags} = totals.purchased;
  return (
    <ChartCard
      testID="purchases-card"
      title={t(seasonTotals ? 'purchases.bySeason' : 'purchases.byMonth')}
      aside={bags > 0 ? formatter.formatBagUnit(bags) : undefined}>
      {bags > 0 ? (
        <BarChart
          {...mapPurchasesChart(statistics, wording)}
          color="purchaseChart"
        />
      ) : (
        <EmptyState
          icon="cart-outline"
          tone="purchase"
          title={t('purchases.emptyTitle')}
          message={preSeasonPurchased ? undefined : t('purchases.emptyMessage')}
        />
      )}
      {preSeasonPurchased && (
        <Notice
          tone="purchase"
          message={t(
            bags > 0 ? 'purchases.preSeason' : 'purchases.onlyPreSeason',
            {amount: formatter.formatRoundedMoney(preSeasonPurchased.cents)},
          )}
          onPress={() => onSelectPeriod(budget.gap)}
        />
      )}
    </ChartCard>
  );
}
