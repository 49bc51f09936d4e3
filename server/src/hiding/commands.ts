import { foldNames } from '@feltbog/core/species/name-folding';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { OperatorError } from '../operator-error.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { listSpecies } from './list-editing.ts';

const label = ({ danishName, scientificName }: CatalogSpecies) =>
  danishName ? `${danishName} (${scientificName})` : scientificName;

function requireSpecies(catalog: Catalog, name: string): CatalogSpecies {
  const similar = catalog.search({ text: name, limit: 5 });
  const byDanishName = similar.filter(
    ({ danishName }) => danishName && foldNames(danishName) === foldNames(name.trim()),
  );
  const species = catalog.byName(name) ?? (byDanishName.length === 1 ? byDanishName[0] : undefined);
  if (species) return species;
  const hint = similar.length > 0 ? ` Did you mean ${similar.map(label).join(', ')}?` : '';
  throw new OperatorError(`"${name}" is not the name of exactly one species.${hint}`);
}

export function addHidingCommands({ species }: CommandGroups) {
  species
    .command('hide')
    .description('put a species on the sensitive list, and hide the places of its finds')
    .argument('<name...>', 'its scientific or Danish name')
    .action(
      withContext(async (context, words: string[]) => {
        const sensitive = requireSpecies(await context.catalog(), words.join(' '));
        const hidden = await listSpecies(context, null, sensitive.scientificName);
        console.log(`${label(sensitive)} is on the sensitive list. Finds newly hidden: ${hidden}.`);
      }),
    );
}
