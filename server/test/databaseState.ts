import type {TestServer} from './testServer.js';

/** Returns every row of every table, as `<table> <JSON>`. */
export async function dumpRows({database}: TestServer): Promise<string[]> {
  const tables = await database.$client.query<{name: string}>(
    "select tablename as name from pg_tables where schemaname = 'public'",
  );
  const selects = tables.rows.map(
    ({name}) => `select '${name} ' || to_json(t) as line from ${name} t`,
  );
  const {rows} = await database.$client.query<{line: string}>(
    selects.join(' union all '),
  );
  return rows.map(row => row.line);
}

/** Simulates elapsed time by moving every expiry into the past. */
export async function advanceTime(
  {database}: TestServer,
  minuteCount: number,
): Promise<void> {
  for (const table of [
    'registrations',
    'password_resets',
    'sessions',
    'access_tokens',
  ]) {
    await database.$client.query(
      `update ${table} set expires_at = expires_at - make_interval(mins => $1)`,
      [minuteCount],
    );
  }
  await database.$client.query(
    'update rate_limits set expire = expire - $1::bigint',
    [minuteCount * 60_000],
  );
}
