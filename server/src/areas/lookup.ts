import type { AreaSummary } from '@feltbog/core/areas/area';
import type { Point } from '@feltbog/core/observations/position';
import { type AreaDatabase, type AreaIndex, askAreas, type Part, summarizeArea } from './area-index.ts';
import { type Bounds, enclosingBounds, type Shape } from './shape.ts';

export interface Area extends AreaSummary {
  bounds: Bounds;
  shape: Shape;
  contains(point: Point): boolean;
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
      contains: (point) => regions.some((region) => region.contains(point)),
    };
  });

export const countAreas = (database: AreaDatabase) => askAreas(database, ({ counts }) => counts);

async function locateAmong(index: AreaIndex, parts: Part[]) {
  const regions = new Map((await index.withRegions(parts)).map(({ part, region }) => [part, region]));
  return (point: Point): AreaSummary | null => {
    const holder = index.municipalitiesNear(point).find((part) => regions.get(part)?.contains(point));
    return holder ? summarizeArea(holder) : null;
  };
}

export const municipalityAt = async (index: AreaIndex, point: Point) =>
  (await locateAmong(index, index.municipalitiesNear(point)))(point);

/** For many points: reads all the borders once, and gives a function that needs no database. */
export const municipalityLocator = (database: AreaDatabase) =>
  askAreas(database, (index) => locateAmong(index, index.municipalities));
