// SQLite has one write lock, and no queue for it. Whoever finds it taken touches a file, which a bulk writer watches.
import { statSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import { LOCK_TIMEOUT_MS } from './sqlite-connection.ts';

const signalFile = (file: string) => `${file}-waiting`;

export const isLocked = (error: unknown) => error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');

/** SQLite's own waiting blocks the event loop, and sleeps through the short gaps that bulk writers leave. */
export async function whenUnlocked<Result>(file: string, execute: () => Promise<Result>): Promise<Result> {
  const deadline = performance.now() + LOCK_TIMEOUT_MS;
  for (;;) {
    try {
      return await execute();
    } catch (error) {
      if (!isLocked(error) || performance.now() > deadline) throw error;
      // Without the signal the wait is only longer.
      writeFile(signalFile(file), '').catch(() => {});
      await setTimeout(1);
    }
  }
}

/** Gives a function that tells whether anyone has waited for the lock since. */
export function watchForWaiters(file: string) {
  const touchedAt = () => statSync(signalFile(file), { throwIfNoEntry: false })?.mtimeMs;
  const before = touchedAt();
  return () => touchedAt() !== before;
}
