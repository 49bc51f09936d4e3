import { setTimeout } from 'node:timers/promises';
import type { Db } from '../database/database.ts';
import type { Source } from './source.ts';
import { readFetchStatus } from './status.ts';

const POLL_MS = 500;

/**
 * Whether a source has not been fetched, or not since the one that it follows. A fetch that is said to be running is
 * waited for, because it may have died with its machine a moment ago.
 */
export async function isMissing(db: Db, { name, follows }: Source, stop: AbortSignal): Promise<boolean> {
  let status = await readFetchStatus(db, name);
  while (status?.state === 'running' && !status.succeededAt) {
    await setTimeout(POLL_MS);
    if (stop.aborted) return false;
    status = await readFetchStatus(db, name);
  }
  const before = follows && (await readFetchStatus(db, follows.name));
  return !status?.succeededAt || status.succeededAt < (before?.succeededAt ?? 0);
}
