import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {LOOPBACK_HOST} from './listen';
import type {RunningServer} from './listen';

export interface ReceivedMail {
  email: string;
  subject: string;
  /** The 6-digit code in the text, if it has one. */
  code?: string;
}

/** Accepts every message on a free port, and delivers none. */
export async function startSmtpSink(
  onMail: (mail: ReceivedMail) => void,
): Promise<RunningServer> {
  const sink = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, {envelope}, finish) {
      simpleParser(stream).then(({subject = '', text = ''}) => {
        const code = /\b\d{6}\b/.exec(text)?.[0];
        envelope.rcptTo.forEach(to =>
          onMail({email: to.address, subject, code}),
        );
        finish();
      }, finish);
    },
  });
  // A client that is stopped in mid-message resets its connection.
  sink.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const server = sink.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  return {
    url: `smtp://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: () => new Promise(resolve => sink.close(resolve)),
  };
}
