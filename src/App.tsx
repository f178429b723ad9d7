import {useState, type ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {AppShell} from '@navigation/AppShell';
import {LocaleProvider} from '@navigation/LocaleProvider';
import type {Services} from '@services/services';
import {ServicesContext} from '@services/ServicesContext';
import {createStore} from '@store/createStore';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  const [store] = useState(() => createStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <LocaleProvider>
                <AppShell />
              </LocaleProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
