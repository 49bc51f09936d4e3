import { isUtf8 } from 'node:buffer';
import { Readable } from 'node:stream';
import type { Geometry } from 'geojson';
import { open } from 'shapefile';
import { readStart } from '../../importing/text.ts';
import { OperatorError } from '../../operator-error.ts';
import { polygonsOf } from '../shape.ts';
import { type AreaFile, firstBytes, type RawFeature, stemOf } from './feature.ts';
import { LOOSE_RINGS } from './polygons.ts';

const MAX_PRJ_LENGTH = 64 * 1024;
const SAMPLE_BYTES = 4 * 1024 ** 2;

/** The library reads a file that ends early as if that were all, so the lengths in the headers are checked first. */
async function assertWholeShapes(shp: AreaFile) {
  const header = await firstBytes(shp, 100);
  if (header.length < 100 || header.readUInt32BE(24) * 2 > shp.size) throw new OperatorError(`${shp.name} is cut off.`);
}

async function firstRows(dbf: AreaFile): Promise<Buffer> {
  const start = await firstBytes(dbf, SAMPLE_BYTES);
  const cutOff = new OperatorError(`${dbf.name} is cut off.`);
  if (start.length < 32) throw cutOff;
  const [rows, headerBytes, rowBytes] = [start.readUInt32LE(4), start.readUInt16LE(8), start.readUInt16LE(10)];
  if (headerBytes + rows * rowBytes > dbf.size) throw cutOff;
  return start.subarray(headerBytes, start.length - ((start.length - headerBytes) % rowBytes));
}

/** The .cpg file is often missing, and may spell Windows-1252 in many ways. */
async function encodingOf(dbf: AreaFile, cpg: AreaFile | undefined) {
  const rows = await firstRows(dbf);
  const isUnicode = cpg ? /utf|65001/i.test(await readStart(cpg, 100)) : isUtf8(rows);
  return isUnicode ? 'utf-8' : 'windows-1252';
}

const streamOf = (file: AreaFile) => Readable.from(file.read(), { objectMode: false });

const loosened = (geometry: Geometry | null) =>
  geometry?.type === 'Polygon' || geometry?.type === 'MultiPolygon'
    ? { type: LOOSE_RINGS, coordinates: polygonsOf(geometry).flat() }
    : geometry;

/** `beside` are the files in the same zip or folder. */
export async function* readShapefile(shp: AreaFile, beside: AreaFile[]): AsyncGenerator<RawFeature> {
  const sibling = (ending: string) =>
    beside.find(({ name }) => name.toLowerCase() === shp.name.toLowerCase().replace(/shp$/, ending));
  const dbf = sibling('dbf');
  if (!dbf) throw new OperatorError(`${shp.name} has no .dbf file beside it, and that holds the names.`);
  await assertWholeShapes(shp);
  const prj = sibling('prj');
  const crs = prj && (await readStart(prj, MAX_PRJ_LENGTH)).trim();
  const encoding = await encodingOf(dbf, sibling('cpg'));
  const streams = [streamOf(shp), streamOf(dbf)] as const;
  const damaged = (error: Error): never => {
    throw new OperatorError(`${shp.name} is not a readable Shapefile: ${error.message}`);
  };
  try {
    const source = await open(...streams, { encoding }).catch(damaged);
    for (let next = await source.read().catch(damaged); !next.done; next = await source.read().catch(damaged)) {
      const { properties, geometry } = next.value;
      if (!properties) throw new OperatorError(`${dbf.name} has fewer rows than ${shp.name} has shapes.`);
      yield { layer: stemOf(shp.name), properties, geometry: loosened(geometry), crs };
    }
  } finally {
    for (const stream of streams) stream.destroy();
  }
}
