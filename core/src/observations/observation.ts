import * as v from 'valibot';
import { PublicMember } from '../accounts/user.ts';
import { Timestamp } from '../api/schemas.ts';
import { PhotoSummary } from '../photos/photo.ts';
import { GroupId } from '../species/groups.ts';
import { SpeciesSummary } from '../species/species.ts';
import { LIFE_STAGES } from './fields.ts';
import { POSITION_SOURCES } from './position.ts';
import { STATUSES } from './status.ts';

/** How much of `observedAt` is known. Only imported finds know less than the time of day. */
export const TIME_PRECISIONS = ['time', 'day', 'month', 'year'] as const;
export type TimePrecision = (typeof TIME_PRECISIONS)[number];

const shownToEveryone = {
  id: v.string(),
  speciesId: v.nullable(v.string()),
  species: v.nullable(SpeciesSummary),
  categoryGroupId: GroupId,
  status: v.picklist(STATUSES),
  photoIds: v.array(v.string()),
  photos: v.array(PhotoSummary),
  atlasSquare: v.string(),
  hidden: v.boolean(),
};

const shownUnlessHidden = {
  ownerId: v.nullable(v.string()),
  observer: v.nullable(PublicMember),
  observedAt: Timestamp,
  timePrecision: v.picklist(TIME_PRECISIONS),
  count: v.nullable(v.number()),
  lifeStage: v.nullable(v.picklist(LIFE_STAGES)),
  note: v.nullable(v.string()),
  wildConfirmed: v.boolean(),
  rejectReason: v.nullable(v.string()),
  source: v.nullable(v.object({ name: v.string(), link: v.nullable(v.string()) })),
  license: v.nullable(v.string()),
  version: v.number(),
  createdAt: Timestamp,
  updatedAt: Timestamp,
};

export const ExactObservation = v.object({
  view: v.literal('exact'),
  ...shownToEveryone,
  ...shownUnlessHidden,
  lat: v.number(),
  lon: v.number(),
  accuracyM: v.nullable(v.number()),
  positionSource: v.nullable(v.picklist(POSITION_SOURCES)),
  hidePlace: v.boolean(),
});
export type ExactObservation = v.InferOutput<typeof ExactObservation>;

/** An open request, as others see it: it may turn out to be a sensitive species, so it has no point. */
const SquareObservation = v.object({ view: v.literal('square'), ...shownToEveryone, ...shownUnlessHidden });

/** A hidden find, as others see it. */
const GeneralisedObservation = v.object({
  view: v.literal('generalised'),
  ...shownToEveryone,
  observedMonth: v.pipe(v.string(), v.description('YYYY-MM, or YYYY when the month is unknown')),
});

export const Observation = v.variant('view', [ExactObservation, SquareObservation, GeneralisedObservation]);
export type Observation = v.InferOutput<typeof Observation>;
