import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {OnboardingScreen} from '@screens/OnboardingScreen/OnboardingScreen';
import {useAppSelector} from '@store/hooks';
import {FailureScreen} from './FailureScreen';
import {HouseholdNavigator} from './HouseholdNavigator';
import {useNavigationTheme} from './useNavigationTheme';

interface RootNavigatorProps {
  onRetryLaunch: () => void;
}

export function RootNavigator({
  onRetryLaunch,
}: RootNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const status = useAppSelector(state => state.storage.status);
  const hasProfile = useAppSelector(state => state.household.profile !== null);
  const needsOnboarding = useAppSelector(
    state => state.household.profile?.onboardingDone === false,
  );

  if (status === 'readFailed' || status === 'newerFormat') {
    return <FailureScreen failure={status} onRetry={onRetryLaunch} />;
  }
  if (needsOnboarding) {
    return (
      <NavigationContainer key="onboarding" theme={theme}>
        <OnboardingScreen />
      </NavigationContainer>
    );
  }
  return (
    <NavigationContainer theme={theme}>
      {hasProfile && <HouseholdNavigator />}
    </NavigationContainer>
  );
}
