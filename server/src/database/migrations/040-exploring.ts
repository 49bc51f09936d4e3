import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

// The two wide indexes hold every column that their queries read, so the table itself is never touched.
export const up: Migration = async (db, engine) => {
  await runStatements(
    db,
    `
    create index "observationsNearby"
      on observations (cell, "calendarDay", "groupId", "speciesId", "observedOn", lat, lon)
      where status <> 'rejected' and "speciesId" is not null and hidden = 0 and cell is not null;

    drop index "observationsBySpecies";
    create index "observationsBySpecies"
      on observations ("speciesId", hidden, cell, week, status, "atlasSquare", lat, lon, "observedOn", count, "sourceName");

    create index "approvedReportsBySpecies" on observations ("speciesId", id)
      where status = 'approved' and "ownerId" is not null;

    create table "speciesArticles" (
      "speciesId" integer primary key,
      text text,
      link text,
      "checkedAt" bigint not null
    );
    create table "referencePhotos" (
      id text primary key,
      "speciesId" integer not null unique,
      "storageHandle" text not null,
      width integer not null,
      height integer not null,
      bytes integer not null,
      "fileName" text not null,
      author text,
      license text not null,
      link text not null
    )
    `,
  );
  // PostgreSQL answers from an index alone only for pages that have been vacuumed since they last changed.
  if (engine === 'postgres') {
    await runStatements(
      db,
      `alter table observations
        set (autovacuum_vacuum_scale_factor = 0.002, autovacuum_vacuum_insert_scale_factor = 0.002)`,
    );
  }
};
