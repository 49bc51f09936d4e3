import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import type { Context } from '../context.ts';
import { writeUntilDone } from '../database/batches.ts';
import { removePhotoFiles } from './files.ts';

const KEPT_MS = 7 * DAY_MS;
const PHOTOS_PER_WRITE = 100;

/** Clears uploads that no find has named. A device that comes back later is told `photo_missing`, and sends again. */
export function clearUnattachedPhotos({ db, photoStore }: Pick<Context, 'db' | 'photoStore'>) {
  const old = db
    .selectFrom('photos')
    .select('id')
    .where('observationId', 'is', null)
    .where('uploadedAt', '<', Date.now() - KEPT_MS)
    .limit(PHOTOS_PER_WRITE);
  return writeUntilDone(async () => {
    const deleted = await db
      .deleteFrom('photos')
      .where('id', 'in', old)
      // PostgreSQL tests only this outer condition again, after waiting for a report that attaches the photo.
      .where('observationId', 'is', null)
      .returning('storageHandle')
      .execute();
    await removePhotoFiles(
      photoStore,
      deleted.map(({ storageHandle }) => storageHandle),
    );
    return deleted.length;
  });
}
