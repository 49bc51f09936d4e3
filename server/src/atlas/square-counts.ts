import { sql } from 'kysely';
import type { Figure } from '../figures/figure.ts';
import { countsPublicly } from '../observations/visibility.ts';

/** The months have a bit each, from 2 for January. */
export type SquareCounts = [speciesId: number, count: number, months: number][];

/** The rows come as one text, which is several times quicker to hand over than thousands of rows. */
export const squareFigure = (atlasSquare: string): Figure<SquareCounts> => ({
  name: `square ${atlasSquare}`,
  scopes: [{ atlasSquare }],
  async count(reader) {
    const { rows } = await sql<{ text: string | null }>`
      select string_agg('[' || "speciesId" || ',' || finds || ',' || months || ']', ',') as text from (
        select "speciesId", count(*) as finds, coalesce(sum(distinct 1 << ("calendarDay" / 100)), 0) as months
        from observations where "atlasSquare" = ${atlasSquare} and ${countsPublicly} group by "speciesId"
      ) as counts`.execute(reader);
    const value: SquareCounts = JSON.parse(`[${rows[0]?.text ?? ''}]`);
    return { finds: value.reduce((sum, [, count]) => sum + count, 0), value };
  },
});
