import {Card} from '@components/atoms/Card';
import {Divider} from '@components/atoms/Divider';
import {FigureRow} from '@components/molecules/FigureRow';
import {Notice} from '@components/molecules/Notice';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Outlook} from '../selectors';

export function SpendingCard({
  outlook: {order, spending},
}: {
  outlook: Outlook;
}): ReactElement | null {
  const {t} = useTranslation('forecast');
  const {formatRoundedMoney} = useFormatter();
  if (order.costCents === null) {
    return null;
  }
  const {spentCents, budgetCents} = spending;
  const likelyCents = spentCents + order.costCents;
  const isOverBudget = budgetCents !== null && likelyCents > budgetCents;

  return (
    <Card>
      <FigureRow
        label={t('spending.spent')}
        value={formatRoundedMoney(spentCents)}
      />
      <FigureRow
        label={t('spending.toBuy')}
        value={formatRoundedMoney(order.costCents)}
      />
      <Divider />
      <FigureRow
        size="result"
        label={t('spending.title')}
        value={formatRoundedMoney(likelyCents)}
      />
      {budgetCents !== null && (
        <Notice
          tone={isOverBudget ? 'warning' : 'success'}
          message={t(isOverBudget ? 'spending.over' : 'spending.under', {
            amount: formatRoundedMoney(Math.abs(likelyCents - budgetCents)),
            budget: formatRoundedMoney(budgetCents),
          })}
        />
      )}
    </Card>
  );
}
