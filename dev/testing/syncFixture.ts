import {setImmediate} from 'node:timers/promises';
import type {Credentials} from '../api/accounts';
import {FakeServer} from '../fakeServer/FakeServer';
import {GARAGE, STANDARD_BAG} from './recordBuilders';
import {SimulatedPhone} from './SimulatedPhone';

export const CREDENTIALS = {
  email: 'home@example.com',
  password: 'test-password',
};

export const OTHER_CREDENTIALS = {
  email: 'other@example.com',
  password: 'other-password',
};

export interface SyncFixture {
  server: FakeServer;
  phone: SimulatedPhone;
  /** Returns another phone, signed in and synced. */
  addPhone: (credentials?: Credentials) => Promise<SimulatedPhone>;
}

export const rejectAsOffline: typeof fetch = () =>
  Promise.reject(new TypeError('Network request failed'));

/**
 * Returns a synced phone and a server with two accounts. That of `CREDENTIALS`
 * has `STANDARD_BAG` and `GARAGE`. Use Jest's fake timers with it.
 */
export async function setUpSync(pageSize?: number): Promise<SyncFixture> {
  const server = new FakeServer({pageSize});
  server.createAccount(CREDENTIALS.password, {
    email: CREDENTIALS.email,
    onboardingDone: true,
  });
  server.createAccount(OTHER_CREDENTIALS.password, {
    email: OTHER_CREDENTIALS.email,
  });

  async function addPhone(credentials = CREDENTIALS): Promise<SimulatedPhone> {
    const phone = new SimulatedPhone(server.fetch);
    await phone.signInAndSync(credentials);
    return phone;
  }

  const phone = await addPhone();
  phone.save(STANDARD_BAG, GARAGE);
  await phone.sync();
  server.requestLines.length = 0;
  return {server, phone, addPhone};
}

/** Resolves when everything that waits for neither a timer nor a held request has run. */
export async function flushPromises(): Promise<void> {
  await setImmediate();
}

export async function advanceTime(milliseconds: number): Promise<void> {
  await flushPromises();
  await jest.advanceTimersByTimeAsync(milliseconds);
  await flushPromises();
}

/** Fakes only timeouts, because Node.js reads response bodies through the other queues. */
export function installFakeTimeouts(): void {
  beforeEach(() => {
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'],
    });
  });
  afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
  });
}
