import { writeUntilDone } from '../database/batches.ts';
import type { Database, Db } from '../database/database.ts';
import { readValue, writeValue } from '../installation/values.ts';
import { noteBulkChange } from '../observations/changes.ts';
import type { Catalog } from './catalog.ts';
import type { SpeciesRecord } from './record.ts';

const FINDS_PER_WRITE = 500;
const IDS_PER_QUERY = 2000;
const PENDING = 'speciesWithFindsToMove';

const readPending = async (db: Db): Promise<number[]> => JSON.parse((await readValue(db, PENDING)) ?? '[]');

export async function countFinds(reader: Db, speciesIds: number[]): Promise<Map<number | null, number>> {
  const counts = new Map<number | null, number>();
  for (let start = 0; start < speciesIds.length; start += IDS_PER_QUERY) {
    const rows = await reader
      .selectFrom('observations')
      .select(({ fn }) => ['speciesId', fn.countAll<number>().as('finds')])
      .where('speciesId', 'in', speciesIds.slice(start, start + IDS_PER_QUERY))
      .groupBy('speciesId')
      .execute();
    for (const { speciesId, finds } of rows) counts.set(speciesId, finds);
  }
  return counts;
}

/** Noted before a list is published, so that the next import finishes the work if this one is cut off. */
export async function noteFindsToMove(db: Db, before: SpeciesRecord[], after: SpeciesRecord[]) {
  const old = new Map(before.map((record) => [record.id, record]));
  const ids = after.flatMap(({ id, groupId, mergedInto }) => {
    const was = old.get(id);
    return was && (was.groupId !== groupId || was.mergedInto !== mergedInto) ? id : [];
  });
  await writeValue(db, PENDING, JSON.stringify([...new Set([...(await readPending(db)), ...ids])]));
}

/** Gives the finds of merged and regrouped species the id and group that their species has now. */
export async function moveFinds(database: Database, currentCatalog: () => Promise<Catalog>) {
  const { db, reader } = database;
  const pending = await readPending(db);
  for (const oldId of (await countFinds(reader, pending)).keys()) {
    const species = (await currentCatalog()).byId(oldId);
    if (!species) continue;
    const now = { speciesId: Number(species.id), groupId: species.groupId };
    const behind = db
      .selectFrom('observations')
      .select('id')
      .where('speciesId', '=', oldId)
      .$if(now.speciesId === oldId, (query) => query.where('groupId', '<>', now.groupId))
      .limit(FINDS_PER_WRITE);
    await writeUntilDone(
      database,
      async () =>
        (await db.updateTable('observations').set(now).where('id', 'in', behind).executeTakeFirst()).numUpdatedRows,
    );
  }
  if (pending.length === 0) return;
  await noteBulkChange(db);
  const moved = new Set(pending);
  await writeValue(db, PENDING, JSON.stringify((await readPending(db)).filter((id) => !moved.has(id))));
}
