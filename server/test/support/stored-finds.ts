import { randomUUID } from 'node:crypto';
import { writeInBatches } from '../../src/database/batches.ts';
import { noteBulkChange } from '../../src/observations/changes.ts';
import { derivedColumns } from '../../src/observations/derived-columns.ts';

/** Writes many finds straight to the database: members' reports if they have an owner, otherwise imported ones. */
export async function storeFinds(context, finds) {
  const { db } = context;
  const rows = finds.map(({ date = '2025-07-14', ...changes }) => {
    const find = {
      id: randomUUID(),
      speciesId: 1,
      groupId: 'butterflies',
      status: 'identified',
      observedAt: Date.parse(`${date}T10:00:00Z`),
      timePrecision: 'time',
      lat: 56.1572,
      lon: 10.2107,
      accuracyM: 8,
      count: 1,
      hidePlace: 0,
      hidden: 0,
      sourceName: changes.ownerId ? null : 'Test',
      version: 1,
      createdAt: 1_750_000_000_000,
      updatedAt: 1_750_000_000_000,
      ...changes,
    };
    return { ...find, ...derivedColumns(find) };
  });
  await writeInBatches(context, rows, 500, (batch) => db.insertInto('observations').values(batch).execute());
  await noteBulkChange(db);
  return rows;
}

/** Finds from June to August in a row of squares near Aarhus: enough to learn a season, a range and a usual count. */
export const summersNearAarhus = (changes = {}) =>
  Array.from({ length: 90 }, (_, day) => ({
    date: new Date(Date.UTC(2024, 5, 1 + day)).toISOString().slice(0, 10),
    lon: 9.4 + (day % 6) * 0.16,
    count: 1 + (day % 8),
    ...changes,
  }));
