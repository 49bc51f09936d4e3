import { LRUCache } from 'lru-cache';
import type { Db } from '../database/database.ts';
import { advanceRevision } from '../database/revisions.ts';
import type { ObservationRow } from './tables.ts';

const BULK_REVISION = 'finds';

type Scope = Partial<Pick<ObservationRow, 'speciesId' | 'atlasSquare'>>;

const revisionNames = (scopes: Scope[]) =>
  [
    ...new Set(
      scopes.flatMap(({ speciesId, atlasSquare }) =>
        [speciesId, atlasSquare].flatMap((name) => (name ? `finds:${name}` : [])),
      ),
    ),
  ].sort();

/** Call last in a transaction that writes single finds, with each as it was and as it is. */
export async function noteChangedFinds(db: Db, ...finds: Scope[]) {
  for (const name of revisionNames(finds)) await advanceRevision(db, name);
}

/** Call after writing many finds at once. */
export const noteBulkChange = (db: Db) => advanceRevision(db, BULK_REVISION);

/** Keeps figures that are slow to count, each until a find of its species or in its squares changes. */
export function cacheUntilFindsChange<Value extends object>(db: Db, maxEntries: number) {
  const cache = new LRUCache<string, { revisions: string; value: Promise<Value> }>({ max: maxEntries });
  return async (key: string, scopes: Scope[], count: () => Promise<Value>): Promise<Value> => {
    const names = [BULK_REVISION, ...revisionNames(scopes)];
    const revisions = JSON.stringify(
      await db.selectFrom('revisions').selectAll().where('name', 'in', names).orderBy('name').execute(),
    );
    const cached = cache.get(key);
    if (cached?.revisions === revisions) return cached.value;
    const value = count();
    cache.set(key, { revisions, value });
    value.catch(() => cache.delete(key));
    return value;
  };
}
