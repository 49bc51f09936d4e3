import { randomUUID } from 'node:crypto';
import type { Trx } from '../database/database.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { Catalog } from '../species/catalog.ts';
import { storedIds } from '../species/stored-ids.ts';
import type { NoticeRow } from './tables.ts';

type News = Pick<NoticeRow, 'kind'> &
  Partial<Pick<NoticeRow, 'observationId' | 'actorId' | 'suggestionId' | 'commentId' | 'reason'>>;

/** A notice refers to its cause and copies nothing of it, so it goes when the cause does, and follows later hiding. */
export async function sendNotice(trx: Trx, recipientId: string | null, news: News) {
  if (recipientId === null) return;
  const number = trx
    .selectFrom('notices')
    .where('recipientId', '=', recipientId)
    .select(({ eb, fn, lit }) => eb(fn.coalesce(fn.max('number'), lit(0)), '+', 1).as('next'));
  await trx
    .insertInto('notices')
    .values({ id: randomUUID(), recipientId, number, ...news, unread: 1, createdAt: Date.now() })
    .execute();
}

/** After the owner has changed the species: tells those who suggested it, and takes back what others were told. */
export async function noticeAcceptance(trx: Trx, catalog: Catalog, find: ObservationRow) {
  await trx.deleteFrom('notices').where('observationId', '=', find.id).where('kind', '=', 'accepted').execute();
  const species = catalog.byId(find.speciesId);
  if (!species) return;
  const accepted = await trx
    .selectFrom('suggestions')
    .select(['id', 'helperId'])
    .where('observationId', '=', find.id)
    .where('speciesId', 'in', storedIds(species))
    .execute();
  for (const { id, helperId } of accepted)
    await sendNotice(trx, helperId, {
      kind: 'accepted',
      observationId: find.id,
      suggestionId: id,
      actorId: find.ownerId,
    });
}

const isDecision = (status: ObservationRow['status']) => status === 'approved' || status === 'rejected';

/** After a review: tells the owner, and takes back the notice of a decision that was undone or replaced. */
export async function noticeDecision(trx: Trx, before: ObservationRow, after: ObservationRow) {
  if (before.status === after.status && before.rejectReason === after.rejectReason) return;
  if (isDecision(before.status)) {
    const latest = trx
      .selectFrom('notices')
      .select('id')
      .where('observationId', '=', before.id)
      .where('kind', '=', before.status)
      .orderBy('number', 'desc')
      .limit(1);
    await trx.deleteFrom('notices').where('id', 'in', latest).execute();
  }
  if (isDecision(after.status))
    await sendNotice(trx, after.ownerId, { kind: after.status, observationId: after.id, reason: after.rejectReason });
}
