import { hash } from 'node:crypto';
import { join } from 'node:path';
import * as v from 'valibot';
import { ServiceError } from '../../fetching/request.ts';
import type { Progress } from '../../importing/progress.ts';
import type { Settings } from '../../settings.ts';
import type { RawFeature } from '../reading/feature.ts';
import { forget, keep, readKept, requestText } from './answers.ts';

const MILJOEPORTAL_WFS = 'https://arealeditering-dist-geo.miljoeportal.dk/geoserver/wfs';
const CRS = 'EPSG:25832';
const PAGE_SIZE = 1000;

const Page = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    numberMatched: v.number(),
    features: v.array(v.object({ properties: v.record(v.string(), v.unknown()), geometry: v.unknown() })),
  }),
);

function pageUrl({ env }: Settings, layer: string, startIndex: number): URL {
  const url = new URL(env.FELTBOG_WFS_URL || MILJOEPORTAL_WFS);
  const parameters = {
    service: 'WFS',
    version: '2.0.0',
    request: 'GetFeature',
    typeNames: layer,
    outputFormat: 'application/json',
    srsName: CRS,
    sortBy: 'Objekt_id',
    count: PAGE_SIZE,
    startIndex,
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
  return url;
}

async function readPage(settings: Settings, url: URL, path: string) {
  const kept = await readKept(path);
  const text = kept ?? (await requestText(settings, url));
  const { success, output } = v.safeParse(Page, text);
  if (!success) {
    // GeoServer reports a fault as XML, and with status 200.
    const fault = text.slice(0, 5000).match(/ExceptionText>([^<]+)/)?.[1];
    throw new ServiceError(
      url,
      fault ? `answered: ${fault.trim()}` : 'gave an answer that is cut off, or has no total.',
    );
  }
  if (!kept) await keep(path, text);
  return output;
}

/** All of a layer, page by page. Pages are kept in `folder`, so that a later try need not ask for them again. */
export async function* fetchWfsLayer(
  settings: Settings,
  layer: string,
  folder: string,
  progress: Progress,
): AsyncGenerator<RawFeature> {
  const seen = new Set<string>();
  let total: number | undefined;
  for (let read = 0; total === undefined || read < total; ) {
    const url = pageUrl(settings, layer, read);
    const { numberMatched, features } = await readPage(settings, url, join(folder, `${read}.json`));
    total ??= numberMatched;
    const digests = features.map((feature) => hash('sha1', JSON.stringify(feature)));
    const fault =
      (numberMatched !== total && 'changed while it was being read.') ||
      (features.length === 0 && `gave ${read} of the ${total} features that it states.`) ||
      (digests.some((digest) => seen.has(digest)) && 'gave pages that overlap.') ||
      (features.every(({ geometry }) => !geometry) && 'gave features without geometry.');
    if (fault) {
      await forget(folder);
      throw new ServiceError(url, total === 0 ? 'gave no features.' : fault);
    }
    for (const digest of digests) seen.add(digest);
    read += features.length;
    progress(`Fetching ${layer}`, read, total);
    yield* features.map(({ properties, geometry }) => ({ layer, properties, geometry, crs: CRS }));
  }
}
