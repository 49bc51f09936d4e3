// The statements are written here, since a query builder would take longer than the database does.
import { CompiledQuery, type Insertable, sql } from 'kysely';
import type { Database, Trx } from './database.ts';
import type { Schema } from './schema.ts';
import { EachRow } from './sqlite-connection.ts';

type Engine = Database['engine'];

const VALUES_PER_INSERT = 5000;

const nameList = (columns: string[]) => sql.join(columns.map((name) => sql.id(name)));

const insertInto = (trx: Trx, table: string, columns: string[]) =>
  sql`insert into ${sql.table(table)} (${nameList(columns)})`.compile(trx).sql;

/** SQLite is quickest with one row to a statement: for more, it first copies each page that they touch. */
function insertEach(trx: Trx, table: string, columns: string[], rows: unknown[][], ending = '') {
  const statement = `${insertInto(trx, table, columns)} values (${columns.map(() => '?')}) ${ending}`;
  return trx.executeQuery(CompiledQuery.raw(statement, [new EachRow(rows)]));
}

/** Inserts rows of any values into any table. */
export async function insertRows(trx: Trx, engine: Engine, table: string, columns: string[], rows: unknown[][]) {
  if (engine === 'sqlite') return void (await insertEach(trx, table, columns, rows));
  const rowsPerInsert = Math.floor(VALUES_PER_INSERT / columns.length);
  for (let start = 0; start < rows.length; start += rowsPerInsert) {
    const batch = rows.slice(start, start + rowsPerInsert);
    let position = 0;
    const tuples = batch.map(() => `(${columns.map(() => `$${++position}`)})`);
    await trx.executeQuery(CompiledQuery.raw(`${insertInto(trx, table, columns)} values ${tuples}`, batch.flat()));
  }
}

/**
 * Inserts the rows whose key is free, and tells how many they were. The rows must have the same columns in the same
 * order, and only numbers and well-formed text, since PostgreSQL gets them as JSON, which it parses fastest.
 */
export async function insertNewRows<Name extends keyof Schema>(
  trx: Trx,
  engine: Engine,
  table: Name,
  rows: Insertable<Schema[Name]>[],
): Promise<number> {
  if (!rows[0]) return 0;
  const columns = Object.keys(rows[0]);
  const { numAffectedRows } = await (engine === 'sqlite'
    ? insertEach(trx, table, columns, rows.map(Object.values), 'on conflict do nothing')
    : sql`${sql.raw(insertInto(trx, table, columns))} select ${nameList(columns)}
        from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
        on conflict do nothing`.execute(trx));
  return Number(numAffectedRows);
}
