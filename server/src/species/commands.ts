import { type CommandGroups, withContext } from '../cli/command.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import { readSpeciesRecords, reviseSpeciesList } from './generations.ts';
import { readJsonList } from './json-list.ts';
import { mergeSpeciesList } from './merge.ts';
import type { SpeciesRecord } from './record.ts';

export function addSpeciesCommands({ imports }: CommandGroups) {
  imports
    .command('species')
    .description('update the species list from a file, all or nothing')
    .argument('<file>')
    .option('--dry-run', 'say what would change, and change nothing')
    .action(
      withContext(async (context, file: string, { dryRun }: { dryRun?: boolean }) => {
        const list = await readJsonList(file);
        const merge = (current: SpeciesRecord[]) => mergeSpeciesList(current, list);
        const { added, matched } = dryRun
          ? merge(await readSpeciesRecords(context.db))
          : await reviseSpeciesList(context.db, merge);
        if (!dryRun) await hideFindsOfSensitiveSpecies(context);
        console.log(`${added} new species, ${matched} already known.${dryRun ? ' Dry run: nothing was changed.' : ''}`);
      }),
    );
}
