import type { Db } from '../database/database.ts';

export const findObservation = (db: Db, id: string) =>
  db.selectFrom('observations').selectAll().where('id', '=', id).executeTakeFirst();

export async function wasDeleted(db: Db, id: string): Promise<boolean> {
  return (
    (await db.selectFrom('deletedObservations').select('id').where('id', '=', id).executeTakeFirst()) !== undefined
  );
}
