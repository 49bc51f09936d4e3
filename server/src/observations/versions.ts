import type { Trx } from '../database/database.ts';
import { noticeDecision, sendNotice } from '../inbox/notices.ts';
import { noteAddedFind, noteChangedFinds } from './changes.ts';
import { derivedColumns } from './derived-columns.ts';
import type { ObservationEventRow, ObservationRow } from './tables.ts';

export type ObservationState = ObservationRow & { photoIds?: string[] };

type Cause = Pick<ObservationEventRow, 'kind' | 'actorId'> & { editId?: string };

/** Stores a changed find as its next version, and keeps what changed in its history. An unchanged find stays as it is. */
export async function saveVersion(
  trx: Trx,
  before: ObservationState,
  after: ObservationState,
  cause: Cause,
): Promise<ObservationRow> {
  const fields = (Object.keys(after) as (keyof ObservationState)[]).filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  if (fields.length === 0) return before;

  const { id } = after;
  // Only what changed is written, since an import may hide the find, or move it to another species, without its lock.
  const columns = Object.fromEntries(fields.flatMap((field) => (field === 'photoIds' ? [] : [[field, after[field]]])));
  const saved = await trx
    .updateTable('observations')
    .set({ ...columns, ...derivedColumns(after), version: before.version + 1, updatedAt: Date.now() })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  const changes = JSON.stringify(Object.fromEntries(fields.map((field) => [field, [before[field], after[field]]])));
  await trx
    .insertInto('observationEvents')
    .values({ ...cause, observationId: id, version: saved.version, changes, createdAt: saved.updatedAt })
    .execute();
  if (cause.kind === 'reviewed') await noticeDecision(trx, before, saved);
  if (before.hidden && !saved.hidden && cause.actorId !== saved.ownerId)
    await sendNotice(trx, saved.ownerId, { kind: 'unhidden', observationId: id });
  const isOnlyApproved = saved.status === 'approved' && fields.every((field) => field === 'status');
  await (isOnlyApproved ? noteAddedFind(trx, saved) : noteChangedFinds(trx, before, saved));
  return saved;
}

export async function wasEditApplied(trx: Trx, observationId: string, editId: string): Promise<boolean> {
  const event = await trx
    .selectFrom('observationEvents')
    .select('version')
    .where('observationId', '=', observationId)
    .where('editId', '=', editId)
    .executeTakeFirst();
  return event !== undefined;
}
