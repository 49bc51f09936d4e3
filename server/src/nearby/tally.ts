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

/**
 * The matching finds by species. They come as one text, `2026-07-1442,…` for
 * species 42, and are counted here: SQLite would sort them all for a `group by`, which takes several times as long.
 */
export async function tallyNearbyFinds(
  reader: Db,
  query: NearbyQuery,
  successors: Map<number, number>,
): Promise<Tally[]> {
  const { rows } = await sql<{ finds: string | null }>`
    select string_agg("observedOn" || "speciesId", ',') as finds
    from (${matchingFinds(query, ['observedOn', 'speciesId'])}) as finds`.execute(reader);
  const text = rows[0]?.finds ?? '';

  const tallies = new Map<number, Tally>();
  function add(speciesId: number, latest: number) {
    const tally = tallies.get(speciesId);
    if (!tally) tallies.set(speciesId, { speciesId, count: 1, latest });
    else {
      tally.count++;
      tally.latest = Math.max(tally.latest, latest);
    }
  }

  for (let at = 0; at < text.length; at++) {
    let date = 0;
    for (const end = at + DATE_LENGTH; at < end; at++) {
      const digit = text.charCodeAt(at) - ZERO;
      if (digit >= 0) date = date * 10 + digit;
    }
    let speciesId = 0;
    for (; at < text.length && text.charCodeAt(at) !== COMMA; at++)
      speciesId = speciesId * 10 + text.charCodeAt(at) - ZERO;

    add(successors.get(speciesId) ?? speciesId, date);
  }
  return [...tallies.values()];
}
