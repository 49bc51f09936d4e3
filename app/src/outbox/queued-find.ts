import type { ErrorCode } from '@feltbog/core/api/errors';
import type { NewObservation, ObservationEdit } from '@feltbog/core/observations/fields';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { changedFields, type FindFields, fieldsOf, replay, toChanges, toNewObservation } from './find-fields.ts';

export const MAX_FAILURES = 5;

/** A write that may have reached the server. It is resent unchanged until the server answers it. */
export type Attempt = { sent: FindFields; photoIds: string[] } & (
  | { create: NewObservation }
  | { edit: ObservationEdit }
);

/** One find with changes that the server has not acknowledged. */
export interface QueuedFind {
  id: string;
  queuedAt: number;
  /** The find as the server last showed it. Null until it has been created there. */
  base: ExactObservation | null;
  wanted: FindFields;
  deleted: boolean;
  attempt: Attempt | null;
  failures: number;
  /** Why the server will not take it, until the member acts. */
  refusal: ErrorCode | null;
}

export type SyncState = 'local' | 'synced' | 'failed';

export const syncStateOf = ({ refusal, failures }: QueuedFind): SyncState =>
  refusal || failures >= MAX_FAILURES ? 'failed' : 'local';

export function nextAttempt({ id, base, wanted }: QueuedFind, editId: string): Attempt | null {
  if (!base) return { sent: wanted, photoIds: wanted.photoIds, create: toNewObservation(id, wanted) };
  const changes = toChanges(fieldsOf(base), wanted);
  return changes
    ? { sent: wanted, photoIds: changes.addPhotoIds ?? [], edit: { ...changes, version: base.version, editId } }
    : null;
}

/** Whatever the member changed while the attempt was on its way is still wanted. */
export function acknowledged(find: QueuedFind, attempt: Attempt, answer: ExactObservation): QueuedFind {
  return {
    ...find,
    base: answer,
    wanted: replay(attempt.sent, find.wanted, fieldsOf(answer)),
    attempt: null,
    failures: 0,
  };
}

/** Moves the member's changes onto a newer version. If both sides changed the same field, the member must choose. */
export function rebased(find: QueuedFind, current: ExactObservation): QueuedFind {
  const theirs = fieldsOf(current);
  const base = find.base ? fieldsOf(find.base) : theirs;
  const wanted = replay(base, find.wanted, theirs);
  const overwritten = changedFields(theirs, wanted);
  const clashes = changedFields(base, theirs).some((field) => overwritten.includes(field));
  return { ...find, base: current, wanted, attempt: null, refusal: clashes ? 'stale_version' : null };
}
