import type { Doubt } from '@feltbog/core/plausibility/doubt';
import { type SqlBool, sql } from 'kysely';
import type { Flag } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import type { ObservationRow } from '../observations/tables.ts';

/**
 * What the queue is ordered and filtered by. The columns are on `observations`, so that a partial index can list the
 * finds whose assessment is older than their version, and no writer of finds has to know of them.
 */
export interface Assessment {
  /** JSON. */
  doubts: string | null;
  doubtLevel: number;
  hasPhoto: Flag;
  assessedVersion: number;
}

export type AssessedRow = ObservationRow & Assessment;

export const withAssessments = (db: Db) =>
  db.$omitTables<'observations'>().$extendTables<{ observations: AssessedRow }>();

export const findAssessed = async (db: Db, ids: string[]) =>
  ids.length === 0 ? [] : withAssessments(db).selectFrom('observations').selectAll().where('id', 'in', ids).execute();

// Partial indexes repeat the words of these two.
export const awaitsReview = sql<SqlBool>`status = 'identified' and "sourceName" is null`;
export const awaitsAssessment = sql<SqlBool>`${awaitsReview} and "assessedVersion" < version`;

/** For what changes a find's doubts without making a new version of it. It also voids an assessment under way. */
export const outdateAssessment = (db: Db, id: string) =>
  withAssessments(db)
    .updateTable('observations')
    .set((row) => ({ assessedVersion: row('assessedVersion', '-', 1) }))
    .where('id', '=', id)
    .execute();

export const MAX_DOUBT_LEVEL = 4;

const weights: Record<Doubt['kind'], number> = {
  disputed: 2,
  recognition: 2,
  season: 2,
  range: 2,
  redListed: 2,
  count: 1,
  rare: 1,
  duplicate: 1,
  accuracy: 1,
};

export const doubtLevel = (doubts: Doubt[]) =>
  Math.min(
    MAX_DOUBT_LEVEL,
    doubts.reduce((sum, { kind }) => sum + weights[kind], 0),
  );
