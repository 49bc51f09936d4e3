import { WEEKS_IN_YEAR } from '@feltbog/core/species-pages/species-page';
import { sql } from 'kysely';
import type { Db } from '../database/database.ts';
import { countsPublicly, isPublicPoint } from '../observations/visibility.ts';
import { chooseMembersPhotos } from './photos.ts';

const count = sql<number>`count(*)`.as('count');

/** All of a species' page that means reading each of its finds. */
export async function countFigures(reader: Db, speciesIds: number[]) {
  const finds = reader.selectFrom('observations').where('speciesId', 'in', speciesIds);
  const bySquare = finds.select(['atlasSquare', count]).groupBy('atlasSquare');
  const byWeek = await finds.where(isPublicPoint).select(['week', count]).groupBy('week').execute();
  const hidden = await bySquare.where(countsPublicly).where('hidden', '=', 1).execute();
  const vague = await bySquare.where(isPublicPoint).where('cell', 'is', null).execute();

  const total = (rows: { count: number }[]) => rows.reduce((sum, { count }) => sum + count, 0);
  const squares = Map.groupBy([...hidden, ...vague], ({ atlasSquare }) => atlasSquare);
  return {
    findCount: total(byWeek) + total(hidden),
    weeks: Array.from({ length: WEEKS_IN_YEAR }, (_, index) => total(byWeek.filter(({ week }) => week === index + 1))),
    squares: [...squares]
      .map(([code, rows]) => ({ code, count: total(rows) }))
      .sort((a, b) => a.code.localeCompare(b.code)),
    membersPhotoIds: await chooseMembersPhotos(reader, speciesIds),
  };
}

export type Figures = Awaited<ReturnType<typeof countFigures>>;
