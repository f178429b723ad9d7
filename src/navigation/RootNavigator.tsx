import {NavigationContainer} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {hideToast} from '@components/organisms/toast/showToast';
import {ScreenFrame} from '@components/templates/ScreenFrame';
import {OnboardingScreen} from '@screens/OnboardingScreen/OnboardingScreen';
import {RestoreScreen} from '@screens/RestoreScreen/RestoreScreen';
import {useAppSelector} from '@store/hooks';
import {AccountNavigator, createCodeEntryState} from './AccountNavigator';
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
  const storageStatus = useAppSelector(state => state.storage.status);
  const {status, codeRequest} = useAppSelector(state => state.session);
  const isRestoring = useAppSelector(
    state => state.storage.settings.isRestoring || !state.household.profile,
  );
  const needsOnboarding = useAppSelector(
    state => state.household.profile?.onboardingDone === false,
  );

  // An Undo toast must not outlive the session whose records it would write.
  useEffect(() => hideToast, [status]);

  if (storageStatus === 'readFailed' || storageStatus === 'newerFormat') {
    return <FailureScreen failure={storageStatus} onRetry={onRetryLaunch} />;
  }
  if (status === 'signedOut') {
    return (
      <NavigationContainer
        key={status}
        theme={theme}
        initialState={
          codeRequest ? createCodeEntryState(codeRequest) : undefined
        }>
        <AccountNavigator />
      </NavigationContainer>
    );
  }
  if (status !== 'signedIn') {
    return <ScreenFrame>{null}</ScreenFrame>;
  }
  return isRestoring ? (
    <RestoreScreen />
  ) : (
    <NavigationContainer key={status} theme={theme}>
      {needsOnboarding ? <OnboardingScreen /> : <HouseholdNavigator />}
    </NavigationContainer>
  );
}
