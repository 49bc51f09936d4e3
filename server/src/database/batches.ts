import type { Database } from './database.ts';

type Writer = Pick<Database, 'letOthersWrite'>;

export async function writeInBatches<Row>(
  { letOthersWrite }: Writer,
  rows: Row[],
  size: number,
  write: (batch: Row[]) => Promise<unknown>,
) {
  for (let start = 0; start < rows.length; start += size) {
    await write(rows.slice(start, start + size));
    await letOthersWrite();
  }
}

/** Repeats a write that changes a bounded number of rows, until it changes none. Gives the total. */
export async function writeUntilDone({ letOthersWrite }: Writer, write: () => Promise<number | bigint>) {
  let total = 0;
  for (let changed = Number(await write()); changed > 0; changed = Number(await write())) {
    total += changed;
    await letOthersWrite();
  }
  return total;
}
