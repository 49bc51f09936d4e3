import { setTimeout } from 'node:timers/promises';
import type { BulkMode, Db, Trx } from './database.ts';

/** Whoever wants to write waits for one batch and one commit. */
const MAX_COMMIT_MS = 40;

const TURN_POLL_MS = 100;

export async function waitForTurn(tryToTake: () => boolean | Promise<boolean>, whileWaiting?: () => void) {
  while (!(await tryToTake())) {
    whileWaiting?.();
    await setTimeout(TURN_POLL_MS);
  }
}

/** Called before each transaction. It gives the function that writes a batch in it. */
type BeginWriting<Batch> = () => Promise<(trx: Trx, batch: Batch) => Promise<void>>;

/**
 * Writes small batches, as many to a transaction as can be committed quickly, since rows that are written together
 * share index pages. A transaction ends at once when someone else wants to write.
 */
async function writeUntilEnd<Batch>(
  db: Db,
  mode: BulkMode,
  batches: AsyncGenerator<Batch>,
  begin: BeginWriting<Batch>,
) {
  let batchLimit = 1;
  for (let first = await batches.next(); !first.done; first = await batches.next()) {
    const write = await begin();
    let [written, committingFrom] = [0, 0];
    await db.transaction().execute(async (trx) => {
      const isWaitedFor = mode.watchForWriters();
      for (let next: IteratorResult<Batch> = first; !next.done; next = await batches.next()) {
        await write(trx, next.value);
        if (++written >= batchLimit || isWaitedFor()) break;
      }
      committingFrom = performance.now();
    });
    const fitting = (written * MAX_COMMIT_MS) / (performance.now() - committingFrom);
    batchLimit = Math.min(mode.maxBatches, batchLimit * 2, (batchLimit + fitting) / 2);
    await mode.afterCommit();
  }
}

/** After a failure no more batches are begun, and those in hand are waited for. */
export async function writeInBulk<Batch>(
  db: Db,
  mode: BulkMode,
  batches: AsyncGenerator<Batch>,
  begin: BeginWriting<Batch>,
) {
  const writers = Array.from({ length: mode.writers }, () =>
    writeUntilEnd(db, mode, batches, begin).finally(() => batches.return(undefined)),
  );
  const failure = (await Promise.allSettled(writers)).find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
}
