import {createTransport} from 'nodemailer';
import type {Logger} from 'pino';
import type {Config} from '../config.js';
import {ApiError} from '../http/errors.js';
import {summarizeError} from '../logging.js';
import type {Message} from './messages.js';

/** Below the app's request timeout of 15 seconds. */
const SMTP_TIMEOUT_MS = 10_000;

export interface Mailer {
  send(recipient: string, message: Message): Promise<void>;
  /** Starts after the response has been written, and logs a failure. */
  sendInBackground(recipient: string, message: Message): void;
}

export function createMailer(config: Config, logger: Logger): Mailer {
  const transport = createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  async function send(recipient: string, message: Message): Promise<void> {
    try {
      await transport.sendMail({
        from: config.MAIL_FROM,
        to: {name: '', address: recipient},
        ...message,
      });
    } catch (cause) {
      throw new ApiError('service_unavailable', {cause});
    }
  }

  function sendInBackground(recipient: string, message: Message): void {
    setImmediate(() => {
      send(recipient, message).catch((error: unknown) => {
        logger.error({error: summarizeError(error)}, 'mail delivery failed');
      });
    });
  }

  return {send, sendInBackground};
}
