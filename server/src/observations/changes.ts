import { LRUCache } from 'lru-cache';
import type { Db } from '../database/database.ts';
import { advanceRevision } from '../database/revisions.ts';
import type { ObservationRow } from './tables.ts';

const BULK_REVISION = 'finds';

export type Scope = Partial<Pick<ObservationRow, 'speciesId' | 'atlasSquare'>>;

const revisionNames = (kind: 'finds' | 'withdrawals', scopes: Scope[]) =>
  [
    ...new Set(
      scopes.flatMap(({ speciesId, atlasSquare }) =>
        [speciesId, atlasSquare].flatMap((name) => (name ? `${kind}:${name}` : [])),
      ),
    ),
  ].sort();

/** Call last in a transaction that takes nothing back from the public: it only adds or approves a find. */
export async function noteAddedFind(db: Db, find: Scope) {
  for (const name of revisionNames('finds', [find])) await advanceRevision(db, name);
}

/** Call last in any other transaction that writes single finds, with each as it was and as it is. */
export async function noteChangedFinds(db: Db, ...finds: Scope[]) {
  for (const name of [...revisionNames('finds', finds), ...revisionNames('withdrawals', finds)])
    await advanceRevision(db, name);
}

/** Call after writing many finds at once. */
export const noteBulkChange = (db: Db) => advanceRevision(db, BULK_REVISION);

/** Two texts: one differs after any change to the finds in scope, the other after any but an addition. */
export async function readFindRevisions(db: Db, scopes: Scope[]) {
  const names = [BULK_REVISION, ...revisionNames('finds', scopes), ...revisionNames('withdrawals', scopes)];
  const rows = await db.selectFrom('revisions').selectAll().where('name', 'in', names).orderBy('name').execute();
  return {
    changes: JSON.stringify(rows),
    withdrawals: JSON.stringify(rows.filter(({ name }) => !name.startsWith('finds:'))),
  };
}

export type FindRevisions = Awaited<ReturnType<typeof readFindRevisions>>;

/** Keeps figures that are slow to count, each until a find of its species or in its squares changes. */
export function cacheUntilFindsChange<Value extends object>(db: Db, maxEntries: number) {
  const cache = new LRUCache<string, { revisions: string; value: Promise<Value> }>({ max: maxEntries });
  return async (key: string, scopes: Scope[], count: () => Promise<Value>): Promise<Value> => {
    const revisions = (await readFindRevisions(db, scopes)).changes;
    const cached = cache.get(key);
    if (cached?.revisions === revisions) return cached.value;
    const value = count();
    cache.set(key, { revisions, value });
    value.catch(() => cache.delete(key));
    return value;
  };
}
