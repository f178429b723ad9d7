import {databaseConfigSchema, parseEnvironment} from '../config.js';
import {runMigrations} from '../database/migrations.js';
import {runCommand} from './runCommand.js';

await runCommand('Cannot migrate the database at DATABASE_URL', async () => {
  const config = parseEnvironment(databaseConfigSchema, process.env);
  await runMigrations(config.DATABASE_URL);
  console.log('The database schema is up to date.');
});
