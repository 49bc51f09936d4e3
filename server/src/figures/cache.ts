import { LRUCache } from 'lru-cache';
import type { Database, Db } from '../database/database.ts';
import { type FindRevisions, lookUpFindRevisions } from '../observations/changes.ts';
import { type Counted, countFigure, type Figure, mayBeServed } from './figure.ts';
import { readStoredFigure } from './stored.ts';

const RECOUNT_PAUSE_MS = 30_000;
const MAX_KEPT_JSON_LENGTH = 16_000_000;
/** What an entry takes besides its value. */
const OVERHEAD = 1000;

type Readers = Pick<Database, 'db' | 'reader'>;

interface Entry<Value> {
  counted: Promise<Counted<Value>>;
  isRecounting?: boolean;
}

function createCache({ db, reader }: Readers) {
  const cache = new LRUCache<string, Entry<unknown>>({ maxSize: MAX_KEPT_JSON_LENGTH });

  /** Takes over when it is counted, unless something newer has. */
  function settle<Value>(name: string, previous: Entry<Value>, counted: Promise<Counted<Value>>) {
    counted.then(
      ({ value }) =>
        cache.peek(name) === previous &&
        cache.set(name, { counted }, { size: OVERHEAD + JSON.stringify(value).length }),
      () => cache.peek(name) === previous && cache.delete(name),
    );
  }

  async function readOrCount<Value>(figure: Figure<Value>, current: FindRevisions) {
    const stored = await readStoredFigure(db, figure);
    return stored && mayBeServed(figure, stored, current) ? stored : countFigure(reader, figure, current);
  }

  return async function keptValue<Value>(figure: Figure<Value>, current: FindRevisions): Promise<Value> {
    const { name, settledMs = RECOUNT_PAUSE_MS } = figure;
    const kept = cache.get(name) as Entry<Value> | undefined;
    const counted = kept && (await kept.counted);
    if (kept && counted && mayBeServed(figure, counted, current)) {
      if (counted.changes < current.changes && Date.now() >= counted.countedAt + settledMs && !kept.isRecounting) {
        kept.isRecounting = true;
        settle(name, kept, countFigure(reader, figure, current));
      }
      return counted.value;
    }
    // Another caller may have begun a count meanwhile.
    if (cache.peek(name) !== kept) return keptValue(figure, current);

    const entry = { counted: readOrCount(figure, current) };
    cache.set(name, entry, { size: OVERHEAD });
    settle(name, entry, entry.counted);
    return (await entry.counted).value;
  };
}

const caches = new WeakMap<Db, ReturnType<typeof createCache>>();

/** From memory, from storage, or counted now. One that lacks new finds is served on while they are counted. */
export async function readFigures<Value>(readers: Readers, figures: Figure<Value>[]): Promise<Value[]> {
  const keptValue = caches.get(readers.db) ?? createCache(readers);
  caches.set(readers.db, keptValue);
  const revisionsOf = await lookUpFindRevisions(
    readers.db,
    figures.flatMap(({ scopes }) => scopes),
  );
  return Promise.all(figures.map((figure) => keptValue(figure, revisionsOf(figure.scopes))));
}

export const readFigure = async <Value>(readers: Readers, figure: Figure<Value>) =>
  (await readFigures(readers, [figure]))[0] as Value;
