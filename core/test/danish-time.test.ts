import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { danishClock, instantOfDanishClock, isoWeek } from '../src/calendar/danish-time.ts';

const intl = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Copenhagen',
  dateStyle: 'short',
  timeStyle: 'medium',
});

test('the Danish clock agrees with the time zone database', async () => {
  const halfHours = fc.integer({ min: 0, max: 67 * 365 * 48 }).map((count) => count * 1_800_000);
  await fc.assert(
    fc.property(halfHours, (instant) => {
      expect(danishClock(instant)).toBe(intl.format(instant).replace(' ', 'T'));
      expect(danishClock(instantOfDanishClock(danishClock(instant)))).toBe(danishClock(instant));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test.each([
  ['2026-03-29T00:07', '2026-03-28T23:07:00.000Z'],
  ['2026-03-29T03:00', '2026-03-29T01:00:00.000Z'],
  ['2026-07-01T00:30', '2026-06-30T22:30:00.000Z'],
  ['2026-10-25T02:30', '2026-10-25T00:30:00.000Z'],
  ['2026-10-25T03:00', '2026-10-25T02:00:00.000Z'],
])('%s in Denmark is %s', (clock, iso) => {
  expect(new Date(instantOfDanishClock(clock)).toISOString()).toBe(iso);
});

test('a date that does not exist has no instant', () => {
  expect(instantOfDanishClock('2026-02-30T12:00')).toBeNaN();
});

test('weeks are ISO weeks', () => {
  expect(['2026-01-01', '2027-01-03', '2027-01-04', '2024-12-30'].map(isoWeek)).toEqual([1, 53, 1, 1]);
});
