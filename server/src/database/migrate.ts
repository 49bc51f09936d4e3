import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { OperatorError } from '../operator-error.ts';
import type { Database, Db } from './database.ts';

/** Each file in `migrations/` exports one as `up`. They run in the order of their names. */
export type Migration = (db: Db, engine: Database['engine']) => Promise<void>;

const folder = new URL('./migrations/', import.meta.url);

/**
 * Kysely's own migrator runs without a transaction or lock on SQLite, where the command line and a server may
 * start at the same moment, and a crash would leave half a schema.
 */
export async function migrate({ db, engine, lock }: Database) {
  const files = (await readdir(folder)).sort();
  const known = await Promise.all(
    files.map(async (file) => ({
      name: parse(file).name,
      up: (await import(new URL(file, folder).href)).up as Migration,
    })),
  );

  await db.transaction().execute(async (trx) => {
    await lock(trx, 'migrations');
    await trx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = (await trx.selectFrom('migrations').select('name').execute()).map(({ name }) => name);
    const unknown = applied.find((name) => !known.some((migration) => migration.name === name));
    if (unknown) {
      throw new OperatorError(
        `This database belongs to a newer Feltbog (it has the migration ${unknown}). Upgrade Feltbog.`,
      );
    }
    for (const { name, up } of known.filter(({ name }) => !applied.includes(name))) {
      await up(trx, engine);
      await trx.insertInto('migrations').values({ name }).execute();
    }
  });
}
