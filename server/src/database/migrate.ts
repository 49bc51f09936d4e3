import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { OperatorError } from '../operator-error.ts';
import type { Database, Db, Trx } from './database.ts';

/** Each file in `migrations/` exports one as `up`. They run in the order of their names. */
export type Migration = (db: Db, engine: Database['engine']) => Promise<void>;

export const MIGRATIONS_LOCK = 'migrations';

const folder = new URL('./migrations/', import.meta.url);

const migrationFiles = async () => new Map((await readdir(folder)).sort().map((file) => [parse(file).name, file]));

export const appliedMigrations = async (db: Db) =>
  (await db.selectFrom('migrations').select('name').execute()).map(({ name }) => name);

export async function refuseNewer(what: 'database' | 'backup', migrations: string[]) {
  const known = await migrationFiles();
  const unknown = migrations.find((name) => !known.has(name));
  if (unknown) {
    throw new OperatorError(
      `This ${what} belongs to a newer Feltbog (it has the migration ${unknown}). Upgrade Feltbog.`,
    );
  }
}

/** Runs the migrations that have not run yet, or of those `only` the named. */
export async function applyMigrations(trx: Trx, engine: Database['engine'], only?: string[]) {
  await trx.schema
    .createTable('migrations')
    .ifNotExists()
    .addColumn('name', 'text', (column) => column.primaryKey())
    .execute();
  const applied = await appliedMigrations(trx);
  await refuseNewer('database', applied);
  for (const [name, file] of await migrationFiles()) {
    if (applied.includes(name) || (only && !only.includes(name))) continue;
    const { up }: { up: Migration } = await import(new URL(file, folder).href);
    await up(trx, engine);
    await trx.insertInto('migrations').values({ name }).execute();
  }
}

/**
 * Kysely's own migrator runs without a transaction or lock on SQLite, where the command line and a server may
 * start at the same moment, and a crash would leave half a schema.
 */
export function migrate({ db, engine, lock }: Database) {
  return db.transaction().execute(async (trx) => {
    await lock(trx, MIGRATIONS_LOCK);
    await applyMigrations(trx, engine);
  });
}
