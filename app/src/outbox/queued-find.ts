// The states of a queued find, and the steps between them. No I/O.
import type { ErrorCode } from '@feltbog/core/api/errors';
import type { NewObservation, ObservationEdit } from '@feltbog/core/observations/fields';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import {
  changedFields,
  clashingFields,
  type FindFields,
  fieldsOf,
  replay,
  toChanges,
  toNewObservation,
  type WholeField,
  without,
} from './find-fields.ts';

export const MAX_FAILURES = 5;

/** A write that may have reached the server. It is resent unchanged until the server answers it. */
export type Attempt = { id: string; sent: FindFields } & ({ create: NewObservation } | { edit: ObservationEdit });

/** One find with changes that the server has not acknowledged. */
export interface QueuedFind {
  id: string;
  queuedAt: number;
  /** The find as the server last showed it. Null until it has been created there. */
  base: ExactObservation | null;
  wanted: FindFields;
  deleted: boolean;
  uploadedPhotoIds: string[];
  attempt: Attempt | null;
  failures: number;
  /** Why the server will not take it, until the member acts. */
  refusal: ErrorCode | null;
  /** Where the member must choose between `wanted` and what another device put in `base`. */
  clashes: WholeField[];
  /** The id under which a find that was deleted elsewhere is being saved anew. */
  successorId?: string;
}

export type SyncState = 'local' | 'synced' | 'failed';

export const FRESH_START = { failures: 0, refusal: null };

export const syncStateOf = ({ refusal, failures, clashes }: QueuedFind): SyncState =>
  refusal || failures >= MAX_FAILURES || clashes.length > 0 ? 'failed' : 'local';

export const enqueued = (id: string, base: ExactObservation | null, wanted: FindFields): QueuedFind => ({
  id,
  queuedAt: Date.now(),
  base,
  wanted,
  deleted: false,
  uploadedPhotoIds: [],
  attempt: null,
  clashes: [],
  ...FRESH_START,
});

export const photosToUpload = ({ base, wanted, uploadedPhotoIds }: QueuedFind) =>
  without(wanted.photoIds, [...(base?.photoIds ?? []), ...uploadedPhotoIds]);

/** Null when the server already holds all that is wanted. */
export function nextAttempt({ id: findId, base, wanted }: QueuedFind, id: string): Attempt | null {
  if (!base) return { id, sent: wanted, create: toNewObservation(findId, wanted) };
  const changes = toChanges(fieldsOf(base), wanted);
  // A form that was opened before the find was first sent saw version 0.
  return changes ? { id, sent: wanted, edit: { ...changes, version: Math.max(1, base.version), editId: id } } : null;
}

/** A clash lasts only while the two sides differ. */
function withClashes(find: QueuedFind, clashes: WholeField[]): QueuedFind {
  const differing = find.base && !find.deleted ? changedFields(fieldsOf(find.base), find.wanted) : [];
  return { ...find, clashes: differing.filter((field) => clashes.includes(field)) };
}

/** Adds what the member changed on a screen that showed `from`. The queue may have heard from the server since. */
export function edited(find: QueuedFind, from: FindFields, to: FindFields): QueuedFind {
  const ownChanges = find.base ? changedFields(fieldsOf(find.base), find.wanted) : [];
  const unseen = clashingFields(from, to, find.wanted).filter((field) => !ownChanges.includes(field));
  const wanted = replay(from, to, find.wanted);
  return withClashes({ ...find, wanted, ...FRESH_START }, [...find.clashes, ...unseen]);
}

/** Moves what the member has changed since `from` onto the server's find. */
function movedOnto(find: QueuedFind, from: FindFields, current: ExactObservation, mayClash: boolean): QueuedFind {
  const theirs = fieldsOf(current);
  const clashes = mayClash ? clashingFields(from, find.wanted, theirs) : [];
  const moved = { ...find, base: current, wanted: replay(from, find.wanted, theirs), attempt: null, failures: 0 };
  return withClashes(moved, [...find.clashes, ...clashes]);
}

/** The answer to a repeat shows the find as it is now, so it may hold another device's changes too. */
export function acknowledged(find: QueuedFind, attempt: Attempt, answer: ExactObservation): QueuedFind {
  const ownVersion = 'edit' in attempt ? attempt.edit.version + 1 : 1;
  return movedOnto(find, attempt.sent, answer, answer.version > ownVersion);
}

/** After the server has refused an edit as stale. A review changes none of the member's fields, so it never clashes. */
export const rebased = (find: QueuedFind, current: ExactObservation) =>
  movedOnto(find, fieldsOf(find.base ?? current), current, true);

export function settled(find: QueuedFind, field: WholeField, keep: 'mine' | 'theirs'): QueuedFind {
  const wanted = keep === 'theirs' && find.base ? { ...find.wanted, [field]: fieldsOf(find.base)[field] } : find.wanted;
  return { ...find, wanted, clashes: find.clashes.filter((other) => other !== field) };
}
