import type { User } from '@feltbog/core/accounts/user';
import type { ReviewCard } from '@feltbog/core/review/queue';
import type { Context } from '../context.ts';
import { asExact, showObservations } from '../observations/visibility.ts';
import type { Catalog } from '../species/catalog.ts';
import { assess } from './assessing.ts';
import type { AssessedRow } from './queue-columns.ts';
import { isDecision, type Step, stateOf, stepsOf } from './steps.ts';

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
  const assessedNow = await assess(
    context,
    rows.filter(({ assessedVersion, version }) => assessedVersion < version),
  );
  const doubts = new Map([...rows, ...assessedNow].map((row) => [row.id, row.doubts]));
  const finds = (await showObservations(context, rows, reviewer)).map(asExact);
  const photoIds = new Map(finds.map((find) => [find.id, find.photoIds]));
  const steps = await stepsOf(
    context.db,
    rows.map((row) => ({ ...row, photoIds: photoIds.get(row.id) ?? [] })),
  );
  const catalog = await context.catalog();
  return finds.map((find) => ({
    ...find,
    doubts: JSON.parse(doubts.get(find.id) ?? '[]'),
    earlierDecision: earlierDecision(catalog, steps.get(find.id) ?? []),
  }));
}
