import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';
import { PHOTO_SIZE_NAMES } from '@feltbog/core/photos/photo';
import manifest from '../../../../package.json' with { type: 'json' };
import type { Database, Db } from '../../database/database.ts';
import { listTables, readTable, withSnapshot } from '../../database/dump.ts';
import { appliedMigrations, refuseNewer } from '../../database/migrate.ts';
import type { Progress } from '../../importing/progress.ts';
import { OperatorError } from '../../operator-error.ts';
import { fileKey } from '../../photos/files.ts';
import { flushFolder } from '../../photos/folder-store.ts';
import type { PhotoStore } from '../../photos/store.ts';
import type { PhotoRow } from '../../photos/tables.ts';
import { findPhoto } from '../../photos/uploads.ts';
import { type AddEntry, writeArchive } from './archive.ts';
import {
  encodePiece,
  FORMAT_VERSION,
  HEADING,
  type Heading,
  PHOTOS,
  SUMMARY,
  type Summary,
  TABLES,
  verifyBackup,
} from './format.ts';

/** An installation as it is, without migrating it. */
export interface Storage extends Database {
  photoStore: PhotoStore;
}

export const FILES_AT_ONCE = { concurrency: 8 };

/** The migrations are in the heading, and no way into an account may outlive a restore. */
const LEFT_OUT = ['migrations', 'signIns', 'passwordResets', 'allowances'];

const json = (value: Heading | Summary) => Buffer.from(JSON.stringify(value));

async function addTables(snapshot: Db, { engine }: Storage, add: AddEntry, progress: Progress) {
  const counts: Summary['rows'] = {};
  for (const table of await listTables(snapshot, engine)) {
    if (LEFT_OUT.includes(table)) continue;
    let count = 0;
    for await (const rows of readTable(snapshot, engine, table)) {
      await add(`${TABLES}${table}/${count}.json.gz`, await encodePiece(table, rows));
      count += rows.length;
      progress(`Copying ${table}`, count);
    }
    counts[table] = count;
  }
  return counts;
}

async function addFiles({ photoStore }: Storage, add: AddEntry, progress: Progress) {
  let count = 0;
  const read = async (key: string) => ({ key, bytes: await photoStore.get(key) });
  for await (const { key, bytes } of Readable.from(photoStore.keys()).map(read, FILES_AT_ONCE)) {
    if (!bytes) continue;
    await add(PHOTOS + key, bytes);
    progress('Copying photo files', ++count);
  }
  return count;
}

/** Files are stored before their row and removed after it, so those that are still there have been copied. */
async function findPhotosWithoutFiles(snapshot: Db, { engine, reader, photoStore }: Storage) {
  const deletedMeanwhile: string[] = [];
  const lost: string[] = [];
  async function check({ id, storageHandle }: PhotoRow) {
    const present = await Promise.all(PHOTO_SIZE_NAMES.map((size) => photoStore.has(fileKey(storageHandle, size))));
    if (present.every(Boolean)) return;
    const isStillInUse = (await findPhoto(reader, id))?.storageHandle === storageHandle;
    (isStillInUse ? lost : deletedMeanwhile).push(id);
  }
  for await (const rows of readTable(snapshot, engine, 'photos'))
    await Readable.from(rows).forEach(check, FILES_AT_ONCE);
  return { deletedMeanwhile, lost };
}

async function addEverything(snapshot: Db, storage: Storage, add: AddEntry, progress: Progress) {
  const migrations = await appliedMigrations(snapshot);
  await refuseNewer('database', migrations);
  const createdAt = new Date().toISOString();
  await add(HEADING, json({ format: FORMAT_VERSION, feltbogVersion: manifest.version, createdAt, migrations }));
  const rows = await addTables(snapshot, storage, add, progress);
  const files = await addFiles(storage, add, progress);
  const { deletedMeanwhile, lost } = await findPhotosWithoutFiles(snapshot, storage);
  await add(SUMMARY, json({ rows, files, deletedMeanwhile }));
  return lost;
}

/** The file gets its name only when it has been read back whole. `lost` names photos whose files were missing. */
export async function backUp(storage: Storage, path: string, progress: Progress) {
  if (existsSync(path)) throw new OperatorError(`${path} exists already. Give the backup a new name.`);
  const unfinished = `${path}.${process.pid}.unfinished`;
  try {
    const lost = await writeArchive(unfinished, (add) =>
      withSnapshot(storage, (snapshot) => addEverything(snapshot, storage, add, progress)),
    );
    progress('Verifying');
    const contents = await verifyBackup(unfinished);
    await rename(unfinished, path);
    await flushFolder(dirname(path));
    return { ...contents, lost };
  } finally {
    await rm(unfinished, { force: true });
  }
}
