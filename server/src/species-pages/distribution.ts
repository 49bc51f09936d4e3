import { Problem } from '@feltbog/core/api/problem';
import { cellOf } from '@feltbog/core/nearby/cells';
import { type Bounds, meshSize, overlap, type Spot } from '@feltbog/core/nearby/spots';
import { DENMARK } from '@feltbog/core/observations/position';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { readFigure } from '../figures/cache.ts';
import type { Figure } from '../figures/figure.ts';
import { isInBounds, mergeSpots, pointsAsSpots } from '../nearby/spots.ts';
import { isPublicPoint } from '../observations/visibility.ts';

export const MAX_LISTED_FINDS = 20_000;

/** Cells are numbered row by row, so the range of cells narrows the scan to the view's latitudes. */
const selectPointsOf = (speciesIds: number[], view: Bounds, columns: RawBuilder<unknown>) => sql`
  select ${columns} from observations
  where "speciesId" in (${sql.join(speciesIds)}) and ${isPublicPoint} and ${isInBounds(view)}
    and cell between ${cellOf({ lat: view.south, lon: view.west })} and ${cellOf({ lat: view.north, lon: view.east })}`;

/** Ordering finds by date reads each from the table, which for a common species takes seconds. So that is refused. */
export async function selectListableFinds(reader: Db, speciesIds: number[], bounds: Bounds) {
  const view = overlap(bounds, DENMARK);
  const surplus = sql`${selectPointsOf(speciesIds, view, sql`1`)} limit 1 offset ${MAX_LISTED_FINDS}`;
  if ((await surplus.execute(reader)).rows.length > 0) throw new Problem('too_many_to_list');
  return selectPointsOf(speciesIds, view, sql`id, "observedAt"`);
}

/** The index is in the order of cells, so they are summed up without sorting the finds. */
function selectCellsOf(speciesIds: number[]) {
  const summary = sql`min(lat) as south, max(lat) as north, min(lon) as west, max(lon) as east, count(*) as count`;
  return sql`${selectPointsOf(speciesIds, DENMARK, summary)} group by "speciesId", hidden, cell`;
}

const touches = (a: Bounds, b: Bounds) =>
  a.south <= b.north && b.south <= a.north && a.west <= b.east && b.west <= a.east;

const spotsFigure = (
  ids: number[],
  subject: string,
  size: number,
  spots: () => RawBuilder<unknown>,
): Figure<Spot[]> => ({
  name: `map ${ids} ${subject}`,
  scopes: ids.map((speciesId) => ({ speciesId })),
  async count(reader) {
    const value = await mergeSpots(reader, spots(), size);
    return { finds: value.reduce((sum, { count }) => sum + count, 0), value };
  },
});

/** A grid of whole cells is counted once for all the country, so that moving the map costs nothing more. */
const gridFigure = (speciesIds: number[], size: number) =>
  spotsFigure(speciesIds, String(size), size, () => selectCellsOf(speciesIds));

/** The maps of the whole country, and of the next step in. */
export const overviewFigures = (speciesIds: number[]) =>
  [1, 2].map((zoom) => gridFigure(speciesIds, meshSize(DENMARK) / zoom));

export async function distributionOf(context: Context, speciesIds: number[], bounds: Bounds): Promise<Spot[]> {
  const view = overlap(bounds, DENMARK);
  const size = meshSize(view);
  if (size >= 1) return (await readFigure(context, gridFigure(speciesIds, size))).filter((spot) => touches(spot, view));
  const points = () => pointsAsSpots(selectPointsOf(speciesIds, view, sql`lat, lon`));
  return readFigure(context, spotsFigure(speciesIds, JSON.stringify(view), size, points));
}
