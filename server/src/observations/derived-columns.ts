import { atlasSquare } from '@feltbog/core/atlas/grid';
import { calendarDay, danishDate, isoWeek } from '@feltbog/core/calendar/danish-time';
import { cellOf } from '@feltbog/core/nearby/cells';
import type { ObservationRow } from './tables.ts';

const MAX_IMPORTED_UNCERTAINTY_M = 1000;

type Basis = Pick<ObservationRow, 'lat' | 'lon' | 'accuracyM' | 'observedAt' | 'timePrecision' | 'sourceName'>;

/** The columns that follow from a find's place and time. Every write of those must write these too. */
export function derivedColumns(find: Basis) {
  const observedOn = danishDate(find.observedAt);
  const hasDay = find.timePrecision === 'time' || find.timePrecision === 'day';
  const isVague = find.sourceName !== null && (find.accuracyM ?? 0) > MAX_IMPORTED_UNCERTAINTY_M;
  return {
    atlasSquare: atlasSquare(find),
    observedOn,
    calendarDay: hasDay ? calendarDay(observedOn) : null,
    week: hasDay ? isoWeek(observedOn) : null,
    cell: hasDay && !isVague ? cellOf(find) : null,
  };
}
