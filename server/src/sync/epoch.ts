import {randomUUID} from 'node:crypto';
import type {Queryable} from '../database/client.js';
import {
  passwordResets,
  registrations,
  sessions,
} from '../database/tables/accounts.js';
import {syncEpoch} from '../database/tables/system.js';

export async function getEpoch(database: Queryable): Promise<string> {
  const [row] = await database.select().from(syncEpoch);
  if (!row) {
    throw new Error('Table sync_epoch is empty; the migrations insert its row');
  }
  return row.epoch;
}

/**
 * Run after restoring a backup, so that phones upload what it lacks. Deletes
 * the backup's sessions and codes, since any may have been revoked or used later.
 */
export async function rotateEpoch(database: Queryable): Promise<string> {
  const epoch = randomUUID();
  await database.transaction(async transaction => {
    await transaction.update(syncEpoch).set({epoch});
    for (const table of [sessions, passwordResets, registrations]) {
      await transaction.delete(table);
    }
  });
  return epoch;
}
