import type { Db } from '../database/database.ts';
import { readValue, writeValue } from '../installation/values.ts';

export interface FetchStatus {
  state: 'running' | 'done' | 'failed';
  /** The progress, the summary or the reason. */
  message: string;
  updatedAt: number;
  succeededAt: number | null;
}

/** A running fetch renews its status this often, so one that falls silent has been interrupted. */
export const HEARTBEAT_MS = 5000;
const SILENCE_LIMIT_MS = 60_000;

/** Undefined if the source has never been fetched. */
export async function readFetchStatus(db: Db, name: string): Promise<FetchStatus | undefined> {
  const stored = await readValue(db, `fetch:${name}`);
  const status: FetchStatus | undefined = stored && JSON.parse(stored);
  const isSilent = status?.state === 'running' && Date.now() - status.updatedAt > SILENCE_LIMIT_MS;
  return isSilent ? { ...status, state: 'failed', message: 'Interrupted.' } : status;
}

export const writeFetchStatus = (db: Db, name: string, status: Omit<FetchStatus, 'updatedAt'>) =>
  writeValue(db, `fetch:${name}`, JSON.stringify({ ...status, updatedAt: Date.now() }));
