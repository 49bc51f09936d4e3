import { Problem } from '@feltbog/core/api/problem';
import type { List } from '@feltbog/core/api/schemas';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';
import * as v from 'valibot';
import type { Instant } from '../database/columns.ts';

/** The sort value and id of the last row of a page. Neither may be something that the viewer cannot see. */
export type Cursor = [sortValue: number, id: string];

export interface PageQuery {
  limit: number;
  cursor?: string;
}

const CursorText = v.pipe(v.string(), v.regex(/^-?\d{1,15}_[\w-]+$/));

export function readCursor(text: string | undefined): Cursor | undefined {
  if (!text) return undefined;
  if (!v.is(CursorText, text)) throw new Problem('invalid_value', 'cursor');
  const split = text.indexOf('_');
  return [Number(text.slice(0, split)), text.slice(split + 1)];
}

/** Makes a page from the rows of a query that asked for one more than `limit`. */
export function toPage<Row>(rows: Row[], limit: number, cursorOf: (row: Row) => Cursor): List<Row> {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > limit ? cursorOf(last).join('_') : null };
}

/** A page of a query's rows, in the order in which those of `table` were made. */
export async function pageByCreation<
  Tables,
  From extends keyof Tables & string,
  Row extends { createdAt: Instant; id: string },
>(
  query: SelectQueryBuilder<Tables, From, Row>,
  table: From,
  first: 'newest' | 'oldest',
  { limit, cursor }: PageQuery,
): Promise<List<Row>> {
  const [createdAt, id] = [sql.ref(`${table}.createdAt`), sql.ref(`${table}.id`)];
  const [direction, beyond] = first === 'newest' ? (['desc', sql`<`] as const) : (['asc', sql`>`] as const);
  const after = readCursor(cursor);
  const rest = after ? query.where(sql<SqlBool>`(${createdAt}, ${id}) ${beyond} (${after[0]}, ${after[1]})`) : query;
  const rows = await rest
    .orderBy(createdAt, direction)
    .orderBy(id, direction)
    .limit(limit + 1)
    .execute();
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}
