import { RECORD_LICENSE, type User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { NewObservation } from '@feltbog/core/observations/fields';
import { unreviewedStatus } from '@feltbog/core/observations/status';
import type { Context } from '../context.ts';
import { flag } from '../database/columns.ts';
import { isSensitive } from '../hiding/sensitive-list.ts';
import { refuseTimedIds } from '../hiding/timed-ids.ts';
import { keepRecognition } from '../identification/recognised.ts';
import { attachPhotos } from '../photos/attachments.ts';
import { noteAddedFind } from './changes.ts';
import { derivedColumns } from './derived-columns.ts';
import { identityAfter, requireEvidence } from './identity.ts';
import { withLockedObservation } from './locking.ts';
import { wasDeleted } from './queries.ts';
import type { ObservationRow } from './tables.ts';

/** Stores a report. The same id from the same member again changes nothing, and gives the find as it is now. */
export async function createObservation(context: Context, owner: User, report: NewObservation) {
  refuseTimedIds('id', [report.id]);
  refuseTimedIds('photoIds', report.photoIds);
  const catalog = await context.catalog();
  return withLockedObservation(context, report.id, async (trx, existing) => {
    if (existing) {
      if (existing.ownerId !== owner.id) throw new Problem('id_taken', 'id');
      return { created: false, find: existing };
    }
    if (await wasDeleted(trx, report.id)) throw new Problem('observation_deleted');

    const identity = identityAfter(catalog, report);
    requireEvidence(identity, report.photoIds);
    const { id, lat, lon, accuracyM, count, positionSource = 'gps', lifeStage = null, hidePlace = false } = report;
    const placeAndTime = {
      lat,
      lon,
      accuracyM,
      observedAt: Date.parse(report.observedAt),
      timePrecision: 'time',
      sourceName: null,
    } as const;
    const now = Date.now();
    const find: ObservationRow = {
      id,
      ownerId: owner.id,
      ...identity,
      status: unreviewedStatus(identity.speciesId !== null),
      rejectReason: null,
      ...placeAndTime,
      ...derivedColumns(placeAndTime),
      positionSource,
      count,
      lifeStage,
      note: report.note || null,
      hidePlace: flag(hidePlace),
      hidden: flag(hidePlace || (await isSensitive(trx, catalog, identity.speciesId))),
      sourceId: null,
      sourceLink: null,
      license: RECORD_LICENSE,
      version: 1,
      createdAt: now,
      updatedAt: now,
    };
    await trx.insertInto('observations').values(find).execute();
    await attachPhotos(trx, find, report.photoIds);
    await keepRecognition(trx, find, report);
    await noteAddedFind(trx, find);
    return { created: true, find };
  });
}
