import {once} from 'node:events';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {getRequestListener} from '@hono/node-server';
import {createApp} from './app.js';
import {purgeExpiredRows} from './database/purge.js';
import type {Dependencies} from './dependencies.js';
import {summarizeError} from './logging.js';

const PURGE_INTERVAL_MS = 10 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
/** Above the 60 seconds for which load balancers keep an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Finishes the requests in progress, then closes the database pool. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
): Promise<RunningServer> {
  const {config, database, logger} = dependencies;
  const handleRequest = getRequestListener(createApp(dependencies).fetch);
  const server = createServer(
    {keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS},
    (request, response) => void handleRequest(request, response),
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');

  const purgeTimer = setInterval(() => {
    purgeExpiredRows(database).catch((error: unknown) => {
      logger.error({error: summarizeError(error)}, 'purge failed');
    });
  }, PURGE_INTERVAL_MS);

  async function stop(): Promise<void> {
    clearInterval(purgeTimer);
    // close() ends only the connections that are idle at that moment.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const timeout = setTimeout(
      () => server.closeAllConnections(),
      SHUTDOWN_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(timeout);
    await database.$client.end();
  }

  return {port: (server.address() as AddressInfo).port, stop};
}
