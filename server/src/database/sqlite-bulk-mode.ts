import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { Piscina } from 'piscina';
import { waitForTurn } from './bulk-writes.ts';
import type { BulkMode, Db } from './database.ts';
import { isLocked, watchForWaiters } from './sqlite-waiting.ts';
import { StorageUnavailable } from './storage-faults.ts';

const MAX_LOG_PAGES = 30_000;

const BULK_SETTINGS = {
  // A commit need not wait for the disk, since each checkpoint does.
  synchronous: 1,
  wal_autocheckpoint: 0,
  journal_size_limit: -1,
  cache_size: -65_536,
  // A mapped file would count as the command's memory.
  mmap_size: 0,
};

async function pragma<Row = Record<string, number>>(db: Db, text: string) {
  return (await sql.raw<Row>(`pragma ${text}`).execute(db)).rows[0];
}

/** Gives the settings that were replaced. */
async function changeSettings(db: Db, settings: Record<string, number>) {
  const replaced = {};
  for (const [name, value] of Object.entries(settings)) {
    Object.assign(replaced, await pragma(db, name));
    await pragma(db, `${name} = ${value}`);
  }
  return replaced;
}

/** The turn is the lock on an empty database, which the system frees even if its holder is killed. */
async function takeTurn(file: string, whileWaiting?: () => void) {
  const turn = new Sqlite(`${file}-turn`, { timeout: 0 });
  await waitForTurn(() => {
    try {
      return turn.exec('pragma journal_mode = memory; begin immediate').inTransaction;
    } catch (error) {
      if (isLocked(error)) return false;
      throw error;
    }
  }, whileWaiting);
  return turn;
}

/** An error loses its code on the way from another thread. */
function throwCheckpointFault({ message }: Error): never {
  throw new StorageUnavailable(message);
}

/** Another thread copies the log into the database while the next batch is being written. */
export async function enterBulkMode(db: Db, file: string, whileWaiting?: () => void): Promise<BulkMode> {
  const turn = await takeTurn(file, whileWaiting);
  const usualSettings = await changeSettings(db, BULK_SETTINGS);
  const worker = new Piscina({
    filename: new URL('./sqlite-checkpoint-worker.ts', import.meta.url).href,
    workerData: file,
    minThreads: 1,
    maxThreads: 1,
  });
  let copying: Promise<void> | undefined;
  return {
    writers: 1,
    maxBatches: 20,
    watchForWriters: () => watchForWaiters(file),
    async afterCommit() {
      const { log = 0 } = (await pragma(db, 'wal_checkpoint(noop)')) ?? {};
      // The log starts over only when all of it has been copied, so now and then the writer has to wait.
      if (log > MAX_LOG_PAGES) return worker.run(undefined).catch(throwCheckpointFault);
      copying ??= worker.run(undefined).then(() => {
        copying = undefined;
      });
      // A checkpoint that fails is tried again, and reported, when the log is full.
      copying.catch(() => {});
    },
    async [Symbol.asyncDispose]() {
      turn.close();
      await worker.run(undefined, { name: 'close' });
      await worker.close();
      await changeSettings(db, usualSettings);
    },
  };
}
