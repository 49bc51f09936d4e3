import { type CompiledQuery, type Insertable, sql } from 'kysely';
import type { Database, Db } from './database.ts';
import type { Schema } from './schema.ts';

/** Small enough for SQLite's connection to keep the statement prepared. */
const MAX_PARAMETERS = 4000;

/**
 * Gives a function that inserts many rows with the same columns, skips those whose key is taken, and tells how many it
 * added. Building a statement takes longer than running it, so the full-sized one is built once.
 */
export function bulkInserter<Name extends keyof Schema>(table: Name) {
  let full: CompiledQuery | undefined;
  return async (db: Db, rows: Insertable<Schema[Name]>[]): Promise<number> => {
    const columns = Object.keys(rows[0] ?? {}) as (keyof Insertable<Schema[Name]>)[];
    const size = Math.min(100, Math.floor(MAX_PARAMETERS / columns.length));
    const compile = (some: typeof rows) =>
      db
        .insertInto(table)
        .values(some)
        .onConflict((conflict) => conflict.doNothing())
        .compile();
    let added = 0;
    for (let start = 0; start < rows.length; start += size) {
      const some = rows.slice(start, start + size);
      if (some.length === size) full ??= compile(some);
      const parameters: unknown[] = [];
      for (const row of some) for (const column of columns) parameters.push(row[column]);
      const statement = full && some.length === size ? { ...full, parameters } : compile(some);
      added += Number((await db.executeQuery(statement)).numAffectedRows);
    }
    return added;
  };
}

/**
 * As `bulkInserter`, for rows of numbers and well-formed text. PostgreSQL spends more on parsing a long list of values
 * than on storing them, so it gets them as one JSON text.
 */
export function plainRowInserter<Name extends keyof Schema>(table: Name, engine: Database['engine']) {
  if (engine === 'sqlite') return bulkInserter(table);
  return async (db: Db, rows: Insertable<Schema[Name]>[]): Promise<number> => {
    if (!rows[0]) return 0;
    const columns = sql.join(Object.keys(rows[0]).map((column) => sql.id(column)));
    const { numAffectedRows } = await sql`
      insert into ${sql.table(table)} (${columns})
      select ${columns} from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
      on conflict do nothing
    `.execute(db);
    return Number(numAffectedRows);
  };
}

/**
 * SQLite then keeps the busy index pages in memory, and copies them from its log less often. It stops mapping the
 * file, which would count as the command's memory.
 */
export async function prepareForBulkWrites({ db, engine }: Pick<Database, 'db' | 'engine'>) {
  if (engine !== 'sqlite') return;
  const settings = ['cache_size = -32768', 'temp_store = memory', 'mmap_size = 0', 'wal_autocheckpoint = 20000'];
  for (const setting of settings) await sql.raw(`pragma ${setting}`).execute(db);
}
