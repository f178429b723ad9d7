import {Icon} from '@components/atoms/Icon';
import {Text} from '@components/atoms/Text';
import {Gauge} from '@components/organisms/charts/Gauge';
import type {Budget} from '@domain/statistics/budget';
import type {ReactElement} from 'react';
import {useWording} from '../useWording';

/** A longer percentage needs smaller text to fit the ring. */
const MAX_LARGE_TEXT_LENGTH = 4;

export function BudgetGauge({spentCents, budgetCents}: Budget): ReactElement {
  const {t, formatter} = useWording();
  if (budgetCents === null) {
    return (
      <Gauge ratio={0} color="purchaseChart" label={t('budget.noBudget')}>
        <Icon name="wallet-outline" size={30} color="secondaryText" />
      </Gauge>
    );
  }
  const ratio = spentCents / budgetCents;
  const percent = formatter.formatPercent(ratio);
  return (
    <Gauge
      ratio={ratio}
      color={ratio > 1 ? 'dangerText' : 'purchaseChart'}
      label={t('budget.gaugeLabel', {percent})}>
      <Text
        variant={percent.length > MAX_LARGE_TEXT_LENGTH ? 'button' : 'figure'}
        color={ratio > 1 ? 'dangerText' : 'text'}
        allowFontScaling={false}>
        {percent}
      </Text>
    </Gauge>
  );
}
