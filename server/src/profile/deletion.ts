// The finds go first, a few at a time, and the account last. If that is cut short, asking again finishes it.
import type { FindFate } from '@feltbog/core/profile/api';
import type { Context } from '../context.ts';
import { writeUntilDone } from '../database/batches.ts';
import type { Db, Trx } from '../database/database.ts';
import { noteChangedFinds } from '../observations/changes.ts';
import { eraseObservation } from '../observations/delete.ts';
import { deletePhotos } from '../photos/deletion.ts';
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
async function deleteUserWithoutFinds({ db, engine, photoStore }: Context, userId: string): Promise<boolean> {
  const unusedFiles = await db.transaction().execute(async (trx) => {
    // Waits for the member's reports that are being written, and holds off new ones.
    if (engine === 'postgres')
      await trx.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();
    if (await someFindsOf(trx, userId).executeTakeFirst()) return undefined;
    const handles = await deletePhotos(trx, (photo) =>
      photo('uploaderId', '=', userId).and('observationId', 'is', null),
    );
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return handles;
  });
  if (!unusedFiles) return false;
  await removePhotoFiles(photoStore, unusedFiles);
  return true;
}

/** Another of the member's devices may be sending finds meanwhile, and they share the fate of the rest. */
export async function deleteAccount(context: Context, userId: string, fate: FindFate) {
  do await writeUntilDone(context, () => releaseSomeFinds(context, userId, fate));
  while (!(await deleteUserWithoutFinds(context, userId)));
}
