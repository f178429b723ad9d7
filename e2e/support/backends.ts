import {FakeServer} from '@dev/fakeServer/FakeServer';
import {checkServerPackages, startApiServer} from '@dev/servers/apiServer';
import {createTemporaryDatabase} from '@dev/servers/database';
import {LOOPBACK_HOST} from '@dev/servers/listen';
import {Mailbox} from '@dev/servers/Mailbox';
import {findFreePort} from '@dev/servers/ports';
import {startSmtpSink} from '@dev/servers/smtpSink';

export interface Backend {
  url: string;
  fetch: typeof fetch;
  mailbox: Mailbox;
  stop(): Promise<void>;
}

export interface RealBackend extends Backend {
  databaseUrl: string;
  /** Kills the server's process without a shutdown, and starts a new one on the same port. */
  killAndRestartServer(): Promise<void>;
}

/** Starts the server in server/ with a database and an SMTP sink of its own. */
export async function startRealBackend(): Promise<RealBackend> {
  checkServerPackages();
  const database = await createTemporaryDatabase();
  const mailbox = new Mailbox();
  const smtpSink = await startSmtpSink(mailbox.addMail);
  const options = {
    port: await findFreePort(),
    databaseUrl: database.url,
    smtpUrl: smtpSink.url,
    env: {
      HOST: LOOPBACK_HOST,
      // All tests share one client address.
      RATE_LIMIT_AUTH_PER_HOUR: '100000',
      RATE_LIMIT_MAIL_PER_HOUR: '100000',
    },
  };
  let server = await startApiServer(options);
  return {
    url: server.url,
    fetch,
    mailbox,
    databaseUrl: database.url,
    async killAndRestartServer() {
      await server.stop('SIGKILL');
      server = await startApiServer(options);
    },
    async stop() {
      await server.stop();
      await smtpSink.stop();
      await database.drop();
    },
  };
}

export async function startFakeBackend(): Promise<Backend> {
  const mailbox = new Mailbox();
  const server = new FakeServer({onMail: mailbox.addMail});
  return {
    url: 'http://fake',
    fetch: server.fetch,
    mailbox,
    stop: async () => {},
  };
}
