import * as v from 'valibot';
import { isCalendarDate } from '../calendar/danish-time.ts';

export const Uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const IdParams = v.object({ id: Uuid });

/** PostgreSQL cannot store NUL, and half a surrogate pair does not survive UTF-8. */
export const Text = v.pipe(
  v.string(),
  v.check((text) => !text.includes('\0') && !/\p{Cs}/u.test(text), 'invalid_characters'),
);

export const Timestamp = v.pipe(v.string(), v.description('ISO 8601, in UTC'));

export const CalendarDate = v.pipe(
  v.string('not_a_calendar_date'),
  v.isoDate('not_a_calendar_date'),
  v.check(isCalendarDate, 'not_a_calendar_date'),
);

/** A number in a query string or form field. */
export const numeric = <Schema extends v.GenericSchema<number>>(schema: Schema) =>
  v.pipe(v.union([v.number(), v.pipe(v.string(), v.decimal(), v.transform(Number))]), schema);

export const wholeNumber = (min: number, max: number, code = 'out_of_range') =>
  v.pipe(v.number(code), v.integer(code), v.minValue(min, code), v.maxValue(max, code));

export const PAGE_SIZE = 50;

export const pageQuery = {
  cursor: v.optional(v.pipe(Text, v.maxLength(200))),
  limit: v.optional(numeric(wholeNumber(1, 200)), PAGE_SIZE),
};

export const listOf = <Item extends v.GenericSchema>(item: Item) =>
  v.object({ items: v.array(item), nextCursor: v.nullable(v.string()) });

export interface List<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const wholeList = <Item>(items: Item[]): List<Item> => ({ items, nextCursor: null });
