import type { Taxon } from '@feltbog/core/species/species';
import type { Db } from '../database/database.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { selectCurrentSpecies } from '../species/generations.ts';

export interface Taxonomy extends CatalogSpecies {
  rank: string | undefined;
  kingdom: string | undefined;
  family: string | undefined;
}

/** Each species with its rank and higher taxa, which the catalog does not keep in memory. */
export async function readTaxonomies(db: Db, catalog: Catalog, ids: number[]): Promise<[number, Taxonomy][]> {
  const currentIds = ids.map((id) => Number(catalog.byId(id)?.id ?? id));
  const rows = await selectCurrentSpecies(db)
    .select(['id', 'rank', 'classification'])
    .where('id', 'in', currentIds)
    .execute();
  const rowById = new Map(rows.map((row) => [String(row.id), row]));
  return ids.flatMap((id) => {
    const species = catalog.byId(id);
    if (!species) return [];
    const row = rowById.get(species.id);
    const classification: Taxon[] = JSON.parse(row?.classification ?? '[]');
    const nameAt = (wanted: string) => classification.find(({ rank }) => rank === wanted)?.name;
    return [[id, { ...species, rank: row?.rank, kingdom: nameAt('kingdom'), family: nameAt('family') }]];
  });
}
