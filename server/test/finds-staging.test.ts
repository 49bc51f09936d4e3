import { expect, test } from 'vitest';
import { openStaging } from '../src/imported-finds/staging.ts';
import { OperatorError } from '../src/operator-error.ts';

const readFind = (number, note) => ({
  find: { id: `id${number}`, observedOn: '2020-05-17', lat: 56, lon: 10, hidePlace: 0, note },
  identifiers: { keys: [`key${number}`], ownIds: [] },
});

test('long finds come back whole, in smaller batches', async () => {
  await using staging = openStaging();
  await staging.clear();
  await staging.addFinds(Array.from({ length: 500 }, (_, number) => readFind(number, 'a'.repeat(5000))));
  const batches = await Array.fromAsync(staging.finds(500));
  expect(new Set(batches.flat().map(({ find }) => find.id)).size).toBe(500);
  expect(Math.max(...batches.map(({ length }) => length))).toBeLessThan(150);
});

test('a fault in the temporary files is put down to them', async () => {
  await using staging = openStaging();
  // Without its tables the scratch database fails at the same write as on a full disk.
  await staging.addFinds([readFind(1, '')]);
  const fault = await staging.dropRepeats().catch((error) => error);
  expect([fault instanceof OperatorError, fault.message]).toEqual([true, expect.stringContaining('SQLITE_TMPDIR')]);
});
