import { hasRole } from '@feltbog/core/accounts/user';
import { changedFields, type HistoryEntry } from '@feltbog/core/review/history';
import type { Context } from '../context.ts';
import type { Viewer } from '../http/endpoint.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { showObservation } from '../observations/visibility.ts';
import type { Catalog } from '../species/catalog.ts';
import { isDecision, lookUpSteps, type Step, stateOf } from './steps.ts';

const bare = (kind: HistoryEntry['kind']): HistoryEntry => ({
  kind,
  at: null,
  by: null,
  reason: null,
  fields: [],
  values: null,
});

function entryOf(catalog: Catalog, step: Step): HistoryEntry {
  const { at, by, before, after } = step;
  if (isDecision(step)) {
    const kind = after.status === 'approved' || after.status === 'rejected' ? after.status : 'reopened';
    return { ...bare(kind), at, by, reason: after.rejectReason };
  }
  if (step.kind === 'moderated') return { ...bare('unhidden'), at, by };

  const values = { before: stateOf(catalog, before), after: stateOf(catalog, after) };
  return { ...bare('edited'), at, by, fields: changedFields(values.before, values.after), values };
}

/** Others learn which fields changed, but no former value: it may be a home address, or a sensitive species. */
function entryForOthers(catalog: Catalog, step: Step): HistoryEntry[] {
  const concernsRejection = step.after.status === 'rejected' || step.before.status === 'rejected';
  if (concernsRejection && step.kind === 'reviewed' && step.after.status !== 'approved') return [];
  const entry = entryOf(catalog, step);
  const fields = entry.fields.filter((field) => field !== 'hiding');
  if (entry.kind === 'unhidden' || (entry.kind === 'edited' && fields.length === 0)) return [];
  return [{ ...entry, fields, values: null }];
}

/** The latest first. Of a hidden find, others get only what its status tells them already. */
export async function historyOf(context: Context, find: ObservationRow, viewer: Viewer): Promise<HistoryEntry[]> {
  const shown = await showObservation(context, find, viewer);
  if (shown.view === 'generalised')
    return [...(shown.status === 'approved' ? [bare('approved')] : []), bare('reported')];

  const [catalog, stepsOf] = await Promise.all([context.catalog(), lookUpSteps(context.db, [find])]);
  const steps = stepsOf({ ...find, photoIds: shown.photoIds });
  const seesAll = find.ownerId === viewer?.id || hasRole(viewer, 'reviewer');
  return [
    ...steps.flatMap((step) => (seesAll ? entryOf(catalog, step) : entryForOthers(catalog, step))),
    { ...bare(shown.source ? 'imported' : 'reported'), at: shown.createdAt, by: shown.observer },
  ];
}
