import { type Expression, type SqlBool, sql } from 'kysely';

/** Whether a text in the database holds `wanted`, in either case. */
export function containsText(text: Expression<unknown>, wanted: string) {
  const lowerCase = wanted.toLowerCase();
  // SQLite's lower() knows only A to Z, and so does PostgreSQL's without a locale.
  let lowered = sql`lower(${text})`;
  for (const letter of new Set(lowerCase.match(/(?![a-z])\p{Changes_When_Uppercased}/gu)))
    lowered = sql`replace(${lowered}, ${letter.toUpperCase()}, ${letter})`;
  return sql<SqlBool>`${lowered} like ${`%${lowerCase.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}
