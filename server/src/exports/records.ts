import { setImmediate } from 'node:timers/promises';
import type { Database } from '../database/database.ts';
import { viewOf } from '../observations/visibility.ts';
import type { FindRecord } from './columns.ts';
import { RECORD_SOURCE_COLUMNS, toRecord } from './record.ts';
import { scanFinds } from './scan.ts';
import type { Selection } from './selection.ts';
import { readTaxonomies } from './taxonomy.ts';

const BATCH_SIZE = 1000;

/** Reads each key once, when a batch first names it. */
function lookupTable<Key, Value>(read: (keys: Key[]) => Promise<[Key, Value][]>) {
  const known = new Map<Key | null, Value | undefined>();
  return {
    get: (key: Key | null) => known.get(key),
    async load(keys: (Key | null)[]) {
      const missing = [...new Set(keys.filter((key): key is Key => key !== null && !known.has(key)))];
      if (missing.length === 0) return;
      const found = new Map(await read(missing));
      for (const key of missing) known.set(key, found.get(key));
    },
  };
}

/** The rows of an export, in batches that are never empty. It blocks its thread while SQLite reads. */
export async function* readRecords(
  { db, engine }: Database,
  selection: Selection,
  siteUrl: string | undefined,
  signal: AbortSignal,
): AsyncGenerator<FindRecord[]> {
  const taxonomies = lookupTable((ids: number[]) => readTaxonomies(db, ids));
  const observers = lookupTable(async (ids: string[]) => {
    const members = await db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids).execute();
    return members.map(({ id, displayName }): [string, string] => [id, displayName]);
  });

  const options = { columns: RECORD_SOURCE_COLUMNS, batchSize: BATCH_SIZE, readAhead: engine === 'postgres' };
  for await (const finds of scanFinds({ reader: db, engine }, selection, options)) {
    // Lets the thread's other exports have a turn, and hears if this one is called off.
    await setImmediate(undefined, { signal });
    await taxonomies.load(finds.map(({ speciesId }) => speciesId));
    await observers.load(finds.map(({ ownerId }) => ownerId));
    const records = [];
    for (const find of finds) {
      const view = viewOf(find, selection.onlooker);
      const related = { taxonomy: taxonomies.get(find.speciesId), observer: observers.get(find.ownerId), siteUrl };
      if (view !== 'none') records.push(toRecord(find, view, related));
    }
    if (records.length > 0) yield records;
  }
}
