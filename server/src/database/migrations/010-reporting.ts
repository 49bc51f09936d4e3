import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create table installation (name text primary key, value text not null);
    create table revisions (name text primary key, revision integer not null);

    create table users (
      id text primary key,
      "authSubject" text not null unique,
      email text not null unique,
      "passwordHash" text not null,
      "displayName" text not null,
      "photoLicense" text not null,
      "suspendedAt" bigint,
      "createdAt" bigint not null
    );
    create table "userRoles" (
      "userId" text not null references users on delete cascade,
      role text not null,
      primary key ("userId", role)
    );
    create table "signIns" (
      id text primary key,
      "userId" text not null references users on delete cascade,
      "userAgent" text,
      "createdAt" bigint not null,
      "renewedAt" bigint not null
    );
    create index "signInsByUser" on "signIns" ("userId");

    create table species (
      generation integer not null,
      id integer not null,
      "scientificName" text not null,
      "danishName" text,
      "groupId" text not null,
      rank text not null,
      "mergedInto" integer,
      "redList" text,
      "isProtected" smallint,
      "isInvasive" smallint,
      "taxonKey" text,
      "sourceIds" text not null,
      synonyms text not null,
      "danishSynonyms" text not null,
      classification text not null,
      description text,
      primary key (generation, id)
    );
    create table "sensitiveSpecies" ("scientificName" text primary key, "addedAt" bigint not null);

    create table observations (
      id text primary key,
      "ownerId" text references users,
      "speciesId" integer,
      "groupId" text not null,
      status text not null,
      "rejectReason" text,
      "observedAt" bigint not null,
      "timePrecision" text not null,
      lat double precision not null,
      lon double precision not null,
      "accuracyM" double precision,
      "positionSource" text,
      count integer,
      "lifeStage" text,
      note text,
      "hidePlace" smallint not null,
      hidden smallint not null,
      "sourceName" text,
      "sourceId" text,
      "sourceLink" text,
      license text,
      "atlasSquare" text not null,
      "observedOn" text not null,
      "calendarDay" smallint,
      week smallint,
      cell integer,
      version integer not null,
      "createdAt" bigint not null,
      "updatedAt" bigint not null
    );
    create index "observationsByOwner" on observations ("ownerId", "createdAt", id, lat, lon)
      where "ownerId" is not null;
    create index "observationsBySpecies" on observations ("speciesId", hidden);
    create table "deletedObservations" (id text primary key, "deletedAt" bigint not null);
    create table "observationEvents" (
      "observationId" text not null references observations on delete cascade,
      version integer not null,
      kind text not null,
      "actorId" text references users on delete set null,
      "editId" text,
      changes text not null,
      "createdAt" bigint not null,
      primary key ("observationId", version)
    );
    create index "observationEventsByActor" on "observationEvents" ("actorId");

    create table photos (
      id text primary key,
      "uploaderId" text references users on delete set null,
      "observationId" text references observations,
      position smallint not null,
      "storageHandle" text not null,
      width integer not null,
      height integer not null,
      bytes integer not null,
      license text not null,
      "uploadedAt" bigint not null
    );
    create index "photosByObservation" on photos ("observationId", position);
    create index "photosByUploader" on photos ("uploaderId", "uploadedAt")
    `,
  );
