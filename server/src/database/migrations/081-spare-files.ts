import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(db, 'create table "spareFiles" ("storageHandle" text primary key, "removeAt" bigint not null)');
