import { RED_LIST_FILTERS, STATUS_FILTERS } from '@feltbog/core/exports/filter';
import { SPECIES_GROUP_IDS } from '@feltbog/core/species/groups';
import { Option } from 'commander';
import { type CommandGroups, requireInstallation, withContext } from '../cli/command.ts';
import type { ExportOptions } from './command-options.ts';

function hiddenFindsNote({ exactPlaces, area, municipality }: ExportOptions) {
  if (exactPlaces) return 'Hidden places are exact, and the export is logged. Do not pass the file on.';
  return area || municipality
    ? 'Hidden finds are left out of an area, unless you give --exact-places.'
    : 'Hidden finds are given by month and 10 km square.';
}

export function addExportsCommands({ program }: CommandGroups) {
  program
    .command('export')
    .description('write finds to a file')
    .argument('<file>', 'ends in .csv, .xlsx, .geojson, .gpkg or .zip (Darwin Core)')
    .addOption(new Option('--status <status>', 'review status').choices(STATUS_FILTERS).default('approved'))
    .option('--species <name>', 'a scientific name, Danish name or id')
    .addOption(new Option('--group <group>', 'a species group').choices(SPECIES_GROUP_IDS))
    .option('--area <name>', 'the name or id of a nature area')
    .option('--municipality <name>', 'the name or id of a municipality')
    .option('--square <code>', 'a 10 km atlas square, such as 32U57622')
    .option('--from <date>', 'the first day, as YYYY-MM-DD')
    .option('--to <date>', 'the last day')
    .addOption(new Option('--red-list <category>', 'red-list status').choices(RED_LIST_FILTERS))
    .addOption(new Option('--origin <origin>', 'reported here, or imported').choices(['own', 'imported']))
    .option('--exact-places', 'give the exact places of hidden finds; this is logged')
    .hook('preAction', requireInstallation)
    .action(
      withContext(async (context, file: string, options: ExportOptions) => {
        const { exportToFile } = await import('./export-to-file.ts');
        const count = await exportToFile(context, file, options);
        const hint =
          options.status === 'approved' ? ' Only approved finds are included; --status all gives the rest too.' : '';
        console.log(`Finds written to ${file}: ${count}. ${hiddenFindsNote(options)}${hint}`);
      }),
    );
}
