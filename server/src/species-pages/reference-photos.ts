import type { CreditedPhoto } from '@feltbog/core/species-pages/species-page';
import type { Db } from '../database/database.ts';

/** Anyone may see a reference photo. */
export const findReferencePhoto = (db: Db, id: string) =>
  db.selectFrom('referencePhotos').select('storageHandle').where('id', '=', id).executeTakeFirst();

export const referencePhotosOf = (db: Db, speciesIds: number[]) =>
  db.selectFrom('referencePhotos').selectAll().where('speciesId', 'in', speciesIds).orderBy('speciesId').execute();

export async function creditReferencePhotos(db: Db, speciesIds: number[]): Promise<CreditedPhoto[]> {
  const byFile = new Map((await referencePhotosOf(db, speciesIds)).map((photo) => [photo.fileName, photo]));
  return [...byFile.values()].map(({ id, width, height, license, author, link }) => ({
    id,
    width,
    height,
    license,
    author,
    source: { name: 'Wikimedia Commons', link },
    observationId: null,
  }));
}
