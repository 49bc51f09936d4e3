import { randomUUID } from 'node:crypto';
import type { ObservationChanges } from '@feltbog/core/observations/fields';
import type { Trx } from '../database/database.ts';
import type { ObservationRow } from '../observations/tables.ts';

/** Stores a species that the owner chose among recognition's answers as the find's one `auto` suggestion. */
export async function keepRecognition(
  trx: Trx,
  { id: observationId, speciesId }: ObservationRow,
  changes: ObservationChanges,
) {
  const confidence = changes.recognitionConfidence;
  if (confidence === undefined || !changes.speciesId || speciesId === null) return;
  await trx.deleteFrom('suggestions').where('observationId', '=', observationId).where('source', '=', 'auto').execute();
  await trx
    .insertInto('suggestions')
    .values({ id: randomUUID(), observationId, speciesId, source: 'auto', confidence, createdAt: Date.now() })
    .execute();
}
