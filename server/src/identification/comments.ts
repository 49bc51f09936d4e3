import { randomUUID } from 'node:crypto';
import type { User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { NewComment } from '@feltbog/core/identification/discussion';
import { lookUpMembers } from '../accounts/public-names.ts';
import type { Context } from '../context.ts';
import type { Db, Trx } from '../database/database.ts';
import { refuseTimedIds } from '../hiding/timed-ids.ts';
import { sendNotice } from '../inbox/notices.ts';
import { withLockedObservation } from '../observations/locking.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { assertVisible } from '../observations/visibility.ts';
import { presentComment } from './discussion.ts';
import type { CommentRow } from './tables.ts';

const MAX_COMMENTS_PER_MEMBER = 100;

async function requireRoom(trx: Trx, observationId: string, authorId: string) {
  const written = await trx
    .selectFrom('comments')
    .select('id')
    .where((row) => row.and({ observationId, authorId }))
    .execute();
  if (written.length >= MAX_COMMENTS_PER_MEMBER) throw new Problem('too_many_comments');
}

/** Whom the owner's comment is for: the helper that it answers, or else all who have taken part. */
async function helpersAddressed(trx: Trx, observationId: string, toMemberId?: string): Promise<string[]> {
  const rows = await trx
    .selectFrom('suggestions')
    .select('helperId')
    .where('observationId', '=', observationId)
    .union(trx.selectFrom('comments').select('helperId').where('observationId', '=', observationId))
    .execute();
  const helperIds = rows.flatMap(({ helperId }) => helperId ?? []);
  if (!toMemberId) return helperIds;
  if (!helperIds.includes(toMemberId)) throw new Problem('invalid_value', 'toMemberId');
  return [toMemberId];
}

async function storeComment(
  trx: Trx,
  find: ObservationRow,
  authorId: string,
  { id = randomUUID(), text, toMemberId }: NewComment,
) {
  refuseTimedIds('id', [id]);
  const observationId = find.id;
  const earlier = await trx.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst();
  if (earlier) {
    if (earlier.authorId !== authorId || earlier.observationId !== observationId) throw new Problem('id_taken', 'id');
    return { created: false, row: earlier };
  }
  await requireRoom(trx, observationId, authorId);

  const byOwner = authorId === find.ownerId;
  const recipientIds = byOwner ? await helpersAddressed(trx, observationId, toMemberId) : [find.ownerId];
  const helperId = byOwner ? (toMemberId ?? null) : authorId;
  const row: CommentRow = { id, observationId, authorId, helperId, text, createdAt: Date.now() };
  await trx.insertInto('comments').values(row).execute();
  for (const recipientId of recipientIds)
    await sendNotice(trx, recipientId, {
      kind: byOwner ? 'reply' : 'comment',
      observationId,
      commentId: id,
      actorId: authorId,
    });
  return { created: true, row };
}

export function addComment(context: Context, author: User, observationId: string, comment: NewComment) {
  return withLockedObservation(context, observationId, async (trx, find) => {
    assertVisible(find, author);
    const { created, row } = await storeComment(trx, find, author.id, comment);
    return {
      created,
      value: presentComment(row, find, author, await lookUpMembers(trx, [row.authorId, row.helperId])),
    };
  });
}

export async function removeComment(db: Db, author: User, id: string) {
  const { numDeletedRows } = await db
    .deleteFrom('comments')
    .where('id', '=', id)
    .where('authorId', '=', author.id)
    .executeTakeFirst();
  if (!numDeletedRows) throw new Problem('not_found');
}
