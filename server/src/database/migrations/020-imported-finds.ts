import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) => runStatements(db, 'create table "importedFindAliases" (id text primary key)');
