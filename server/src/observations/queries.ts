import type { Expression, SqlBool } from 'kysely';
import type { Db } from '../database/database.ts';
import { type Cursor, toPage } from '../http/paging.ts';

export const findObservation = (db: Db, id: string) =>
  db.selectFrom('observations').selectAll().where('id', '=', id).executeTakeFirst();

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  return (
    (await db.selectFrom('deletedObservations').select('id').where('id', '=', id).executeTakeFirst()) !== undefined
  );
}

type Conditions = Expression<SqlBool>[];

/** The latest report first. */
export function selectOwnObservations(db: Db, ownerId: string, after?: Cursor, conditions: Conditions = []) {
  let query = db.selectFrom('observations').where('ownerId', '=', ownerId);
  for (const condition of conditions) query = query.where(condition);
  if (after) query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('createdAt', 'id'), '<', tuple(...after)));
  return query.orderBy('createdAt', 'desc').orderBy('id', 'desc');
}

export async function pageOfOwnObservations(
  db: Db,
  ownerId: string,
  limit: number,
  after?: Cursor,
  conditions?: Conditions,
) {
  const rows = await selectOwnObservations(db, ownerId, after, conditions)
    .selectAll()
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, ({ createdAt, id }) => [createdAt, id]);
}
