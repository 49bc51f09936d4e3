import { type SqlBool, sql } from 'kysely';

/** The numbers are written into the SQL, since there may be more than a query can have parameters. */
export const isOneOf = (column: string, numbers: number[]) =>
  numbers.length === 0 ? sql<SqlBool>`1 = 0` : sql<SqlBool>`${sql.id(column)} in (${sql.raw(numbers.join())})`;
