import { setTimeout } from 'node:timers/promises';

/** Leaves the write lock free for a moment, so that a member's report gets in between two bulk writes. */
export const letOthersWrite = () => setTimeout(3);

export async function writeInBatches<Row>(rows: Row[], size: number, write: (batch: Row[]) => Promise<unknown>) {
  for (let start = 0; start < rows.length; start += size) {
    await write(rows.slice(start, start + size));
    await letOthersWrite();
  }
}

/** Repeats a write that changes a bounded number of rows, until it changes none. Gives the total. */
export async function writeUntilDone(write: () => Promise<number | bigint>): Promise<number> {
  let total = 0;
  for (let changed = Number(await write()); changed > 0; changed = Number(await write())) {
    total += changed;
    await letOthersWrite();
  }
  return total;
}
