import type { Db } from '../database/database.ts';
import { type Cursor, toPage } from '../http/paging.ts';

export const findObservation = (db: Db, id: string) =>
  db.selectFrom('observations').selectAll().where('id', '=', id).executeTakeFirst();

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  return (
    (await db.selectFrom('deletedObservations').select('id').where('id', '=', id).executeTakeFirst()) !== undefined
  );
}

export async function pageOfOwnObservations(db: Db, ownerId: string, limit: number, after?: Cursor) {
  let query = db.selectFrom('observations').selectAll().where('ownerId', '=', ownerId);
  if (after) query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('createdAt', 'id'), '<', tuple(...after)));
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
