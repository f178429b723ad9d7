import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '@components/atoms/Chip';
import {useFormatter} from '@i18n/FormatterContext';
import {BudgetField} from '@screens/shared/settings/BudgetField';
import {SeasonFields} from '@screens/shared/settings/SeasonFields';
import {SeasonWheel} from '@screens/shared/settings/SeasonWheel';
import type {Onboarding} from '../useOnboardingScreen';
import {StepLayout} from './StepLayout';

/** Below this size, the months' letters are illegible. */
const MIN_WHEEL_SIZE = 140;

interface SeasonStepProps {
  onboarding: Onboarding;
  onOpenCurrency: () => void;
}

export function SeasonStep({
  onboarding: {budgetForm, seasonMonths, setSeasonMonths, finish},
  onOpenCurrency,
}: SeasonStepProps): ReactElement {
  const {t} = useTranslation('settings');
  const {currency} = useFormatter();
  return (
    <StepLayout
      step="season"
      renderIllustration={height => (
        <SeasonWheel
          months={seasonMonths}
          size={Math.max(height, MIN_WHEEL_SIZE)}
        />
      )}
      onContinue={budgetForm.handleSubmit(finish)}
      onSkip={finish}>
      <SeasonFields months={seasonMonths} onChange={setSeasonMonths} />
      <BudgetField form={budgetForm} label={t('budget.title')} />
      <Chip
        label={`${t('currency.title')} · ${currency}`}
        accessibilityLabel={`${t('currency.title')}, ${currency}`}
        isDropdown
        onPress={onOpenCurrency}
      />
    </StepLayout>
  );
}
