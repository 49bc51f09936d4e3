import type { Database, Trx } from '../database/database.ts';
import { SENSITIVE_LIST_LOCK } from '../hiding/sensitive-list.ts';
import { findObservation } from './queries.ts';
import type { ObservationRow } from './tables.ts';

/**
 * Runs a transaction that has one find to itself, whether or not it exists yet. The sensitive list holds still
 * meanwhile, so a find cannot slip in unhidden while its species is being added.
 */
export function withLockedObservation<Result>(
  { db, lock }: Pick<Database, 'db' | 'lock'>,
  id: string,
  work: (trx: Trx, find: ObservationRow | undefined) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    await lock(trx, SENSITIVE_LIST_LOCK, 'shared');
    await lock(trx, `observation:${id}`);
    return work(trx, await findObservation(trx, id));
  });
}
