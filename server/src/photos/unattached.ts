import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import { writeUntilDone } from '../database/batches.ts';
import type { Database } from '../database/database.ts';
import { deletePhotos } from './deletion.ts';

const KEPT_MS = 7 * DAY_MS;
const PHOTOS_PER_WRITE = 100;

/** Clears uploads that no find has named. A device that comes back later is told `photo_missing`, and sends again. */
export function clearUnattachedPhotos(database: Database) {
  const { db } = database;
  const old = db
    .selectFrom('photos')
    .select('id')
    .where('observationId', 'is', null)
    .where('uploadedAt', '<', Date.now() - KEPT_MS)
    .limit(PHOTOS_PER_WRITE);
  return writeUntilDone(database, () =>
    db.transaction().execute(async (trx) => {
      // PostgreSQL tests only the outer condition again, after waiting for a report that attaches the photo.
      const deleted = await deletePhotos(trx, (photo) => photo('id', 'in', old).and('observationId', 'is', null));
      return deleted.length;
    }),
  );
}
