import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useState, type ReactElement} from 'react';
import type {WeightUnit} from '@domain/records';
import {useFormatter} from '@i18n/FormatterContext';
import {LocaleProvider} from '@navigation/LocaleProvider';
import {CurrencyPicker} from '@screens/shared/settings/CurrencyPicker';
import {BagTypeStep} from './partials/BagTypeStep';
import {LocationStep} from './partials/LocationStep';
import {SeasonStep} from './partials/SeasonStep';
import {useOnboardingScreen} from './useOnboardingScreen';

const Stack = createNativeStackNavigator<{
  BagTypeStep: undefined;
  LocationStep: undefined;
  SeasonStep: undefined;
  CurrencyStep: undefined;
}>();

interface StepNavigatorProps {
  onUnitChange: (unit: WeightUnit) => void;
  onCurrencyChange: (code: string) => void;
}

/** The steps are a stack, so that Android's Back and iOS's swipe return to the previous one. */
function StepNavigator({
  onUnitChange,
  onCurrencyChange,
}: StepNavigatorProps): ReactElement {
  const onboarding = useOnboardingScreen();
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      <Stack.Screen name="BagTypeStep">
        {({navigation}) => (
          <BagTypeStep
            form={onboarding.bagTypeForm}
            onUnitChange={onUnitChange}
            onDone={bagType => {
              onboarding.setBagType(bagType);
              navigation.navigate('LocationStep');
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="LocationStep">
        {({navigation}) => (
          <LocationStep
            form={onboarding.locationForm}
            onDone={location => {
              onboarding.setLocation(location);
              navigation.navigate('SeasonStep');
            }}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="SeasonStep">
        {({navigation}) => (
          <SeasonStep
            onboarding={onboarding}
            onOpenCurrency={() => navigation.navigate('CurrencyStep')}
          />
        )}
      </Stack.Screen>
      <Stack.Screen name="CurrencyStep">
        {() => <CurrencyPicker onChange={onCurrencyChange} />}
      </Stack.Screen>
    </Stack.Navigator>
  );
}

/** Writes nothing before the last step: an earlier profile write could undo another phone's finished onboarding. */
export function OnboardingScreen(): ReactElement {
  const formatter = useFormatter();
  const [weightUnit, setWeightUnit] = useState(formatter.weightUnit);
  const [currency, setCurrency] = useState(formatter.currency);
  return (
    <LocaleProvider overrides={{weightUnit, currency}}>
      <StepNavigator
        onUnitChange={setWeightUnit}
        onCurrencyChange={setCurrency}
      />
    </LocaleProvider>
  );
}
