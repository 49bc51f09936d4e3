import { DAY_MS, instantOfDanishClock } from '@feltbog/core/calendar/danish-time';
import type { TimePrecision } from '@feltbog/core/observations/observation';
import { LRUCache } from 'lru-cache';
import { withoutDecimalZero } from '../importing/values.ts';
import type { Fields } from './columns.ts';

export type DateOrder = 'dmy' | 'mdy';

export interface FindTime {
  /** Without a time of day, the start of the day, month or year in Denmark. */
  observedAt: number;
  timePrecision: TimePrecision;
}

/** Settles whether 03/04/2020 is in March or April. `text` is the whole date. */
export type OrderOf = (first: number, second: number, text: string) => DateOrder;

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'ma[yj]', 'jun', 'jul', 'aug', 'sep', 'o[ck]t', 'nov', 'dec'].map(
  (start) => new RegExp(`^${start}`, 'i'),
);
const CLOCK = /(\d{1,2})[:.](\d\d)(?:[:.](\d\d)(?:[.,]\d+)?)?\s?(?:([ap])\.?m\.?)?\s?(Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?/;
const TIME = new RegExp(`^${CLOCK.source}(?:/|$)`, 'i');
const TIME_AFTER_DATE = new RegExp(`^(.{6,}?)(?:T|,? (?:kl\\.? )?)(${CLOCK.source})$`, 'i');
const SPREADSHEET_DAY_ZERO = Date.UTC(1899, 11, 30);
const MAX_LENGTH = 80;

const pad = (number: string | number) => String(number).padStart(2, '0');
const isoDate = (year: string, month?: string | number, day?: string | number) =>
  month ? (day ? `${year}-${pad(month)}-${pad(day)}` : `${year}-${pad(month)}`) : year;

function monthNamed(word: string): number | string {
  const index = MONTHS.findIndex((month) => month.test(word));
  return index < 0 ? word : index + 1;
}

/** `YYYY`, `YYYY-MM` or `YYYY-MM-DD`, which may not be a real date. */
function readDate(text: string, orderOf: OrderOf): string | undefined {
  const [, year, month, day] =
    /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  if (year) return isoDate(year, month, day);

  const [, first, mark, second = '', secondMark, lastYear = ''] =
    /^(\d\d?)([-/.]) ?(\d\d?)([-/.]) ?(\d{4})$/.exec(text) ?? [];
  if (first) {
    const isDanishForm = mark === '.' || mark !== secondMark;
    const isMonthFirst = !isDanishForm && orderOf(Number(first), Number(second), text) === 'mdy';
    return isMonthFirst ? isoDate(lastYear, first, second) : isoDate(lastYear, second, first);
  }

  const withoutWeekday = text.replace(/^(mon|tue|wed|thu|fri|sat|sun|\p{L}+dag)\p{L}*,? (den |d\. )?/iu, '');
  const named = (
    /^(?:(?<day>\d\d?)(?:st|nd|rd|th)?\.?[ /-]?)?(?<month>\p{L}{3,})\.?,?[ /-]?(?<year>\d{4})$/u.exec(withoutWeekday) ??
    /^(?<month>\p{L}{3,})\.? (?<day>\d\d?)(?:st|nd|rd|th)?,? (?<year>\d{4})$/u.exec(withoutWeekday)
  )?.groups;
  if (named?.year) return isoDate(named.year, monthNamed(named.month ?? ''), named.day);
  if (/^[1-5]\d{4}$/.test(text))
    return new Date(SPREADSHEET_DAY_ZERO + Number(text) * DAY_MS).toISOString().slice(0, 10);
  return undefined;
}

/** An ISO 8601 interval is known as far as its two ends agree. */
function readInterval(text: string): string | undefined {
  const [, start = '', end = ''] =
    /^(\d{4}(?:-\d\d){0,2})(?:T[^/]*)?\/(\d{4}(?:-\d\d){0,2}|\d\d(?:-\d\d)?)(?:T.*)?$/.exec(text) ?? [];
  if (!start || (start.length === 4 && end.length === 2)) return undefined;
  const wholeEnd = /^\d{4}/.test(end) ? end : start.slice(0, -end.length) + end;
  const length = [10, 7, 4].find((length) => start.slice(0, length) === wholeEnd.slice(0, length));
  return length ? start.slice(0, length) : '';
}

/** Undefined when the time is unknown. Sources write midnight for that, unless they say it is Danish midnight. */
function instantAt(date: string, time: string): number | undefined {
  const [, hours, minutes, seconds = '00', half, zone] = TIME.exec(time) ?? [];
  if (!hours) return undefined;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : hours;
  const clock = `${pad(hour)}:${minutes}:${seconds}`;
  const offset = zone?.match(/^([+-]\d\d):?(\d\d)?$/);
  if (clock === '00:00:00' && !Number(offset?.[1])) return undefined;
  const instant = zone
    ? Date.parse(`${date}T${clock}${offset ? `${offset[1]}:${offset[2] ?? '00'}` : 'Z'}`)
    : instantOfDanishClock(`${date}T${clock}`);
  return Number.isNaN(instant) ? undefined : instant;
}

/** Arter.dk shows an unknown time as midnight, or as midnight in UTC on a Danish winter clock. */
const arterTime = (time: string) => (/^0?[01][:.]00(:00)?$/.test(time) ? '' : time);

const dayStarts = new LRUCache<string, number>({
  max: 50_000,
  memoMethod: (date) => instantOfDanishClock(`${`${date}-01-01`.slice(0, 10)}T00:00`),
});

/** Gives the reason when the row has no usable date. */
export function readTime(row: Fields, orderOf: OrderOf): FindTime | string {
  const fromParts =
    row.year && isoDate(withoutDecimalZero(row.year), withoutDecimalZero(row.month), withoutDecimalZero(row.day));
  const text = row.date || fromParts;
  if (!text) return 'no date';
  if (text.length > MAX_LENGTH) return 'a date that cannot be read';

  const interval = text.includes('/') ? readInterval(text) : undefined;
  if (interval === '') return 'a date range that spans years';
  const [, day = text, timeInDate] = (text.length > 10 && !interval && TIME_AFTER_DATE.exec(text)) || [];
  let date = interval ?? readDate(day, orderOf);
  if (!date) return /^\d\d?[-/.]\w+[-/.]\d\d$/.test(day) ? 'a year with only two digits' : 'a date that cannot be read';
  // Older GBIF downloads fill an unknown month or day with 1, and tell the truth in the other columns.
  if (fromParts && date === `${fromParts}-01-01`.slice(0, 10)) date = fromParts;

  const start = dayStarts.memo(date);
  if (Number.isNaN(start)) return 'a date that does not exist';
  if (date.length < 10) return { observedAt: start, timePrecision: date.length === 4 ? 'year' : 'month' };
  const otherTime = row.time || arterTime(row.arterTime);
  const instant =
    (timeInDate ? instantAt(date, timeInDate) : undefined) ?? (otherTime ? instantAt(date, otherTime) : undefined);
  return instant === undefined
    ? { observedAt: start, timePrecision: 'day' }
    : { observedAt: instant, timePrecision: 'time' };
}
