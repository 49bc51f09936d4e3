import { join } from 'node:path';
import type { AreaKind } from '@feltbog/core/areas/area';
import type { Context } from '../context.ts';
import { ServiceError } from '../fetching/request.ts';
import type { Source } from '../fetching/source.ts';
import type { Progress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { forget, keep, readKept } from './fetching/answers.ts';
import { fetchFromOverpass } from './fetching/overpass.ts';
import { fetchWfsLayer } from './fetching/wfs.ts';
import { interpretFeatures } from './interpret.ts';
import { publishAreas } from './publish.ts';
import { Tally } from './tally.ts';

interface Layer {
  source: string;
  credit: string;
  read(
    context: Context,
    work: { folder: string; tally: Tally; progress: Progress },
  ): Promise<Parameters<typeof publishAreas>[2]>;
}

const miljoeportal = (layer: string, kind: AreaKind): Layer => ({
  source: `miljoeportal:${layer}`,
  credit: 'Danmarks Miljøportal',
  read: async ({ settings }, { folder, tally, progress }) =>
    interpretFeatures(fetchWfsLayer(settings, `dai:${layer}`, folder, progress), { title: layer, kind }, tally),
});

const openStreetMap = (name: string, kind: AreaKind, filters: string[]): Layer => ({
  source: `openstreetmap:${name}`,
  credit: '© OpenStreetMap contributors',
  read: ({ settings }, { tally }) => fetchFromOverpass(settings, kind, filters, tally),
});

const LAYERS = [
  miljoeportal('habitat_omr', 'habitat'),
  miljoeportal('fugle_bes_omr', 'birdProtection'),
  miljoeportal('fredede_omr', 'protected'),
  miljoeportal('natur_vildt_reservat', 'reserve'),
  miljoeportal('ramsar_omr', 'ramsar'),
  openStreetMap('national-parks', 'nationalPark', [
    'wr[boundary=national_park]',
    'wr[boundary=protected_area][name~"^Nationalpark "]',
  ]),
  openStreetMap('nature-sites', 'natureSite', [
    'wr[leisure=nature_reserve][boundary!=national_park][name!~"^Nationalpark "]',
  ]),
  // Sweden's neighbouring municipalities touch the border, and are spelled "kommun".
  openStreetMap('municipalities', 'municipality', ['rel[boundary=administrative][admin_level=7][name~"kommune$",i]']),
];

const PARAGRAPH_3 = miljoeportal('bes_naturtyper', 'paragraph3');

/** Gives its summary. A layer that an unfinished fetch has already published is not fetched again. */
async function fetchLayer(context: Context, layer: Layer, workFolder: string, progress: Progress): Promise<string> {
  const folder = join(workFolder, layer.source.replace(':', '-'));
  const earlier = await readKept(`${folder}.done`);
  if (earlier) return earlier;
  progress(`Fetching ${layer.source}`);
  const tally = new Tally();
  try {
    await publishAreas(context, layer.source, await layer.read(context, { folder, tally, progress }), layer.credit);
  } catch (error) {
    // Pages that arrived whole but could not be used would only fail again.
    if (!(error instanceof ServiceError)) await forget(folder);
    throw error;
  }
  await keep(`${folder}.done`, tally.describe());
  await forget(folder);
  return tally.describe();
}

/** Each layer is a source of its own, so one that fails keeps its old areas and does not stop the others. */
export const areasSource: Source = {
  name: 'areas',
  async fetch(context, progress) {
    const { dataDir, env } = context.settings;
    const workFolder = join(dataDir, 'downloads', 'areas');
    const lines = [];
    let failures = 0;
    for (const layer of env.FELTBOG_FETCH_PARAGRAPH3 === 'on' ? [...LAYERS, PARAGRAPH_3] : LAYERS) {
      const outcome = await fetchLayer(context, layer, workFolder, progress).catch((error) => {
        if (!(error instanceof OperatorError)) throw error;
        failures++;
        return `Unchanged: ${error.message}`;
      });
      lines.push(`${layer.source}: ${outcome}`);
    }
    const summary = `${lines.length - failures} of ${lines.length} layers are up to date.\n${lines.join('\n')}`;
    if (failures > 0) throw new OperatorError(summary);
    await forget(workFolder);
    return summary;
  },
};
