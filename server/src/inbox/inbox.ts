import { hasRole, type User } from '@feltbog/core/accounts/user';
import type { List } from '@feltbog/core/api/schemas';
import { MAX_UNREAD_COUNT } from '@feltbog/core/inbox/api';
import type { Notice } from '@feltbog/core/inbox/notice';
import { summarize } from '@feltbog/core/species/species';
import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { type Cursor, type PageQuery, readCursor, toPage } from '../http/paging.ts';
import { idsBlockedBy } from '../moderation/blocks.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { showObservations } from '../observations/visibility.ts';

/** What a member may see changes after a notice is sent: finds are hidden or rejected, and members blocked. */
function selectShownNotices(db: Db, member: User) {
  const isReviewer = hasRole(member, 'reviewer');
  const seesHidden = isReviewer || hasRole(member, 'manager');
  return db
    .selectFrom('notices')
    .leftJoin('observations', 'observations.id', 'notices.observationId')
    .leftJoin('comments', 'comments.id', 'notices.commentId')
    .where('recipientId', '=', member.id)
    .where(({ eb, and, or, not, lit }) => {
      const isOwn = eb('ownerId', 'is not distinct from', member.id);
      const isGeneralised = and([lit(!seesHidden), eb('hidden', '=', 1), not(isOwn)]);
      const isVisible = or([lit(isReviewer), isOwn, eb('status', '<>', 'rejected')]);
      const isInOwnThread = or([eb('commentId', 'is', null), eb('comments.helperId', '=', member.id)]);
      const isUnblocked = or([eb('actorId', 'is', null), eb('actorId', 'not in', idsBlockedBy(db, member.id))]);
      return or([
        eb('notices.observationId', 'is', null),
        and([isVisible, isGeneralised, isInOwnThread]),
        and([isVisible, not(isGeneralised), isUnblocked]),
      ]);
    });
}

/** Each notice comes with its find, so that both are judged as they were at one moment. */
function selectNoticesWithFinds(db: Db, member: User, after?: Cursor) {
  const query = selectShownNotices(db, member)
    .leftJoin('suggestions', 'suggestions.id', 'notices.suggestionId')
    .leftJoin('users', 'users.id', 'notices.actorId')
    .selectAll('observations')
    .select(['notices.id as noticeId', 'notices.createdAt as sentAt', 'number', 'kind', 'unread', 'reason'])
    .select(['actorId', 'displayName', 'comments.text', 'suggestions.comment', 'suggestions.speciesId as suggestedId'])
    .orderBy('number', 'desc')
    .orderBy('notices.id', 'desc');
  return after ? query.where(sql<boolean>`(number, notices.id) < (cast(${after[0]} as bigint), ${after[1]})`) : query;
}

export async function pageOfNotices(
  context: Context,
  member: User,
  { limit, cursor }: PageQuery,
): Promise<List<Notice>> {
  const rows = await selectNoticesWithFinds(context.db, member, readCursor(cursor))
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ number, noticeId }) => [number, noticeId]);
  const withFinds = items.filter((row): row is typeof row & ObservationRow => row.id !== null);
  const [catalog, finds] = await Promise.all([context.catalog(), showObservations(context, withFinds, member)]);

  function present({ kind, actorId, displayName, ...row }: (typeof items)[number]): Notice {
    const find = finds.find(({ id }) => id === row.id) ?? null;
    const isGeneralised = find?.view === 'generalised';
    const species = catalog.byId(row.suggestedId);
    return {
      id: row.noticeId,
      number: row.number,
      kind,
      unread: row.unread === 1,
      find,
      actor: actorId && displayName && !isGeneralised ? { id: actorId, displayName } : null,
      species: species ? summarize(species) : null,
      text: kind === 'suggestion' ? row.comment : (row.text ?? row.reason),
      createdAt: isGeneralised ? null : toIso(row.sentAt),
    };
  }
  return { items: items.map(present), nextCursor };
}

export async function countUnread(db: Db, member: User): Promise<number> {
  const unread = selectShownNotices(db, member).select('notices.id').where('unread', '=', sql.lit(1));
  return (await unread.limit(MAX_UNREAD_COUNT).execute()).length;
}

export async function markRead(db: Db, member: User, through: number) {
  await db
    .updateTable('notices')
    .set({ unread: 0 })
    .where('recipientId', '=', member.id)
    .where('unread', '=', sql.lit(1))
    .where('number', '<=', through)
    .execute();
}
