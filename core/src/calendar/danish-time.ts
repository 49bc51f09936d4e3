// Written without Intl, whose time zone support differs from phone to phone.

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

// 1 January 1970 was a Thursday.
const daysSinceMonday = (instant: number) => (((Math.floor(instant / DAY_MS) + 3) % 7) + 7) % 7;

const pad = (number: number, length: number) => String(number).padStart(length, '0');

function lastSundayAtOneUtc(year: number, month: number): number {
  const lastDay = Date.UTC(year, month, 0, 1);
  return lastDay - ((daysSinceMonday(lastDay) + 1) % 7) * DAY_MS;
}

/** Summer time as kept since 1980. That of 1916 and the 1940s is not modelled. */
function offsetMs(instant: number): number {
  const year = new Date(instant).getUTCFullYear();
  if (year < 1980) return HOUR_MS;
  const start = year === 1980 ? Date.UTC(1980, 3, 6, 1) : lastSundayAtOneUtc(year, 3);
  const end = lastSundayAtOneUtc(year, year < 1996 ? 9 : 10);
  return instant >= start && instant < end ? 2 * HOUR_MS : HOUR_MS;
}

/** What a clock in Denmark shows at an instant: `YYYY-MM-DDTHH:mm:ss`. */
export const danishClock = (instant: number) => new Date(instant + offsetMs(instant)).toISOString().slice(0, 19);

/** `YYYY-MM-DD` in Denmark. */
export function danishDate(instant: number): string {
  const clock = new Date(instant + offsetMs(instant));
  return `${pad(clock.getUTCFullYear(), 4)}-${pad(clock.getUTCMonth() + 1, 2)}-${pad(clock.getUTCDate(), 2)}`;
}

/**
 * The instant at which a clock in Denmark shows `YYYY-MM-DDTHH:mm[:ss]`, or NaN if there is no such date.
 * Of the autumn hour that comes twice, the first is taken; the skipped spring hour moves forward.
 */
export function instantOfDanishClock(clock: string): number {
  const asUtc = Date.parse(`${clock}Z`);
  if (Number.isNaN(asUtc) || !isCalendarDate(clock.slice(0, 10))) return Number.NaN;
  const inSummer = asUtc - 2 * HOUR_MS;
  return offsetMs(inSummer) === 2 * HOUR_MS ? inSummer : asUtc - HOUR_MS;
}

export function isCalendarDate(date: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(date) && new Date(`${date}T00:00:00Z`).getUTCDate() === Number(date.slice(8));
}

export function isoWeek(date: string): number {
  const day = Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10)));
  const thursday = new Date(day + (3 - daysSinceMonday(day)) * DAY_MS);
  return Math.floor((thursday.getTime() - Date.UTC(thursday.getUTCFullYear(), 0, 1)) / (7 * DAY_MS)) + 1;
}

/** Month and day as one number, the same in every year: 24 December is 1224. */
export const calendarDay = (date: string) => Number(date.slice(5, 7)) * 100 + Number(date.slice(8, 10));
