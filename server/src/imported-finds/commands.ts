import { Option } from 'commander';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { clearProgress, consoleProgress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import type { FindImportOptions } from './import.ts';

export function addImportedFindsCommands({ imports }: CommandGroups) {
  imports
    .command('finds')
    .description('add finds from another system, leaving out those that are here already')
    .argument(
      '<file>',
      "a Darwin Core archive, Arter.dk's xlsx export, or CSV (also gzipped) with Darwin Core headings",
    )
    .option('--dry-run', 'say what would be added, and add nothing')
    .option('--source <name>', 'the source to show for rows that name none')
    .option('--rejects <file>', 'where to write the rows that cannot be used (default: in the data folder)')
    .addOption(new Option('--date-order <order>', 'for dates like 03/04/2020').choices(['dmy', 'mdy']))
    .action(
      withContext(async (context, file: string, options: FindImportOptions) => {
        const { importFinds } = await import('./import.ts');
        const { summarizeImport } = await import('./summary.ts');
        const outcome = await importFinds(context, file, options, consoleProgress());
        clearProgress();
        if (outcome.usable === 0 && outcome.rejected.size > 0)
          throw new OperatorError(`${file} has no usable finds.\n${summarizeImport(outcome)}`);
        console.log(summarizeImport(outcome));
        if (options.dryRun) console.log('Dry run: nothing was changed.');
      }),
    );
}
