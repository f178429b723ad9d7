import {getRootCause} from '../logging.js';

function getFailureMessage(error: unknown): string {
  const cause = getRootCause(error);
  // A host with several addresses yields one error for each, and no message.
  if (cause instanceof AggregateError) {
    return cause.errors.map(getFailureMessage).join('; ');
  }
  return cause instanceof Error ? cause.message : String(cause);
}

/** Reports a failure as one message and exit status 1, without a stack. */
export async function runCommand(
  failurePrefix: string,
  command: () => Promise<void>,
): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(`${failurePrefix}: ${getFailureMessage(error)}`);
    process.exitCode = 1;
  }
}
