import { hasRole, type User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { type FindFilter, redListCategories } from '@feltbog/core/exports/filter';
import type { Point } from '@feltbog/core/observations/position';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context.ts';
import { countsPublicly } from '../observations/visibility.ts';
import type { Catalog } from '../species/catalog.ts';
import { areaFilter } from './area-filter.ts';
import { isOneOf } from './number-lists.ts';

type Onlooker = Pick<User, 'id' | 'roles'> | null;

/** Everyone gets a visitor's view or a manager's: owning or reviewing a find does not put its place in a file. */
const ANY_MANAGER: Onlooker = { id: '', roles: ['manager'] };

interface Narrowing {
  condition: RawBuilder<unknown>;
  /** The index that can look it up, if any. */
  index?: string;
}

/** A filter, made ready to query. */
export interface Selection {
  filter: FindFilter;
  exact: boolean;
  /** Who the finds are shown to, for `viewOf`. */
  onlooker: Onlooker;
  /** All but the dates and the outlines of areas. */
  narrowings: Narrowing[];
  /** Set when the filter names an area. */
  contains?(point: Point): boolean;
}

export function getsExactPlaces(viewer: Onlooker, { places }: FindFilter): boolean {
  const isManager = hasRole(viewer, 'manager');
  if (places === 'exact' && !isManager) throw new Problem('forbidden', 'places');
  return isManager && places !== 'generalised';
}

function speciesIdsOf(catalog: Catalog, { speciesId, redList }: FindFilter): number[] | undefined {
  if (!speciesId && !redList) return undefined;
  let { species } = catalog;
  if (speciesId) {
    const chosen = catalog.byId(speciesId);
    if (!chosen) throw new Problem('species_unknown', 'speciesId');
    const below = `${chosen.scientificName} `;
    species = species.filter((each) => each === chosen || each.scientificName.startsWith(below));
  }
  if (redList) {
    const categories = redListCategories(redList);
    species = species.filter((each) => categories.includes(each.redList ?? ''));
  }
  return species.flatMap(({ id, formerIds }) => [Number(id), ...formerIds]);
}

/** The atlas index lacks the finds that have no species yet. */
function inSquare(code: string, status: FindFilter['status']): Narrowing {
  const condition = sql`"atlasSquare" = ${code}`;
  if (status === 'all' || status === 'pendingId') return { condition };
  return { condition: sql`${countsPublicly} and ${condition}`, index: 'observationsBySquare' };
}

export async function selectFinds(context: Context, filter: FindFilter, exact: boolean): Promise<Selection> {
  const { status, groupId, atlasSquare, origin, from, to } = filter;
  if (from && to && to < from) throw new Problem('dates_reversed', 'to');
  const speciesIds = speciesIdsOf(await context.catalog(), filter);
  const area = await areaFilter(context, filter, exact);

  const narrowings = [
    { condition: status === 'all' ? sql`status <> 'rejected'` : sql`status = ${sql.lit(status)}` },
    groupId && { condition: sql`"groupId" = ${groupId}` },
    atlasSquare && inSquare(atlasSquare, status),
    origin && { condition: origin === 'own' ? sql`"sourceName" is null` : sql`"sourceName" is not null` },
    speciesIds && { condition: isOneOf('speciesId', speciesIds), index: 'observationsBySpecies' },
    area?.narrowing,
  ].filter((narrowing) => typeof narrowing === 'object');
  return { filter, exact, onlooker: exact ? ANY_MANAGER : null, narrowings, contains: area?.contains };
}
