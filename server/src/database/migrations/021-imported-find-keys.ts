import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    drop table "importedFindAliases";
    create table "importedFindKeys" (key text primary key, "findId" text not null)
    `,
  );
