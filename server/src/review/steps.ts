import type { PublicMember } from '@feltbog/core/accounts/user';
import type { FindState } from '@feltbog/core/review/history';
import { summarize } from '@feltbog/core/species/species';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import type { ObservationEventRow } from '../observations/tables.ts';
import type { ObservationState } from '../observations/versions.ts';
import type { Catalog } from '../species/catalog.ts';

const MAX_STEPS = 200;

export type WholeFind = Required<ObservationState>;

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

/** The latest steps of each find, the latest first, made by rolling its events back one by one. */
export async function stepsOf(db: Db, finds: WholeFind[]): Promise<Map<string, Step[]>> {
  const changed = finds.filter(({ version }) => version > 1);
  if (changed.length === 0) return new Map();
  const events = await db
    .selectFrom('observationEvents')
    .leftJoin('users', 'users.id', 'actorId')
    .select(['observationId', 'kind', 'actorId', 'displayName', 'changes', 'observationEvents.createdAt'])
    .where((event) =>
      event.or(
        changed.map(({ id, version }) =>
          event('observationId', '=', id).and(event.between('version', version - MAX_STEPS + 1, version)),
        ),
      ),
    )
    .orderBy('version', 'desc')
    .execute();
  const eventsByFind = Map.groupBy(events, ({ observationId }) => observationId);
  return new Map(
    changed.map((find) => {
      const steps: Step[] = [];
      for (const { kind, actorId, displayName, createdAt, ...event } of eventsByFind.get(find.id) ?? []) {
        const after = steps.at(-1)?.before ?? find;
        const by = actorId && displayName ? { id: actorId, displayName } : null;
        steps.push({ kind, at: toIso(createdAt), by, before: { ...after, ...formerValues(event) }, after });
      }
      return [find.id, steps];
    }),
  );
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
