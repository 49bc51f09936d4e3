import type { ByteSource } from '../../importing/text.ts';

/** A feature as its file has it. Nothing about it has been checked. */
export interface RawFeature {
  /** The name of its layer, table or file. */
  layer: string;
  properties: Record<string, unknown>;
  geometry: unknown;
  /** An EPSG code in any spelling, or WKT. Undefined if the file names none before its features. */
  crs: string | undefined;
}

/** A file on disk or in a zip. */
export interface AreaFile extends ByteSource {
  size: number;
}

export async function firstBytes(file: AreaFile, length: number): Promise<Buffer> {
  const chunks = [];
  let read = 0;
  for await (const chunk of file.read()) {
    chunks.push(chunk);
    read += chunk.length;
    if (read >= length) break;
  }
  return Buffer.concat(chunks).subarray(0, length);
}

/** A file's name without its folders and endings, and without the number that a browser gives a second download. */
export const stemOf = (path: string) =>
  path
    .replace(/^.*[/\\]/, '')
    .replace(/(( \(\d+\))?\.(geojson|topojson|topo|json|shp|gpkg|zip|gz))+$/i, '')
    .normalize();
