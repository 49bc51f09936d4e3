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

/** Each number only ever grows. */
export interface FindRevisions {
  bulk: number;
  /** Grows with any change to a single find in scope. */
  changes: number;
  /** Grows with any of those but an addition. */
  withdrawals: number;
}

/** Reads the revisions of all these scopes at once, and gives those of any of them. */
export async function lookUpFindRevisions(db: Db, all: Scope[]): Promise<(scopes: Scope[]) => FindRevisions> {
  const names = [BULK_REVISION, ...revisionNames('finds', all), ...revisionNames('withdrawals', all)];
  const rows = await db.selectFrom('revisions').selectAll().where('name', 'in', names).execute();
  const revisions = new Map(rows.map(({ name, revision }) => [name, revision]));
  const sumOf = (names: string[]) => names.reduce((sum, name) => sum + (revisions.get(name) ?? 0), 0);
  return (scopes) => ({
    bulk: sumOf([BULK_REVISION]),
    changes: sumOf(revisionNames('finds', scopes)),
    withdrawals: sumOf(revisionNames('withdrawals', scopes)),
  });
}
