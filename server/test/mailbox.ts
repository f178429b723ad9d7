import {EventEmitter, once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser, type ParsedMail} from 'mailparser';
import {SMTPServer} from 'smtp-server';

export interface Mailbox {
  url: string;
  /** Waits for the oldest unread message to `email`. */
  readMessage(email: string): Promise<ParsedMail>;
  readCode(email: string): Promise<string>;
  countUnread(email: string): number;
  stop(): Promise<void>;
}

/** Starts an SMTP listener on loopback. It rejects `.invalid` domains. */
export async function startMailbox(): Promise<Mailbox> {
  const unreadMessages = new Map<string, ParsedMail[]>();
  const arrivals = new EventEmitter();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, _session, callback): void {
      callback(
        address.endsWith('.invalid') ? new Error('No such domain') : null,
      );
    },
    onData(stream, session, callback): void {
      simpleParser(stream).then(message => {
        for (const {address} of session.envelope.rcptTo) {
          unreadMessages.set(address, [
            ...(unreadMessages.get(address) ?? []),
            message,
          ]);
          arrivals.emit(address);
        }
        callback();
      }, callback);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  async function readMessage(email: string): Promise<ParsedMail> {
    const message = unreadMessages.get(email)?.shift();
    return message ?? once(arrivals, email).then(() => readMessage(email));
  }

  async function readCode(email: string): Promise<string> {
    const code = (await readMessage(email)).text?.match(/\d{6}/)?.[0];
    if (!code) {
      throw new Error(`The message to ${email} contains no code`);
    }
    return code;
  }

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    readMessage,
    readCode,
    countUnread: email => unreadMessages.get(email)?.length ?? 0,
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
