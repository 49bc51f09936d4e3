import type { Migration } from '../migrate.ts';
import { runStatements } from '../statements.ts';

export const up: Migration = (db) =>
  runStatements(
    db,
    `
    create table "storedFigures" (
      name text primary key,
      bulk bigint not null,
      changes bigint not null,
      withdrawals bigint not null,
      "countedAt" bigint not null,
      finds bigint not null,
      value text not null
    );

    create index "ownFinds" on observations ("positionSource", "sourceName") where "sourceName" is null
    `,
  );
