import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

const listedAt = `case when hidden = 0 then "createdAt" else
  (cast(substr("observedOn", 1, 4) as bigint) * 12 + cast(substr("observedOn", 6, 2) as bigint) - 23641) * 2629746000 end`;

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create index "openRequests" on observations ((${listedAt}), id) where status = 'pendingId';
    create index "openRequestsByGroup" on observations ("groupId", (${listedAt}), id) where status = 'pendingId';

    create table suggestions (
      id text primary key,
      "observationId" text not null references observations on delete cascade,
      "helperId" text references users on delete set null,
      "speciesId" integer not null,
      comment text,
      source text not null,
      confidence double precision,
      "createdAt" bigint not null,
      unique ("observationId", "helperId")
    );
    create index "suggestionsByHelper" on suggestions ("helperId");
    create index "suggestionsBySpecies" on suggestions ("speciesId");

    create table comments (
      id text primary key,
      "observationId" text not null references observations on delete cascade,
      "authorId" text not null references users on delete cascade,
      "helperId" text references users on delete set null,
      text text not null,
      "createdAt" bigint not null
    );
    create index "commentsByObservation" on comments ("observationId", "createdAt");
    create index "commentsByAuthor" on comments ("authorId");
    create index "commentsByHelper" on comments ("helperId");

    create table notices (
      id text primary key,
      "recipientId" text not null references users on delete cascade,
      number integer not null,
      kind text not null,
      "observationId" text references observations on delete cascade,
      "actorId" text references users on delete set null,
      "suggestionId" text references suggestions on delete cascade,
      "commentId" text references comments on delete cascade,
      reason text,
      unread smallint not null,
      "createdAt" bigint not null
    );
    create index "noticesByRecipient" on notices ("recipientId", number, id);
    create index "unreadNotices" on notices ("recipientId") where unread = 1;
    create index "noticesByObservation" on notices ("observationId");
    create index "noticesByActor" on notices ("actorId");
    create index "noticesBySuggestion" on notices ("suggestionId");
    create index "noticesByComment" on notices ("commentId");

    create table blocks (
      "blockerId" text not null references users on delete cascade,
      "blockedId" text not null references users on delete cascade,
      primary key ("blockerId", "blockedId")
    );
    create index "blocksByBlocked" on blocks ("blockedId");

    create table flags (
      id text primary key,
      "observationId" text not null references observations on delete cascade,
      "suggestionId" text references suggestions on delete cascade,
      "commentId" text references comments on delete cascade,
      "reporterId" text references users on delete set null,
      reason text not null,
      explanation text,
      "createdAt" bigint not null
    );
    create index "flagsByObservation" on flags ("observationId");

    create table "loggedActions" (
      id text primary key,
      action text not null,
      "actorId" text references users on delete set null,
      "byCommandLine" smallint not null,
      "memberId" text references users on delete set null,
      detail text,
      "createdAt" bigint not null
    );
    create index "loggedActionsByTime" on "loggedActions" ("createdAt", id)
    `,
  );
