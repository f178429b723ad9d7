import {SetupError} from '../SetupError';

/** Runs `command` as the program. A failure or a termination signal exits through the `exit` event, which stops child processes. */
export function runCommand(command: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit(130));
  }
  command().catch(error => {
    console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
    process.exit(1);
  });
}
