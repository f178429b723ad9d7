import {drizzle} from 'drizzle-orm/node-postgres';
import {databaseConfigSchema, parseEnvironment} from '../config.js';
import {withClient} from '../database/migrations.js';
import {rotateEpoch} from '../sync/epoch.js';
import {runCommand} from './runCommand.js';

await runCommand('Cannot rotate the epoch at DATABASE_URL', async () => {
  const config = parseEnvironment(databaseConfigSchema, process.env);
  const epoch = await withClient(config.DATABASE_URL, client =>
    rotateEpoch(drizzle(client)),
  );
  console.log(`The sync epoch is now ${epoch}.`);
});
