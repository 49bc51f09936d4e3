import { join } from 'node:path';
import type { Kysely, Transaction } from 'kysely';
import type { Settings } from '../settings.ts';
import { openPostgres } from './postgres.ts';
import type { Schema } from './schema.ts';
import { openSqlite } from './sqlite.ts';

export type Db = Kysely<Schema>;
export type Trx = Transaction<Schema>;

/** Everything that differs between SQLite and PostgreSQL is behind this. */
export interface Database {
  engine: 'sqlite' | 'postgres';
  /** On SQLite this is one connection: inside a transaction, use only its `trx`. */
  db: Db;
  /** For reads that may take more than a few milliseconds: it never blocks the event loop. */
  reader: Db;
  /** Waits for others who hold the lock of this name, and holds it until the transaction ends. */
  lock(trx: Trx, name: string, mode?: 'exclusive' | 'shared'): Promise<void>;
  close(): Promise<void>;
}

export function openDatabase({ databaseUrl, dataDir }: Pick<Settings, 'databaseUrl' | 'dataDir'>): Database {
  return databaseUrl ? openPostgres(databaseUrl) : openSqlite(join(dataDir, 'feltbog.sqlite'));
}
