// The database and the photo store share no transaction, so files that a crash could leave behind are noted first.
// Removing every file that no row names would instead empty the store of a server started on the wrong database.
import type { Context } from '../context.ts';
import { writeUntilDone } from '../database/batches.ts';
import type { Db, Trx } from '../database/database.ts';
import { removePhotoFiles } from './files.ts';

const HANDLES_PER_WRITE = 100;

export async function noteSpareFiles(db: Db, storageHandles: string[], removeAt = Date.now()) {
  for (const storageHandle of storageHandles) {
    await db.insertInto('spareFiles').values({ storageHandle, removeAt }).execute();
  }
}

export const keepFiles = (trx: Trx, storageHandle: string) =>
  trx.deleteFrom('spareFiles').where('storageHandle', '=', storageHandle).execute();

export function removeSpareFiles(context: Context) {
  const { db, photoStore } = context;
  return writeUntilDone(context, async () => {
    const due = await db
      .selectFrom('spareFiles')
      .select('storageHandle')
      .where('removeAt', '<=', Date.now())
      .limit(HANDLES_PER_WRITE)
      .execute();
    if (due.length === 0) return 0;
    const handles = due.map(({ storageHandle }) => storageHandle);
    await removePhotoFiles(photoStore, handles);
    await db.deleteFrom('spareFiles').where('storageHandle', 'in', handles).execute();
    return due.length;
  });
}
