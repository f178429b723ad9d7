import {FormatterContext} from '@i18n/FormatterContext';
import {ServicesContext} from '@services/ServicesContext';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {createFakeServices} from '../fakes/createFakeServices';
import {createEnglishFormatter} from './createEnglishFormatter';

/** Renders a component in English with fake services, without a store or navigator. */
export function renderComponent(element: ReactElement): void {
  const formatter = createEnglishFormatter();
  const services = createFakeServices();
  render(element, {
    wrapper: ({children}) => (
      <ServicesContext value={services}>
        <FormatterContext value={formatter}>{children}</FormatterContext>
      </ServicesContext>
    ),
  });
}
