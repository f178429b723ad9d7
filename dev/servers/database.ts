import {randomBytes} from 'node:crypto';
import {userInfo} from 'node:os';
import {Client, DatabaseError, escapeIdentifier} from 'pg';
import {SetupError} from '../SetupError';

const DEVELOPMENT_DATABASE = 'pelletry_dev';
const MAINTENANCE_DATABASE = 'postgres';
const CONNECTION_TIMEOUT_MILLISECONDS = 5000;
const UNKNOWN_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The addresses of a stock installation: the official container, Debian's peer authentication, and Homebrew. */
function listDefaultUrls(): string[] {
  const {PGPORT = '5432', PGHOST = '/var/run/postgresql'} = process.env;
  const user = encodeURIComponent(userInfo().username);
  const address = `127.0.0.1:${PGPORT}/${DEVELOPMENT_DATABASE}`;
  return [
    `postgres://postgres:postgres@${address}`,
    `postgres://${user}@${address}?host=${PGHOST}`,
    `postgres://${user}@${address}`,
  ];
}

function replaceDatabaseName(url: string, databaseName: string): string {
  const result = new URL(url);
  result.pathname = databaseName;
  return result.href;
}

async function runStatement(url: string, statement: string): Promise<void> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MILLISECONDS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

function describeFailure(url: string, error: unknown): string {
  const {message, code} = error as NodeJS.ErrnoException;
  return `  ${url.replace(/:[^:/]*@/, ':***@')}\n    ${message || code}`;
}

function createSetupError(failures: string[]): SetupError {
  return new SetupError(`Cannot use PostgreSQL:
${failures.join('\n')}

Set DATABASE_URL to a running server, with a role that may create databases:
  export DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/${DEVELOPMENT_DATABASE}

Or leave it unset, and prepare a local server:
  Debian, Ubuntu  sudo service postgresql start && sudo -u postgres createuser --createdb "$(whoami)"
  Homebrew        brew services start postgresql@17
  Docker          docker run -d -p 127.0.0.1:5432:5432 -e POSTGRES_PASSWORD=postgres postgres:17`);
}

async function hasDatabase(url: string): Promise<boolean> {
  try {
    await runStatement(url, 'SELECT 1');
    return true;
  } catch (error) {
    if (
      error instanceof DatabaseError &&
      error.code === UNKNOWN_DATABASE_CODE
    ) {
      return false;
    }
    throw error;
  }
}

async function createDatabase(url: string): Promise<void> {
  const name = decodeURIComponent(new URL(url).pathname.slice(1));
  await runStatement(
    replaceDatabaseName(url, MAINTENANCE_DATABASE),
    `CREATE DATABASE ${escapeIdentifier(name)}`,
  ).catch(error => {
    throw createSetupError([describeFailure(url, error)]);
  });
}

/** Returns `DATABASE_URL`, or else the first default address whose server accepts the role. */
async function findDatabaseUrl(): Promise<string> {
  const {DATABASE_URL} = process.env;
  const failures: string[] = [];
  for (const url of DATABASE_URL ? [DATABASE_URL] : listDefaultUrls()) {
    try {
      const hasName = new URL(url).pathname.length > 1;
      await hasDatabase(url);
      return hasName ? url : replaceDatabaseName(url, DEVELOPMENT_DATABASE);
    } catch (error) {
      failures.push(describeFailure(url, error));
    }
  }
  throw createSetupError(failures);
}

/** Creates the development database if it is missing, and returns its URL. */
export async function prepareDevelopmentDatabase(): Promise<string> {
  const url = await findDatabaseUrl();
  if (!(await hasDatabase(url))) {
    await createDatabase(url);
  }
  return url;
}

/** Creates an empty database on the server of the development database. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `pelletry_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(await findDatabaseUrl(), name);
  await createDatabase(url);
  return {
    url,
    drop: () =>
      runStatement(
        replaceDatabaseName(url, MAINTENANCE_DATABASE),
        `DROP DATABASE ${name} WITH (FORCE)`,
      ),
  };
}
