import {fireEvent, screen} from '@testing-library/react-native';
import type {Credentials} from '../api/accounts';
import {
  createFakeServices,
  type FakeServices,
} from '../fakes/createFakeServices';
import {createFetchAdapter} from '../fakes/fakeHttpAdapters';
import type {FakeServer} from '../fakeServer/FakeServer';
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

export function typeText(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export function pressButton(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('button', {name}));
}

export function submitSignIn({email, password}: Credentials): void {
  typeText('Email', email);
  typeText('Password', password);
  pressButton('Sign in');
}
