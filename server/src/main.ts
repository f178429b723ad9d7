import {once} from 'node:events';
import {pino} from 'pino';
import {runCommand} from './cli/runCommand.js';
import {configSchema, parseEnvironment} from './config.js';
import {createDependencies} from './dependencies.js';
import {startServer} from './server.js';

await runCommand('Cannot run the server', async () => {
  const config = parseEnvironment(configSchema, process.env);
  const logger = pino({level: config.LOG_LEVEL});
  const server = await startServer(createDependencies(config, logger));
  logger.info({port: server.port}, 'server listening');

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await server.stop();
  logger.info('server stopped');
});
