import { statSync } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { writeInBatches } from '../src/database/batches.ts';
import { writeInBulk } from '../src/database/bulk-writes.ts';
import { openSqlite } from '../src/database/sqlite.ts';

async function twoConnections() {
  const folder = await mkdtempDisposable(join(tmpdir(), 'feltbog-bulk-'));
  const file = join(folder.path, 'test.sqlite');
  const [bulk, other] = [1, 2].map(() => openSqlite(file));
  await sql`create table numbers (number integer)`.execute(bulk.db);
  const mode = await bulk.enterBulkMode();
  onTestFinished(async () => {
    await mode[Symbol.asyncDispose]();
    await Promise.all([bulk.close(), other.close()]);
    await folder.remove();
  });
  return { bulk, other, mode, file };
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

const MB = 2 ** 20;
const megabytesIn = (file) => statSync(file).size / MB;
const insertBatch = (db) => sql`insert into numbers values (zeroblob(${20 * MB}))`.execute(db);

test('the log starts over during a bulk write, although another writer never rests', async () => {
  const { bulk, other, mode, file } = await twoConnections();
  let writing = true;
  const others = (async () => {
    for (; writing; await setTimeout(10)) await insert(other.db, -1);
  })();
  await writeInBulk(bulk.db, mode, numbersBelow(30), async () => insertBatch);
  writing = false;
  await others;
  expect(megabytesIn(`${file}-wal`)).toBeLessThan(500);
});

test('a reader that holds the log does not stop other writes, which are copied to the database when it ends', async () => {
  const { bulk, other, file } = await twoConnections();
  await sql`begin`.execute(other.db);
  await stored(other.db);
  await writeInBatches(bulk, Array(22).fill(0), 1, () => insertBatch(bulk.db));
  expect(megabytesIn(file)).toBeLessThan(1);
  await sql`commit`.execute(other.db);
  await expect.poll(() => megabytesIn(file), { timeout: 20_000 }).toBeGreaterThan(440);
});
