import {
  buildHousehold,
  importCsv,
  planCsv,
  planValidEntries,
} from '@dev/testing/importCsv';
import {buildConsumption} from '@dev/testing/recordBuilders';

const TWO_EQUAL_ROWS = 'date,burned\n2026-11-20,1\n2026-11-20,1\n';

it('adds two identical rows as two entries', async () => {
  expect(await planValidEntries(TWO_EQUAL_ROWS)).toHaveLength(2);
});

it('adds nothing for the same file again', async () => {
  const household = await importCsv(TWO_EQUAL_ROWS);

  expect(await planCsv(TWO_EQUAL_ROWS, {household})).toMatchObject({
    entries: [],
    duplicateCount: 2,
  });
});

it('adds only the surplus of identical rows', async () => {
  const household = await importCsv(TWO_EQUAL_ROWS);

  expect(
    await planValidEntries(`${TWO_EQUAL_ROWS}2026-11-20,1`, {household}),
  ).toHaveLength(1);
});

it('adds nothing again when the first import changed the default bag type', async () => {
  const text = 'date,bought,burned,brand\n2026-09-01,,1,\n2026-09-20,66,,Oak';

  expect(
    await planValidEntries(text, {household: await importCsv(text)}),
  ).toEqual([]);
});

it('does not add a purchase again when the sheet has gained its price', async () => {
  const household = await importCsv('date,bought,total\n2026-09-20,66,');

  expect(
    await planValidEntries('date,bought,total\n2026-09-20,66,462', {household}),
  ).toEqual([]);
});

it('matches an entry logged at any time of the day when the sheet has no times', async () => {
  const household = buildHousehold([buildConsumption('2026-11-20')]);

  expect(
    await planValidEntries('date,burned\n2026-11-20,1', {household}),
  ).toEqual([]);
});

it('tells entries apart by time when the sheet has times', async () => {
  const household = buildHousehold([buildConsumption('2026-11-20')]);

  expect(
    await planValidEntries('date,time,burned\n2026-11-20,20:00,1', {household}),
  ).toHaveLength(1);
});
