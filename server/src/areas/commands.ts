import { AREA_KINDS } from '@feltbog/core/areas/area';
import { Option } from 'commander';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { clearProgress, consoleProgress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import type { ImportOptions } from './import-file.ts';
import { listAreaSources } from './loaded-sources.ts';
import { removeAreaSource } from './publish.ts';

export function addAreasCommands({ program, imports }: CommandGroups) {
  imports
    .command('areas')
    .description('load nature areas or municipalities from GeoJSON, TopoJSON, a Shapefile or a GeoPackage')
    .argument('<file>')
    .addOption(new Option('--type <type>', 'not needed for official layers').choices(AREA_KINDS))
    .option('--name-field <field>', 'the field that names each area')
    .option('--layer <layer>', 'only this layer of a file that has several')
    .option('--source <name>', 'the source to replace, by default the name of the file')
    .option('--dry-run', 'say what would change, and change nothing')
    .action(
      withContext(async (context, file: string, options: ImportOptions) => {
        const { importAreaFile } = await import('./import-file.ts');
        const summary = await importAreaFile(context, file, options, consoleProgress());
        clearProgress();
        console.log(summary);
      }),
    );

  const areas = program.command('areas').description('the sources of nature areas and municipalities');

  areas
    .command('list')
    .description('show each source with its number of areas')
    .action(
      withContext(async ({ db }) => {
        const lines = (await listAreaSources(db)).map(({ name, kind, areas }) => `${name}\t${kind}\t${areas}`);
        console.log(lines.join('\n') || 'No areas are loaded.');
      }),
    );

  areas
    .command('remove')
    .description('remove the areas of one source')
    .argument('<source>')
    .action(
      withContext(async (context, source: string) => {
        if (!(await removeAreaSource(context, source))) {
          throw new OperatorError(`There is no source "${source}". See feltbog areas list.`);
        }
        console.log(`Removed the source "${source}".`);
      }),
    );
}
