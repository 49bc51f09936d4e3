import { randomUUID } from 'node:crypto';
import type { User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import type { Photo } from '@feltbog/core/photos/photo';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { removePhotoFiles, storePhotoFiles } from './files.ts';
import { keepFiles, noteSpareFiles } from './spare-files.ts';
import type { PhotoRow } from './tables.ts';

/** Far more than storing takes, even if the servers' clocks disagree. */
const LONGEST_UPLOAD_MS = DAY_MS;

export const findPhoto = (db: Db, id: string) =>
  db.selectFrom('photos').selectAll().where('id', '=', id).executeTakeFirst();

function describePhoto({ id, observationId, storageHandle, width, height, license, uploadedAt }: PhotoRow): Photo {
  return { id, observationId, storageHandle, width, height, license, uploadedAt: toIso(uploadedAt) };
}

function repeated(row: PhotoRow | undefined, uploader: User) {
  if (row?.uploaderId !== uploader.id) throw new Problem('id_taken', 'id');
  return { created: false, value: describePhoto(row) };
}

export async function uploadPhoto(
  { db, photoStore }: Pick<Context, 'db' | 'photoStore'>,
  uploader: User,
  id: string,
  image: Buffer,
) {
  const existing = await findPhoto(db, id);
  if (existing) return repeated(existing, uploader);

  const storageHandle = randomUUID();
  await noteSpareFiles(db, [storageHandle], Date.now() + LONGEST_UPLOAD_MS);
  const stored = await storePhotoFiles(photoStore, image, storageHandle);
  const row = await db.transaction().execute(async (trx) => {
    const inserted = await trx
      .insertInto('photos')
      .values({
        id,
        uploaderId: uploader.id,
        position: 0,
        ...stored,
        license: uploader.photoLicense,
        uploadedAt: Date.now(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (inserted) await keepFiles(trx, storageHandle);
    return inserted;
  });
  if (row) return { created: true, value: describePhoto(row) };

  await removePhotoFiles(photoStore, [storageHandle]);
  return repeated(await findPhoto(db, id), uploader);
}
