import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Timestamp } from '../api/schemas.ts';
import { ExactObservation } from '../observations/observation.ts';
import { Doubt } from '../plausibility/doubt.ts';
import { GroupId } from '../species/groups.ts';
import { SpeciesId } from '../species/species.ts';
import { FindState } from './history.ts';

export const MAX_COUNTED_FINDS = 10_000;

export const QueueFilter = v.object({
  groupId: v.optional(GroupId),
  speciesId: v.optional(SpeciesId),
  photo: v.optional(v.picklist(['with', 'without'])),
});
export type QueueFilter = v.InferOutput<typeof QueueFilter>;

export const QueueOrder = v.picklist(['doubt', 'age']);
export type QueueOrder = v.InferOutput<typeof QueueOrder>;

export const ReviewCard = v.object({
  ...ExactObservation.entries,
  doubts: v.array(Doubt),
  earlierDecision: v.nullable(
    v.object({
      status: v.picklist(['approved', 'rejected']),
      reason: v.nullable(v.string()),
      at: Timestamp,
      by: v.nullable(PublicMember),
      state: v.pipe(FindState, v.description('The find as it was then')),
    }),
  ),
});
export type ReviewCard = v.InferOutput<typeof ReviewCard>;
