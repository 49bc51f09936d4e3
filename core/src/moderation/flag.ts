import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Text, Timestamp, Uuid } from '../api/schemas.ts';
import { Observation } from '../observations/observation.ts';

export const FLAG_REASONS = ['offensive', 'spam', 'private', 'copyright', 'other'] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

export const CONTENT_KINDS = ['find', 'suggestion', 'comment'] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export const MAX_EXPLANATION_LENGTH = 500;

export const NewFlag = v.object({
  reason: v.picklist(FLAG_REASONS, 'required'),
  explanation: v.optional(v.pipe(Text, v.trim(), v.maxLength(MAX_EXPLANATION_LENGTH, 'too_long'))),
  entryId: v.optional(v.pipe(Uuid, v.description('The suggestion or comment to flag. Without it, the find.'))),
});
export type NewFlag = v.InferOutput<typeof NewFlag>;

export const Flag = v.object({
  id: v.string(),
  kind: v.picklist(CONTENT_KINDS),
  reason: v.picklist(FLAG_REASONS),
  /** Null when the admin may not see it. */
  find: v.nullable(Observation),
  /** Both are null unless the admin may read the find's own note. */
  text: v.nullable(v.string()),
  explanation: v.nullable(v.string()),
  /** Null when naming them would tell who observed a hidden find. */
  author: v.nullable(PublicMember),
  createdAt: Timestamp,
});
export type Flag = v.InferOutput<typeof Flag>;
