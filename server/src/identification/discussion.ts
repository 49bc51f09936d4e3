import {
  type Comment,
  type Discussion,
  type IdSuggestion,
  takesSuggestions,
} from '@feltbog/core/identification/discussion';
import { summarize } from '@feltbog/core/species/species';
import { lookUpMembers, type NameLookup } from '../accounts/public-names.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { sensitivityTest } from '../hiding/sensitive-list.ts';
import { idsBlockedBy } from '../moderation/blocks.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { isUnnamedObserver, type Onlooker, viewOf } from '../observations/visibility.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import type { CommentRow, SuggestionRow } from './tables.ts';

/** Of a hidden find, those who do not see it whole get only their own thread with the owner. */
export const maySeeEntry = (find: ObservationRow, entry: { helperId: string | null }, viewer: Onlooker) =>
  viewOf(find, viewer) !== 'generalised' || entry.helperId === viewer?.id;

export const presentSuggestion = (row: SuggestionRow, species: CatalogSpecies, named: NameLookup): IdSuggestion => ({
  ...row,
  helper: named(row.helperId),
  speciesId: species.id,
  species: summarize(species),
  createdAt: toIso(row.createdAt),
});

export function presentComment(row: CommentRow, find: ObservationRow, viewer: Onlooker, named: NameLookup): Comment {
  const byOwner = row.authorId === find.ownerId;
  const isUnnamed = isUnnamedObserver(find, row.authorId, viewer);
  return {
    id: row.id,
    author: isUnnamed ? null : named(row.authorId),
    byOwner,
    to: byOwner ? named(row.helperId) : null,
    text: row.text,
    createdAt: isUnnamed ? null : toIso(row.createdAt),
  };
}

export async function readDiscussion(
  db: Db,
  catalog: Catalog,
  find: ObservationRow,
  viewer: Onlooker,
): Promise<Discussion> {
  const [suggestions, comments, blocks] = await Promise.all([
    db
      .selectFrom('suggestions')
      .selectAll()
      .where('observationId', '=', find.id)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    db
      .selectFrom('comments')
      .selectAll()
      .where('observationId', '=', find.id)
      .orderBy('createdAt')
      .orderBy('id')
      .execute(),
    viewer ? idsBlockedBy(db, viewer.id).execute() : [],
  ]);
  const named = await lookUpMembers(db, [
    ...suggestions.map(({ helperId }) => helperId),
    ...comments.flatMap(({ authorId, helperId }) => [authorId, helperId]),
  ]);
  const isBlocked = (memberId: string | null) =>
    blocks.some(({ blockedId }) => blockedId === memberId) && !isUnnamedObserver(find, memberId, viewer);
  const isSensitive = blocks.length > 0 ? await sensitivityTest(db, catalog) : undefined;

  function showSuggestion(row: SuggestionRow): IdSuggestion[] {
    const species = catalog.byId(row.speciesId);
    if (!species || !maySeeEntry(find, row, viewer)) return [];
    if (!isBlocked(row.helperId)) return [presentSuggestion(row, species, named)];
    // It keeps the find hidden, so it must stay where it can be dismissed.
    return isSensitive?.(species) ? [presentSuggestion({ ...row, comment: null }, species, named)] : [];
  }

  return {
    suggestions: suggestions.flatMap(showSuggestion),
    comments: comments
      .filter((row) => maySeeEntry(find, row, viewer) && !isBlocked(row.authorId))
      .map((row) => presentComment(row, find, viewer, named)),
    takesSuggestions: takesSuggestions(find) && find.ownerId !== viewer?.id,
  };
}
