import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db, engine) =>
  runStatements(
    db,
    `create table "importedFindKeys" (key text primary key, "findId" text not null)
      ${engine === 'sqlite' ? 'without rowid' : ''}`,
  );
