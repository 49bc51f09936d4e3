import { type FindsOverview, MAX_MAPPED_FINDS } from '@feltbog/core/exports/api';
import { summarize } from '@feltbog/core/species/species';
import type { Context } from '../context.ts';
import { type PageQuery, readCursor, toPage } from '../http/paging.ts';
import { showObservations, viewOf } from '../observations/visibility.ts';
import { cursorOf, firstFinds, scanFinds } from './scan.ts';
import type { Selection } from './selection.ts';

/** Many of the finds around an area turn out to lie outside it. */
const AREA_BATCH_SIZE = 500;
const MAP_BATCH_SIZE = 2501;

export async function pageOfFinds(context: Context, selection: Selection, { limit, cursor }: PageQuery) {
  const after = readCursor(cursor);
  const batchSize = selection.areas.length > 0 ? AREA_BATCH_SIZE : limit + 1;
  const finds = await firstFinds(scanFinds(context, selection, { batchSize, after }), limit + 1);
  const { items, nextCursor } = toPage(finds, limit, cursorOf);
  return { items: await showObservations(context, items, selection.onlooker), nextCursor };
}

export async function overviewOfFinds(context: Context, selection: Selection): Promise<FindsOverview> {
  const columns = ['ownerId', 'status', 'hidden', 'speciesId', 'atlasSquare'] as const;
  const finds = await firstFinds(
    scanFinds(context, selection, { columns, batchSize: MAP_BATCH_SIZE }),
    MAX_MAPPED_FINDS + 1,
  );
  const mapped = finds.slice(0, MAX_MAPPED_FINDS);

  const points = new Map<string, FindsOverview['points'][number]>();
  const squares = new Map<string, number>();
  for (const find of mapped) {
    if (viewOf(find, selection.onlooker) === 'exact') {
      const [lat, lon] = [Math.round(find.lat * 1e5) / 1e5, Math.round(find.lon * 1e5) / 1e5];
      const point = points.get(`${lat},${lon}`);
      if (point) point.count += 1;
      else points.set(`${lat},${lon}`, { lat, lon, count: 1, findId: find.id });
    } else squares.set(find.atlasSquare, (squares.get(find.atlasSquare) ?? 0) + 1);
  }

  const species = (await context.catalog()).byId(selection.filter.speciesId ?? null);
  return {
    count: mapped.length,
    hasMore: finds.length > mapped.length,
    points: [...points.values()],
    squares: [...squares].map(([atlasSquare, count]) => ({ atlasSquare, count })),
    species: species ? summarize(species) : null,
  };
}
