import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  createOnboardingRecords,
  type OnboardingAnswers,
} from '@domain/onboarding';
import {DEFAULT_SEASON_MONTHS, type SeasonMonths} from '@domain/season';
import {useFormatter} from '@i18n/FormatterContext';
import {
  useBagTypeForm,
  useBudgetForm,
  useLocationForm,
  type BagTypeForm,
  type BudgetForm,
  type LocationForm,
} from '@screens/shared/settings/useSettingsForms';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {
  selectBagTypes,
  selectLocations,
  selectProfile,
} from '@store/householdSelectors';
import {saveRecords} from '@store/recordThunks';

export interface Onboarding {
  bagTypeForm: BagTypeForm;
  locationForm: LocationForm;
  budgetForm: BudgetForm;
  seasonMonths: SeasonMonths;
  setSeasonMonths: (months: SeasonMonths) => void;
  setBagType: (bagType: OnboardingAnswers['bagType']) => void;
  setLocation: (location: OnboardingAnswers['location']) => void;
  /** Saves every answer. Without `budget`, the last step counts as skipped. */
  finish: (budget?: {annualBudget: number | null}) => void;
}

/** Holds the forms of all steps, so that going back loses nothing that was typed. */
export function useOnboardingScreen(): Onboarding {
  const {t} = useTranslation('settings');
  const dispatch = useAppDispatch();
  const {currency, weightUnit} = useFormatter();
  const profile = useAppSelector(selectProfile);
  const bagTypes = useAppSelector(selectBagTypes);
  const locations = useAppSelector(selectLocations);
  const [bagType, setBagType] = useState<OnboardingAnswers['bagType']>();
  const [location, setLocation] = useState<OnboardingAnswers['location']>();
  const [seasonMonths, setSeasonMonths] = useState(DEFAULT_SEASON_MONTHS);
  const defaultNames = {
    bagType: t('bagType.defaultName'),
    location: t('location.defaultName'),
  };

  return {
    bagTypeForm: useBagTypeForm({defaultName: defaultNames.bagType}),
    locationForm: useLocationForm({defaultName: defaultNames.location}),
    budgetForm: useBudgetForm(null),
    seasonMonths,
    setSeasonMonths,
    setBagType,
    setLocation,
    finish(budget) {
      const settings = {
        ...(bagType && {weightUnit}),
        ...(budget && {...budget, ...seasonMonths, currency}),
      };
      dispatch(
        saveRecords(
          createOnboardingRecords({bagType, location, settings}, defaultNames, {
            profile,
            bagTypes,
            locations,
          }),
        ),
      );
    },
  };
}
