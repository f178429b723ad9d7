import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {pipeline} from 'node:stream';
import {onTestFinished} from 'vitest';

interface TcpProxy {
  /** The target URL, with the proxy's host and port. */
  url: string;
  /** While unavailable, open connections are cut and new ones are closed. */
  setAvailable(isAvailable: boolean): void;
}

/** A PostgreSQL URL names the directory of a Unix socket in its `host` parameter. */
function connectTo(target: URL): Socket {
  const host = target.searchParams.get('host') ?? target.hostname;
  const port = Number(target.port || 5432);
  return host.startsWith('/')
    ? connect(`${host}/.s.PGSQL.${port}`)
    : connect(port, host);
}

/** Simulates outages of PostgreSQL or SMTP for the current test. */
export async function startTcpProxy(targetUrl: string): Promise<TcpProxy> {
  const target = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let isAvailable = true;
  const server = createServer(socket => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connectTo(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());

  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    setAvailable(value): void {
      isAvailable = value;
      if (!isAvailable) {
        sockets.forEach(socket => socket.destroy());
      }
    },
  };
}
