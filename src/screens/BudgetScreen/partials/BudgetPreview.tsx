import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {HeroCard} from '@components/organisms/HeroCard';
import {getSeason, listSeasonMonths} from '@domain/season';
import {calculateSeasonSpending} from '@domain/statistics/budget';
import {toCents} from '@domain/units';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useFormatter} from '@i18n/FormatterContext';
import type {BudgetForm} from '@screens/shared/settings/useSettingsForms';
import {useAppSelector} from '@store/hooks';
import {
  selectCurrentPeriod,
  selectProfile,
  selectPurchases,
} from '@store/householdSelectors';

/** What the typed budget means for the current or coming season. */
export function BudgetPreview({form}: {form: BudgetForm}): ReactElement {
  const {t} = useTranslation('settings');
  const {formatPeriodTitle, formatRoundedMoney} = useFormatter();
  const profile = useAppSelector(selectProfile);
  const purchases = useAppSelector(selectPurchases);
  const {seasonYear} = useAppSelector(selectCurrentPeriod);
  const budgetText = useWatch({control: form.control, name: 'annualBudget'});
  const {data: annualBudget} =
    useFieldSchemas().budgetSchema.safeParse(budgetText);
  const budgetCents = annualBudget ? toCents(annualBudget) : null;
  const {spentCents} = calculateSeasonSpending(purchases, seasonYear, profile);
  const monthCount = listSeasonMonths(profile).length;
  return (
    <HeroCard
      testID="budget-preview"
      overline={formatPeriodTitle(getSeason(seasonYear, profile))}
      value={budgetCents ? formatRoundedMoney(budgetCents) : t('budget.none')}
      figures={[
        {label: t('budget.spent'), value: formatRoundedMoney(spentCents)},
        {
          label: t('budget.remaining'),
          value: formatRoundedMoney(budgetCents && budgetCents - spentCents),
        },
        {
          label: t('budget.perMonth'),
          value: formatRoundedMoney(budgetCents && budgetCents / monthCount),
        },
      ]}
    />
  );
}
