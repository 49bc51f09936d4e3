import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create table "passwordResets" (
      "tokenHash" text primary key,
      "userId" text not null references users on delete cascade,
      "expiresAt" bigint not null
    );
    create index "passwordResetsByUser" on "passwordResets" ("userId");

    create table allowances (id text primary key, used bigint not null, "renewsAt" bigint not null)
    `,
  );
