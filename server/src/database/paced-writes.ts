import { letOthersWrite } from './batches.ts';
import type { BulkMode, Db, Trx } from './database.ts';

/** A member's report waits for at most one transaction. Longer ones are cheaper, as their rows share index pages. */
const TRANSACTION_MS = 50;
const MIN_ROWS = 250;
const FIRST_ROWS = 1000;

export type PacedWrites = ReturnType<typeof paceWrites>;

/** Finds the number of rows that this machine writes in one short transaction, and leaves a gap after each. */
export function paceWrites(db: Db, mode: BulkMode, maxRows: number) {
  let batchSize = FIRST_ROWS;
  let gap: Promise<unknown> | undefined;
  return {
    batchSize: () => batchSize,
    async write<Result>(rowCount: number, write: (trx: Trx) => Promise<Result>): Promise<Result> {
      await gap;
      let startedAt = 0;
      const result = await db.transaction().execute((trx) => {
        startedAt = performance.now();
        return write(trx);
      });
      const fitting = (rowCount * TRANSACTION_MS) / (performance.now() - startedAt);
      batchSize = Math.round(Math.max(MIN_ROWS, Math.min(maxRows, (batchSize + fitting) / 2, batchSize * 2)));
      gap = letOthersWrite();
      await mode.afterWrite();
      return result;
    },
  };
}
