import { setTimeout } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { Db } from '../database/database.ts';
import { type Region, toRegion } from './region.ts';
import { unpackShape } from './shape.ts';
import type { AreaPartRow } from './tables.ts';

const MAX_CACHED_BYTES = 200 * 1024 ** 2;
/** Leaves room for the shapes that are read on demand. */
const MAX_BYTES_READ_AHEAD = 0.9 * MAX_CACHED_BYTES;
const PARTS_PER_READ_AHEAD = 20;
const PARTS_PER_READ = 200;

type PartKey = Pick<AreaPartRow, 'generation' | 'position'>;

/** An import has replaced a part since the index was read. */
export class PartReplaced extends Error {}

/** Reads shapes when they are first needed, and keeps those that were used last. */
export function cacheRegions(db: Db) {
  const cache = new LRUCache<PartKey, Region>({ maxSize: MAX_CACHED_BYTES });

  async function read(generation: number, parts: PartKey[], into: Map<PartKey, Region>) {
    const byPosition = new Map(parts.map((part) => [part.position, part]));
    const rows = await db
      .selectFrom('areaParts')
      .select(['position', 'shape'])
      .where('generation', '=', generation)
      .where('position', 'in', [...byPosition.keys()])
      .execute();
    for (const { position, shape } of rows) {
      const part = byPosition.get(position) as PartKey;
      const region = toRegion(unpackShape(shape));
      cache.set(part, region, { size: region.bytes });
      into.set(part, region);
    }
  }

  async function withRegions<Part extends PartKey>(parts: Part[]): Promise<{ part: Part; region: Region }[]> {
    const regions = new Map<PartKey, Region>();
    for (const part of parts) {
      const cached = cache.get(part);
      if (cached) regions.set(part, cached);
    }
    const unread = parts.filter((part) => !regions.has(part));
    for (const [generation, ofGeneration] of Map.groupBy(unread, (part) => part.generation)) {
      for (let start = 0; start < ofGeneration.length; start += PARTS_PER_READ) {
        await read(generation, ofGeneration.slice(start, start + PARTS_PER_READ), regions);
      }
    }
    return parts.map((part) => {
      const region = regions.get(part);
      if (!region) throw new PartReplaced();
      return { part, region };
    });
  }

  let partsReadAhead = 0;

  /** Reads as many of these as there is room for, a few at a time. A later call goes on where the last one stopped. */
  async function readAhead(parts: PartKey[], signal?: AbortSignal) {
    while (partsReadAhead < parts.length && cache.calculatedSize < MAX_BYTES_READ_AHEAD) {
      await withRegions(parts.slice(partsReadAhead, partsReadAhead + PARTS_PER_READ_AHEAD));
      partsReadAhead += PARTS_PER_READ_AHEAD;
      await setTimeout(1, undefined, { signal });
    }
  }

  return { withRegions, readAhead };
}
