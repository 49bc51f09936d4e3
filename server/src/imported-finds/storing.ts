import type { Context } from '../context.ts';
import { letOthersWrite } from '../database/batches.ts';
import { plainRowInserter, prepareForBulkWrites } from '../database/bulk-insert.ts';
import type { Db } from '../database/database.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import { SENSITIVE_LIST_LOCK, sensitivityTest } from '../hiding/sensitive-list.ts';
import type { Progress } from '../importing/progress.ts';
import { noteBulkChange } from '../observations/changes.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import { recogniseFinds, storeKeys, takenIds } from './keys.ts';
import type { StagedFind, Staging } from './staging.ts';

const FINDS_PER_WRITE = 1000;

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

/** Stores the staged finds that are new, in short transactions. If it is cut off, the same import finishes the job. */
export async function storeFinds(context: Context, { staging, total, dryRun, standIns, progress }: Storing) {
  const { db, lock } = context;
  const stored: Stored = { added: 0, hidden: 0, known: 0 };
  const insertFinds = plainRowInserter('observations', context.engine);

  async function storeBatch(finds: StagedFind[]) {
    const earlierIds = finds.flatMap(({ earlierIds }) => earlierIds);
    const [catalog, taken] = await Promise.all([context.catalog(), takenIds(db, earlierIds)]);
    const { fresh = [], known = [] } = Object.groupBy(finds, ({ earlierIds }) =>
      earlierIds.some((id) => taken.has(id)) ? 'known' : 'fresh',
    );
    const speciesOf = (id: number | null) => (catalog.byId(id) ?? standIns.get(Number(id))) as CatalogSpecies;
    const now = Date.now();
    const rows = fresh.map((staged) => toRow(staged, speciesOf(staged.find.speciesId), now));
    const rowsBySpecies = Map.groupBy(rows, ({ speciesId }) => speciesId);
    const hideSensitive = async (db: Db) => {
      const isSensitive = await sensitivityTest(db, catalog);
      for (const [id, rows] of rowsBySpecies) if (isSensitive(speciesOf(id))) for (const row of rows) row.hidden = 1;
    };

    let added = rows.length;
    if (dryRun) await hideSensitive(db);
    else if (rows.length > 0 || known.some(({ find }) => find.hidePlace)) {
      await db.transaction().execute(async (trx) => {
        await lock(trx, SENSITIVE_LIST_LOCK, 'shared');
        await hideSensitive(trx);
        await hideObscured(trx, known);
        added = await insertFinds(trx, rows);
      });
      await letOthersWrite();
    }
    stored.added += added;
    stored.known += finds.length - added;
    stored.hidden += rows.filter(({ hidden }) => hidden).length;
    progress('Storing finds', stored.added + stored.known, total);
  }

  await prepareForBulkWrites(context);
  staging.dropRepeats();
  const newKeys = await recogniseFinds(db, staging, progress);
  if (newKeys > 0 && !dryRun) await storeKeys(context, staging, progress);

  // PostgreSQL can write several batches while the next is being prepared.
  const batches = staging.finds(FINDS_PER_WRITE);
  const writers = Array.from({ length: context.engine === 'postgres' ? 3 : 1 }, async () => {
    for (const finds of batches) await storeBatch(finds);
  });
  const failure = (await Promise.allSettled(writers)).find((outcome) => outcome.status === 'rejected');
  if (!dryRun) await noteBulkChange(db);
  if (failure) throw failure.reason;
  if (!dryRun) await hideFindsOfSensitiveSpecies(context);
  return stored;
}
