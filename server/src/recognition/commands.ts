import { type CommandGroups, withContext } from '../cli/command.ts';
import type { Context } from '../context.ts';
import { consoleProgress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { createEncoder } from './encoder.ts';
import { photosInFolder } from './labelled-photos.ts';
import { isModelInstalled } from './model-files.ts';
import { replaceReferences } from './references.ts';

async function importButterflies(context: Context, folder: string, { dryRun }: { dryRun?: boolean }) {
  const { photos, unknownFolders } = await photosInFolder(await context.catalog(), folder);
  if (unknownFolders.length > 0)
    console.log(`Not the name of a Danish butterfly, so left out: ${unknownFolders.join(', ')}.`);
  if (photos.length === 0)
    throw new OperatorError(`${folder} has no photos in folders named for species, such as Aglais_io.`);
  if (dryRun) return console.log(`${photos.length} photos. Dry run: nothing was changed.`);
  if (!isModelInstalled(context.settings))
    throw new OperatorError('There is no model yet. Run "feltbog fetch model" first.');
  using encoder = createEncoder(context.settings);
  console.log(await replaceReferences(context.db, encoder, 'folder', photos, consoleProgress()));
}

export function addRecognitionCommands({ imports }: CommandGroups) {
  imports
    .command('butterflies')
    .description('sharpen recognition with labelled photos, in place of those imported before')
    .argument('<folder>', 'with one subfolder for each species, such as Aglais_io')
    .option('--dry-run', 'count the photos, and change nothing')
    .action(withContext(importButterflies));
}
