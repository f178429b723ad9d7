import {
  buildHousehold,
  IMPORT_TODAY,
  importCsv,
  planCsv,
} from '@dev/testing/importCsv';
import {
  buildAdjustment,
  buildBagType,
  buildConsumption,
  buildLocation,
  buildPurchase,
  buildTransfer,
} from '@dev/testing/recordBuilders';
import {setTimeZone} from '@dev/testing/setTimeZone';
import {getLocalDate} from '@domain/calendar';
import {getDefaultBagType} from '@domain/catalog';
import {filterByKind} from '@domain/entries';
import type {Household} from '@domain/household';
import {findLatestPricedPurchase} from '@domain/prices';
import {LANGUAGES, type Language} from '@domain/records';
import {calculateConsumptionCost} from '@domain/statistics/consumptionCost';
import {calculateStock} from '@domain/stock';
import fc from 'fast-check';
import {createCsv} from '../csv/createCsv';

const PARAMETERS = {seed: 20_270_111, numRuns: 40};
const DAY_RANGE = {firstDay: IMPORT_TODAY - 400, lastDay: IMPORT_TODAY};

const nameArbitrary = fc.constantFrom(
  'Standard',
  'standard',
  'Dépôt',
  '=A1',
  '-',
  'A;"B",C',
  'Total',
  'x'.repeat(30),
);
const weightArbitrary = fc.constantFrom(15, 10, 18.144, 0.5, 100);
const textArbitrary = fc.option(
  fc
    .array(
      fc.constantFrom(
        '=',
        '+1',
        '-',
        '@',
        "'",
        '"',
        ',',
        ';',
        '\n',
        '\t',
        ' ',
        'é',
        '🔥',
        'Total',
      ),
    )
    .map(parts => parts.join('').trim() || 'x'),
);

const entryArbitrary = fc.record({
  kind: fc.constantFrom('purchase', 'consumption', 'transfer', 'adjustment'),
  day: fc.oneof(
    fc.constant(IMPORT_TODAY),
    fc.integer({min: DAY_RANGE.firstDay, max: IMPORT_TODAY}),
  ),
  second: fc.integer({min: 4 * 3600, max: 24 * 3600 - 1}),
  locationIndex: fc.nat(2),
  bagTypeIndex: fc.nat(2),
  halfBags: fc.integer({min: 1, max: 200}),
  earlierWeight: fc.option(weightArbitrary, {freq: 2}),
  cents: fc.nat(10_000_000),
  note: textArbitrary,
  supplier: textArbitrary,
});

const householdArbitrary = fc
  .record({
    locationNames: fc.array(nameArbitrary, {minLength: 3, maxLength: 3}),
    bagTypeFields: fc.array(
      fc.record({name: nameArbitrary, weightKg: weightArbitrary}),
      {
        minLength: 3,
        maxLength: 3,
      },
    ),
    entryFields: fc.array(entryArbitrary, {
      minLength: 1,
      maxLength: 30,
      size: 'max',
    }),
  })
  .map(({locationNames, bagTypeFields, entryFields}) => {
    const locations = locationNames.map(name => buildLocation({name}));
    const bagTypes = bagTypeFields.map(buildBagType);
    const entries = entryFields.map(
      ({kind, day, halfBags, note, ...fields}) => {
        const bagType = bagTypes[fields.bagTypeIndex]!;
        const locationId = locations[fields.locationIndex]!.id;
        const at = new Date(
          getLocalDate(day).setSeconds(fields.second),
        ).toISOString();
        const common = {
          bagTypeId: bagType.id,
          weightKgPerBag: fields.earlierWeight ?? bagType.weightKg,
          bags: halfBags / 2,
          note,
        };
        switch (kind) {
          case 'purchase':
            return buildPurchase(day, {
              ...common,
              locationId,
              bags: halfBags * 10,
              totalPrice: fields.cents / 100,
              supplier: fields.supplier,
            });
          case 'consumption':
            return buildConsumption(day, {...common, at, locationId});
          case 'adjustment':
            return buildAdjustment(day, {
              ...common,
              at,
              locationId,
              bags: (halfBags - 100) / 2 || 1,
            });
          case 'transfer':
            return buildTransfer(day, {
              ...common,
              at,
              fromLocationId: locationId,
              toLocationId: locations[(fields.locationIndex + 1) % 3]!.id,
            });
        }
      },
    );
    return buildHousehold([...locations, ...bagTypes, ...entries]);
  });

function exportCsv(household: Household, language: Language) {
  return createCsv(household, {
    language,
    decimalSeparator: language === 'en' ? '.' : ',',
    currency: 'EUR',
  });
}

function listSortedJson(values: readonly object[], keys: string[]) {
  return values.map(value => JSON.stringify(value, keys)).sort();
}

function listFigures({entries, bagTypes}: Household) {
  const purchases = filterByKind(entries, 'purchase');
  const consumptions = filterByKind(entries, 'consumption');
  const entryKeys = [
    'kind',
    'date',
    'at',
    'bags',
    'weightKgPerBag',
    'totalPrice',
    'supplier',
    'note',
  ];
  return {
    entries: listSortedJson(entries, entryKeys),
    holdings: listSortedJson(calculateStock(entries).holdings, [
      'bags',
      'grams',
    ]),
    consumptionCost: calculateConsumptionCost(
      {purchases, consumptions},
      DAY_RANGE,
    )?.toFixed(2),
    latestPrice: findLatestPricedPurchase(purchases)?.totalPrice,
    defaultBagWeight:
      purchases.length > 0 && getDefaultBagType(bagTypes, purchases)?.weightKg,
  };
}

describe.each(LANGUAGES)('an export in %s', language => {
  it('reproduces every figure in an empty account', () =>
    fc.assert(
      fc.asyncProperty(householdArbitrary, async household => {
        const imported = await importCsv(exportCsv(household, language));

        expect(listFigures(imported)).toEqual(listFigures(household));
      }),
      PARAMETERS,
    ));

  it('adds nothing to the account that it came from', () =>
    fc.assert(
      fc.asyncProperty(householdArbitrary, async household => {
        const plan = await planCsv(exportCsv(household, language), {household});

        expect(plan).toMatchObject({
          entries: [],
          errors: [],
          newLocations: [],
          newBagTypes: [],
        });
      }),
      PARAMETERS,
    ));
});

it('recognizes an entry from the hour that repeats when summer time ends', async () => {
  setTimeZone('Europe/Paris');
  const household = buildHousehold([
    buildConsumption('2026-10-25', {at: '2026-10-25T01:30:00.000Z'}),
  ]);

  expect(
    (await planCsv(exportCsv(household, 'fr'), {household})).duplicateCount,
  ).toBe(1);
});
