// Reads whole tables, whichever there are, as they stood at one moment.
import { sql } from 'kysely';
import type { Database, Db } from './database.ts';

type Engine = Database['engine'];

export type Row = Record<string, unknown>;

const ROWS_PER_READ = 1000;

const TABLE_NAMES = {
  sqlite: `select name from sqlite_schema where type = 'table' and name not like 'sqlite_%' order by name`,
  // Tables that belong to an extension are not ours.
  postgres: `select relname as name from pg_class
    where relkind = 'r' and relnamespace = current_schema()::text::regnamespace
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    order by name`,
};

export async function listTables(db: Db, engine: Engine): Promise<string[]> {
  return (await sql.raw<{ name: string }>(TABLE_NAMES[engine]).execute(db)).rows.map(({ name }) => name);
}

/** Holds up no writer of another process. */
export function withSnapshot<Result>({ db, engine }: Database, read: (snapshot: Db) => Promise<Result>) {
  return db.connection().execute(async (connection) => {
    const begin = engine === 'sqlite' ? 'begin deferred' : 'begin isolation level repeatable read read only';
    await sql.raw(begin).execute(connection);
    try {
      return await read(connection);
    } finally {
      await sql`rollback`.execute(connection);
    }
  });
}

async function* readSqlite(snapshot: Db, table: string) {
  let rows: Row[] = [];
  const everything = snapshot.selectFrom(sql.table<Row>(table).as('dumped')).selectAll();
  for await (const row of everything.stream()) {
    if (rows.push(row) < ROWS_PER_READ) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}

async function* readPostgres(snapshot: Db, table: string) {
  await sql`declare dump no scroll cursor for select * from ${sql.table(table)}`.execute(snapshot);
  const next = async () => (await sql<Row>`fetch ${sql.lit(ROWS_PER_READ)} from dump`.execute(snapshot)).rows;
  for (let rows = await next(); rows.length > 0; rows = await next()) yield rows;
  await sql`close dump`.execute(snapshot);
}

/** A table's rows, some at a time. Read one table to its end before the next. */
export const readTable = (snapshot: Db, engine: Engine, table: string): AsyncIterable<Row[]> =>
  engine === 'sqlite' ? readSqlite(snapshot, table) : readPostgres(snapshot, table);
