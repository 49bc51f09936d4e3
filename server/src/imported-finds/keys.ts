import { insertNewRows } from '../database/bulk-insert.ts';
import { writeInBulk } from '../database/bulk-writes.ts';
import type { BulkMode, Database, Db } from '../database/database.ts';
import type { Progress } from '../importing/progress.ts';
import type { Mention, Staging } from './staging.ts';

const KEYS_PER_BATCH = 2000;

/** Those of the ids that a find has, or had until it was deleted. */
export async function takenIds(db: Db, ids: string[]): Promise<Set<string>> {
  const taken = new Set<string>();
  for (const table of ['observations', 'deletedObservations'] as const) {
    const rest = ids.filter((id) => !taken.has(id));
    if (rest.length === 0) break;
    for (const { id } of await db.selectFrom(table).select('id').where('id', 'in', rest).execute()) taken.add(id);
  }
  return taken;
}

/** Notes the ids that staged finds have from an earlier import, or as members' finds. Gives the number of new keys. */
export async function recogniseFinds(db: Db, staging: Staging, progress: Progress): Promise<number> {
  let [checked, known] = [0, 0];
  for await (const mentions of staging.mentions('keys', KEYS_PER_BATCH)) {
    const keys = mentions.map(([, key]) => key);
    const stored = await db.selectFrom('importedFindKeys').selectAll().where('key', 'in', keys).execute();
    const idByKey = new Map(stored.map(({ key, findId }) => [key, findId]));
    const earlierIds = mentions
      .filter(([, key]) => idByKey.has(key))
      .map(([number, key]): Mention => [number, idByKey.get(key) as string]);
    await staging.addEarlierIds(earlierIds);
    checked += keys.length;
    known += earlierIds.length;
    progress('Looking for doubles', checked);
  }
  for await (const mentions of staging.mentions('ownIds', KEYS_PER_BATCH)) {
    const ids = mentions.map(([, id]) => id);
    const taken = await takenIds(db, ids);
    await staging.addEarlierIds(mentions.filter(([, id]) => taken.has(id)));
  }
  return checked - known;
}

/** Keys are stored before their finds, so that whichever import comes after an interruption uses the same ids. */
export async function storeKeys({ db, engine }: Database, mode: BulkMode, staging: Staging, progress: Progress) {
  let stored = 0;
  await writeInBulk(db, mode, staging.keysWithIds(KEYS_PER_BATCH), async () => async (trx, keys) => {
    const added = await insertNewRows(trx, engine, 'importedFindKeys', keys);
    stored += added;
    progress('Storing identifiers', stored);
  });
}
