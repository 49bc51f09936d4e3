import Sqlite from 'better-sqlite3';
import { workerData } from 'piscina';

/** Writers wait while a restart waits for readers. */
const RESTART_TIMEOUT_MS = 20;

export interface LogState {
  busy: number;
  log: number;
  checkpointed: number;
}

/** Copies the log into the database, and tells whether the next write will begin it anew. */
export default function checkpoint({ restart }: { restart: boolean }): boolean {
  const connection = new Sqlite(workerData, { fileMustExist: true, timeout: RESTART_TIMEOUT_MS });
  const run = (mode: string) => connection.prepare(`pragma wal_checkpoint(${mode})`).get() as LogState;
  try {
    run('passive');
    // A restart holds the write lock, so it must find nothing left to copy and flush.
    const { log, checkpointed } = run('noop');
    return restart && log === checkpointed && !run('restart').busy;
  } finally {
    connection.close();
  }
}
