// Fills whole tables in any order. Indexes are built and references checked at the end, which is also much faster.
import { sql } from 'kysely';
import type { Database, Db, Trx } from './database.ts';

/** For each thing that is set aside, the statements that drop and add it. */
const SET_ASIDE = {
  sqlite: `select 'drop index "' || name || '"' as "drop", sql as "add" from sqlite_schema
    where type = 'index' and sql is not null`,
  postgres: `with own as (select oid from pg_class where relnamespace = current_schema()::text::regnamespace)
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as "drop",
        format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as "add"
      from pg_constraint where contype = 'f' and conrelid in (select oid from own)
    union all
    select format('drop index %s', indexrelid::regclass), pg_get_indexdef(indexrelid)
      from pg_index where not indisunique and indrelid in (select oid from own)`,
};

const run = async <Row>(db: Db, statement: string) => (await sql.raw<Row>(statement).execute(db)).rows;

/** One transaction: `createTables`, then `fill`. */
export async function loadDatabase(
  { db, engine }: Database,
  createTables: (trx: Trx) => Promise<void>,
  fill: (trx: Trx) => Promise<void>,
) {
  if (engine === 'sqlite') await run(db, 'pragma foreign_keys = off');
  await db.transaction().execute(async (trx) => {
    await createTables(trx);
    const setAside = await run<{ drop: string; add: string }>(trx, SET_ASIDE[engine]);
    for (const { drop } of setAside) await run(trx, drop);
    await fill(trx);
    for (const { add } of setAside) await run(trx, add);
    const [broken] = engine === 'sqlite' ? await run<{ table: string }>(trx, 'pragma foreign_key_check') : [];
    if (broken) throw new Error(`A row in ${broken.table} refers to one that does not exist`);
  });
  await run(db, engine === 'sqlite' ? 'pragma foreign_keys = on' : 'vacuum analyze');
}
