import * as v from 'valibot';
import { Text, Timestamp } from '../api/schemas.ts';
import { MAX_SEARCH_LENGTH } from '../species/api.ts';
import { GroupId } from '../species/groups.ts';
import { foldNames } from '../species/name-folding.ts';
import { SpeciesSummary } from '../species/species.ts';
import type { ExactObservation } from './observation.ts';
import { STATUSES } from './status.ts';

export const OwnFindFilter = v.object({
  q: v.optional(
    v.pipe(
      Text,
      v.maxLength(MAX_SEARCH_LENGTH, 'too_long'),
      v.trim(),
      v.description('Part of the Danish name, the scientific name or the note.'),
    ),
  ),
  groupId: v.optional(GroupId),
  status: v.optional(v.picklist(STATUSES)),
});
export type OwnFindFilter = v.InferOutput<typeof OwnFindFilter>;

export const OwnFindPoint = v.object({ id: v.string(), lat: v.number(), lon: v.number() });
export type OwnFindPoint = v.InferOutput<typeof OwnFindPoint>;

export const LifeListEntry = v.object({ species: SpeciesSummary, count: v.number(), firstObservedAt: Timestamp });
export type LifeListEntry = v.InferOutput<typeof LifeListEntry>;

const joined = (name: string) => foldNames(name).replaceAll(' ', '');

export const hasInName = ({ danishName, scientificName }: SpeciesSummary, text: string) =>
  joined(`${danishName ?? ''}\n${scientificName}`).includes(joined(text));

/** The filter as the device applies it to the finds that it holds. */
export function matchesFilter(find: ExactObservation, { q = '', groupId, status }: OwnFindFilter): boolean {
  const hasText =
    (find.species && hasInName(find.species, q)) || (find.note ?? '').toLowerCase().includes(q.toLowerCase());
  return hasText && (!groupId || find.categoryGroupId === groupId) && (!status || find.status === status);
}
