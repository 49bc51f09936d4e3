import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Kysely, Transaction } from 'kysely';
import { OperatorError } from '../operator-error.ts';
import { photoFolder } from '../photos/store.ts';
import type { Settings } from '../settings.ts';
import { openPostgres } from './postgres.ts';
import type { Schema } from './schema.ts';
import { openSqlite } from './sqlite.ts';

export type Db = Kysely<Schema>;
export type Trx = Transaction<Schema>;

/** A database that is set up for a long run of large writes, until this is disposed of. */
export interface BulkMode extends AsyncDisposable {
  /** How many transactions are worth having open at once. */
  writers: number;
  /** The most batches that are worth putting in one transaction. */
  maxBatches: number;
  /** Gives a function that tells whether the open transaction keeps another writer waiting. */
  watchForWriters(): () => boolean;
  /** Takes the place of `letOthersWrite`, and may wait for long. */
  afterCommit(): Promise<void>;
}

/** Both databases behind one interface. Only bulk reading and writing needs to ask for the `engine`. */
export interface Database {
  engine: 'sqlite' | 'postgres';
  /** On SQLite this is one connection: inside a transaction, use only its `trx`. */
  db: Db;
  /** For reads that may take more than a few milliseconds: it never blocks the event loop. */
  reader: Db;
  /** Waits for others who hold the lock of this name, and holds it until the transaction ends. */
  lock(trx: Trx, name: string, mode?: 'exclusive' | 'shared'): Promise<void>;
  /** Call between two of many writes, outside any transaction, so that a member's report gets in. */
  letOthersWrite(): Promise<void>;
  /** One caller at a time is in bulk mode, across processes. `whileWaiting` is called now and then until its turn. */
  enterBulkMode(whileWaiting?: () => void): Promise<BulkMode>;
  close(): Promise<void>;
}

type Location = Pick<Settings, 'databaseUrl' | 'dataDir'>;

export const sqliteFile = (dataDir: string) => join(dataDir, 'feltbog.sqlite');

export const connectDatabase = ({ databaseUrl, dataDir }: Location): Database =>
  databaseUrl ? openPostgres(databaseUrl) : openSqlite(sqliteFile(dataDir));

export const lacksSqliteFile = ({ databaseUrl, dataDir }: Location) => !databaseUrl && !existsSync(sqliteFile(dataDir));

/** A new database must not be begun beside the photos of one that has been lost. */
export function refuseLostDatabase(location: Location) {
  const { dataDir } = location;
  if (lacksSqliteFile(location) && existsSync(photoFolder(dataDir))) {
    throw new OperatorError(
      `${dataDir} has photos but no database. Set DATABASE_URL, restore a backup, or choose another data folder.`,
    );
  }
}

export function openDatabase(location: Location): Database {
  refuseLostDatabase(location);
  return connectDatabase(location);
}
