import { sql } from 'kysely';
import type { Db } from './database.ts';

/** Runs a migration's SQL, which has no semicolons but those between its statements. */
export async function runStatements(db: Db, statements: string) {
  for (const statement of statements.split(';')) {
    if (statement.trim()) await sql.raw(statement).execute(db);
  }
}
