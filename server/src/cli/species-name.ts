import { foldNames } from '@feltbog/core/species/name-folding';
import { OperatorError } from '../operator-error.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';

export const speciesLabel = ({ danishName, scientificName }: CatalogSpecies) =>
  danishName ? `${danishName} (${scientificName})` : scientificName;

/** The species that an operator means by a scientific or Danish name. */
export function requireSpecies(catalog: Catalog, name: string): CatalogSpecies {
  const similar = catalog.search({ text: name, limit: 5 });
  const byDanishName = similar.filter(
    ({ danishName }) => danishName && foldNames(danishName) === foldNames(name.trim()),
  );
  const species = catalog.byName(name) ?? (byDanishName.length === 1 ? byDanishName[0] : undefined);
  if (species) return species;
  const hint = similar.length > 0 ? ` Did you mean ${similar.map(speciesLabel).join(', ')}?` : '';
  throw new OperatorError(`"${name}" is not the name of exactly one species.${hint}`);
}
