import { type SqlBool, sql } from 'kysely';

/** A partial index repeats these words. */
export const isApprovedReport = sql<SqlBool>`status = 'approved' and "ownerId" is not null`;
