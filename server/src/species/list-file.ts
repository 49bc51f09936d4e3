import { basename } from 'node:path';
import { openDataFile } from '../importing/data-file.ts';
import type { Progress } from '../importing/progress.ts';
import { isJson, readJsonList } from './json-list.ts';
import type { SpeciesList } from './list.ts';
import { readTableList } from './table-list.ts';
import { gatherSpecies } from './usages.ts';

export const MAX_LIST_BYTES = 500 * 1024 ** 2;

export async function readSpeciesList(path: string, progress: Progress): Promise<SpeciesList> {
  using file = await openDataFile(path, MAX_LIST_BYTES);
  const [only] = file.files.length === 1 ? file.files : [];
  const { usages, ...origin } =
    only && (await isJson(only)) ? await readJsonList(only) : await readTableList(file, basename(path), progress);
  return { ...origin, ...gatherSpecies(usages) };
}
