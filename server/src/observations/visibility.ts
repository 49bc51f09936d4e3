// The one place that decides what a viewer may see of a find. No route sends a row that has not come through here.
import { hasRole, type PublicMember, type User } from '@feltbog/core/accounts/user';
import { Problem } from '@feltbog/core/api/problem';
import type { ExactObservation, Observation } from '@feltbog/core/observations/observation';
import type { PhotoSummary } from '@feltbog/core/photos/photo';
import { type SpeciesSummary, summarize } from '@feltbog/core/species/species';
import { type SqlBool, sql } from 'kysely';
import { lookUpMembers } from '../accounts/public-names.ts';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { photosOf } from '../photos/attachments.ts';
import { findObservation } from './queries.ts';
import type { ObservationRow } from './tables.ts';

export type Onlooker = Pick<User, 'id' | 'roles'> | null;

/** The finds that count in public figures by species, square and month. */
export const countsPublicly = sql<SqlBool>`status <> 'rejected' and "speciesId" is not null`;

/** The finds whose point and day may affect what anyone sees. Partial indexes repeat these words. */
export const isPublicPoint = sql<SqlBool>`${countsPublicly} and hidden = 0`;

export function viewOf(
  find: Pick<ObservationRow, 'ownerId' | 'status' | 'hidden' | 'speciesId'>,
  viewer: Onlooker,
): Observation['view'] | 'none' {
  if (find.ownerId === viewer?.id || hasRole(viewer, 'reviewer')) return 'exact';
  if (find.status === 'rejected') return 'none';
  if (hasRole(viewer, 'manager')) return 'exact';
  if (find.hidden) return 'generalised';
  return find.speciesId === null ? 'square' : 'exact';
}

/** Whether naming this member beside this find would tell the viewer who observed a hidden one. */
export const isUnnamedObserver = (find: Parameters<typeof viewOf>[0], memberId: string | null, viewer: Onlooker) =>
  memberId === find.ownerId && find.hidden === 1 && viewOf(find, viewer) !== 'exact';

export const observedMonth = ({ observedOn, timePrecision }: Pick<ObservationRow, 'observedOn' | 'timePrecision'>) =>
  observedOn.slice(0, timePrecision === 'year' ? 4 : 7);

/** A find that the viewer may not see is one that does not exist. */
export function assertVisible(find: ObservationRow | undefined, viewer: Onlooker): asserts find is ObservationRow {
  if (!find || viewOf(find, viewer) === 'none') throw new Problem('not_found');
}

export async function requireVisible(db: Db, id: string, viewer: Onlooker): Promise<ObservationRow> {
  const find = await findObservation(db, id);
  assertVisible(find, viewer);
  return find;
}

interface Related {
  species: SpeciesSummary | null;
  observer: PublicMember | null;
  photos: PhotoSummary[];
}

function present(find: ObservationRow, view: Observation['view'], { species, observer, photos }: Related): Observation {
  const forEveryone = {
    id: find.id,
    speciesId: species?.id ?? null,
    species,
    categoryGroupId: species?.groupId ?? find.groupId,
    status: find.status,
    photoIds: photos.map(({ id }) => id),
    photos,
    atlasSquare: find.atlasSquare,
    hidden: find.hidden === 1,
  };
  if (view === 'generalised') return { view, ...forEveryone, observedMonth: observedMonth(find) };

  const withoutPoint = {
    ...forEveryone,
    ownerId: find.ownerId,
    observer,
    observedAt: toIso(find.observedAt),
    timePrecision: find.timePrecision,
    count: find.count,
    lifeStage: find.lifeStage,
    note: find.note,
    wildConfirmed: true,
    rejectReason: find.rejectReason,
    source: find.sourceName === null ? null : { name: find.sourceName, link: find.sourceLink },
    license: find.license,
    version: find.version,
    createdAt: toIso(find.createdAt),
    updatedAt: toIso(find.updatedAt),
  };
  if (view === 'square') return { view, ...withoutPoint };

  const { lat, lon, accuracyM, positionSource } = find;
  return { view, ...withoutPoint, lat, lon, accuracyM, positionSource, hidePlace: find.hidePlace === 1 };
}

type Dependencies = Pick<Context, 'db' | 'catalog'>;

/** Each find as the viewer may see it. Those that they may not see are left out. */
export async function showObservations(
  { db, catalog }: Dependencies,
  finds: ObservationRow[],
  viewer: Onlooker,
): Promise<Observation[]> {
  const [{ byId }, named, photos] = await Promise.all([
    catalog(),
    lookUpMembers(
      db,
      finds.map(({ ownerId }) => ownerId),
    ),
    photosOf(
      db,
      finds.map(({ id }) => id),
    ),
  ]);
  const photosByFind = Map.groupBy(photos, ({ observationId }) => observationId);
  return finds.flatMap((find) => {
    const view = viewOf(find, viewer);
    if (view === 'none') return [];
    const species = byId(find.speciesId);
    return present(find, view, {
      species: species ? summarize(species) : null,
      observer: named(find.ownerId),
      photos: (photosByFind.get(find.id) ?? []).map(({ observationId: _, ...photo }) => photo),
    });
  });
}

/** For rows that refer to finds. Gives null for those that the viewer may not see. */
export async function lookUpObservations(context: Dependencies, ids: (string | null)[], viewer: Onlooker) {
  const wanted = ids.flatMap((id) => id ?? []);
  const rows =
    wanted.length === 0
      ? []
      : await context.db.selectFrom('observations').selectAll().where('id', 'in', wanted).execute();
  const shown = await showObservations(context, rows, viewer);
  return (id: string | null) => shown.find((find) => find.id === id) ?? null;
}

export async function showObservation(
  context: Dependencies,
  find: ObservationRow,
  viewer: Onlooker,
): Promise<Observation> {
  const [shown] = await showObservations(context, [find], viewer);
  if (!shown) throw new Problem('not_found');
  return shown;
}

/** For answers to owners and reviewers, who always see a find whole. */
export function asExact(shown: Observation): ExactObservation {
  if (shown.view !== 'exact') throw new Problem('forbidden');
  return shown;
}
