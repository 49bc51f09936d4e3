import { WEEKS_IN_YEAR } from '@feltbog/core/species-pages/species-page';
import { sql } from 'kysely';
import type { Db } from '../database/database.ts';
import type { Figure } from '../figures/figure.ts';
import { countsPublicly, isPublicPoint } from '../observations/visibility.ts';
import { chooseMembersPhotos } from './photos.ts';

const findsOf = (reader: Db, speciesIds: number[]) =>
  reader.selectFrom('observations').where('speciesId', 'in', speciesIds);

const total = (rows: { count: number }[]) => rows.reduce((sum, { count }) => sum + count, 0);

/**
 * Finds by week, after those that have none. They come as one text and are counted here: SQLite would sort them for a
 * `group by`, which takes several times as long.
 */
async function countWeeks(reader: Db, speciesIds: number[]): Promise<number[]> {
  const { text } = await findsOf(reader, speciesIds)
    .where(isPublicPoint)
    .select(sql<string | null>`string_agg(cast(coalesce(week, 0) as text), ',')`.as('text'))
    .executeTakeFirstOrThrow();
  const counts = Array<number>(1 + WEEKS_IN_YEAR).fill(0);
  for (const week of JSON.parse(`[${text ?? ''}]`)) (counts[week] as number)++;
  return counts;
}

/** All of a species' page that means reading each of its finds. */
async function countFigures(reader: Db, speciesIds: number[]) {
  const count = sql<number>`count(*)`.as('count');
  const bySquare = findsOf(reader, speciesIds).select(['atlasSquare', count]).groupBy('atlasSquare');
  const weeks = await countWeeks(reader, speciesIds);
  const hidden = await bySquare.where(countsPublicly).where('hidden', '=', 1).execute();
  const vague = await bySquare.where(isPublicPoint).where('cell', 'is', null).execute();

  const squares = Map.groupBy([...hidden, ...vague], ({ atlasSquare }) => atlasSquare);
  return {
    findCount: weeks.reduce((sum, count) => sum + count, total(hidden)),
    weeks: weeks.slice(1),
    squares: [...squares]
      .map(([code, rows]) => ({ code, count: total(rows) }))
      .sort((a, b) => a.code.localeCompare(b.code)),
    membersPhotoIds: await chooseMembersPhotos(reader, speciesIds),
  };
}

export type Figures = Awaited<ReturnType<typeof countFigures>>;

export const pageFigure = (speciesIds: number[]): Figure<Figures> => ({
  name: `page ${speciesIds}`,
  scopes: speciesIds.map((speciesId) => ({ speciesId })),
  async count(reader) {
    const value = await countFigures(reader, speciesIds);
    return { finds: value.findCount, value };
  },
});
