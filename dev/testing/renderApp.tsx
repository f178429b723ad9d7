import {render, waitFor} from '@testing-library/react-native';
import type {StoredRecord} from '@domain/records';
import type {LocalSettings} from '@storage/localSettings';
import {App} from '../../src/App';
import {createFakeServices} from '../fakes/createFakeServices';
import type {FakeServices} from '../fakes/createFakeServices';
import {FakeClock} from '../fakes/FakeClock';
import {completeHousehold} from './completeHousehold';
import {USER_ID} from './recordBuilders';
import {seedPhone} from './seedPhone';
import {waitForTabTransition} from './waitForTabTransition';

interface RenderAppOptions {
  /** Completed by `completeHousehold`. */
  records?: readonly StoredRecord[];
  /** A local time such as `2027-01-11T12:00`, which is the default. */
  now?: string;
  settings?: Partial<LocalSettings>;
  services?: Partial<FakeServices>;
}

/** Launches the app on whatever `services` has stored, and waits until the splash screen is hidden. */
export async function launchApp(services: FakeServices): Promise<void> {
  services.splashScreen.isVisible = true;
  render(<App services={services} />);
  await waitFor(() => expect(services.splashScreen.isVisible).toBe(false));
  await waitForTabTransition();
}

/** Launches the app as a signed-in user. Query it through Testing Library's `screen`. */
export async function renderApp({
  records = [],
  now,
  settings,
  services: overrides,
}: RenderAppOptions = {}): Promise<FakeServices> {
  const services = createFakeServices({
    clock: new FakeClock(now),
    ...overrides,
  });
  await seedPhone(services, {
    userId: USER_ID,
    tokens: {accessToken: 'access-token', refreshToken: 'refresh-token'},
    records: completeHousehold(records),
    settings: {syncPosition: {cursor: '0', epoch: 'epoch'}, ...settings},
  });
  await launchApp(services);
  return services;
}
