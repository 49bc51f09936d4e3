import type { Db } from '../database/database.ts';

/** Anyone may see a reference photo. */
export const findReferencePhoto = (db: Db, id: string) =>
  db.selectFrom('referencePhotos').select('storageHandle').where('id', '=', id).executeTakeFirst();
