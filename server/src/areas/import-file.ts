import type { AreaKind } from '@feltbog/core/areas/area';
import type { Database } from '../database/database.ts';
import type { Progress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { interpretFeatures } from './interpret.ts';
import { areasOfSource } from './loaded-sources.ts';
import { type NewArea, publishAreas } from './publish.ts';
import { readAreaFile } from './reading/area-file.ts';
import { stemOf } from './reading/feature.ts';
import { Tally } from './tally.ts';

export interface ImportOptions {
  type?: AreaKind;
  nameField?: string;
  layer?: string;
  source?: string;
  dryRun?: boolean;
}

async function* featuresOf(path: string, chosenLayer: string | undefined, progress: Progress) {
  const layers = new Set<string>();
  let read = 0;
  for await (const feature of readAreaFile(path)) {
    progress('Reading features', ++read);
    layers.add(feature.layer);
    if (!chosenLayer || feature.layer === chosenLayer) yield feature;
  }
  if (chosenLayer && !layers.has(chosenLayer)) {
    throw new OperatorError(`There is no layer ${chosenLayer}. The file has: ${[...layers].join(', ')}.`);
  }
}

type Known = Pick<NewArea, 'kind' | 'name'>;

/** Two files can both be called export.geojson. One that shares no type or name with the old is not its new version. */
async function* unlessUnrelated(areas: AsyncIterable<NewArea>, old: Known[], source: string) {
  const [kinds, names] = [new Set(old.map(({ kind }) => kind)), new Set(old.map(({ name }) => name))];
  let isRelated = old.length === 0;
  for await (const area of areas) {
    isRelated ||= kinds.has(area.kind) || names.has(area.name);
    yield area;
  }
  if (isRelated) return;
  throw new OperatorError(
    `A file of this name has already given other areas (${[...kinds].join(', ')}). ` +
      `To keep both, give --source another name. To replace them, give --source "${source}".`,
  );
}

/** Gives the summary. */
export async function importAreaFile(database: Database, path: string, options: ImportOptions, progress: Progress) {
  const { type: kind, nameField, layer, dryRun } = options;
  const title = stemOf(path);
  const source = options.source ?? [title, layer].filter(Boolean).join(':').toLowerCase();
  const old = await areasOfSource(database.db, source);
  const tally = new Tally();
  const read = interpretFeatures(featuresOf(path, layer, progress), { title, kind, nameField }, tally);
  const areas = options.source ? read : unlessUnrelated(read, old, source);

  if (dryRun) for await (const _ of areas);
  else await publishAreas(database, source, areas);

  const replaced = new Set(old.map(({ areaId }) => areaId)).size;
  const outcome =
    replaced > 0 ? `They replace the ${replaced} of the source "${source}".` : `"${source}" is a new source.`;
  return `${tally.describe()}\n${outcome}${dryRun ? ' Dry run: nothing was changed.' : ''}`;
}
