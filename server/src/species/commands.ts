import { type CommandGroups, withContext } from '../cli/command.ts';
import { clearProgress, consoleProgress } from '../importing/progress.ts';

export function addSpeciesCommands({ imports }: CommandGroups) {
  imports
    .command('species')
    .description('update the species list from a file, all or nothing')
    .argument('<file>', 'JSON, a Darwin Core checklist archive, CSV (also gzipped) or xlsx')
    .option('--dry-run', 'say what would change, and change nothing')
    .action(
      withContext(async (context, file: string, { dryRun }: { dryRun?: boolean }) => {
        const { readSpeciesList } = await import('./list-file.ts');
        const { importSpeciesList, previewSpeciesList } = await import('./import.ts');
        const progress = consoleProgress();
        const list = await readSpeciesList(file, progress);
        const summary = dryRun
          ? `${await previewSpeciesList(context, list)}\nDry run: nothing was changed.`
          : await importSpeciesList(context, list, progress);
        clearProgress();
        console.log(summary);
      }),
    );
}
