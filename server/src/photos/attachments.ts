import { Problem } from '@feltbog/core/api/problem';
import type { Db, Trx } from '../database/database.ts';
import { deletePhotos } from './deletion.ts';

/** The photos of some finds, each find's in its own order. */
export async function photosOf(db: Db, observationIds: string[]) {
  if (observationIds.length === 0) return [];
  return db
    .selectFrom('photos')
    .select(['id', 'observationId', 'width', 'height', 'license'])
    .where('observationId', 'in', observationIds)
    .orderBy('position')
    .execute();
}

export async function attachPhotos(trx: Trx, find: { id: string; ownerId: string | null }, photoIds: string[]) {
  for (const [position, id] of photoIds.entries()) {
    const { numUpdatedRows } = await trx
      .updateTable('photos')
      .set({ observationId: find.id, position })
      .where('id', '=', id)
      .where('uploaderId', '=', find.ownerId)
      .where((photo) => photo.or([photo('observationId', 'is', null), photo('observationId', '=', find.id)]))
      .executeTakeFirst();
    if (!numUpdatedRows) throw new Problem('photo_missing', 'photoIds');
  }
}

/** Deletes a find's photos, but for those to keep, and gives the handles of the files that are now unused. */
export const deletePhotosOf = (trx: Trx, observationId: string, keep: string[] = []) =>
  deletePhotos(trx, (photo) =>
    photo.and([photo('observationId', '=', observationId), ...keep.map((id) => photo('id', '<>', id))]),
  );
