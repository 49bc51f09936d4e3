import { Readable } from 'node:stream';
import { sql } from 'kysely';
import { insertRows } from '../../database/bulk-insert.ts';
import type { Db, Trx } from '../../database/database.ts';
import { listTables } from '../../database/dump.ts';
import { loadDatabase } from '../../database/load.ts';
import { applyMigrations, MIGRATIONS_LOCK, migrate, refuseNewer } from '../../database/migrate.ts';
import type { Progress } from '../../importing/progress.ts';
import { OperatorError } from '../../operator-error.ts';
import { deletePhotos } from '../../photos/deletion.ts';
import { type Entry, readArchive } from './archive.ts';
import { FILES_AT_ONCE, type Storage } from './backup.ts';
import { decodePiece, HEADING, PHOTOS, type Summary, TABLES, verifyBackup } from './format.ts';

async function requireEmpty(db: Db, { engine }: Storage) {
  if ((await listTables(db, engine)).length === 0) return;
  const place = engine === 'sqlite' ? 'a new data folder (--data)' : 'an empty database (DATABASE_URL)';
  throw new OperatorError(`There is a database here already, and nothing was changed. Restore into ${place}.`);
}

/** Files that are there already, as after an interrupted restore or when only the database moves, are left alone. */
async function restoreFiles({ photoStore }: Storage, path: string, total: number, progress: Progress) {
  let count = 0;
  await Readable.from(readArchive(path)).forEach(async ({ name, bytes }: Entry) => {
    if (!name.startsWith(PHOTOS)) return;
    const key = name.slice(PHOTOS.length);
    const present = await photoStore.get(key);
    if (!present) await photoStore.put(key, bytes);
    else if (!present.equals(bytes)) throw new OperatorError(`The photo store holds another file named ${key}.`);
    progress('Restoring photo files', ++count, total);
  }, FILES_AT_ONCE);
}

async function restoreTables(trx: Trx, { engine }: Storage, path: string, counts: Summary['rows'], progress: Progress) {
  // A migration may have put in rows of its own.
  for (const table of Object.keys(counts)) await sql`delete from ${sql.table(table)}`.execute(trx);

  const total = Object.values(counts).reduce((sum, count) => sum + count, 0);
  let done = 0;
  for await (const { name, bytes } of readArchive(path)) {
    if (name === HEADING) continue;
    if (!name.startsWith(TABLES)) break;
    const { table, columns, rows } = await decodePiece(bytes);
    await insertRows(trx, engine, table, columns, rows);
    done += rows.length;
    progress('Restoring tables', done, total);
  }

  for (const [table, expected] of Object.entries(counts)) {
    const { rows } = await sql<{ count: number }>`select count(*) as count from ${sql.table(table)}`.execute(trx);
    if (rows[0]?.count !== expected) throw new OperatorError(`The table ${table} was not restored whole.`);
  }
  progress('Building indexes');
}

/** The database is filled last and in one transaction, so a restore that fails can simply be run again. */
export async function restore(storage: Storage, path: string, progress: Progress) {
  const { db, engine, lock } = storage;
  await requireEmpty(db, storage);
  progress('Verifying');
  const contents = await verifyBackup(path);
  await refuseNewer('backup', contents.migrations);

  await restoreFiles(storage, path, contents.files, progress);
  await loadDatabase(
    storage,
    async (trx) => {
      await lock(trx, MIGRATIONS_LOCK);
      await requireEmpty(trx, storage);
      await applyMigrations(trx, engine, contents.migrations);
    },
    (trx) => restoreTables(trx, storage, path, contents.rows, progress),
  );
  await migrate(storage);
  await db.transaction().execute(async (trx) => {
    for (const id of contents.deletedMeanwhile) await deletePhotos(trx, (photo) => photo('id', '=', id));
  });
  // The recognition model is not in a backup, so it counts as never fetched.
  await db.deleteFrom('installation').where('name', '=', 'fetch:model').execute();
  return contents;
}
