import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create table "areaSources" (generation integer primary key, name text not null, credit text, "publishedAt" bigint);
    create table "areaParts" (
      generation integer not null,
      position integer not null,
      "areaId" text not null,
      kind text not null,
      name text not null,
      west double precision not null,
      south double precision not null,
      east double precision not null,
      north double precision not null,
      shape text not null,
      primary key (generation, position)
    );

    create table "atlasProjects" (
      id text primary key,
      name text not null,
      "websiteUrlTemplate" text not null,
      "speciesGroupIds" text not null,
      active smallint not null
    );
    insert into "atlasProjects" values
      ('3f0c6f0e-8f5b-4d57-9a53-0d6c1c7a4e01', 'Dagsommerfugleatlas 2024–28', 'https://sommerfugleatlas.dk/Information', '["butterflies"]', 1),
      ('3f0c6f0e-8f5b-4d57-9a53-0d6c1c7a4e02', 'Planteatlas 2023–27', 'https://www.planteatlas.dk/Information', '["plants"]', 1),
      ('3f0c6f0e-8f5b-4d57-9a53-0d6c1c7a4e03', 'Danmarks Svampeatlas', 'https://svampe.databasen.org/utm', '["fungi","lichens"]', 1);

    create index "observationsBySquare" on observations ("atlasSquare", "speciesId", "calendarDay")
      where status <> 'rejected' and "speciesId" is not null
    `,
  );
