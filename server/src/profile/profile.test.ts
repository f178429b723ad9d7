import {beforeEach, expect, test} from 'vitest';
import {createAccount, type TestAccount} from '../../test/accounts.js';
import {PROFILE_INPUT, pullPage} from '../../test/records.js';
import {setUpServer} from '../../test/testServer.js';

const server = setUpServer();
let account: TestAccount;

beforeEach(async () => {
  account = await createAccount(server);
});

function putProfile(overrides = {}) {
  return account.api.send<Record<string, unknown>>('PUT', '/profile', {
    ...PROFILE_INPUT,
    ...overrides,
  });
}

test('a new profile has the default settings', () => {
  expect(account.profile).toEqual({
    id: expect.any(String) as string,
    email: account.email,
    currency: 'EUR',
    locale: 'en',
    seasonStartMonth: 10,
    seasonEndMonth: 4,
    annualBudget: null,
    onboardingDone: false,
    weightUnit: 'kg',
    createdAt: expect.any(String) as string,
    updatedAt: '1970-01-01T00:00:00.000Z',
  });
});

test('the first write wins even from a phone whose clock was reset', async () => {
  const {body} = await putProfile({updatedAt: '1970-01-01T00:00:00.001Z'});

  expect(body.onboardingDone).toBe(true);
});

test('a write with the same updatedAt loses', async () => {
  await putProfile();

  expect((await putProfile({currency: 'USD'})).body.currency).toBe('CHF');
});

test('weightUnit defaults to kg', async () => {
  expect((await putProfile({weightUnit: undefined})).body.weightUnit).toBe(
    'kg',
  );
});

test('a locale with a region is stored as its language', async () => {
  expect((await putProfile({locale: 'fr-CH'})).body.locale).toBe('fr');
});

test('a pull includes the profile once after a change', async () => {
  const firstPage = await pullPage(account.api);
  await putProfile();

  const secondPage = await pullPage(account.api, firstPage.cursor);
  const thirdPage = await pullPage(account.api, secondPage.cursor);

  expect(secondPage.profile).toEqual({...account.profile, ...PROFILE_INPUT});
  expect(thirdPage.profile).toBeNull();
});

test.each([
  ['currency', 'euro'],
  ['locale', 'nl'],
  ['seasonStartMonth', 0],
  ['seasonEndMonth', 13],
  ['annualBudget', 0],
  ['annualBudget', 1_000_000.01],
])('refuses %s = %j', async (field, value) => {
  expect((await putProfile({[field]: value})).body.fields).toHaveProperty(
    field,
  );
});
