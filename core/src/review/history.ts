import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Timestamp } from '../api/schemas.ts';
import { ExactObservation } from '../observations/observation.ts';

/** What a find said at one of its versions. */
export const FindState = v.pick(ExactObservation, [
  'species',
  'categoryGroupId',
  'observedAt',
  'lat',
  'lon',
  'accuracyM',
  'count',
  'lifeStage',
  'note',
  'photoIds',
  'hidden',
]);
export type FindState = v.InferOutput<typeof FindState>;

const comparedValue = {
  species: (state) => state.species?.id ?? state.categoryGroupId,
  date: (state) => state.observedAt,
  position: (state) => `${state.lat},${state.lon}`,
  accuracy: (state) => state.accuracyM,
  count: (state) => state.count,
  lifeStage: (state) => state.lifeStage,
  note: (state) => state.note,
  photos: (state) => [...state.photoIds].sort().join(),
  hiding: (state) => state.hidden,
} satisfies Record<string, (state: FindState) => unknown>;

export type ChangedField = keyof typeof comparedValue;
const FIELDS = Object.keys(comparedValue) as ChangedField[];

export const changedFields = (before: FindState, after: FindState) =>
  FIELDS.filter((field) => comparedValue[field](before) !== comparedValue[field](after));

export const HistoryEntry = v.object({
  kind: v.picklist(['reported', 'imported', 'edited', 'approved', 'rejected', 'reopened', 'unhidden']),
  at: v.nullable(Timestamp),
  by: v.nullable(PublicMember),
  reason: v.nullable(v.string()),
  fields: v.array(v.picklist(FIELDS)),
  values: v.pipe(
    v.nullable(v.object({ before: FindState, after: FindState })),
    v.description('Of an edit, and only for the owner and reviewers'),
  ),
});
export type HistoryEntry = v.InferOutput<typeof HistoryEntry>;
