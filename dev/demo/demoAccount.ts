import {getLocalDay} from '@domain/calendar';
import {populateAccount, registerAccount} from '../api/accounts';
import type {Credentials, Session} from '../api/accounts';
import type {ApiClient} from '../api/ApiClient';
import {buildDemoHousehold} from './household';

export const DEMO_CREDENTIALS: Credentials = {
  email: 'demo@example.com',
  password: 'pelletry-demo',
};

/** Creates the demo account through the API, unless it exists. */
export async function seedDemoAccount(
  api: ApiClient,
  readCode: (email: string) => Promise<string>,
): Promise<void> {
  const login = await api.send<Session>(
    'POST',
    '/auth/login',
    DEMO_CREDENTIALS,
  );
  const session =
    login.status === 200
      ? login.body
      : await registerAccount(api, DEMO_CREDENTIALS, readCode);
  if (!session.profile.onboardingDone) {
    await populateAccount(
      api,
      session,
      buildDemoHousehold(getLocalDay(Date.now())),
    );
  }
}
