import type { Context } from '../context.ts';
import { letOthersWrite } from '../database/batches.ts';
import { bulkInserter, prepareForBulkWrites } from '../database/bulk-insert.ts';
import { flag } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { hideFindsOfSensitiveSpecies } from '../hiding/hide-species.ts';
import { SENSITIVE_LIST_LOCK, sensitivityTest } from '../hiding/sensitive-list.ts';
import { noteBulkChange } from '../observations/changes.ts';
import { derivedColumns } from '../observations/derived-columns.ts';
import type { ObservationRow } from '../observations/tables.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import type { ImportedFind } from './rows.ts';
import type { Staging } from './staging.ts';

const FINDS_PER_WRITE = 1000;
const ALIASES_PER_WRITE = 5000;

export interface Stored {
  added: number;
  hidden: number;
  /** Stored already, or stored once and deleted. */
  known: number;
}

const idsOf = ({ id, aliases, ownIds }: ImportedFind) => [id, ...aliases, ...ownIds];

async function takenIds(db: Db, finds: ImportedFind[]): Promise<Set<string>> {
  const ids = finds.flatMap(idsOf);
  const taken = new Set<string>();
  for (const table of ['observations', 'deletedObservations', 'importedFindAliases'] as const)
    for (const { id } of await db.selectFrom(table).select('id').where('id', 'in', ids).execute()) taken.add(id);
  return taken;
}

function toRow(find: ImportedFind, species: CatalogSpecies, now: number): ObservationRow {
  const { atlasSquare, observedOn, calendarDay, week, cell } = derivedColumns(find);
  return {
    id: find.id,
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
    atlasSquare,
    observedOn,
    calendarDay,
    week,
    cell,
    version: 1,
    createdAt: now,
    updatedAt: now,
  };
}

/** A source may obscure a find that it used to show. */
async function hideObscured(db: Db, known: ImportedFind[]) {
  const ids = known.filter(({ hidePlace }) => hidePlace).flatMap(({ id, aliases }) => [id, ...aliases]);
  if (ids.length === 0) return;
  await db
    .updateTable('observations')
    .set({ hidePlace: 1, hidden: 1 })
    .where('id', 'in', ids)
    .where('hidePlace', '=', 0)
    .execute();
}

/** Stores the staged finds that are new, in short transactions. If it is cut off, the same import finishes the job. */
export async function storeFinds(
  context: Context,
  staging: Staging,
  dryRun: boolean,
  onBatch: (stored: Stored) => void,
) {
  const { db, lock } = context;
  const stored: Stored = { added: 0, hidden: 0, known: 0 };
  const insertFinds = bulkInserter('observations');
  const insertAliases = bulkInserter('importedFindAliases');

  async function storeBatch(finds: ImportedFind[]) {
    if (finds.length === 0) return;
    const [catalog, taken] = await Promise.all([context.catalog(), takenIds(db, finds)]);
    const { fresh = [], known = [] } = Object.groupBy(finds, (find) =>
      idsOf(find).some((id) => taken.has(id)) ? 'known' : 'fresh',
    );
    const speciesOf = (id: number | null) => catalog.byId(id) as CatalogSpecies;
    const now = Date.now();
    const rows = fresh.map((find) => toRow(find, speciesOf(find.speciesId), now));
    const hideSensitive = async (db: Db) => {
      const isSensitive = await sensitivityTest(db, catalog);
      for (const row of rows) row.hidden ||= flag(isSensitive(speciesOf(row.speciesId)));
    };

    let added = rows.length;
    if (dryRun) await hideSensitive(db);
    else {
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
    onBatch(stored);
  }

  // PostgreSQL can write several batches while the next is being prepared.
  await prepareForBulkWrites(context);
  const batches = staging.distinctFinds(FINDS_PER_WRITE);
  const writers = Array.from({ length: context.engine === 'postgres' ? 3 : 1 }, async () => {
    for (const finds of batches) await storeBatch(finds);
  });
  const failure = (await Promise.allSettled(writers)).find((outcome) => outcome.status === 'rejected');
  if (!dryRun) await noteBulkChange(db);
  if (failure) throw failure.reason;
  if (dryRun) return stored;

  for (const aliases of staging.aliases(ALIASES_PER_WRITE)) {
    await db.transaction().execute((trx) => insertAliases(trx, aliases));
    await letOthersWrite();
  }
  await hideFindsOfSensitiveSpecies(context);
  return stored;
}
