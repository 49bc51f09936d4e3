import * as v from 'valibot';
import { CalendarDate } from '../api/schemas.ts';
import { AreaId } from '../areas/area.ts';
import { SquareCode } from '../atlas/grid.ts';
import { GroupId } from '../species/groups.ts';
import { SpeciesId } from '../species/species.ts';

/** `all` is the other three. A rejected find counts nowhere. */
export const STATUS_FILTERS = ['approved', 'identified', 'pendingId', 'all'] as const;

const THREATENED = ['CR', 'EN', 'VU'] as const;
const RED_LISTED = ['RE', ...THREATENED, 'NT', 'DD'] as const;
export const RED_LIST_FILTERS = ['listed', 'threatened', ...RED_LISTED, 'LC'] as const;
export type RedListFilter = (typeof RED_LIST_FILTERS)[number];

export function redListCategories(filter: RedListFilter): readonly string[] {
  if (filter === 'listed') return RED_LISTED;
  return filter === 'threatened' ? THREATENED : [filter];
}

const Day = v.pipe(
  CalendarDate,
  v.description('A Danish date, included. A find that shows only its month or year matches if any day of it does.'),
);

/** The same on the Finds page, in the API and on the command line. */
export const FindFilter = v.object({
  speciesId: v.optional(v.pipe(SpeciesId, v.description('Its subspecies and varieties are included.'))),
  groupId: v.optional(GroupId),
  areaId: v.optional(AreaId),
  municipalityId: v.optional(AreaId),
  atlasSquare: v.optional(SquareCode),
  from: v.optional(Day),
  to: v.optional(Day),
  status: v.optional(v.picklist(STATUS_FILTERS), 'approved'),
  redList: v.optional(v.picklist(RED_LIST_FILTERS)),
  origin: v.optional(v.pipe(v.picklist(['own', 'imported']), v.description('Reported here, or imported.'))),
  places: v.optional(
    v.pipe(
      v.picklist(['exact', 'generalised']),
      v.description('How hidden finds are given. Exact is for managers only, and is their default.'),
    ),
  ),
});
export type FindFilter = v.InferOutput<typeof FindFilter>;
