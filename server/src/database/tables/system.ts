import {sql} from 'drizzle-orm';
import {
  bigint,
  integer,
  pgTable,
  uniqueIndex,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';

export const syncEpoch = pgTable(
  'sync_epoch',
  {epoch: uuid('epoch').primaryKey().defaultRandom()},
  () => [uniqueIndex('sync_epoch_single_row').on(sql`(true)`)],
);

/** rate-limiter-flexible requires these columns, in this order. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar('key', {length: 255}).primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', {mode: 'number'}),
});
