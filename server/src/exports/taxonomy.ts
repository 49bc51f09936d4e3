import type { Taxon } from '@feltbog/core/species/species';
import type { Db } from '../database/database.ts';
import { taxonAt } from '../species/classification.ts';
import { selectCurrentSpecies } from '../species/generations.ts';
import type { SpeciesRow } from '../species/tables.ts';

const COLUMNS = ['scientificName', 'danishName', 'groupId', 'redList', 'isProtected', 'isInvasive', 'rank'] as const;

export interface Taxonomy extends Pick<SpeciesRow, (typeof COLUMNS)[number]> {
  kingdom: string | undefined;
  family: string | undefined;
}

const readRows = async (db: Db, ids: number[]) =>
  ids.length === 0
    ? []
    : selectCurrentSpecies(db)
        .select(['id', 'mergedInto', 'classification', ...COLUMNS])
        .where('id', 'in', ids)
        .execute();

/** Each species with its higher taxa. A merged id gives its successor. */
export async function readTaxonomies(db: Db, ids: number[]): Promise<[number, Taxonomy][]> {
  const rows = await readRows(db, ids);
  const successors = await readRows(
    db,
    rows.flatMap(({ mergedInto }) => mergedInto ?? []),
  );
  return rows.map((row) => {
    const { classification, ...species } = successors.find(({ id }) => id === row.mergedInto) ?? row;
    const taxa: Taxon[] = JSON.parse(classification);
    return [row.id, { ...species, kingdom: taxonAt(taxa, 'kingdom'), family: taxonAt(taxa, 'family') }];
  });
}
