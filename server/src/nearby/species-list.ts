import type { NearbyQuery } from '@feltbog/core/nearby/api';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import type { Viewer } from '../http/endpoint.ts';
import { type Cursor, readCursor, toPage } from '../http/paging.ts';
import { storedIds } from '../species/stored-ids.ts';
import type { RankedSpecies } from '../species-pages/ranked-species.ts';
import { type Tally, tallyNearbyFinds } from './tally.ts';

const inListOrder = (a: Tally, b: Tally) => b.count - a.count || b.latest - a.latest || a.speciesId - b.speciesId;

const toCursor = ({ count, latest, speciesId }: Tally): Cursor => [count, `${latest}_${speciesId}`];

function fromCursor([count, rest]: Cursor): Tally {
  const [latest = 0, speciesId = 0] = rest.split('_').map(Number);
  return { count, latest, speciesId };
}

const toDate = (digits: number) =>
  String(digits)
    .padStart(8, '0')
    .replace(/(\d\d)(\d\d)$/, '-$1-$2');

/** A city has thousands of species with a find or two, so only those with enough finds for the page are sorted. */
function firstInOrder(tallies: Tally[], length: number): Tally[] {
  const fewest = new Int32Array(tallies.map(({ count }) => count)).sort().at(-length) ?? 0;
  return tallies.filter(({ count }) => count >= fewest).sort(inListOrder);
}

async function reportedBy(db: Db, ownerId: string, speciesIds: number[]): Promise<Set<number | null>> {
  if (speciesIds.length === 0) return new Set();
  const rows = await db
    .selectFrom('observations')
    .select('speciesId')
    .distinct()
    .where('ownerId', '=', ownerId)
    .where('speciesId', 'in', speciesIds)
    .where('status', '<>', 'rejected')
    .execute();
  return new Set(rows.map(({ speciesId }) => speciesId));
}

export async function pageOfNearbySpecies(
  { db, reader }: Pick<Context, 'db' | 'reader'>,
  { catalog, successors, listing }: RankedSpecies,
  query: NearbyQuery & { cursor?: string; limit: number },
  viewer: Viewer,
) {
  const cursor = readCursor(query.cursor);
  const after = cursor && fromCursor(cursor);
  const all = await tallyNearbyFinds(reader, query, successors);
  const rest = after ? all.filter((tally) => inListOrder(tally, after) > 0) : all;
  const page = toPage(firstInOrder(rest, query.limit + 1), query.limit, toCursor);
  const items = page.items.flatMap(({ speciesId, count, latest }) => {
    const species = catalog.byId(speciesId);
    return species ? { species, count, latest } : [];
  });
  const shown = items.map(({ species }) => species);
  const listed = await listing(shown);
  const reported = viewer && (await reportedBy(db, viewer.id, shown.flatMap(storedIds)));
  return {
    items: items.map(({ species, count, latest }) => ({
      species: listed(species),
      count,
      latestDate: toDate(latest),
      isNewToYou: reported ? !storedIds(species).some((id) => reported.has(id)) : undefined,
    })),
    nextCursor: page.nextCursor,
    speciesCount: all.length,
    findCount: all.reduce((sum, { count }) => sum + count, 0),
  };
}
