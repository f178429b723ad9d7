import {Touchable} from '@components/atoms/Touchable';
import {FigureRow} from '@components/molecules/FigureRow';
import {Notice} from '@components/molecules/Notice';
import {ChartCard} from '@components/organisms/charts/ChartCard';
import {formatYears} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {useNavigation} from '@react-navigation/native';
import {SPACING} from '@theme/metrics';
import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  explainBudget,
  mapBudgetInsight,
  mapBudgetRows,
} from '../mappers/budget';
import {useWording} from '../useWording';
import {BudgetGauge} from './BudgetGauge';
import {CardNote} from './CardNote';
import {useShowExplanation} from './ExplanationProvider';
import {InsightNotice} from './InsightNotice';

/** With less space beside the gauge, the rows move under it. */
const MIN_ROWS_WIDTH = 175;

export function BudgetCard({
  statistics: {budget, period},
}: {
  statistics: Statistics;
}): ReactElement {
  const wording = useWording();
  const navigation = useNavigation();
  const showExplanation = useShowExplanation();
  const {fontScale} = useWindowDimensions();
  const {t, formatter} = wording;
  const {
    budgetCents,
    preSeasonCents,
    projection: {status},
  } = budget;
  const spent = formatter.formatRoundedMoney(budget.spentCents);
  const rows = mapBudgetRows(budget, wording);
  const insight = mapBudgetInsight(budget, wording);
  return (
    <ChartCard
      testID="budget-card"
      title={
        period?.kind === 'season'
          ? t('budget.title')
          : t('budget.titleWithYears', {years: formatYears(budget.season)})
      }
      aside={
        budgetCents === null
          ? t('budget.spentAmount', {spent})
          : t('budget.spentOfBudget', {
              spent,
              budget: formatter.formatRoundedMoney(budgetCents),
            })
      }>
      <View style={styles.body}>
        <BudgetGauge {...budget} />
        <Touchable
          aria-label={rows.map(row => `${row.label} ${row.value}`).join(', ')}
          onPress={() => showExplanation(explainBudget(budget, wording))}
          style={[styles.rows, {flexBasis: MIN_ROWS_WIDTH * fontScale}]}>
          {rows.map(row => (
            <FigureRow key={row.label} {...row} size="compact" />
          ))}
        </Touchable>
      </View>
      {preSeasonCents > 0 && (
        <CardNote>
          {t('budget.preSeason', {
            amount: formatter.formatRoundedMoney(preSeasonCents),
          })}
        </CardNote>
      )}
      {status !== 'projected' && status !== 'finished' && (
        <CardNote>{t(`budget.noProjection.${status}`)}</CardNote>
      )}
      {insight ? (
        <InsightNotice {...insight} />
      ) : (
        <Notice
          icon="plus"
          message={t('budget.setBudget')}
          onPress={() => navigation.navigate('Budget')}
        />
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  body: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.gutter,
  },
  rows: {flexGrow: 1, flexShrink: 1, gap: 10},
});
