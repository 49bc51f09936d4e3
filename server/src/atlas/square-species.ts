// Hidden finds count here, as their square and month are public. So a season is made of whole months.
import type { SquareList, SquareSpecies } from '@feltbog/core/atlas/api';
import { squaresAround } from '@feltbog/core/atlas/grid';
import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import type { GroupId } from '@feltbog/core/species/groups';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context.ts';
import { readFigures } from '../figures/cache.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { type SquareCounts, squareFigure } from './square-counts.ts';

const SEASON_DAYS = 10;
const MAX_KEPT_LISTS = 10;

/** The month or two that the days around a date fall in, with a bit for each month. */
const seasonOf = (date: string) =>
  [-SEASON_DAYS, SEASON_DAYS].reduce(
    (months, days) => months | (2 << new Date(Date.parse(date) + days * DAY_MS).getUTCMonth()),
    0,
  );

interface Entry {
  species: CatalogSpecies;
  id: number;
  count: number;
  months: number;
}

function bySpecies({ byId }: Catalog, squares: SquareCounts[]): Map<CatalogSpecies, Entry> {
  const entries = new Map<CatalogSpecies, Entry>();
  for (const square of squares) {
    for (const [speciesId, count, months] of square) {
      const species = byId(speciesId);
      if (!species) continue;
      const entry = entries.get(species);
      if (!entry) entries.set(species, { species, id: Number(species.id), count, months });
      else {
        entry.count += count;
        entry.months |= months;
      }
    }
  }
  return entries;
}

const mostFindsFirst = (a: Entry, b: Entry) => b.count - a.count || a.id - b.id;

type Lists = Record<SquareList, Entry[]>;

function toLists(catalog: Catalog, squares: SquareCounts[]): Lists {
  const seen = bySpecies(catalog, squares.slice(0, 1));
  const missing = [...bySpecies(catalog, squares.slice(1)).values()].filter(({ species }) => !seen.has(species));
  return { seen: [...seen.values()].sort(mostFindsFirst), missing: missing.sort(mostFindsFirst) };
}

/** What is missing is listed with the species that are in season first. */
function listsFor({ seen, missing }: Lists, date: string, groupId?: GroupId) {
  const season = seasonOf(date);
  const isInSeason = ({ months }: Entry) => (months & season) !== 0;
  const inGroup = (entries: Entry[]) =>
    groupId ? entries.filter(({ species }) => species.groupId === groupId) : entries;
  const absent = inGroup(missing);
  return {
    seen: inGroup(seen),
    missing: absent.filter(isInSeason).concat(absent.filter((entry) => !isInSeason(entry))),
    describe: (entry: Entry): Omit<SquareSpecies, 'species'> => ({ count: entry.count, inSeason: isInSeason(entry) }),
  };
}

/** Each square's counts are kept apart, so that a new find has only its own square counted again. */
export function watchSquareSpecies(context: Pick<Context, 'db' | 'reader' | 'catalog'>) {
  const keptLists = new LRUCache<string, { basis: unknown[]; lists: Lists }>({ max: MAX_KEPT_LISTS });

  return async (code: string, date: string, groupId?: GroupId) => {
    const catalog = await context.catalog();
    const squares = await readFigures(context, [code, ...squaresAround(code)].map(squareFigure));
    const basis = [catalog, ...squares];
    const kept = keptLists.get(code);
    const lists = kept?.basis.every((part, index) => part === basis[index]) ? kept.lists : toLists(catalog, squares);
    keptLists.set(code, { basis, lists });
    return listsFor(lists, date, groupId);
  };
}
