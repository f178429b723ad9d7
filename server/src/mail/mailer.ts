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

/** SMTP reply codes from 500 are permanent, so a retry would not help. */
function isRecipientRejection(error: unknown): boolean {
  const {command, responseCode = 0} = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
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
      if (isRecipientRejection(cause)) {
        // A misconfigured relay rejects recipients too, so the operator sees it.
        logger.warn({error: summarizeError(cause)}, 'mail recipient rejected');
        const fields = {email: 'The mail server rejected this address'};
        throw new ApiError('validation_failed', {fields, cause});
      }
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
