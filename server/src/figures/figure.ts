import type { Db } from '../database/database.ts';
import type { FindRevisions, Scope } from '../observations/changes.ts';

/** A figure over this many finds takes too long to count, and gets new ones too often, to be counted at each. */
export const MANY_FINDS = 5000;

/** Something that is slow to count, since it means reading every find of a species or in a square. */
export interface Figure<Value> {
  name: string;
  /** The finds whose changes outdate it. A bulk change outdates every figure. */
  scopes: Scope[];
  /** For how long no single find matters, if it is over many. Only for a figure that shows no find. */
  settledMs?: number;
  /** The value is plain JSON. */
  count(reader: Db): Promise<{ finds: number; value: Value }>;
}

/** The revisions are from before the counting began. */
export interface Counted<Value> extends FindRevisions {
  countedAt: number;
  finds: number;
  value: Value;
}

export async function countFigure<Value>(reader: Db, figure: Figure<Value>, revisions: FindRevisions) {
  return { ...revisions, countedAt: Date.now(), ...(await figure.count(reader)) };
}

/** A count of many finds may lack new ones, but not hold one that has been hidden, rejected, changed or deleted. */
export function mayBeServed(
  { settledMs = 0 }: Figure<unknown>,
  counted: Omit<Counted<unknown>, 'value'>,
  current: FindRevisions,
  at = Date.now(),
): boolean {
  if (counted.bulk < current.bulk) return false;
  if (counted.changes >= current.changes) return true;
  if (counted.finds < MANY_FINDS) return false;
  return counted.withdrawals >= current.withdrawals || (settledMs > 0 && at < counted.countedAt + settledMs);
}
