import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `create index "observationsByOwnerAndSpecies" on observations ("ownerId", "speciesId", status, "observedAt")
      where "ownerId" is not null`,
  );
