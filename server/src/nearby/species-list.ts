import type { NearbyQuery } from '@feltbog/core/nearby/api';
import { type SqlBool, sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import type { Viewer } from '../http/endpoint.ts';
import { type Cursor, readCursor, toPage } from '../http/paging.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import type { RankedSpecies } from '../species-pages/ranked-species.ts';
import { storedIds } from '../species-pages/stored-ids.ts';
import { type Tally, tallyNearbyFinds } from './tally.ts';

type Place = Tally & { id: number };

const byPlace = (a: Place, b: Place) => b.count - a.count || b.latest - a.latest || a.id - b.id;

const toCursor = ({ count, latest, id }: Place): Cursor => [count, `${latest}_${id}`];

function placeOf([count, rest]: Cursor): Place {
  const [latest = 0, id = 0] = rest.split('_').map(Number);
  return { count, latest, id };
}

const toDate = (digits: number) =>
  String(digits)
    .padStart(8, '0')
    .replace(/(\d\d)(\d\d)$/, '-$1-$2');

function followMerges(tallies: Map<number, Tally>, catalog: Catalog) {
  const merged = new Map<CatalogSpecies, Place & { species: CatalogSpecies }>();
  for (const [storedId, { count, latest }] of tallies) {
    const species = catalog.byId(storedId);
    if (!species) continue;
    const other = merged.get(species) ?? { count: 0, latest };
    merged.set(species, {
      species,
      id: Number(species.id),
      count: count + other.count,
      latest: Math.max(latest, other.latest),
    });
  }
  return [...merged.values()];
}

async function reportedBy(db: Db, ownerId: string, speciesIds: number[]): Promise<Set<number | null>> {
  if (speciesIds.length === 0) return new Set();
  const rows = await db
    .selectFrom('observations')
    .select('speciesId')
    .distinct()
    .where('ownerId', '=', ownerId)
    .where('speciesId', 'in', speciesIds)
    .where(sql<SqlBool>`status <> 'rejected'`)
    .execute();
  return new Set(rows.map(({ speciesId }) => speciesId));
}

export async function pageOfNearbySpecies(
  { db, reader }: Pick<Context, 'db' | 'reader'>,
  { catalog, listed }: RankedSpecies,
  query: NearbyQuery & { cursor?: string; limit: number },
  viewer: Viewer,
) {
  const cursor = readCursor(query.cursor);
  const after = cursor && placeOf(cursor);
  const all = followMerges(await tallyNearbyFinds(reader, query), catalog);
  const rest = all.filter((place) => !after || byPlace(place, after) > 0).sort(byPlace);
  const { items, nextCursor } = toPage(rest, query.limit, toCursor);
  const shownIds = items.flatMap(({ species }) => storedIds(species));
  const reported = viewer && (await reportedBy(db, viewer.id, shownIds));
  return {
    items: items.map(({ species, count, latest }) => ({
      species: listed(species),
      count,
      latestDate: toDate(latest),
      isNewToYou: reported ? !storedIds(species).some((id) => reported.has(id)) : undefined,
    })),
    nextCursor,
    speciesCount: all.length,
    findCount: all.reduce((sum, { count }) => sum + count, 0),
  };
}
