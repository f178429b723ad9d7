import type {Credentials} from '../api/accounts';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createFetchAdapter} from '../fakes/fakeHttpAdapters';
import type {FakeServer} from '../fakeServer/FakeServer';
import {pressButton, typeText} from './entryActions';
import {launchApp} from './renderApp';

/** Launches the app signed out, connected to `server`. */
export async function launchSignedOut(
  server: Pick<FakeServer, 'fetch'>,
): Promise<FakeServices> {
  const services = createFakeServices({
    httpAdapter: createFetchAdapter(server.fetch),
  });
  await launchApp(services);
  return services;
}

export async function submitSignIn({
  email,
  password,
}: Credentials): Promise<void> {
  await typeText('Email', email);
  await typeText('Password', password);
  await pressButton('Sign in');
}
