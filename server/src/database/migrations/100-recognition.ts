import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create table "recognitionReferences" (
      key text primary key,
      origin text not null,
      "scientificName" text not null,
      vector bytea not null
    )
    `,
  );
