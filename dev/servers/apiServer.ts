import {existsSync} from 'node:fs';
import path from 'node:path';
import {SERVER_DIRECTORY} from '../paths';
import {SetupError} from '../SetupError';
import {startNodeProcess} from './childProcess';
import type {NodeProcess} from './childProcess';
import {LOOPBACK_HOST} from './listen';

interface ApiServerOptions {
  port: number;
  databaseUrl: string;
  smtpUrl: string;
  /** Restarts the server when its source changes. */
  isWatching?: boolean;
  /** Further variables of the server's configuration. */
  env?: NodeJS.ProcessEnv;
}

export interface ApiServer extends NodeProcess {
  url: string;
}

export function checkServerPackages(): void {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/tsx'))) {
    throw new SetupError(
      "The server's packages are missing. Install them with: npm ci --prefix server",
    );
  }
}

/** Migrates the database, and then starts the server in server/ from its source. */
export async function startApiServer({
  port,
  databaseUrl,
  smtpUrl,
  isWatching,
  env,
}: ApiServerOptions): Promise<ApiServer> {
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      DATABASE_URL: databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'Pelletry <pelletry@example.com>',
      PORT: String(port),
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      ...env,
    },
  };
  await startNodeProcess({
    ...options,
    name: 'The migration',
    args: ['--import=tsx', 'src/cli/migrate.ts'],
  }).waitForSuccess();

  const watchArgs = isWatching ? ['--watch', '--watch-preserve-output'] : [];
  const server = startNodeProcess({
    ...options,
    name: 'The API server',
    args: [...watchArgs, '--import=tsx', 'src/main.ts'],
  });
  const url = `http://${LOOPBACK_HOST}:${port}`;
  await server.waitUntilServing(`${url}/health`);
  return {...server, url};
}
