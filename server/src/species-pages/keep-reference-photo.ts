import { randomUUID } from 'node:crypto';
import type { Context } from '../context.ts';
import { removePhotoFiles, storePhotoFiles } from '../photos/files.ts';
import type { ReferencePhotoRow } from './tables.ts';
import { type CommonsFile, downloadImage } from './wikimedia/commons.ts';
import type { Wikimedia } from './wikimedia/service.ts';

type Dependencies = Pick<Context, 'db' | 'photoStore'>;

export async function dropReferencePhoto({ db, photoStore }: Dependencies, held: ReferencePhotoRow) {
  await db.deleteFrom('referencePhotos').where('id', '=', held.id).execute();
  await removePhotoFiles(photoStore, [held.storageHandle]);
}

/** Makes a file the species' reference photo. One that is held already only has its credit renewed. */
export async function keepReferencePhoto(
  { db, photoStore }: Dependencies,
  wikimedia: Wikimedia,
  speciesId: number,
  { imageUrl, ...credit }: CommonsFile,
  held: ReferencePhotoRow | undefined,
) {
  if (held?.fileName === credit.fileName) {
    await db.updateTable('referencePhotos').set(credit).where('id', '=', held.id).execute();
    return;
  }
  const files = await storePhotoFiles(photoStore, await downloadImage(wikimedia, imageUrl));
  const photo = { id: randomUUID(), speciesId, ...files, ...credit };
  await db
    .insertInto('referencePhotos')
    .values(photo)
    .onConflict((conflict) => conflict.column('speciesId').doUpdateSet(photo))
    .execute();
  if (held) await removePhotoFiles(photoStore, [held.storageHandle]);
}
