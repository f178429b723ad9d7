import {readdirSync, readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {generateDrizzleJson} from 'drizzle-kit/api';
import * as accountTables from '../src/database/tables/accounts.js';
import * as recordTables from '../src/database/tables/records.js';
import * as systemTables from '../src/database/tables/system.js';
import {OPENAPI_FILE, renderOpenApiDocument} from './openApiDocument.js';

const SNAPSHOT_DIRECTORY = new URL('../migrations/meta/', import.meta.url);

function parseSnapshot(json: string): object {
  const {tables, enums} = JSON.parse(json) as Record<string, unknown>;
  return {tables, enums};
}

/** drizzle-kit stores a snapshot of the schema with each migration. */
function areMigrationsCurrent(): boolean {
  const fileNames = readdirSync(SNAPSHOT_DIRECTORY).filter(name =>
    name.endsWith('_snapshot.json'),
  );
  const latestFile = new URL(fileNames.sort().at(-1) ?? '', SNAPSHOT_DIRECTORY);
  const tables = {...accountTables, ...recordTables, ...systemTables};
  return isDeepStrictEqual(
    parseSnapshot(readFileSync(latestFile, 'utf8')),
    parseSnapshot(JSON.stringify(generateDrizzleJson(tables))),
  );
}

if (readFileSync(OPENAPI_FILE, 'utf8') !== renderOpenApiDocument()) {
  console.error('openapi.json is out of date; run `npm run openapi`.');
  process.exitCode = 1;
}
if (!areMigrationsCurrent()) {
  console.error(
    'The migrations are out of date; run `npm run migrations:generate`.',
  );
  process.exitCode = 1;
}
