import { LRUCache } from 'lru-cache';
import type { Db } from '../database/database.ts';
import { type FindRevisions, readFindRevisions, type Scope } from './changes.ts';

/** A figure over this many finds takes too long to count, and gets new ones too often, to be counted at each. */
export const MANY_FINDS = 5000;
const RECOUNT_PAUSE_MS = 30_000;
const MAX_KEPT_ROWS = 300_000;
/** What an entry takes besides its rows, in rows. */
const OVERHEAD = 50;

interface Entry<Value> {
  revisions: FindRevisions;
  value: Promise<Value>;
  recountAt: number;
}

/**
 * Keeps figures until their finds change. One over many finds is served on while new finds are counted in the
 * background, but never after one of its finds has been hidden, rejected, changed or deleted.
 */
export function cacheLaggingFigures<Value>(db: Db, rowsOf: (value: Value) => { count: number }[]) {
  const cache = new LRUCache<string, Entry<Value>>({ maxSize: MAX_KEPT_ROWS });

  /** Takes over when it is counted, unless something newer has. */
  function settle(key: string, previous: Entry<Value>, entry: Entry<Value>) {
    entry.value.then(
      (value) =>
        cache.peek(key) === previous && cache.set(key, { ...entry }, { size: OVERHEAD + rowsOf(value).length }),
      () => cache.peek(key) === previous && cache.delete(key),
    );
  }

  return async (key: string, scopes: Scope[], count: () => Promise<Value>): Promise<Value> => {
    const revisions = await readFindRevisions(db, scopes);
    const start = () => ({ revisions, value: count(), recountAt: Date.now() + RECOUNT_PAUSE_MS });
    const kept = cache.get(key);
    if (kept?.revisions.changes === revisions.changes) return kept.value;

    if (kept?.revisions.withdrawals === revisions.withdrawals) {
      const value = await kept.value;
      if (rowsOf(value).reduce((sum, row) => sum + row.count, 0) >= MANY_FINDS) {
        if (Date.now() >= kept.recountAt) {
          kept.recountAt = Number.POSITIVE_INFINITY;
          settle(key, kept, start());
        }
        return value;
      }
    }
    const entry = start();
    cache.set(key, entry, { size: OVERHEAD });
    settle(key, entry, entry);
    return entry.value;
  };
}
