import { createWriteStream } from 'node:fs';
import { mkdtempDisposable, readdir, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, parse } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { byteSource, onDisk, type StoredFile } from '../../importing/data-file.ts';
import { openZip } from '../../importing/zip.ts';
import { OperatorError } from '../../operator-error.ts';
import { type AreaFile, firstBytes, type RawFeature } from './feature.ts';
import { readGeoJson } from './geojson.ts';
import { readGeoPackage } from './geopackage.ts';
import { readShapefile } from './shapefile.ts';

const MAX_BYTES = 4 * 1024 ** 3;
const FORMATS = 'GeoJSON, TopoJSON, a Shapefile or a GeoPackage';

const toAreaFile = (stored: StoredFile): AreaFile => ({
  size: stored.size,
  ...byteSource(stored, /json\.gz$/i.test(stored.name), MAX_BYTES, { done: 0, total: 0 }),
});

async function fileOnDisk(path: string): Promise<AreaFile> {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new OperatorError(`There is no file ${path}.`);
  return toAreaFile(await onDisk(path));
}

async function filesOfSameName(path: string): Promise<AreaFile[]> {
  const stem = (name: string) => parse(name).name.toLowerCase();
  const entries = await readdir(dirname(path), { withFileTypes: true });
  const siblings = entries.filter((entry) => !entry.isDirectory() && stem(entry.name) === stem(path));
  return Promise.all(siblings.map(({ name }) => fileOnDisk(join(dirname(path), name))));
}

async function* readZippedGeoPackage(file: AreaFile) {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'feltbog-areas-'));
  const path = join(folder.path, 'areas.gpkg');
  await pipeline(file.read(), createWriteStream(path));
  yield* readGeoPackage(path, file.name);
}

async function* readZip(path: string): AsyncGenerator<RawFeature> {
  using zip = await openZip(path, MAX_BYTES);
  const files = zip.entries.map(toAreaFile);
  const named = (ending: RegExp) => files.filter(({ name }) => ending.test(name));
  const [shapefiles, packages, jsons] = [named(/\.shp$/i), named(/\.gpkg$/i), named(/\.(geo|topo)?json$/i)];
  if (shapefiles.length > 0) for (const file of shapefiles) yield* readShapefile(file, files);
  else if (packages.length > 0) for (const file of packages) yield* readZippedGeoPackage(file);
  else if (jsons.length > 0) for (const file of jsons) yield* readGeoJson(file);
  else throw new OperatorError(`${path} does not hold ${FORMATS}.`);
}

/** The features of a file, whose format is told from its first bytes. */
export async function* readAreaFile(path: string): AsyncGenerator<RawFeature> {
  const file = await fileOnDisk(path);
  const start = (await firstBytes(file, 1024)).toString('latin1');
  const firstSign = start.match(/[!-~]/)?.[0];
  if (start.startsWith('PK')) yield* readZip(path);
  else if (start.startsWith('SQLite format 3')) yield* readGeoPackage(path, file.name);
  else if (start.startsWith("\0\0'\n")) yield* readShapefile(file, await filesOfSameName(path));
  else if (firstSign === '{') yield* readGeoJson(file);
  else if (firstSign === '<') throw new OperatorError(`${path} is XML, such as GML or KML. Save it as ${FORMATS}.`);
  else throw new OperatorError(file.size === 0 ? `${path} is empty.` : `${path} is not ${FORMATS}.`);
}
