import {once} from 'node:events';
import {createServer} from 'node:net';
import type {AddressInfo} from 'node:net';
import {SetupError} from '../SetupError';
import {LOOPBACK_HOST} from './listen';

/** Binds `port`, releases it, and returns the port that was bound. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Returns the port in the environment variable `variableName`, or `defaultPort`, provided that it is free. */
export async function readFreePort(
  variableName: string,
  defaultPort: number,
): Promise<number> {
  const port = process.env[variableName] ?? defaultPort;
  return probePort(Number(port)).catch(error => {
    throw new SetupError(
      `Cannot listen on port ${port} (${error.code}). Stop the process that uses it (\`lsof -i :${port}\` names it), or set ${variableName} to a free port.`,
    );
  });
}
