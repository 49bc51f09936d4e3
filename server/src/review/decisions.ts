import { setImmediate } from 'node:timers/promises';
import type { User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { Decision, FindVersion, Outcome } from '@feltbog/core/review/decision';
import type { Context } from '../context.ts';
import type { Trx } from '../database/database.ts';
import { withLockedObservation } from '../observations/locking.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { saveVersion } from '../observations/versions.ts';
import { formerValues } from './steps.ts';

/** The event that made a find's present version, if that was a review by this member. */
const ownLatestReview = (trx: Trx, find: ObservationRow, reviewer: User) =>
  trx
    .selectFrom('observationEvents')
    .select('changes')
    .where('observationId', '=', find.id)
    .where('version', '=', find.version)
    .where('kind', '=', 'reviewed')
    .where('actorId', '=', reviewer.id)
    .executeTakeFirst();

export function decide(context: Context, reviewer: User, id: string, { version, status, ...decision }: Decision) {
  const rejectReason = (status === 'rejected' && decision.rejectReason) || null;
  return withLockedObservation(context, id, async (trx, find) => {
    if (!find) throw new Problem('not_found');
    if (find.ownerId === reviewer.id) throw new Problem('own_find_review');
    if (find.version !== version) {
      const isInForce = find.version === version + 1 && find.status === status && find.rejectReason === rejectReason;
      if (isInForce && (await ownLatestReview(trx, find, reviewer))) return find;
      throw new Problem('stale_version', 'version');
    }
    if (status === 'approved' && find.speciesId === null) throw new Problem('approval_needs_species');
    return saveVersion(trx, find, { ...find, status, rejectReason }, { kind: 'reviewed', actorId: reviewer.id });
  });
}

/** Adds a version that is like the one before the decision, so the history keeps both. */
export function undoDecision(context: Context, reviewer: User, { id, version }: FindVersion) {
  return withLockedObservation(context, id, async (trx, find) => {
    if (!find) throw new Problem('not_found');
    if (find.version !== version) throw new Problem('stale_version', 'version');
    const event = await ownLatestReview(trx, find, reviewer);
    if (!event) throw new Problem('nothing_to_undo');
    const { status = find.status, rejectReason = find.rejectReason } = formerValues(event);
    return saveVersion(trx, find, { ...find, status, rejectReason }, { kind: 'reviewed', actorId: reviewer.id });
  });
}

/** Each find has a transaction of its own, so a refusal stops no other, and members' reports get in between. */
export async function outcomesOf(finds: FindVersion[], act: (find: FindVersion) => Promise<ObservationRow>) {
  const outcomes: Outcome[] = [];
  for (const find of finds) {
    try {
      outcomes.push({ id: find.id, version: (await act(find)).version });
    } catch (error) {
      if (!(error instanceof Problem)) throw error;
      outcomes.push({ id: find.id, refusal: error.code });
    }
    await setImmediate();
  }
  return outcomes;
}
