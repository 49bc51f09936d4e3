import type { User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import { MAX_PHOTOS, type ObservationEdit, photoIdsAfter } from '@feltbog/core/observations/fields';
import { statusAfterEdit } from '@feltbog/core/observations/status';
import type { Context } from '../context.ts';
import { flag } from '../database/columns.ts';
import { mustStayHidden } from '../hiding/sensitive-list.ts';
import { refuseTimedIds } from '../hiding/timed-ids.ts';
import { keepRecognition } from '../identification/recognised.ts';
import { noticeAcceptance } from '../inbox/notices.ts';
import { attachPhotos, deletePhotosOf, photosOf } from '../photos/attachments.ts';
import { removePhotoFiles } from '../photos/files.ts';
import type { Catalog } from '../species/catalog.ts';
import { identityAfter, requireEvidence } from './identity.ts';
import { withLockedObservation } from './locking.ts';
import { requireOwner } from './ownership.ts';
import { wasDeleted } from './queries.ts';
import type { ObservationRow } from './tables.ts';
import { type ObservationState, saveVersion, wasEditApplied } from './versions.ts';

function applyEdit(
  catalog: Catalog,
  before: Required<ObservationState>,
  edit: ObservationEdit,
): Required<ObservationState> {
  const { lat = before.lat, lon = before.lon, accuracyM = before.accuracyM, count = before.count } = edit;
  const { lifeStage = before.lifeStage, note = before.note, hidePlace = before.hidePlace === 1 } = edit;
  const moved = lat !== before.lat || lon !== before.lon;
  const after = {
    ...before,
    ...identityAfter(catalog, edit, before),
    observedAt: edit.observedAt ? Date.parse(edit.observedAt) : before.observedAt,
    lat,
    lon,
    accuracyM,
    positionSource: edit.positionSource ?? (moved ? 'hand' : before.positionSource),
    count,
    lifeStage,
    note: note || null,
    hidePlace: flag(hidePlace),
    photoIds: photoIdsAfter(before.photoIds, edit),
  };
  if (after.photoIds.length > MAX_PHOTOS) throw new Problem('too_many_photos', 'photoIds');
  refuseTimedIds('photoIds', after.photoIds);
  requireEvidence(after, after.photoIds);
  const status = statusAfterEdit(before, after);
  return { ...after, status, rejectReason: status === 'rejected' ? before.rejectReason : null };
}

export async function editObservation(
  context: Context,
  owner: User,
  id: string,
  edit: ObservationEdit,
): Promise<ObservationRow> {
  const catalog = await context.catalog();
  const { saved, unusedFiles } = await withLockedObservation(context, id, async (trx, find) => {
    if (!find && (await wasDeleted(trx, id))) throw new Problem('observation_deleted');
    requireOwner(find, owner);
    if (edit.editId && (await wasEditApplied(trx, id, edit.editId))) return { saved: find, unusedFiles: [] };
    if (edit.version !== find.version) throw new Problem('stale_version', 'version');

    const before = { ...find, photoIds: (await photosOf(trx, [id])).map((photo) => photo.id) };
    const after = applyEdit(catalog, before, edit);
    await keepRecognition(trx, after, edit);
    // Hiding is stored: another species does not lift it, only turning Hide place off does.
    const staysHidden = edit.hidePlace ?? before.hidden === 1;
    after.hidden = flag(staysHidden || (await mustStayHidden(trx, catalog, after)));

    if (after.speciesId !== before.speciesId) await noticeAcceptance(trx, catalog, after);
    await attachPhotos(trx, find, after.photoIds);
    return {
      unusedFiles: await deletePhotosOf(trx, id, after.photoIds),
      saved: await saveVersion(trx, before, after, { kind: 'edited', actorId: owner.id, editId: edit.editId }),
    };
  });
  await removePhotoFiles(context.photoStore, unusedFiles);
  return saved;
}
