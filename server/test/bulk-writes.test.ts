import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { writeInBulk } from '../src/database/bulk-writes.ts';
import { openSqlite } from '../src/database/sqlite.ts';

async function twoConnections() {
  const folder = await mkdtempDisposable(join(tmpdir(), 'feltbog-bulk-'));
  const [bulk, other] = [1, 2].map(() => openSqlite(join(folder.path, 'test.sqlite')));
  await sql`create table numbers (number integer)`.execute(bulk.db);
  const mode = await bulk.enterBulkMode();
  onTestFinished(async () => {
    await mode[Symbol.asyncDispose]();
    await Promise.all([bulk.close(), other.close()]);
    await folder.remove();
  });
  return { bulk, other, mode };
}

const insert = (db, number) => sql`insert into numbers values (${number})`.execute(db);
const stored = async (db) => (await sql`select number from numbers`.execute(db)).rows.map(({ number }) => number);

async function* numbersBelow(end) {
  for (let number = 0; number < end; number++) yield number;
}

test('a bulk writer on SQLite ends its transaction with the batch during which another has to wait', async () => {
  const { bulk, other, mode } = await twoConnections();
  let waiting: Promise<unknown> | undefined;
  let [transactions, interrupted, next] = [0, 0, 0];
  await writeInBulk(bulk.db, mode, numbersBelow(100), async () => {
    transactions++;
    return async (trx, number) => {
      await insert(trx, number);
      if (number === 51) next = transactions;
      if (number !== 50) return;
      interrupted = transactions;
      const isWaitedFor = mode.watchForWriters();
      waiting = insert(other.db, -1);
      await expect.poll(isWaitedFor).toBe(true);
    };
  });
  await waiting;
  expect(next).toBe(interrupted + 1);
  expect(await stored(other.db)).toHaveLength(101);
});

test('a failed batch ends the bulk write, and keeps the transactions before it', async () => {
  const { bulk, other, mode } = await twoConnections();
  let committed = 0;
  let written = 0;
  const writing = writeInBulk(bulk.db, mode, numbersBelow(100), async () => {
    committed = written;
    return async (trx, number) => {
      if (number === 50) throw new Error('Disk full');
      await insert(trx, number);
      written++;
    };
  });
  await expect(writing).rejects.toThrow('Disk full');
  expect(committed).toBeGreaterThan(0);
  expect(await stored(other.db)).toEqual([...Array(committed).keys()]);
});
