import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '@components/molecules/FormTextField';
import {useFormatter} from '@i18n/FormatterContext';
import type {BudgetForm} from './useSettingsForms';

interface BudgetFieldProps {
  form: BudgetForm;
  label: string;
}

export function BudgetField({form, label}: BudgetFieldProps): ReactElement {
  const {t} = useTranslation('settings');
  const {currencySymbol} = useFormatter();
  return (
    <FormTextField
      control={form.control}
      name="annualBudget"
      label={label}
      suffix={currencySymbol}
      hint={t('budget.hint')}
      inputMode="decimal"
    />
  );
}
