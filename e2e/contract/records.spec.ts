import {expect} from '@playwright/test';
import {omitPosition} from '@domain/entries';
import {
  buildAdjustment,
  buildConsumption,
  buildProfile,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import {apiTest as test} from '../support/apiFixtures';
import {TODAY} from '../support/dates';
import {matchError} from './matchError';

const PURCHASE = buildPurchase(TODAY, {
  bags: 66,
  totalPrice: 462.5,
  supplier: 'Mill',
});
const PURCHASE_PATH = `/purchases/${PURCHASE.id}`;
const LATER = '2024-06-01T00:00:00.000Z';
const EARLIER = '2019-06-01T00:00:00.000Z';

function toApiRecord(record) {
  const {kind, syncState, ...apiRecord} = omitPosition(record);
  return apiRecord;
}

function toInput(record, overrides = {}) {
  const {id, ...input} = toApiRecord(record);
  return {...input, ...overrides};
}

for (const [entity, record] of Object.entries({
  bagTypes: STANDARD_BAG,
  locations: GARAGE,
  purchases: PURCHASE,
  consumptions: buildConsumption(TODAY, {bags: 0.5}),
  transfers: buildTransfer(TODAY),
  adjustments: buildAdjustment(TODAY, {bags: -2}),
})) {
  test(`sync and export return ${entity} as they were written`, async ({
    createAccount,
  }) => {
    const {api} = await createAccount([STANDARD_BAG, GARAGE, CELLAR, record]);

    expect((await api.call('GET', '/sync'))[entity]).toContainEqual(
      toApiRecord(record),
    );
    expect((await api.call('GET', '/export'))[entity]).toContainEqual(
      toApiRecord(record),
    );
  });
}

for (const [title, updatedAt, expectedBags] of [
  ['a newer write wins', LATER, 10],
  ['an older write loses', EARLIER, 66],
  ['on a tie the stored version wins', PURCHASE.updatedAt, 66],
]) {
  test(title, async ({createAccount}) => {
    const {api} = await createAccount([PURCHASE]);

    const winner = await api.call(
      'PUT',
      PURCHASE_PATH,
      toInput(PURCHASE, {bags: 10, updatedAt}),
    );

    expect(winner.bags).toBe(expectedBags);
  });
}

test('a value out of range is refused with its field', async ({
  createAccount,
}) => {
  const {api} = await createAccount();

  const response = await api.send(
    'PUT',
    PURCHASE_PATH,
    toInput(PURCHASE, {bags: 2001}),
  );

  expect(response).toEqual(matchError(400, 'validation_failed'));
  expect(Object.keys(response.body.fields)).toEqual(['bags']);
});

test('an entry for an unknown location is refused', async ({createAccount}) => {
  const {api} = await createAccount();

  const response = await api.send(
    'PUT',
    PURCHASE_PATH,
    toInput(PURCHASE, {locationId: CELLAR.id}),
  );

  expect(response).toEqual(matchError(422, 'unknown_reference'));
});

test('a write that is older than a delete gets the tombstone', async ({
  createAccount,
}) => {
  const {api} = await createAccount();
  await api.call('DELETE', `${PURCHASE_PATH}?updatedAt=${LATER}`);

  const winner = await api.call('PUT', PURCHASE_PATH, toInput(PURCHASE));

  expect(winner).toEqual({
    entity: 'purchases',
    id: PURCHASE.id,
    updatedAt: LATER,
    deleted: true,
  });
});

test('a delete that is older than the record gets the record', async ({
  createAccount,
}) => {
  const {api} = await createAccount([PURCHASE]);

  const winner = await api.call(
    'DELETE',
    `${PURCHASE_PATH}?updatedAt=${EARLIER}`,
  );

  expect(winner).toEqual(toApiRecord(PURCHASE));
});

test('a location with entries cannot be deleted', async ({createAccount}) => {
  const {api} = await createAccount([PURCHASE]);

  const response = await api.send(
    'DELETE',
    `/locations/${GARAGE.id}?updatedAt=${LATER}`,
  );

  expect(response).toEqual(matchError(409, 'record_in_use'));
});

test('an entry restores its deleted location', async ({createAccount}) => {
  const {api} = await createAccount();
  await api.call('DELETE', `/locations/${GARAGE.id}?updatedAt=${LATER}`);

  await api.call('PUT', PURCHASE_PATH, toInput(PURCHASE));

  expect((await api.call('GET', '/sync')).locations).toEqual([
    {...toApiRecord(GARAGE), updatedAt: '2024-06-01T00:00:00.001Z'},
  ]);
});

test('a pull from a cursor holds only the later changes', async ({
  createAccount,
}) => {
  const {api} = await createAccount([PURCHASE]);
  const {cursor} = await api.call('GET', '/sync');
  const tombstone = await api.call(
    'DELETE',
    `${PURCHASE_PATH}?updatedAt=${LATER}`,
  );

  expect(await api.call('GET', `/sync?since=${cursor}`)).toMatchObject({
    profile: null,
    locations: [],
    purchases: [],
    deletions: [tombstone],
    hasMore: false,
  });
});

test('a pull is cut into pages that hold each record once', async ({
  createAccount,
}) => {
  const consumptions = Array.from({length: 1000}, () =>
    buildConsumption(TODAY),
  );
  const {api} = await createAccount(consumptions);

  const firstPage = await api.call('GET', '/sync');
  const secondPage = await api.call('GET', `/sync?since=${firstPage.cursor}`);

  expect([firstPage.hasMore, secondPage.hasMore]).toEqual([true, false]);
  const ids = [...firstPage.consumptions, ...secondPage.consumptions].map(
    ({id}) => id,
  );
  expect(ids.sort()).toEqual(consumptions.map(({id}) => id));
});

test('an older profile loses', async ({createAccount}) => {
  const {api} = await createAccount();
  await api.call(
    'PUT',
    '/profile',
    toInput(buildProfile({currency: 'CHF', updatedAt: LATER})),
  );

  const winner = await api.call(
    'PUT',
    '/profile',
    toInput(buildProfile({currency: 'GBP'})),
  );

  expect(winner.currency).toBe('CHF');
});

test("an account does not see another's records", async ({createAccount}) => {
  await createAccount([PURCHASE]);
  const {api} = await createAccount();

  expect((await api.call('GET', '/sync')).purchases).toEqual([]);
});
