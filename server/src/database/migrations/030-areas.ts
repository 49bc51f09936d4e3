import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create table "areaSources" (generation integer primary key, name text not null, "publishedAt" bigint);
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
    )
    `,
  );
