import { Problem } from '@feltbog/core/api/problem';
import type { List } from '@feltbog/core/api/schemas';
import * as v from 'valibot';

/** The sort value and id of the last row of a page. Neither may be something that the viewer cannot see. */
export type Cursor = [sortValue: number, id: string];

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
