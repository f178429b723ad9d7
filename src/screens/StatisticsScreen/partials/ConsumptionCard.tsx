import {Button} from '@components/atoms/Button';
import {EmptyState} from '@components/molecules/EmptyState';
import {BarChart} from '@components/organisms/charts/BarChart';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {containsDay} from '@domain/calendar';
import type {Statistics} from '@domain/statistics/statistics';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {mapConsumptionChart} from '../mappers/barCharts';
import {mapComparisonInsight} from '../mappers/yearOverYear';
import {useWording} from '../useWording';
import {CardNote} from './CardNote';
import {InsightNotice} from './InsightNotice';

export function ConsumptionCard({
  statistics,
}: {
  statistics: Statistics;
}): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const {t: translateStock} = useTranslation('stock');
  const {t, formatter} = wording;
  const {totals, seasonTotals, comparison, period, today} = statistics;
  const cardProps = {
    title: t(seasonTotals ? 'consumption.bySeason' : 'consumption.byMonth'),
    testID: 'consumption-card',
  };

  if (totals.burned.grams === 0) {
    return (
      <ChartCard {...cardProps}>
        <EmptyState
          icon="fire"
          tone="consumption"
          title={t('consumption.emptyTitle')}
          message={t('consumption.emptyMessage')}>
          {period?.kind === 'season' && containsDay(period, today) && (
            <Button
              variant="consumption"
              icon="fire"
              label={translateStock('addEntry.consumption.label')}
              onPress={() => navigation.navigate('ConsumptionForm')}
            />
          )}
        </EmptyState>
      </ChartCard>
    );
  }
  return (
    <ChartCard {...cardProps} aside={formatter.weightUnit}>
      <BarChart
        {...mapConsumptionChart(statistics, wording)}
        color="consumption"
      />
      {seasonTotals && <CardNote>{t('seasonBarsNote')}</CardNote>}
      {comparison && (
        <InsightNotice {...mapComparisonInsight(comparison, wording)} />
      )}
    </ChartCard>
  );
}
