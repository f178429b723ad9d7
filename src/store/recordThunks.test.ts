import {createFakeServices} from '@dev/fakes/createFakeServices';
import {openTestStore, reopenTestStore} from '@dev/testing/openTestStore';
import {
  buildAdjustment,
  buildConsumption,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '@domain/calendar';
import {getStockQuantity} from '@domain/stock';
import fc from 'fast-check';
import {selectEntries} from './householdSelectors';
import {deleteRecords, saveRecords} from './recordThunks';
import {selectStock} from './stockSelectors';
import {flushStorage} from './storageThunks';

const TODAY = parseIsoDate('2027-01-11');

test('a saved record is pending', async () => {
  const store = await openTestStore([]);
  const [saved] = store.dispatch(saveRecords([buildPurchase(TODAY)]));
  expect(saved.syncState).toBe('pending');
});

test('an edit is newer than a version from a phone whose clock is ahead', async () => {
  const purchase = buildPurchase(TODAY, {
    updatedAt: '2030-01-01T00:00:00.000Z',
  });
  const store = await openTestStore([purchase]);
  const [saved] = store.dispatch(saveRecords([{...purchase, bags: 3}]));
  expect(saved.updatedAt).toBe('2030-01-01T00:00:00.001Z');
});

test('after deleting two entries, undoing the second and restarting, only the second exists', async () => {
  const services = createFakeServices();
  const [first, second] = [buildConsumption(TODAY), buildConsumption(TODAY)];
  const {dispatch} = await openTestStore([first, second], services);
  dispatch(deleteRecords([first.id]));
  dispatch(saveRecords(dispatch(deleteRecords([second.id]))));
  await dispatch(flushStorage());

  const state = (await reopenTestStore(services)).getState();
  expect(selectEntries(state).map(entry => entry.id)).toEqual([second.id]);
});

describe('any sequence of add, edit, delete and undo', () => {
  const BUILDERS = {
    purchase: buildPurchase,
    consumption: buildConsumption,
    transfer: buildTransfer,
    adjustment: buildAdjustment,
  };
  const stepsArbitrary = fc.array(
    fc.record({
      operation: fc.constantFrom('add', 'add', 'edit', 'delete', 'undo'),
      kind: fc.constantFrom(...Object.keys(BUILDERS)),
      day: fc.integer({min: TODAY - 5, max: TODAY}),
      bags: fc.integer({min: 1, max: 100}),
      gramsPerBag: fc.constantFrom(10_000, 15_000, 18_144),
      index: fc.nat(),
    }),
    {maxLength: 40, size: 'max'},
  );

  /** Applies `steps` to the store, and returns the entries that a plain map holds after the same steps. */
  function applySteps({dispatch}, steps) {
    const expectedById = new Map();
    const deleted = [];
    const save = entry => {
      dispatch(saveRecords([entry]));
      expectedById.set(entry.id, entry);
    };
    for (const {operation, kind, day, bags, gramsPerBag, index} of steps) {
      const fields = {bags, weightKgPerBag: gramsPerBag / 1000};
      const target = [...expectedById.values()][index % expectedById.size];
      if (operation === 'add') {
        save(BUILDERS[kind](day, fields));
      } else if (operation === 'edit' && target) {
        save(BUILDERS[target.kind](day, {...fields, id: target.id}));
      } else if (operation === 'delete' && target) {
        deleted.push(...dispatch(deleteRecords([target.id])));
        expectedById.delete(target.id);
      } else if (operation === 'undo' && deleted.length > 0) {
        save(deleted.pop());
      }
    }
    return [...expectedById.values()];
  }

  function sumEntries(entries, signsByKind) {
    const sum = {bags: 0, grams: 0};
    for (const {kind, bags, weightKgPerBag} of entries) {
      sum.bags += (signsByKind[kind] ?? 0) * bags;
      sum.grams +=
        (signsByKind[kind] ?? 0) * bags * Math.round(weightKgPerBag * 1000);
    }
    return sum;
  }

  function checkProperty(check) {
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const services = createFakeServices();
      const store = await openTestStore([GARAGE, CELLAR], services);
      const entries = applySteps(store, steps);
      await store.dispatch(flushStorage());
      await check({state: store.getState(), entries, services});
    });
    return fc.assert(property, {seed: 20270111, numRuns: 150});
  }

  test('leaves the stock of each location equal to a plain sum', () =>
    checkProperty(({state, entries}) => {
      const stock = selectStock(state);
      expect(
        [GARAGE, CELLAR].map(({id}) =>
          getStockQuantity(stock, {locationId: id}),
        ),
      ).toEqual([
        sumEntries(entries, {
          purchase: 1,
          consumption: -1,
          transfer: -1,
          adjustment: 1,
        }),
        sumEntries(entries, {transfer: 1}),
      ]);
    }));

  test('gives the same entries, in the same order, after a restart', () =>
    checkProperty(async ({state, services}) => {
      const restartedState = (await reopenTestStore(services)).getState();
      expect(selectEntries(restartedState)).toEqual(selectEntries(state));
    }));
});
