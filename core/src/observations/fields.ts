import * as v from 'valibot';
import { Text, Uuid, wholeNumber } from '../api/schemas.ts';
import { isCalendarDate } from '../calendar/danish-time.ts';
import { CategoryId } from '../species/groups.ts';
import { SpeciesId } from '../species/species.ts';
import { AccuracyM, Latitude, Longitude, POSITION_SOURCES } from './position.ts';

export const MAX_PHOTOS = 5;
export const MAX_NOTE_LENGTH = 1000;
export const MAX_COUNT = 9999;
export const CLOCK_TOLERANCE_MS = 5 * 60_000;
export const EARLIEST_FIND = Date.UTC(1800, 0, 1);

export const LIFE_STAGES = ['adult', 'young', 'pupa', 'egg'] as const;
export type LifeStage = (typeof LIFE_STAGES)[number];

export const ObservedAt = v.pipe(
  v.string('date_invalid'),
  v.regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/, 'date_invalid'),
  v.check((text) => isCalendarDate(text.slice(0, 10)) && Date.parse(text) >= EARLIEST_FIND, 'date_invalid'),
  v.check((text) => !(Date.parse(text) > Date.now() + CLOCK_TOLERANCE_MS), 'date_in_future'),
  v.description('ISO 8601 with a zone offset, from 1800 until five minutes from now'),
);

export const Count = wholeNumber(1, MAX_COUNT, 'count_out_of_range');

export const Note = v.pipe(Text, v.maxLength(MAX_NOTE_LENGTH, 'note_too_long'));

export const WildConfirmed = v.pipe(v.boolean('wild_required'), v.value(true, 'wild_required'));

const PhotoIds = v.pipe(
  v.array(Uuid),
  v.maxLength(MAX_PHOTOS, 'too_many_photos'),
  v.check((ids) => new Set(ids).size === ids.length),
);

const editable = v.object({
  speciesId: v.nullable(SpeciesId),
  scientificName: v.pipe(
    Text,
    v.maxLength(200),
    v.description('Finds the species when speciesId is unknown here, or has another name.'),
  ),
  categoryGroupId: v.pipe(v.nullable(CategoryId), v.description('Used only when there is no species.')),
  recognitionConfidence: v.pipe(
    v.number(),
    v.minValue(0),
    v.maxValue(1),
    v.description('Set when the species was chosen among the suggestions of POST /recognize.'),
  ),
  observedAt: ObservedAt,
  lat: Latitude,
  lon: Longitude,
  accuracyM: AccuracyM,
  positionSource: v.picklist(POSITION_SOURCES),
  count: Count,
  lifeStage: v.nullable(v.picklist(LIFE_STAGES)),
  note: v.nullable(Note),
  wildConfirmed: WildConfirmed,
  photoIds: PhotoIds,
  hidePlace: v.boolean(),
});

export const NewObservation = v.object({
  id: Uuid,
  ...v.partial(editable).entries,
  ...v.pick(editable, ['observedAt', 'lat', 'lon', 'accuracyM', 'wildConfirmed']).entries,
  count: v.optional(Count, 1),
  photoIds: v.optional(PhotoIds, []),
});
export type NewObservation = v.InferOutput<typeof NewObservation>;

export const SeenVersion = v.pipe(wholeNumber(1, 2 ** 31 - 1), v.description('The version that you saw'));

export const ObservationEdit = v.pipe(
  v.object({
    version: SeenVersion,
    editId: v.optional(v.pipe(Uuid, v.description('An edit that is sent again with the same id is applied once.'))),
    ...v.partial(editable).entries,
    addPhotoIds: v.optional(PhotoIds),
    removePhotoIds: v.optional(PhotoIds),
  }),
  v.forward(
    v.check(({ lat, lon }) => (lat === undefined) === (lon === undefined), 'position_incomplete'),
    ['lat'],
  ),
);
export type ObservationEdit = v.InferOutput<typeof ObservationEdit>;

export type ObservationChanges = Omit<ObservationEdit, 'version' | 'editId'>;

export function photoIdsAfter(photoIds: string[], changes: ObservationChanges): string[] {
  const all = new Set([...(changes.photoIds ?? photoIds), ...(changes.addPhotoIds ?? [])]);
  return [...all].filter((id) => !changes.removePhotoIds?.includes(id));
}
