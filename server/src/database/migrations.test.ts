import {expect, onTestFinished, test} from 'vitest';
import {createEmptyDatabase} from '../../test/testDatabase.js';
import {runMigrations, withClient} from './migrations.js';

test('concurrent runs apply each migration once', async () => {
  const database = await createEmptyDatabase();
  onTestFinished(() => database.drop());

  await Promise.all([1, 2, 3].map(() => runMigrations(database.url)));

  const {rowCount} = await withClient(database.url, client =>
    client.query('select from sync_epoch'),
  );
  expect(rowCount).toBe(1);
});
