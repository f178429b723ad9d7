import {
  buildHousehold,
  planCsv,
  planValidEntries,
} from '@dev/testing/importCsv';
import {
  buildBagType,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';

it('matches names without case or spacing', async () => {
  const text =
    'date,burned,location\n2026-11-20,1,GARAGE\n2026-11-21,1,Wood shed\n2026-11-22,1,woodshed';

  expect((await planCsv(text)).newLocations).toMatchObject([
    {name: 'Wood shed'},
  ]);
});

it('burns bags without a location or type from the latest purchase', async () => {
  const text =
    'date,bought,burned,location,brand\n2026-09-20,66,,Shed,Oak\n2026-11-20,,1,,';

  expect((await planCsv(text)).stock.holdings).toMatchObject([{bags: 65}]);
});

it('uses the chosen location and bag type for a sheet that names none', async () => {
  const smallBag = buildBagType({weightKg: 10});
  const household = buildHousehold([GARAGE, CELLAR, STANDARD_BAG, smallBag]);
  const choices = {locationId: CELLAR.id, bagTypeId: smallBag.id};

  expect(
    await planValidEntries('date,burned\n2026-11-20,1', {household, choices}),
  ).toMatchObject([{...choices, weightKgPerBag: 10}]);
});

it('creates a bag type for a known name with another weight', async () => {
  const {newBagTypes} = await planCsv(
    'date,bought,bag type,bag weight\n2026-09-20,5,standard,10',
  );

  expect(newBagTypes).toMatchObject([{name: 'standard', weightKg: 10}]);
});

it('reads a weight without a unit in the unit of the profile', async () => {
  const {newBagTypes} = await planCsv(
    'date,bought,bag weight\n2026-09-20,50,40',
    {weightUnit: 'lb'},
  );

  expect(newBagTypes).toMatchObject([{name: '40 lb', weightKg: 18.144}]);
});
