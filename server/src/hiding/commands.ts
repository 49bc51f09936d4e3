import { type CommandGroups, withContext } from '../cli/command.ts';
import { requireSpecies, speciesLabel } from '../cli/species-name.ts';
import { listSpecies } from './list-editing.ts';

export function addHidingCommands({ species }: CommandGroups) {
  species
    .command('hide')
    .description('put a species on the sensitive list, and hide the places of its finds')
    .argument('<name...>', 'its scientific or Danish name')
    .action(
      withContext(async (context, words: string[]) => {
        const sensitive = requireSpecies(await context.catalog(), words.join(' '));
        const hidden = await listSpecies(context, null, sensitive.scientificName);
        console.log(`${speciesLabel(sensitive)} is on the sensitive list. Finds newly hidden: ${hidden}.`);
      }),
    );
}
