import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Services} from '@services/services';
import {ServicesContext} from '@services/ServicesContext';

interface AppProps {
  services: Services;
}

export function App({services}: AppProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <View />
    </ServicesContext>
  );
}
