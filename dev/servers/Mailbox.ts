import {setTimeout} from 'node:timers/promises';

const TIMEOUT_MILLISECONDS = 15_000;
const POLL_INTERVAL_MILLISECONDS = 20;

/** Holds the latest unread code for each address. */
export class Mailbox {
  private readonly codesByEmail = new Map<string, string>();

  addMail = ({email, code}: {email: string; code?: string}): void => {
    if (code) {
      this.codesByEmail.set(email, code);
    }
  };

  /** Waits for an unread code, and marks it as read. */
  readCode = async (email: string): Promise<string> => {
    const deadline = Date.now() + TIMEOUT_MILLISECONDS;
    while (Date.now() < deadline) {
      const code = this.codesByEmail.get(email);
      if (code) {
        this.codesByEmail.delete(email);
        return code;
      }
      await setTimeout(POLL_INTERVAL_MILLISECONDS);
    }
    throw new Error(`No code reached "${email}" in ${TIMEOUT_MILLISECONDS} ms`);
  };
}
