import type { Db } from '../database/database.ts';

/** Another member's find counts as unknown, so that the answer says nothing of it. */
export async function checkOwnFinds(db: Db, ownerId: string, ids: string[]) {
  const stored = await db.selectFrom('observations').select(['id', 'ownerId']).where('id', 'in', ids).execute();
  const erased = await db.selectFrom('deletedObservations').select('id').where('id', 'in', ids).execute();
  const known = new Set([...stored.filter((find) => find.ownerId === ownerId), ...erased].map(({ id }) => id));
  return { deleted: erased.map(({ id }) => id), unknown: ids.filter((id) => !known.has(id)) };
}
