import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Timestamp } from '../api/schemas.ts';
import { Observation } from '../observations/observation.ts';
import { SpeciesSummary } from '../species/species.ts';

export const NOTICE_KINDS = [
  'suggestion',
  'comment',
  'reply',
  'accepted',
  'approved',
  'rejected',
  'unhidden',
  'removed',
] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const Notice = v.object({
  id: v.string(),
  number: v.pipe(v.number(), v.description('Rises with each notice to you.')),
  kind: v.picklist(NOTICE_KINDS),
  unread: v.boolean(),
  find: v.pipe(v.nullable(Observation), v.description('Null for a find that an admin has removed.')),
  actor: v.nullable(PublicMember),
  species: v.pipe(v.nullable(SpeciesSummary), v.description('The suggested species.')),
  text: v.pipe(v.nullable(v.string()), v.description('The comment, or the reason for a rejection or removal.')),
  createdAt: v.nullable(Timestamp),
});
export type Notice = v.InferOutput<typeof Notice>;
