import {randomBytes} from 'node:crypto';
import {withClient} from '../src/database/migrations.js';

const SERVER_URL =
  process.env.DATABASE_URL ||
  'postgres://postgres:postgres@localhost:5432/pelletry';

interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

function getDatabaseUrl(name: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Uses the maintenance database: the one in DATABASE_URL need not exist. */
async function runOnServer(statement: string): Promise<void> {
  await withClient(getDatabaseUrl('postgres'), client =>
    client.query(statement),
  );
}

export async function createEmptyDatabase(): Promise<TestDatabase> {
  const name = `pelletry_test_${randomBytes(8).toString('hex')}`;
  await runOnServer(`create database ${name}`);
  return {
    url: getDatabaseUrl(name),
    drop: () => runOnServer(`drop database ${name}`),
  };
}
