import {onTestFinished, vi} from 'vitest';
import type {TestServer} from './testServer.js';

interface BlockingTransaction {
  /** Resolves once another connection waits for this transaction's locks. */
  waitUntilBlocking(): Promise<void>;
  commit(): Promise<unknown>;
}

/** Runs `statements` and keeps their locks, to pause a request part-way. */
export async function beginBlockingTransaction(
  {database}: TestServer,
  statements: string,
): Promise<BlockingTransaction> {
  const client = await database.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query(`begin; ${statements}`);

  async function countBlockedLocks(): Promise<number | null> {
    const {rowCount} = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rowCount;
  }

  return {
    async waitUntilBlocking(): Promise<void> {
      await vi.waitUntil(countBlockedLocks, {timeout: 20_000});
    },
    commit: () => client.query('commit'),
  };
}
