import { danishClock, HOUR_MS } from '@feltbog/core/calendar/danish-time';
import { LRUCache } from 'lru-cache';

// An export reads one day after another, so the same few hours are asked for again and again.
const hours = new LRUCache<number, { hour: string; offset: string }>({
  max: 100,
  memoMethod(start) {
    const clock = danishClock(start);
    return { hour: clock.slice(11, 13), offset: `+0${(Date.parse(`${clock}Z`) - start) / HOUR_MS}:00` };
  },
});

const twoDigits = (number: number) => String(Math.floor(number)).padStart(2, '0');

/** Danish clock time with its offset, which tells the two 02:30s of an autumn night apart. */
export function timeOfDay(instant: number): string {
  const start = Math.floor(instant / HOUR_MS) * HOUR_MS;
  const { hour, offset } = hours.memo(start);
  const seconds = (instant - start) / 1000;
  return `${hour}:${twoDigits(seconds / 60)}:${twoDigits(seconds % 60)}${offset}`;
}
