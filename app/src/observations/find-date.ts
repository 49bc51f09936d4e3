import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { Language } from '@feltbog/core/language';
import type { Observation } from '@feltbog/core/observations/observation';
import { formatDate, formatInstant } from '../language/format.ts';

const KNOWN_LENGTH = { year: 4, month: 7, day: 10 };

/** As much of a find's date as is known, and as the viewer may see. */
export function formatFindDate(find: Observation, language: Language): string {
  if (find.view === 'generalised') return formatDate(find.observedMonth, language);
  if (find.timePrecision === 'time') return formatInstant(find.observedAt, language);
  return formatDate(danishDate(Date.parse(find.observedAt)).slice(0, KNOWN_LENGTH[find.timePrecision]), language);
}
