import { letOthersWrite } from '../database/batches.ts';
import { plainRowInserter } from '../database/bulk-insert.ts';
import type { Database, Db } from '../database/database.ts';
import type { Progress } from '../importing/progress.ts';
import type { Staging } from './staging.ts';

const KEYS_PER_READ = 1000;
const KEYS_PER_WRITE = 5000;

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
  let [checked, unknown] = [0, 0];
  for (const mentions of staging.keys(KEYS_PER_READ)) {
    const keys = mentions.map(({ key }) => key);
    const stored = await db.selectFrom('importedFindKeys').selectAll().where('key', 'in', keys).execute();
    const idByKey = new Map(stored.map(({ key, findId }) => [key, findId]));
    for (const { key, number } of mentions) {
      const id = idByKey.get(key);
      if (id) staging.addEarlierId(number, id);
      else unknown++;
    }
    checked += keys.length;
    progress('Looking for doubles', checked);
  }
  for (const mentions of staging.ownIds(KEYS_PER_READ)) {
    const taken = await takenIds(
      db,
      mentions.map(({ key }) => key),
    );
    for (const { key, number } of mentions) if (taken.has(key)) staging.addEarlierId(number, key);
  }
  return unknown;
}

/** Keys are stored before their finds, so that whichever import comes after an interruption uses the same ids. */
export async function storeKeys({ db, engine }: Database, staging: Staging, progress: Progress) {
  const insertKeys = plainRowInserter('importedFindKeys', engine);
  let stored = 0;
  for (const keys of staging.keysWithIds(KEYS_PER_WRITE)) {
    stored += await db.transaction().execute((trx) => insertKeys(trx, keys));
    progress('Storing identifiers', stored);
    await letOthersWrite();
  }
}
