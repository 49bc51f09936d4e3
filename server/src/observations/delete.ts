import type { User } from '@feltbog/core/accounts/user';
import type { Context } from '../context.ts';
import type { Trx } from '../database/database.ts';
import { deletePhotosOf } from '../photos/attachments.ts';
import { removePhotoFiles } from '../photos/files.ts';
import { noteChangedFinds } from './changes.ts';
import { withLockedObservation } from './locking.ts';
import { requireOwner } from './ownership.ts';
import { wasDeleted } from './queries.ts';

/** Deletes a locked find and remembers its id. Gives the handles of the files to remove after the commit. */
export async function eraseObservation(trx: Trx, id: string): Promise<string[]> {
  const unusedFiles = await deletePhotosOf(trx, id);
  const erased = await trx
    .deleteFrom('observations')
    .where('id', '=', id)
    .returning(['speciesId', 'atlasSquare'])
    .execute();
  await trx.insertInto('deletedObservations').values({ id, deletedAt: Date.now() }).execute();
  await noteChangedFinds(trx, ...erased);
  return unusedFiles;
}

export async function deleteObservation(context: Context, owner: User, id: string) {
  const unusedFiles = await withLockedObservation(context, id, async (trx, find) => {
    if (!find && (await wasDeleted(trx, id))) return [];
    // A delete can overtake a create that is still on its way, so an unknown id is remembered too.
    if (find) requireOwner(find, owner);
    return eraseObservation(trx, id);
  });
  await removePhotoFiles(context.photoStore, unusedFiles);
}
