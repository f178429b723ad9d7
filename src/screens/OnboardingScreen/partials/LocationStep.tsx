import type {ReactElement} from 'react';
import type {OnboardingAnswers} from '@domain/onboarding';
import {LocationFields} from '@screens/shared/settings/LocationFields';
import type {LocationForm} from '@screens/shared/settings/useSettingsForms';
import {ShedIllustration} from './ShedIllustration';
import {StepLayout} from './StepLayout';

interface LocationStepProps {
  form: LocationForm;
  onDone: (location?: OnboardingAnswers['location']) => void;
}

export function LocationStep({form, onDone}: LocationStepProps): ReactElement {
  const submitForm = form.handleSubmit(onDone);
  return (
    <StepLayout
      step="location"
      renderIllustration={height => <ShedIllustration height={height} />}
      onContinue={submitForm}
      onSkip={onDone}>
      <LocationFields form={form} hasSuggestions onSubmit={submitForm} />
    </StepLayout>
  );
}
