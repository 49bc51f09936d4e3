import type { LifeStage, NewObservation, ObservationChanges } from '@feltbog/core/observations/fields';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import type { Position } from '@feltbog/core/observations/position';
import type { GroupId } from '@feltbog/core/species/groups';
import type { SpeciesSummary } from '@feltbog/core/species/species';

/** What a member says of a find. Each field changes, and merges, as a whole; photos by adding and removing. */
export interface FindFields {
  identity: { species: SpeciesSummary | null; categoryGroupId: GroupId; recognitionConfidence?: number };
  observedAt: string;
  position: Position;
  count: number;
  lifeStage: LifeStage | null;
  note: string | null;
  hidePlace: boolean;
  photoIds: string[];
}

export type WholeField = Exclude<keyof FindFields, 'photoIds'>;

const WHOLE_FIELDS: WholeField[] = ['identity', 'observedAt', 'position', 'count', 'lifeStage', 'note', 'hidePlace'];

export function fieldsOf(find: ExactObservation): FindFields {
  const { species, categoryGroupId, observedAt, lat, lon, lifeStage, note, photoIds } = find;
  return {
    identity: { species, categoryGroupId },
    observedAt,
    position: { lat, lon, accuracyM: find.accuracyM ?? 0, positionSource: find.positionSource ?? 'hand' },
    count: find.count ?? 1,
    lifeStage,
    note,
    hidePlace: find.hidden,
    photoIds,
  };
}

function comparable(fields: FindFields, field: WholeField) {
  const { identity, position } = fields;
  if (field === 'identity') return identity.species?.id ?? identity.categoryGroupId;
  if (field === 'position') return [position.lat, position.lon, position.accuracyM, position.positionSource].join();
  return fields[field];
}

export const changedFields = (from: FindFields, to: FindFields) =>
  WHOLE_FIELDS.filter((field) => comparable(from, field) !== comparable(to, field));

/** The fields that two sides have both changed since `base`, and not to the same thing. */
export function clashingFields(base: FindFields, mine: FindFields, theirs: FindFields): WholeField[] {
  const alsoIn = (fields: WholeField[]) => (field: WholeField) => fields.includes(field);
  return changedFields(mine, theirs)
    .filter(alsoIn(changedFields(base, mine)))
    .filter(alsoIn(changedFields(base, theirs)));
}

export const without = (ids: string[], others: string[]) => ids.filter((id) => !others.includes(id));

/** Makes the same change to `target` that was made from `from` to `to`. */
export function replay(from: FindFields, to: FindFields, target: FindFields): FindFields {
  const kept = without(target.photoIds, without(from.photoIds, to.photoIds));
  const added = without(without(to.photoIds, from.photoIds), kept);
  return {
    ...target,
    ...Object.fromEntries(changedFields(from, to).map((field) => [field, to[field]])),
    photoIds: [...kept, ...added],
  };
}

function toApi(
  { identity: { species, categoryGroupId, recognitionConfidence }, position, ...fields }: FindFields,
  field: WholeField,
): ObservationChanges {
  if (field === 'position') return position;
  if (field !== 'identity') return { [field]: fields[field] };
  return species
    ? { speciesId: species.id, scientificName: species.scientificName, recognitionConfidence }
    : { speciesId: null, categoryGroupId };
}

export function toNewObservation(id: string, fields: FindFields): NewObservation {
  return Object.assign(
    { id, wildConfirmed: true, photoIds: fields.photoIds },
    ...WHOLE_FIELDS.map((field) => toApi(fields, field)),
  );
}

/** Undefined when nothing has changed. */
export function toChanges(from: FindFields, to: FindFields): ObservationChanges | undefined {
  const parts = changedFields(from, to).map((field) => toApi(to, field));
  const addPhotoIds = without(to.photoIds, from.photoIds);
  const removePhotoIds = without(from.photoIds, to.photoIds);
  if (addPhotoIds.length + removePhotoIds.length > 0) parts.push({ addPhotoIds, removePhotoIds });
  return parts.length > 0 ? Object.assign({}, ...parts) : undefined;
}
