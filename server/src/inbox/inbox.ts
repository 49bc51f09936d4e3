import { hasRole, type User } from '@feltbog/core/accounts/user';
import type { List } from '@feltbog/core/api/schemas';
import { MAX_UNREAD_COUNT } from '@feltbog/core/inbox/api';
import type { Notice } from '@feltbog/core/inbox/notice';
import { summarize } from '@feltbog/core/species/species';
import { sql } from 'kysely';
import { lookUpMembers } from '../accounts/public-names.ts';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { type Cursor, toPage } from '../http/paging.ts';
import { idsBlockedBy } from '../moderation/blocks.ts';
import { lookUpObservations } from '../observations/visibility.ts';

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
      const isOwn = eb('ownerId', '=', member.id);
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

export async function pageOfNotices(
  context: Context,
  member: User,
  limit: number,
  after?: Cursor,
): Promise<List<Notice>> {
  let query = selectShownNotices(context.db, member)
    .leftJoin('suggestions', 'suggestions.id', 'notices.suggestionId')
    .selectAll('notices')
    .select(['comments.text', 'suggestions.comment', 'suggestions.speciesId']);
  if (after) {
    const [number, id] = after;
    query = query.where(sql<boolean>`(number, notices.id) < (cast(${number} as bigint), ${id})`);
  }
  const rows = await query
    .orderBy('number', 'desc')
    .orderBy('notices.id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, ({ number, id }) => [number, id]);
  const [catalog, named, shown] = await Promise.all([
    context.catalog(),
    lookUpMembers(
      context.db,
      items.map(({ actorId }) => actorId),
    ),
    lookUpObservations(
      context,
      items.map(({ observationId }) => observationId),
      member,
    ),
  ]);

  function present({ id, number, kind, ...notice }: (typeof items)[number]): Notice {
    const find = shown(notice.observationId);
    const isGeneralised = find?.view === 'generalised';
    const species = catalog.byId(notice.speciesId);
    return {
      id,
      number,
      kind,
      unread: notice.unread === 1,
      find,
      actor: isGeneralised ? null : named(notice.actorId),
      species: species ? summarize(species) : null,
      text: kind === 'suggestion' ? notice.comment : (notice.text ?? notice.reason),
      createdAt: isGeneralised ? null : toIso(notice.createdAt),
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
