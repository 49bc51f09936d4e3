import type { NearbyQuery } from '@feltbog/core/nearby/api';
import { sql } from 'kysely';
import type { Db } from '../database/database.ts';
import { matchingFinds } from './matching-finds.ts';

export interface Tally {
  speciesId: number;
  count: number;
  /** YYYYMMDD as a number. */
  latest: number;
}

const DATE_LENGTH = 10;
const ZERO = '0'.charCodeAt(0);
const COMMA = ','.charCodeAt(0);

/** By species id, and all zero between calls. A map takes several times as long for a city's finds. */
let counts = new Int32Array(0);
let latestDates = new Int32Array(0);

/** Counts a text such as `2026-07-1442,…`, for species 42, and gives the species in it. */
function countText(text: string, successors: Map<number, number>): number[] {
  const found: number[] = [];
  for (let at = 0; at < text.length; at++) {
    let date = 0;
    for (const end = at + DATE_LENGTH; at < end; at++) {
      const digit = text.charCodeAt(at) - ZERO;
      if (digit >= 0) date = date * 10 + digit;
    }
    let id = 0;
    for (; at < text.length && text.charCodeAt(at) !== COMMA; at++) id = id * 10 + text.charCodeAt(at) - ZERO;
    id = successors.get(id) ?? id;

    if (id >= counts.length) [counts, latestDates] = [widened(counts, id), widened(latestDates, id)];
    if ((counts[id] as number)++ === 0) found.push(id);
    if (date > (latestDates[id] as number)) latestDates[id] = date;
  }
  return found;
}

function widened(numbers: Int32Array, index: number) {
  const wider = new Int32Array(2 * index + 1);
  wider.set(numbers);
  return wider;
}

/**
 * The matching finds by species. They come as one text and are counted here: SQLite would sort them all for a
 * `group by`, which takes several times as long.
 */
export async function tallyNearbyFinds(
  reader: Db,
  query: NearbyQuery,
  successors: Map<number, number>,
): Promise<Tally[]> {
  const { rows } = await sql<{ finds: string | null }>`
    select string_agg("observedOn" || "speciesId", ',') as finds
    from (${matchingFinds(query, ['observedOn', 'speciesId'])}) as finds`.execute(reader);
  return countText(rows[0]?.finds ?? '', successors).map((speciesId) => {
    const tally = { speciesId, count: counts[speciesId] as number, latest: latestDates[speciesId] as number };
    counts[speciesId] = latestDates[speciesId] = 0;
    return tally;
  });
}
