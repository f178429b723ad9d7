import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {ToastHost} from '@components/organisms/toast/ToastHost';
import {useTheme} from '@theme/useTheme';
import {ErrorBoundary} from './ErrorBoundary';
import {RootNavigator} from './RootNavigator';
import {useLaunch} from './useLaunch';
import {useTodayRefresh} from './useTodayRefresh';

export function AppShell(): ReactElement {
  const {isDark} = useTheme();
  const {hasLaunched, retryLaunch} = useLaunch();
  useTodayRefresh();
  return (
    <>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        {hasLaunched && <RootNavigator onRetryLaunch={retryLaunch} />}
        <ToastHost />
      </ErrorBoundary>
    </>
  );
}
