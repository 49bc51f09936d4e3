import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { waitForTurn } from './bulk-writes.ts';
import type { BulkMode, Database, Db } from './database.ts';
import type { Schema } from './schema.ts';

// Counts and timestamps are well inside a double's exact range, and SQLite gives them as numbers.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function connect(connectionString: string, max: number) {
  const pool = new pg.Pool({ connectionString, types, max, connectionTimeoutMillis: 8000 });
  // A lost connection fails its query and leaves the pool; unheard, the event would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });
}

/** The turn is held by a transaction that does nothing else, so it ends with its holder, also behind a pooler. */
async function enterBulkMode(db: Db, whileWaiting?: () => void): Promise<BulkMode> {
  const turn = await db.startTransaction().execute();
  // A lost connection has given up its turn already.
  const giveUp = () =>
    turn
      .rollback()
      .execute()
      .catch(() => {});
  const take = sql<{ taken: boolean }>`select pg_try_advisory_xact_lock(hashtextextended('bulkMode', 0)) as taken`;
  try {
    await sql`set local idle_in_transaction_session_timeout = 0`.execute(turn);
    await waitForTurn(async () => (await take.execute(turn)).rows[0]?.taken === true, whileWaiting);
  } catch (error) {
    await giveUp();
    throw error;
  }
  return {
    writers: 4,
    maxBatches: 1,
    watchForWriters: () => () => false,
    async afterCommit() {},
    [Symbol.asyncDispose]: giveUp,
  };
}

export function openPostgres(url: string): Database {
  const db = connect(url, 10);
  const reader = connect(url, 4);
  return {
    engine: 'postgres',
    db,
    reader,
    async lock(trx, name, mode = 'exclusive') {
      const take = sql.raw(mode === 'shared' ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
      await sql`select ${take}(hashtextextended(${name}, 0))`.execute(trx);
    },
    // They wait only for the rows that they need.
    async letOthersWrite() {},
    enterBulkMode: (whileWaiting) => enterBulkMode(db, whileWaiting),
    async close() {
      await Promise.all([db.destroy(), reader.destroy()]);
    },
  };
}
