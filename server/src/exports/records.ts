import { setImmediate } from 'node:timers/promises';
import type { Context } from '../context.ts';
import { viewOf } from '../observations/visibility.ts';
import type { FindRecord } from './columns.ts';
import { publicOrigin } from '../operations/settings.ts';
import { RECORD_SOURCE_COLUMNS, toRecord } from './record.ts';
import { scanFinds } from './scan.ts';
import type { Selection } from './selection.ts';
import { readTaxonomies } from './taxonomy.ts';

/** Small enough to be written out in a few milliseconds, which is how long other requests wait. */
const BATCH_SIZE = 500;

let lastTurn: Promise<unknown> = Promise.resolve();

/** However many exports are running, they write one batch between them for each turn of the event loop. */
function nextTurn() {
  lastTurn = lastTurn.then(() => setImmediate());
  return lastTurn;
}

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

/** The rows of an export, in batches that are never empty. */
export async function* readRecords(
  context: Context,
  selection: Selection,
  signal?: AbortSignal,
): AsyncGenerator<FindRecord[]> {
  const { db } = context;
  const siteUrl = publicOrigin(context.settings);
  const taxonomies = lookupTable(async (ids: number[]) => readTaxonomies(db, await context.catalog(), ids));
  const observers = lookupTable(async (ids: string[]) => {
    const members = await db.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids).execute();
    return members.map(({ id, displayName }): [string, string] => [id, displayName]);
  });

  for await (const finds of scanFinds(context, selection, {
    columns: RECORD_SOURCE_COLUMNS,
    batchSize: BATCH_SIZE,
    readAhead: true,
  })) {
    await taxonomies.load(finds.map(({ speciesId }) => speciesId));
    await observers.load(finds.map(({ ownerId }) => ownerId));
    await nextTurn();
    signal?.throwIfAborted();
    const records = finds.flatMap((find) => {
      const view = viewOf(find, selection.onlooker);
      const related = { taxonomy: taxonomies.get(find.speciesId), observer: observers.get(find.ownerId), siteUrl };
      return view === 'none' ? [] : toRecord(find, view, related);
    });
    if (records.length > 0) yield records;
  }
}
