// The finds go first, a few at a time, and the account last. If that is cut short, asking again finishes it.
import type { FindFate } from '@feltbog/core/profile/api';
import type { Context } from '../context.ts';
import { writeUntilDone } from '../database/batches.ts';
import type { Db, Trx } from '../database/database.ts';
import { noteChangedFinds } from '../observations/changes.ts';
import { eraseObservation } from '../observations/delete.ts';
import { removePhotoFiles } from '../photos/files.ts';

const FINDS_PER_WRITE = 50;

async function eraseFinds(trx: Trx, ids: string[]): Promise<string[]> {
  const unusedFiles = [];
  for (const id of ids) unusedFiles.push(...(await eraseObservation(trx, id)));
  return unusedFiles;
}

/** Nothing but the owner changes, so a hidden find stays hidden and an approval stands. */
async function disownFinds(trx: Trx, ids: string[]): Promise<string[]> {
  const finds = await trx
    .updateTable('observations')
    .set({ ownerId: null })
    .where('id', 'in', ids)
    .returning(['speciesId', 'atlasSquare'])
    .execute();
  await noteChangedFinds(trx, ...finds);
  return [];
}

const someFindsOf = (db: Db, userId: string) =>
  db.selectFrom('observations').select('id').where('ownerId', '=', userId).limit(FINDS_PER_WRITE);

async function releaseSomeFinds({ db, lock, photoStore }: Context, userId: string, fate: FindFate) {
  const ids = (await someFindsOf(db, userId).execute()).map(({ id }) => id).sort();
  if (ids.length === 0) return 0;
  const unusedFiles = await db.transaction().execute(async (trx) => {
    for (const id of ids) await lock(trx, `observation:${id}`);
    const remaining = (await someFindsOf(trx, userId).where('id', 'in', ids).execute()).map(({ id }) => id);
    return remaining.length === 0 ? [] : (fate === 'erase' ? eraseFinds : disownFinds)(trx, remaining);
  });
  await removePhotoFiles(photoStore, unusedFiles);
  return ids.length;
}

/** Whatever else refers to the user is deleted or loses the reference, as its table declares. */
export async function deleteAccount(context: Context, userId: string, fate: FindFate) {
  await writeUntilDone(() => releaseSomeFinds(context, userId, fate));
  const unattached = await context.db.transaction().execute(async (trx) => {
    const photos = await trx
      .deleteFrom('photos')
      .where('uploaderId', '=', userId)
      .where('observationId', 'is', null)
      .returning('storageHandle')
      .execute();
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return photos.map(({ storageHandle }) => storageHandle);
  });
  await removePhotoFiles(context.photoStore, unattached);
}
