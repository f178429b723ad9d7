import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {SetupError} from '../SetupError';

const STARTUP_TIMEOUT_MILLISECONDS = 120_000;
const POLL_INTERVAL_MILLISECONDS = 100;

interface NodeProcessOptions {
  /** Names the process in error messages. */
  name: string;
  args: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
}

export interface NodeProcess {
  /** Resolves when the process exits with status 0, and rejects on any other exit. */
  waitForSuccess(): Promise<void>;
  waitUntilServing(url: string): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a Node.js child process that ends with this one. */
export function startNodeProcess({
  name,
  args,
  cwd,
  env,
}: NodeProcessOptions): NodeProcess {
  const child = spawn(process.execPath, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const killChild = (): boolean => child.kill();
  process.once('exit', killChild);
  const exit = once(child, 'exit').finally(() =>
    process.off('exit', killChild),
  );

  async function waitForSuccess(): Promise<void> {
    const [status, signal] = await exit;
    if (status !== 0) {
      throw new SetupError(
        `${name} exited with ${signal ?? `status ${status}`}.`,
      );
    }
  }

  async function waitUntilServing(url: string): Promise<void> {
    const deadline = Date.now() + STARTUP_TIMEOUT_MILLISECONDS;
    while (child.exitCode === null && Date.now() < deadline) {
      const response = await fetch(url, {method: 'HEAD'}).catch(() => null);
      if (response?.ok) {
        return;
      }
      await setTimeout(POLL_INTERVAL_MILLISECONDS);
    }
    throw new SetupError(`${name} did not start: ${url} does not respond.`);
  }

  async function stop(signal?: NodeJS.Signals): Promise<void> {
    child.kill(signal);
    await exit;
  }

  return {waitForSuccess, waitUntilServing, stop};
}
