import { DAY_MS } from '../calendar/danish-time.ts';

/** Of calendar days, as `calendarDay` numbers them, with both ends included. */
export interface DayRange {
  from: number;
  to: number;
  /** Only finds from years without 29 February match. */
  commonYearsOnly?: true;
}

const FEBRUARY_28 = 228;
const FEBRUARY_29 = 229;
const MARCH_1 = 301;

/** The days of the year within `days` of a date. In a year without 29 February, that day goes with the 28th. */
export function dayWindow(date: string, days: number): DayRange[] {
  const dayAt = (offset: number) => {
    const day = new Date(Date.parse(date) + offset * DAY_MS);
    return (day.getUTCMonth() + 1) * 100 + day.getUTCDate();
  };
  const from = dayAt(-days);
  const to = dayAt(days + 1) === MARCH_1 ? FEBRUARY_29 : dayAt(days);
  if (from > to)
    return [
      { from, to: 1231 },
      { from: 101, to },
    ];
  if (from !== FEBRUARY_29) return [{ from, to }];
  return [
    { from: FEBRUARY_28, to: FEBRUARY_28, commonYearsOnly: true },
    { from, to },
  ];
}
