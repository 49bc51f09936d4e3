import { AREA_KINDS, type AreaKind, type AreaSummary } from '@feltbog/core/areas/area';
import { EARTH_RADIUS_M, type Point } from '@feltbog/core/observations/position';
import Flatbush from 'flatbush';
import type { Database, Db } from '../database/database.ts';
import { cacheByRevision } from '../database/revisions.ts';
import { AREAS_REVISION, selectPublishedParts } from './publish.ts';
import { cacheRegions, PartReplaced } from './region-cache.ts';
import { createAreaSearch } from './search.ts';
import type { AreaPartRow } from './tables.ts';

export type Part = Omit<AreaPartRow, 'shape'>;
export type AreaDatabase = Pick<Database, 'db' | 'reader'>;
export type AreaIndex = Awaited<ReturnType<typeof loadIndex>>;

export const summarizeArea = ({ areaId, kind, name }: Part): AreaSummary => ({ id: areaId, kind, name });

/** Finds the items whose bounds come within some metres of a point. */
function indexBounds(parts: Part[]): (point: Point, withinM?: number) => Part[] {
  if (parts.length === 0) return () => [];
  const tree = new Flatbush(parts.length);
  for (const { west, south, east, north } of parts) tree.add(west, south, east, north);
  tree.finish();
  return ({ lat, lon }, withinM = 0) => {
    const radians = withinM / EARTH_RADIUS_M;
    const up = (radians * 180) / Math.PI;
    const across = up / Math.cos((lat * Math.PI) / 180 + radians);
    return tree.search(lon - across, lat - up, lon + across, lat + up).map((index) => parts[index] as Part);
  };
}

/** Nature areas are often cut up between files, but a municipality's newest borders replace its older ones. */
function groupIntoAreas(newestFirst: Part[]): Map<string, Part[]> {
  const areas = Map.groupBy(newestFirst, ({ areaId }) => areaId);
  for (const [id, parts] of areas) {
    const [newest] = parts;
    if (newest?.kind !== 'municipality') continue;
    areas.set(
      id,
      parts.filter(({ generation }) => generation === newest.generation),
    );
  }
  return areas;
}

async function loadIndex({ db, reader }: AreaDatabase) {
  const rows = await selectPublishedParts(reader)
    .select(['areaParts.generation', 'position', 'areaId', 'kind', 'areaParts.name', 'west', 'south', 'east', 'north'])
    .execute();
  const sources = await db.selectFrom('areaSources').select('credit').where('publishedAt', 'is not', null).execute();
  const areas = groupIntoAreas(rows.sort((a, b) => b.generation - a.generation || a.position - b.position));
  const parts = [...areas.values()].flat();
  const firstParts = [...areas.values()].map(([first]) => first as Part);
  const byKind = Map.groupBy(firstParts, ({ kind }) => kind);
  const municipalities = parts.filter(({ kind }) => kind === 'municipality');
  const named = parts.filter(({ kind }) => kind !== 'municipality' && kind !== 'paragraph3');
  const { withRegions, readAhead } = cacheRegions(db);
  return {
    partsOf: (id: string) => areas.get(id) ?? [],
    counts: Object.fromEntries(AREA_KINDS.map((kind) => [kind, byKind.get(kind)?.length ?? 0])) as Record<
      AreaKind,
      number
    >,
    credits: [...new Set(sources.flatMap(({ credit }) => credit ?? []))].sort(),
    municipalitiesNear: indexBounds(municipalities),
    paragraph3Near: indexBounds(parts.filter(({ kind }) => kind === 'paragraph3')),
    namedAreasNear: indexBounds(named),
    search: createAreaSearch(firstParts.filter(({ kind }) => kind !== 'paragraph3').map(summarizeArea)),
    withRegions,
    readAhead: (signal?: AbortSignal) => readAhead(named, signal),
  };
}

const watchers = new WeakMap<Db, () => Promise<AreaIndex>>();

/** Answers a question from the areas in force. It queries, so call it before a transaction and not inside. */
export async function askAreas<Answer>(
  database: AreaDatabase,
  question: (index: AreaIndex) => Answer | Promise<Answer>,
): Promise<Answer> {
  const current = watchers.get(database.db) ?? cacheByRevision(database.db, AREAS_REVISION, () => loadIndex(database));
  watchers.set(database.db, current);
  const index = await current();
  try {
    return await question(index);
  } catch (error) {
    if (error instanceof PartReplaced && index !== (await current())) return askAreas(database, question);
    throw error;
  }
}

/** One question may need the borders of dozens of named areas, and would otherwise wait for them to be read. */
export const readBordersAhead = (database: AreaDatabase, signal?: AbortSignal) =>
  askAreas(database, ({ readAhead }) => readAhead(signal));
