import type { Context } from '../context.ts';
import { inParallel } from '../database/batches.ts';
import { insertNewRows } from '../database/bulk-insert.ts';
import type { BulkMode, Db } from '../database/database.ts';
import { paceWrites } from '../database/paced-writes.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import { SENSITIVE_LIST_LOCK, watchSensitiveIds } from '../hiding/sensitive-list.ts';
import type { Progress } from '../importing/progress.ts';
import { noteBulkChange } from '../observations/changes.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import { recogniseFinds, storeKeys, takenIds } from './keys.ts';
import type { StagedFind, Staging } from './staging.ts';

const MAX_FINDS_PER_WRITE = 4000;

export interface Stored {
  added: number;
  hidden: number;
  /** Stored already, or stored once and deleted. */
  known: number;
}

interface Storing {
  staging: Staging;
  total: number;
  dryRun: boolean;
  /** Stand-ins, by id, for the species that a dry run has not added. */
  standIns: Map<number, CatalogSpecies>;
  progress: Progress;
}

const toRow = ({ find, earlierIds }: StagedFind, species: CatalogSpecies, now: number): ObservationRow => ({
  id: earlierIds[0] ?? find.id,
  ownerId: null,
  speciesId: Number(species.id),
  groupId: species.groupId,
  status: find.status,
  rejectReason: null,
  observedAt: find.observedAt,
  timePrecision: find.timePrecision,
  lat: find.lat,
  lon: find.lon,
  accuracyM: find.accuracyM,
  positionSource: null,
  count: find.count,
  lifeStage: find.lifeStage,
  note: find.note,
  hidePlace: find.hidePlace,
  hidden: find.hidePlace,
  sourceName: find.sourceName,
  sourceId: find.sourceId,
  sourceLink: find.sourceLink,
  license: find.license,
  atlasSquare: find.atlasSquare,
  observedOn: find.observedOn,
  calendarDay: find.calendarDay,
  week: find.week,
  cell: find.cell,
  version: 1,
  createdAt: now,
  updatedAt: now,
});

/** A source may obscure a find that it used to show. A member's own find is the member's to hide. */
async function hideObscured(db: Db, known: StagedFind[]) {
  const ids = known.filter(({ find }) => find.hidePlace).flatMap(({ earlierIds }) => earlierIds);
  if (ids.length === 0) return;
  const { numUpdatedRows } = await db
    .updateTable('observations')
    .set({ hidePlace: 1, hidden: 1 })
    .where('id', 'in', ids)
    .where('sourceName', 'is not', null)
    .where('hidePlace', '=', 0)
    .executeTakeFirst();
  if (numUpdatedRows > 0) await noteBulkChange(db);
}

async function storeNewFinds(
  context: Context,
  mode: BulkMode,
  { staging, total, dryRun, standIns, progress }: Storing,
) {
  const { db, engine, lock } = context;
  const stored: Stored = { added: 0, hidden: 0, known: 0 };
  const writes = paceWrites(db, mode, MAX_FINDS_PER_WRITE);
  const sensitiveIdsOf = watchSensitiveIds([...standIns.values()]);

  await inParallel(mode.writers, staging.finds(writes.batchSize), async (finds) => {
    const earlierIds = finds.flatMap(({ earlierIds }) => earlierIds);
    const [catalog, taken] = await Promise.all([context.catalog(), takenIds(db, earlierIds)]);
    const { fresh = [], known = [] } = Object.groupBy(finds, ({ earlierIds }) =>
      earlierIds.some((id) => taken.has(id)) ? 'known' : 'fresh',
    );
    const speciesOf = (id: number | null) => (catalog.byId(id) ?? standIns.get(Number(id))) as CatalogSpecies;
    const now = Date.now();
    const rows = fresh.map((staged) => toRow(staged, speciesOf(staged.find.speciesId), now));
    const hideSensitive = async (db: Db) => {
      const sensitiveIds = await sensitiveIdsOf(db, catalog);
      for (const row of rows) if (sensitiveIds.has(row.speciesId)) row.hidden = 1;
    };

    let added = rows.length;
    if (dryRun) await hideSensitive(db);
    else if (rows.length > 0 || known.some(({ find }) => find.hidePlace)) {
      added = await writes.write(finds.length, async (trx) => {
        await lock(trx, SENSITIVE_LIST_LOCK, 'shared');
        await hideSensitive(trx);
        await hideObscured(trx, known);
        return insertNewRows(trx, engine, 'observations', rows);
      });
    }
    stored.added += added;
    stored.known += finds.length - added;
    stored.hidden += rows.filter(({ hidden }) => hidden).length;
    progress('Storing finds', stored.added + stored.known, total);
  });
  return stored;
}

async function storeInBulk(context: Context, storing: Storing) {
  const { staging, dryRun, progress } = storing;
  await staging.dropRepeats();
  await using mode = await context.enterBulkMode();
  const newKeys = await recogniseFinds(context.db, staging, progress);
  if (newKeys > 0 && !dryRun) await storeKeys(context, mode, staging, progress);
  return await storeNewFinds(context, mode, storing);
}

/** Stores the staged finds that are new, in short transactions. If it is cut off, the same import finishes the job. */
export async function storeFinds(context: Context, storing: Storing): Promise<Stored> {
  if (storing.dryRun) return storeInBulk(context, storing);
  const stored = await storeInBulk(context, storing).finally(() => noteBulkChange(context.db));
  await hideFindsOfSensitiveSpecies(context);
  return stored;
}
