import type { PublicMember } from '@feltbog/core/accounts/user';
import type { FindState } from '@feltbog/core/review/history';
import { summarize } from '@feltbog/core/species/species';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import type { ObservationEventRow, ObservationRow } from '../observations/tables.ts';
import type { ObservationState } from '../observations/versions.ts';
import type { Catalog } from '../species/catalog.ts';

const MAX_STEPS = 200;

type WholeFind = Required<ObservationState>;

/** One change to a find, with the whole find on either side of it. It holds true positions. */
export interface Step {
  kind: ObservationEventRow['kind'];
  at: string;
  by: PublicMember | null;
  before: WholeFind;
  after: WholeFind;
}

/** The values that an event replaced. */
export const formerValues = ({ changes }: Pick<ObservationEventRow, 'changes'>): Partial<WholeFind> =>
  Object.fromEntries(Object.entries<unknown[]>(JSON.parse(changes)).map(([field, [before]]) => [field, before]));

async function latestEvents(db: Db, finds: ObservationRow[]) {
  const ids = finds.filter(({ version }) => version > 1).map(({ id }) => id);
  if (ids.length === 0) return [];
  return db
    .selectFrom('observationEvents as events')
    .innerJoin('observations', 'observations.id', 'observationId')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['observationId', 'events.version', 'kind', 'actorId', 'displayName', 'changes', 'events.createdAt'])
    .where('observationId', 'in', ids)
    .where(({ eb }) => eb('events.version', '>', eb('observations.version', '-', MAX_STEPS)))
    .orderBy('events.version', 'desc')
    .execute();
}

/** Reads the events of some finds. Gives the latest steps of one of them, the latest first, by rolling those back. */
export async function lookUpSteps(db: Db, finds: ObservationRow[]): Promise<(find: WholeFind) => Step[]> {
  const eventsByFind = Map.groupBy(await latestEvents(db, finds), ({ observationId }) => observationId);
  return (find) => {
    const steps: Step[] = [];
    for (const { kind, actorId, displayName, createdAt, ...event } of eventsByFind.get(find.id) ?? []) {
      if (event.version > find.version) continue;
      const after = steps.at(-1)?.before ?? find;
      const by = actorId && displayName ? { id: actorId, displayName } : null;
      steps.push({ kind, at: toIso(createdAt), by, before: { ...after, ...formerValues(event) }, after });
    }
    return steps;
  };
}

export const isDecision = ({ kind, before, after }: Step) =>
  kind === 'reviewed' && (before.status !== after.status || before.rejectReason !== after.rejectReason);

export function stateOf(catalog: Catalog, find: WholeFind): FindState {
  const { lat, lon, accuracyM, count, lifeStage, note, photoIds } = find;
  const species = catalog.byId(find.speciesId);
  return {
    species: species ? summarize(species) : null,
    categoryGroupId: find.groupId,
    observedAt: toIso(find.observedAt),
    lat,
    lon,
    accuracyM,
    count,
    lifeStage,
    note,
    photoIds,
    hidden: find.hidden === 1,
  };
}
