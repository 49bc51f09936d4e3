import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Text, Timestamp, Uuid } from '../api/schemas.ts';
import type { Status } from '../observations/status.ts';
import { SpeciesId, SpeciesSummary } from '../species/species.ts';

export const MAX_COMMENT_LENGTH = 1000;

export const CommentText = v.pipe(Text, v.trim(), v.maxLength(MAX_COMMENT_LENGTH, 'comment_too_long'));

export const NewSuggestion = v.object({ speciesId: SpeciesId, comment: v.nullish(CommentText) });
export type NewSuggestion = v.InferOutput<typeof NewSuggestion>;

export const NewComment = v.object({
  id: v.optional(v.pipe(Uuid, v.description('A comment that is sent again with the same id is stored once.'))),
  text: v.pipe(CommentText, v.nonEmpty('required')),
  toMemberId: v.optional(
    v.pipe(Uuid, v.description('The helper whom the owner answers. On a hidden find, no other helper sees it.')),
  ),
});
export type NewComment = v.InferOutput<typeof NewComment>;

export const IdSuggestion = v.object({
  id: v.string(),
  observationId: v.string(),
  helperId: v.nullable(v.string()),
  helper: v.pipe(v.nullable(PublicMember), v.description('Null for recognition, and once the helper has left.')),
  speciesId: v.string(),
  species: SpeciesSummary,
  comment: v.nullable(v.string()),
  source: v.picklist(['member', 'auto']),
  confidence: v.nullable(v.number()),
  createdAt: Timestamp,
});
export type IdSuggestion = v.InferOutput<typeof IdSuggestion>;

/** The observer of a hidden find writes without a name or a time. */
export const Comment = v.object({
  id: v.string(),
  author: v.nullable(PublicMember),
  byOwner: v.boolean(),
  to: v.nullable(PublicMember),
  text: v.string(),
  createdAt: v.nullable(Timestamp),
});
export type Comment = v.InferOutput<typeof Comment>;

export const Discussion = v.object({
  suggestions: v.array(IdSuggestion),
  comments: v.array(Comment),
  takesSuggestions: v.boolean(),
});
export type Discussion = v.InferOutput<typeof Discussion>;

/** An imported find has nobody to accept a suggestion, and a reviewed one is settled. */
export const takesSuggestions = ({ ownerId, status }: { ownerId: string | null; status: Status }) =>
  ownerId !== null && (status === 'pendingId' || status === 'identified');
