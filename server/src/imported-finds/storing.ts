import type { Context } from '../context.ts';
import { insertNewRows } from '../database/bulk-insert.ts';
import { writeInBulk } from '../database/bulk-writes.ts';
import type { Db } from '../database/database.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import { SENSITIVE_LIST_LOCK, watchSensitiveIds } from '../hiding/sensitive-list.ts';
import type { Progress } from '../importing/progress.ts';
import { noteBulkChange } from '../observations/changes.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { recogniseFinds, storeKeys, takenIds } from './keys.ts';
import type { StagedFind, Staging } from './staging.ts';
import { markUnfinished } from './unfinished.ts';

const FINDS_PER_BATCH = 500;

type SpeciesOf = (id: number | null) => CatalogSpecies;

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

/** Parts a batch into the rows to add and the finds that are here already. */
async function sortOut(db: Db, finds: StagedFind[], speciesOf: SpeciesOf, sensitiveIds: Set<number | null>) {
  const earlierIds = finds.flatMap(({ earlierIds }) => earlierIds);
  const taken = await takenIds(db, earlierIds);
  const { fresh = [], known = [] } = Object.groupBy(finds, ({ earlierIds }) =>
    earlierIds.some((id) => taken.has(id)) ? 'known' : 'fresh',
  );
  const now = Date.now();
  const rows = fresh.map((staged) => toRow(staged, speciesOf(staged.find.speciesId), now));
  for (const row of rows) if (sensitiveIds.has(row.speciesId)) row.hidden = 1;
  return { rows, known };
}

/** Stores the staged finds that are new, in short transactions. If it is cut off, the same import finishes the job. */
export async function storeFinds(context: Context, { staging, total, dryRun, standIns, progress }: Storing) {
  const { db, engine, lock } = context;
  const stored: Stored = { added: 0, hidden: 0, known: 0 };
  const sensitiveIdsOf = watchSensitiveIds([...standIns.values()]);

  async function sortOutBy(catalog: Catalog, db: Db, finds: StagedFind[]) {
    const speciesOf: SpeciesOf = (id) => (catalog.byId(id) ?? standIns.get(Number(id))) as CatalogSpecies;
    return sortOut(db, finds, speciesOf, await sensitiveIdsOf(db, catalog));
  }

  function count(finds: StagedFind[], rows: ObservationRow[], added = rows.length) {
    stored.added += added;
    stored.known += finds.length - added;
    stored.hidden += rows.filter(({ hidden }) => hidden).length;
    progress('Storing finds', stored.added + stored.known, total);
  }

  async function rehearse() {
    await recogniseFinds(db, staging, progress);
    const catalog = await context.catalog();
    for await (const finds of staging.finds(FINDS_PER_BATCH)) count(finds, (await sortOutBy(catalog, db, finds)).rows);
  }

  async function store() {
    // Two imports at once would each take a find for new, and double it or leave an obscured one showing.
    await using mode = await context.enterBulkMode(() => progress('Waiting for another import of finds'));
    if ((await recogniseFinds(db, staging, progress)) > 0) await storeKeys(context, mode, staging, progress);
    const mark = markUnfinished(db);
    await writeInBulk(db, mode, staging.finds(FINDS_PER_BATCH), async () => {
      await mark.renew();
      const catalog = await context.catalog();
      return async (trx, finds) => {
        await lock(trx, SENSITIVE_LIST_LOCK, 'shared');
        const { rows, known } = await sortOutBy(catalog, trx, finds);
        await hideObscured(trx, known);
        count(finds, rows, await insertNewRows(trx, engine, 'observations', rows));
      };
    }).finally(mark.finish);
  }

  await staging.dropRepeats();
  if (dryRun) await rehearse();
  else {
    await store();
    await hideFindsOfSensitiveSpecies(context);
  }
  return stored;
}
