import {pino} from 'pino';
import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {configSchema} from '../src/config.js';
import type {Database} from '../src/database/client.js';
import {runMigrations} from '../src/database/migrations.js';
import {createDependencies} from '../src/dependencies.js';
import {startServer} from '../src/server.js';
import {ApiClient} from './apiClient.js';
import {startMailbox, type Mailbox} from './mailbox.js';
import {createEmptyDatabase} from './testDatabase.js';

type Environment = Record<string, string>;

export interface TestServer {
  api: ApiClient;
  mailbox: Mailbox;
  database: Database;
  environment: Environment;
  logLines: string[];
  stop(): Promise<void>;
}

async function startTestServer(
  environment: Environment,
  mailbox: Mailbox,
): Promise<TestServer> {
  const logLines: string[] = [];
  const logger = pino({level: 'debug'}, {write: line => logLines.push(line)});
  const dependencies = createDependencies(
    configSchema.parse(environment),
    logger,
  );
  const server = await startServer(dependencies);
  let stopResult: Promise<void> | undefined;
  return {
    api: new ApiClient(`http://127.0.0.1:${server.port}`),
    mailbox,
    database: dependencies.database,
    environment,
    logLines,
    stop: () => (stopResult ??= server.stop()),
  };
}

/** Gives a test file its own server, migrated database and SMTP listener. */
export function setUpServer(): TestServer {
  const server = {} as TestServer;
  const cleanups: (() => Promise<void>)[] = [];

  beforeAll(async () => {
    const database = await createEmptyDatabase();
    cleanups.unshift(() => database.drop());
    await runMigrations(database.url);
    const mailbox = await startMailbox();
    cleanups.unshift(() => mailbox.stop());
    const environment = {
      DATABASE_URL: database.url,
      SMTP_URL: mailbox.url,
      MAIL_FROM: 'Pelletry <no-reply@example.com>',
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_MAIL_PER_HOUR: '1000',
    };
    Object.assign(server, await startTestServer(environment, mailbox));
    cleanups.unshift(() => server.stop());
  });

  afterAll(async () => {
    for (const cleanup of cleanups) {
      await cleanup();
    }
  });

  return server;
}

/** Starts another server on the same database, for the current test only. */
export async function startSecondServer(
  server: TestServer,
  overrides: Environment = {},
): Promise<TestServer> {
  const secondServer = await startTestServer(
    {...server.environment, ...overrides},
    server.mailbox,
  );
  onTestFinished(() => secondServer.stop());
  return secondServer;
}
