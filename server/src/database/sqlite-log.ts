// SQLite would copy its log into the database within whichever commit finds it long, which beside a bulk writer blocks
// the event loop for seconds. Here another thread does it.
import { setInterval, setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { workerThreads } from '../worker-threads.ts';
import type { Db } from './database.ts';
import type { LogState } from './sqlite-checkpoint-worker.ts';
import { StorageUnavailable } from './storage-faults.ts';

const PAGES_WORTH_COPYING = 4000;
const MAX_LOG_PAGES = 50_000;
const CHECK_INTERVAL_MS = 1000;
/** Long enough for a writer who waits to take the lock. */
const PAUSE_MS = 3;

/** An error loses its code on the way from another thread. */
function throwCheckpointFault({ message }: Error): never {
  throw new StorageUnavailable(message);
}

/** A copy that fails is tried again, and reported, when the log is full. */
const ignore = () => {};

export type LogKeeper = ReturnType<typeof keepLog>;

export function keepLog(db: Db, file: string) {
  const worker = workerThreads(new URL('./sqlite-checkpoint-worker.ts', import.meta.url), {
    workerData: file,
    idleTimeout: 60_000,
  });
  const closing = new AbortController();
  let copying: Promise<boolean> | undefined;

  function copy(restart: boolean) {
    copying ??= worker
      .run({ restart })
      .catch(throwCheckpointFault)
      .finally(() => {
        copying = undefined;
      });
    return copying;
  }

  async function readState() {
    const { rows } = await sql<LogState>`pragma wal_checkpoint(noop)`.execute(db);
    const { log, checkpointed } = rows[0] as LogState;
    return { uncopied: log - checkpointed, isFull: log > MAX_LOG_PAGES };
  }

  /**
   * The log starts over only when all of it is copied and no reader needs it, so a steady writer has to wait for that
   * now and then. Otherwise it grows by some 10 kB for each find.
   */
  async function pauseWriting(patienceMs: number) {
    const deadline = performance.now() + patienceMs;
    let state = await readState();
    if (!state.isFull && state.uncopied >= PAGES_WORTH_COPYING) copy(false).catch(ignore);
    await setTimeout(PAUSE_MS);
    while (state.isFull && !(await copy(true)) && performance.now() < deadline) {
      await setTimeout(PAUSE_MS);
      state = await readState();
    }
  }

  async function copyRegularly() {
    for await (const _ of setInterval(CHECK_INTERVAL_MS, undefined, { signal: closing.signal, ref: false })) {
      const state = await readState().catch(ignore);
      if (state && state.uncopied >= PAGES_WORTH_COPYING) await copy(state.isFull).catch(ignore);
    }
  }

  const regularCopying = copyRegularly().catch(ignore);
  return {
    pauseWriting,
    async close() {
      closing.abort();
      await regularCopying;
      await worker.close();
    },
  };
}
