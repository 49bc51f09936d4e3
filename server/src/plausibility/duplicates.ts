import { distanceM } from '@feltbog/core/observations/position';
import type { Db } from '../database/database.ts';
import type { ObservationRow } from '../observations/tables.ts';

const SAME_PLACE_M = 100;

type Report = Pick<ObservationRow, 'ownerId' | 'observedOn' | 'lat' | 'lon' | 'lifeStage' | 'createdAt'> & {
  id?: string;
};

/** An earlier report of the same thing. Only the observer's own are searched, so it tells nothing of others' finds. */
export async function earlierReportId(db: Db, report: Report, speciesIds: number[]): Promise<string | undefined> {
  if (report.ownerId === null) return undefined;
  const sameDay = await db
    .selectFrom('observations')
    .select(['id', 'lat', 'lon', 'lifeStage', 'createdAt'])
    .where('ownerId', '=', report.ownerId)
    .where('observedOn', '=', report.observedOn)
    .where('speciesId', 'in', speciesIds)
    .where('status', '<>', 'rejected')
    .execute();
  return sameDay.find(
    (other) =>
      other.id !== report.id &&
      other.createdAt <= report.createdAt &&
      other.lifeStage === report.lifeStage &&
      distanceM(other, report) <= SAME_PLACE_M,
  )?.id;
}
