// A new list is written beside the one in force, in short transactions, and takes over with one switch. So an import
// is all or nothing, and never holds up a report.
import { setTimeout } from 'node:timers/promises';
import { writeInBatches, writeUntilDone } from '../database/batches.ts';
import { insertRows } from '../database/bulk-insert.ts';
import type { Database, Db } from '../database/database.ts';
import { advanceRevision, readRevision, switchRevision } from '../database/revisions.ts';
import { noProgress } from '../importing/progress.ts';
import { type SpeciesRecord, toRecord, toRow } from './record.ts';
import type { SpeciesRow } from './tables.ts';

export const SPECIES_REVISION = 'species';
/** Names a generation that is written whole, and about to take over. */
export const NEXT_SPECIES_REVISION = 'nextSpecies';
const ROWS_PER_WRITE = 1000;
const MIN_ANNOUNCED_LENGTH = 5000;
const SPECIES_READ_PER_MS = 50;

/** One query names the generation and reads it, so a switch meanwhile cannot give half a list. */
export const selectCurrentSpecies = (db: Db) =>
  db
    .selectFrom('species')
    .where('generation', '=', db.selectFrom('revisions').select('revision').where('name', '=', SPECIES_REVISION));

export async function readSpeciesRecords(db: Db): Promise<SpeciesRecord[]> {
  return (await selectCurrentSpecies(db).selectAll().orderBy('id').execute()).map(toRecord);
}

function dropGenerationsBefore(database: Database, generation: number) {
  const { db } = database;
  const old = db
    .selectFrom('species')
    .select(['generation', 'id'])
    .where('generation', '<', generation)
    .limit(2 * ROWS_PER_WRITE)
    .$asTuple('generation', 'id');
  return writeUntilDone(database, async () => {
    const deletion = db.deleteFrom('species').where(({ eb, refTuple }) => eb(refTuple('generation', 'id'), 'in', old));
    return (await deletion.executeTakeFirst()).numDeletedRows;
  });
}

/** Running servers read a long list while the old one is still in force, so that no request waits for it. */
async function announce(db: Db, generation: number, length: number) {
  if (length < MIN_ANNOUNCED_LENGTH) return;
  await switchRevision(db, NEXT_SPECIES_REVISION, await readRevision(db, NEXT_SPECIES_REVISION), generation);
  await setTimeout(length / SPECIES_READ_PER_MS);
}

/** Publishes what `revise` makes of the list in force. If another import gets there first, it starts over from that. */
export async function reviseSpeciesList<Revision extends { records: SpeciesRecord[] }>(
  database: Database,
  revise: (current: SpeciesRecord[]) => Revision | Promise<Revision>,
  progress = noProgress,
): Promise<Revision> {
  const { db, engine } = database;
  for (;;) {
    const base = await readRevision(db, SPECIES_REVISION);
    const generation = await advanceRevision(db, 'speciesStaging');
    const revision = await revise(await readSpeciesRecords(db));
    const { length } = revision.records;
    let written = 0;
    await writeInBatches(database, revision.records, ROWS_PER_WRITE, async (batch) => {
      const rows = batch.map((record) => toRow(record, generation));
      const columns = Object.keys(rows[0] ?? {}) as (keyof SpeciesRow)[];
      const values = rows.map((row) => columns.map((column) => row[column]));
      await db.transaction().execute((trx) => insertRows(trx, engine, 'species', columns, values));
      written += rows.length;
      progress('Storing species', written, length);
    });
    await announce(db, generation, length);
    if (await switchRevision(db, SPECIES_REVISION, base, generation)) {
      await dropGenerationsBefore(database, generation);
      return revision;
    }
  }
}
