import { sql } from 'kysely';
import type { Db } from '../database/database.ts';
import { countsPublicly } from '../observations/visibility.ts';
import { isApprovedReport } from './photos.ts';

/** By the species id that the finds are stored with. */
export interface Popularity {
  findCounts: Map<number, number>;
  referencePhotos: Map<number, string>;
  membersPhotos: Map<number, string>;
}

const UUID_LENGTH = 36;

/** Reads an index entry for every find, so no request may wait for it. */
export async function readPopularity(reader: Db): Promise<Popularity> {
  const counts = await reader
    .selectFrom('observations')
    .select(({ fn }) => ['speciesId', fn.countAll<number>().as('finds')])
    .where(countsPublicly)
    .groupBy('speciesId')
    .$narrowType<{ speciesId: number }>()
    .execute();
  // The photo of the find with the lowest id, which is also the first member's photo on the species' page.
  const firstPhotoId = sql<string>`substr(min(observations.id || photos.id), ${sql.lit(UUID_LENGTH + 1)})`;
  const membersPhotos = await reader
    .selectFrom('photos')
    .crossJoin('observations')
    .whereRef('observations.id', '=', 'photos.observationId')
    .where('position', '=', 0)
    .where(isApprovedReport)
    .select(['speciesId', firstPhotoId.as('id')])
    .groupBy('speciesId')
    .$narrowType<{ speciesId: number }>()
    .execute();
  const referencePhotos = await reader.selectFrom('referencePhotos').select(['speciesId', 'id']).execute();
  return {
    findCounts: new Map(counts.map(({ speciesId, finds }) => [speciesId, finds])),
    referencePhotos: new Map(referencePhotos.map(({ speciesId, id }) => [speciesId, id])),
    membersPhotos: new Map(membersPhotos.map(({ speciesId, id }) => [speciesId, id])),
  };
}
