import {NavigationContainer} from '@react-navigation/native';
import type {ReactElement} from 'react';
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

  if (status === 'readFailed' || status === 'newerFormat') {
    return <FailureScreen failure={status} onRetry={onRetryLaunch} />;
  }
  return (
    <NavigationContainer theme={theme}>
      {hasProfile && <HouseholdNavigator />}
    </NavigationContainer>
  );
}
