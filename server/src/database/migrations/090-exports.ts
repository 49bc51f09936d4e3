import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

// Gives the order of the Finds page and of exports, and holds every column that their filters test.
export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create index "observationsByDay" on observations (
      (cast(case
        when "timePrecision" = 'year' then substr("observedOn", 1, 4) || '0000'
        when "timePrecision" = 'month' or hidden = 1 then replace(substr("observedOn", 1, 7), '-', '') || '00'
        else replace("observedOn", '-', '')
      end as integer)),
      id, status, "speciesId", "groupId", "atlasSquare", cell, hidden, "sourceName"
    )
    `,
  );
