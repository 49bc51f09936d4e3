import type { ErrorCode } from '@feltbog/core/api/errors';
import { issueCode } from '@feltbog/core/api/problem';
import { Count, type LifeStage, MAX_PHOTOS, Note, ObservedAt, WildConfirmed } from '@feltbog/core/observations/fields';
import { AccuracyM, isInDenmark, type Position } from '@feltbog/core/observations/position';
import type { GroupId } from '@feltbog/core/species/groups';
import type { SpeciesSummary } from '@feltbog/core/species/species';
import type { Resolver, UseFormReturn } from 'react-hook-form';
import * as v from 'valibot';
import { parseNumber } from '../language/format.ts';
import type { FindFields } from '../outbox/find-fields.ts';

/** What the form holds: a find that may still be incomplete or wrong. */
export interface Draft {
  species: SpeciesSummary | null;
  /** Lets the find be saved without a species. */
  categoryGroupId: GroupId | null;
  /** Set when the species is one that recognition suggested. */
  recognitionConfidence?: number;
  observedAt: string;
  position: Position | null;
  count: string;
  lifeStage: LifeStage | null;
  note: string;
  photoIds: string[];
  hidePlace: boolean;
  wildConfirmed: boolean;
}

export type DraftForm = UseFormReturn<Draft, { asksForHelp: boolean }, FindFields>;

export const emptyDraft = (): Draft => ({
  species: null,
  categoryGroupId: null,
  observedAt: new Date().toISOString(),
  position: null,
  count: '1',
  lifeStage: null,
  note: '',
  photoIds: [],
  hidePlace: false,
  wildConfirmed: false,
});

/** Whether the member has said anything of their own yet. The device fills in the time and the GPS position. */
export const isBegun = ({ species, categoryGroupId, photoIds, note, count, position }: Draft) =>
  Boolean(
    species || categoryGroupId || photoIds.length || note || count !== '1' || position?.positionSource === 'hand',
  );

export function draftOf({ identity: { species, categoryGroupId }, count, note, ...fields }: FindFields): Draft {
  return {
    ...fields,
    species,
    categoryGroupId: species ? null : categoryGroupId,
    count: String(count),
    note: note ?? '',
    wildConfirmed: true,
  };
}

function fault(schema: v.GenericSchema, value: unknown): ErrorCode | undefined {
  const { issues } = v.safeParse(schema, value);
  return issues && issueCode(issues[0]);
}

function positionFault(position: Position | null): ErrorCode | undefined {
  if (!position) return 'position_required';
  return isInDenmark(position) ? fault(AccuracyM, position.accuracyM) : 'outside_denmark';
}

/** Photos added on two devices may together be too many. */
function photosFault(photoIds: string[], isRequest: boolean): ErrorCode | undefined {
  if (photoIds.length > MAX_PHOTOS) return 'too_many_photos';
  return isRequest && photoIds.length === 0 ? 'photo_required' : undefined;
}

/** Checks a draft by the server's own rules. */
export const resolveDraft: Resolver<Draft, { asksForHelp: boolean }, FindFields> = (
  { species, categoryGroupId, position, recognitionConfidence, wildConfirmed, ...draft },
  form,
) => {
  const groupId = species?.groupId ?? categoryGroupId;
  const count = parseNumber(draft.count);
  const faults = Object.entries({
    ...(!groupId && (form?.asksForHelp ? { categoryGroupId: 'category_required' } : { species: 'species_required' })),
    photoIds: photosFault(draft.photoIds, Boolean(groupId && !species)),
    position: positionFault(position),
    observedAt: fault(ObservedAt, draft.observedAt),
    count: fault(Count, count),
    note: fault(Note, draft.note),
    wildConfirmed: fault(WildConfirmed, wildConfirmed),
  }).filter(([, code]) => code);
  if (faults.length > 0 || !groupId || !position) {
    return {
      values: {},
      errors: Object.fromEntries(faults.map(([field, code]) => [field, { type: 'validate', message: code }])),
    };
  }
  return {
    errors: {},
    values: {
      ...draft,
      identity: { species, categoryGroupId: groupId, recognitionConfidence },
      position,
      count,
      note: draft.note.trim() || null,
    },
  };
};
