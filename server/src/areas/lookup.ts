import type { AreaSummary } from '@feltbog/core/areas/area';
import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Point } from '@feltbog/core/observations/position';
import { type AreaDatabase, type AreaIndex, askAreas, summarizeArea } from './area-index.ts';
import { enclosingBounds, type Shape } from './shape.ts';

export interface Area extends AreaSummary {
  bounds: Bounds;
  shape: Shape;
}

/** A nature area or a municipality. */
export const findArea = (database: AreaDatabase, id: string) =>
  askAreas(database, async (index): Promise<Area | undefined> => {
    const parts = index.partsOf(id);
    if (!parts[0]) return undefined;
    const regions = (await index.withRegions(parts)).map(({ region }) => region);
    return {
      ...summarizeArea(parts[0]),
      bounds: enclosingBounds(parts),
      shape: regions.flatMap(({ shape }) => shape),
    };
  });

export const countAreas = (database: AreaDatabase) => askAreas(database, ({ counts }) => counts);

export async function municipalityAt(index: AreaIndex, point: Point): Promise<AreaSummary | null> {
  const candidates = await index.withRegions(index.municipalitiesNear(point));
  const holder = candidates.find(({ region }) => region.contains(point));
  return holder ? summarizeArea(holder.part) : null;
}
