import { mkdir } from 'node:fs/promises';
import { connectDatabase, lacksSqliteFile } from '../../database/database.ts';
import { listTables } from '../../database/dump.ts';
import { clearProgress, consoleProgress } from '../../importing/progress.ts';
import { writeValue } from '../../installation/values.ts';
import { OperatorError } from '../../operator-error.ts';
import { openPhotoStore } from '../../photos/store.ts';
import type { Settings } from '../../settings.ts';
import { backUp, type Storage } from './backup.ts';
import type { Summary } from './format.ts';
import { restore } from './restore.ts';

async function withStorage<Result>(settings: Settings, work: (storage: Storage) => Promise<Result>) {
  const storage = { photoStore: openPhotoStore(settings), ...connectDatabase(settings) };
  try {
    return await work(storage);
  } finally {
    clearProgress();
    await storage.close();
  }
}

const describe = ({ rows, files }: Summary) =>
  `members ${rows.users}, finds ${rows.observations}, photos ${rows.photos}, photo files ${files}`;

/** A mistyped folder must not give a fine backup of a new, empty installation. */
export async function runBackup(settings: Settings, path: string) {
  const place = settings.databaseUrl ? 'The database in DATABASE_URL' : settings.dataDir;
  const nothingThere = new OperatorError(`${place} holds no Feltbog data to back up.`);
  if (lacksSqliteFile(settings)) throw nothingThere;

  await withStorage(settings, async (storage) => {
    if (!(await listTables(storage.db, storage.engine)).includes('migrations')) throw nothingThere;
    const { lost, ...contents } = await backUp(storage, path, consoleProgress());
    if (lost.length > 0) {
      throw new OperatorError(
        `${path} holds all that is here (${describe(contents)}), but the photo store lacks files of ${lost.length} of the photos, such as ${lost[0]}. Check --data and the S3 settings.`,
      );
    }
    await writeValue(storage.db, 'lastBackupAt', contents.createdAt);
    console.log(`Wrote and verified ${path}: ${describe(contents)}.`);
  });
}

export async function runRestore(settings: Settings, path: string) {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const contents = await withStorage(settings, (storage) => restore(storage, path, consoleProgress()));
  console.log(`Restored the backup of ${contents.createdAt}: ${describe(contents)}. Everyone must sign in again.`);
}
