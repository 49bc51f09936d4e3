// Hidden finds count here, as their square and month are public. So a season is made of whole months.
import type { SquareList, SquareSpecies } from '@feltbog/core/atlas/api';
import { squaresAround } from '@feltbog/core/atlas/grid';
import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { cacheLaggingFigures } from '../observations/lagging-figures.ts';
import { countsPublicly } from '../observations/visibility.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';

const SEASON_DAYS = 10;
const MAX_KEPT_LISTS = 10;

/** The month or two that the days around a date fall in, with a bit for each month. */
const seasonOf = (date: string) =>
  [-SEASON_DAYS, SEASON_DAYS].reduce(
    (months, days) => months | (2 << new Date(Date.parse(date) + days * DAY_MS).getUTCMonth()),
    0,
  );

function countSquare(reader: Db, code: string) {
  return reader
    .selectFrom('observations')
    .select([
      'speciesId',
      sql<number>`count(*)`.as('count'),
      sql<number>`coalesce(sum(distinct 1 << ("calendarDay" / 100)), 0)`.as('months'),
    ])
    .where('atlasSquare', '=', code)
    .where(countsPublicly)
    .groupBy('speciesId')
    .execute();
}

type Counts = Awaited<ReturnType<typeof countSquare>>;

export type CountedSpecies = SquareSpecies & { species: CatalogSpecies };

function bySpecies({ byId }: Catalog, squares: Counts[], season: number): Map<string, CountedSpecies> {
  const entries = new Map<string, CountedSpecies>();
  for (const { speciesId, count, months } of squares.flat()) {
    const species = byId(speciesId);
    if (!species) continue;
    const entry = entries.get(species.id) ?? { species, count: 0, inSeason: false };
    entry.count += count;
    entry.inSeason ||= (months & season) !== 0;
    entries.set(species.id, entry);
  }
  return entries;
}

const mostFindsFirst = (a: CountedSpecies, b: CountedSpecies) =>
  b.count - a.count || Number(a.species.id) - Number(b.species.id);

type Lists = Record<SquareList, CountedSpecies[]>;

function toLists(catalog: Catalog, here: Counts, around: Counts[], season: number): Lists {
  const seen = bySpecies(catalog, [here], season);
  const missing = [...bySpecies(catalog, around, season).values()].filter(({ species }) => !seen.has(species.id));
  return {
    seen: [...seen.values()].sort(mostFindsFirst),
    missing: missing.sort((a, b) => Number(b.inSeason) - Number(a.inSeason) || mostFindsFirst(a, b)),
  };
}

/** Each square's counts are kept apart, so that a new find has only its own square counted again. */
export function watchSquareSpecies({ db, reader, catalog }: Pick<Context, 'db' | 'reader' | 'catalog'>) {
  const keptCounts = cacheLaggingFigures<Counts>(db, (counts) => counts);
  const keptLists = new LRUCache<string, { basis: unknown[]; lists: Lists }>({ max: MAX_KEPT_LISTS });

  return async (code: string, date: string): Promise<Lists> => {
    const season = seasonOf(date);
    const species = await catalog();
    const count = (atlasSquare: string) =>
      keptCounts(atlasSquare, [{ atlasSquare }], () => countSquare(reader, atlasSquare));
    const [here, ...around] = await Promise.all([count(code), ...squaresAround(code).map(count)]);
    const basis = [species, season, here, ...around];
    const kept = keptLists.get(code);
    if (kept?.basis.every((part, index) => part === basis[index])) return kept.lists;
    const lists = toLists(species, here, around, season);
    keptLists.set(code, { basis, lists });
    return lists;
  };
}
