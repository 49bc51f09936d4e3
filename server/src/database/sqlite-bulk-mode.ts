import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { waitForTurn } from './bulk-writes.ts';
import type { BulkMode, Db } from './database.ts';
import type { LogKeeper } from './sqlite-log.ts';
import { isLocked, watchForWaiters } from './sqlite-waiting.ts';

/** A long reader, such as a backup, keeps the log from starting over. An import all but pauses until it ends. */
const LOG_PATIENCE_MS = 30_000;

const BULK_SETTINGS = {
  // A commit need not wait for the disk, since each checkpoint does.
  synchronous: 1,
  cache_size: -65_536,
  // A mapped file would count as the command's memory.
  mmap_size: 0,
};

async function pragma(db: Db, text: string) {
  return (await sql.raw(`pragma ${text}`).execute(db)).rows[0];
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

export async function enterBulkMode(
  db: Db,
  file: string,
  log: LogKeeper,
  whileWaiting?: () => void,
): Promise<BulkMode> {
  const turn = await takeTurn(file, whileWaiting);
  const usualSettings = await changeSettings(db, BULK_SETTINGS);
  return {
    writers: 1,
    maxBatches: 20,
    watchForWriters: () => watchForWaiters(file),
    afterCommit: () => log.pauseWriting(LOG_PATIENCE_MS),
    async [Symbol.asyncDispose]() {
      turn.close();
      await changeSettings(db, usualSettings);
    },
  };
}
