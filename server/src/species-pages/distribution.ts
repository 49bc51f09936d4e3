import { cellOf } from '@feltbog/core/nearby/cells';
import { type Bounds, meshSize } from '@feltbog/core/nearby/spots';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../database/database.ts';
import { isInBounds, mergeSpots, pointsAsSpots } from '../nearby/spots.ts';
import { isPublicPoint } from '../observations/visibility.ts';

/** Cells are numbered row by row, so the range of cells narrows the scan to the view's latitudes. */
export const selectPointsOf = (speciesIds: number[], view: Bounds, columns: RawBuilder<unknown>) => sql`
  select ${columns} from observations
  where "speciesId" in (${sql.join(speciesIds)}) and ${isPublicPoint} and ${isInBounds(view)}
    and cell between ${cellOf({ lat: view.south, lon: view.west })} and ${cellOf({ lat: view.north, lon: view.east })}`;

export function countDistribution(reader: Db, speciesIds: number[], view: Bounds) {
  const size = meshSize(view);
  if (size < 1) return mergeSpots(reader, pointsAsSpots(selectPointsOf(speciesIds, view, sql`lat, lon`)), size);
  // The index is in the order of cells, so they are summed up without sorting the finds.
  const summary = sql`min(lat) as south, max(lat) as north, min(lon) as west, max(lon) as east, count(*) as count`;
  return mergeSpots(reader, sql`${selectPointsOf(speciesIds, view, summary)} group by "speciesId", hidden, cell`, size);
}
