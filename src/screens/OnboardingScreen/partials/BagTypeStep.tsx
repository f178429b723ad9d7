import type {ReactElement} from 'react';
import {PalletIllustration} from '@components/atoms/PalletIllustration';
import type {OnboardingAnswers} from '@domain/onboarding';
import type {WeightUnit} from '@domain/records';
import {BagTypeFields} from '@screens/shared/settings/BagTypeFields';
import type {BagTypeForm} from '@screens/shared/settings/useSettingsForms';
import {StepLayout} from './StepLayout';

interface BagTypeStepProps {
  form: BagTypeForm;
  onUnitChange: (unit: WeightUnit) => void;
  onDone: (bagType?: OnboardingAnswers['bagType']) => void;
}

export function BagTypeStep({
  form,
  onUnitChange,
  onDone,
}: BagTypeStepProps): ReactElement {
  return (
    <StepLayout
      step="bagType"
      renderIllustration={height => <PalletIllustration width={height * 1.3} />}
      onContinue={form.handleSubmit(onDone)}
      onSkip={onDone}>
      <BagTypeFields form={form} onUnitChange={onUnitChange} />
    </StepLayout>
  );
}
