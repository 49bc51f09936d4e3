import type { User } from '@feltbog/core/accounts/user';
import type { ReviewCard } from '@feltbog/core/review/queue';
import type { Context } from '../context.ts';
import { asExact, showObservations } from '../observations/visibility.ts';
import type { Catalog } from '../species/catalog.ts';
import { assess } from './assessing.ts';
import type { AssessedRow } from './queue-columns.ts';
import { isDecision, lookUpSteps, type Step, stateOf } from './steps.ts';

/** The latest decision that its reviewer, or another, did not take back. */
function earlierDecision(catalog: Catalog, steps: Step[]): ReviewCard['earlierDecision'] {
  for (const [index, step] of steps.entries()) {
    const { status, rejectReason: reason } = step.after;
    const next = steps[index - 1];
    if (isDecision(step) && (status === 'approved' || status === 'rejected') && !(next && isDecision(next)))
      return { status, reason, at: step.at, by: step.by, state: stateOf(catalog, step.after) };
  }
  return null;
}

export async function cardsOf(context: Context, rows: AssessedRow[], reviewer: User): Promise<ReviewCard[]> {
  const outdated = rows.filter(({ assessedVersion, version }) => assessedVersion < version);
  const [catalog, finds, stepsOf, assessedNow] = await Promise.all([
    context.catalog(),
    showObservations(context, rows, reviewer),
    lookUpSteps(context.db, rows),
    assess(context, outdated),
  ]);
  const rowsById = new Map([...rows, ...assessedNow].map((row) => [row.id, row]));
  return finds.map(asExact).map((find) => {
    const row = rowsById.get(find.id) as AssessedRow;
    return {
      ...find,
      doubts: JSON.parse(row.doubts ?? '[]'),
      earlierDecision: earlierDecision(catalog, stepsOf({ ...row, photoIds: find.photoIds })),
    };
  });
}
