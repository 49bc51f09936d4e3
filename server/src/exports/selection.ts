import { hasRole } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { type FindFilter, redListCategories } from '@feltbog/core/exports/filter';
import { type Area, findArea } from '../areas/lookup.ts';
import type { Context } from '../context.ts';
import type { Onlooker } from '../observations/visibility.ts';
import type { Catalog } from '../species/catalog.ts';
import { storedIds } from '../species/stored-ids.ts';

/** Everyone gets a visitor's view or a manager's: owning or reviewing a find does not put its place in a file. */
const ANY_MANAGER: Onlooker = { id: '', roles: ['manager'] };

/** A filter with its species and areas looked up. It is plain data, so that it can be sent to another thread. */
export interface Selection {
  filter: FindFilter;
  exact: boolean;
  /** Who the finds are shown to, for `viewOf`. */
  onlooker: Onlooker;
  speciesIds: number[] | undefined;
  areas: Pick<Area, 'bounds' | 'shape'>[];
}

export function getsExactPlaces(viewer: Onlooker, { places }: FindFilter): boolean {
  const isManager = hasRole(viewer, 'manager');
  if (places === 'exact' && !isManager) throw new Problem('forbidden', 'places');
  return isManager && places !== 'generalised';
}

function speciesIdsOf(catalog: Catalog, { speciesId, redList }: FindFilter): number[] {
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
  return species.flatMap(storedIds);
}

async function areasOf(context: Context, filter: FindFilter) {
  const areas = [];
  for (const field of ['areaId', 'municipalityId'] as const) {
    if (!filter[field]) continue;
    const area = await findArea(context, filter[field]);
    if (!area) throw new Problem('area_unknown', field);
    areas.push({ bounds: area.bounds, shape: area.shape });
  }
  return areas;
}

export async function selectFinds(context: Context, filter: FindFilter, exact: boolean): Promise<Selection> {
  const { from, to, speciesId, redList } = filter;
  if (from && to && to < from) throw new Problem('dates_reversed', 'to');
  return {
    filter,
    exact,
    onlooker: exact ? ANY_MANAGER : null,
    speciesIds: speciesId || redList ? speciesIdsOf(await context.catalog(), filter) : undefined,
    areas: await areasOf(context, filter),
  };
}
