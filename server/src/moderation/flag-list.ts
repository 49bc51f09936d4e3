import type { User } from '@feltbog/core/accounts/user';
import type { List } from '@feltbog/core/api/schemas';
import type { ContentKind, Flag } from '@feltbog/core/moderation/flag';
import type { InferResult } from 'kysely';
import { lookUpMembers } from '../accounts/public-names.ts';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { type PageQuery, pageByCreation } from '../http/paging.ts';
import { isUnnamedObserver, lookUpObservations, type Onlooker } from '../observations/visibility.ts';
import type { FlagRow } from './tables.ts';

export const selectFlags = (db: Db) =>
  db
    .selectFrom('flags')
    .innerJoin('observations', 'observations.id', 'flags.observationId')
    .leftJoin('suggestions', 'suggestions.id', 'flags.suggestionId')
    .leftJoin('comments', 'comments.id', 'flags.commentId')
    .selectAll('flags')
    .select(['ownerId', 'status', 'hidden', 'observations.speciesId'])
    .select(['suggestions.helperId', 'suggestions.comment', 'comments.authorId', 'comments.text']);

type FlaggedContent = InferResult<ReturnType<typeof selectFlags>>[number];

export function contentKind({ suggestionId, commentId }: Pick<FlagRow, 'suggestionId' | 'commentId'>): ContentKind {
  if (commentId) return 'comment';
  return suggestionId ? 'suggestion' : 'find';
}

export function nameableAuthorId(flag: FlaggedContent, viewer: Onlooker): string | null {
  const authorId = { find: flag.ownerId, suggestion: flag.helperId, comment: flag.authorId }[contentKind(flag)];
  return isUnnamedObserver(flag, authorId, viewer) ? null : authorId;
}

export async function pageOfFlags(context: Context, admin: User, page: PageQuery): Promise<List<Flag>> {
  const { items, nextCursor } = await pageByCreation(selectFlags(context.db), 'flags', 'oldest', page);
  const named = await lookUpMembers(
    context.db,
    items.map((flag) => nameableAuthorId(flag, admin)),
  );
  const shown = await lookUpObservations(
    context,
    items.map(({ observationId }) => observationId),
    admin,
  );

  function present(flag: FlaggedContent): Flag {
    const kind = contentKind(flag);
    const find = shown(flag.observationId);
    // Whatever is written on or about a hidden find may name the place.
    const words =
      find && find.view !== 'generalised'
        ? {
            explanation: flag.explanation,
            text: { find: find.note, suggestion: flag.comment, comment: flag.text }[kind],
          }
        : { explanation: null, text: null };
    return {
      id: flag.id,
      kind,
      reason: flag.reason,
      find,
      ...words,
      author: named(nameableAuthorId(flag, admin)),
      createdAt: toIso(flag.createdAt),
    };
  }
  return { items: items.map(present), nextCursor };
}
