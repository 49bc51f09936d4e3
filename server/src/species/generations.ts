// A new list is written beside the one in force, in short transactions, and takes over with one switch. So an import
// is all or nothing, and never holds up a report.
import { writeInBatches, writeUntilDone } from '../database/batches.ts';
import type { Db } from '../database/database.ts';
import { advanceRevision, readRevision, switchRevision } from '../database/revisions.ts';
import { type SpeciesRecord, toRecord, toRow } from './record.ts';

export const SPECIES_REVISION = 'species';
const ROWS_PER_WRITE = 500;

/** One query names the generation and reads it, so a switch meanwhile cannot give half a list. */
export const selectCurrentSpecies = (db: Db) =>
  db
    .selectFrom('species')
    .where('generation', '=', db.selectFrom('revisions').select('revision').where('name', '=', SPECIES_REVISION));

export async function readSpeciesRecords(db: Db): Promise<SpeciesRecord[]> {
  return (await selectCurrentSpecies(db).selectAll().orderBy('id').execute()).map(toRecord);
}

function dropGenerationsBefore(db: Db, generation: number) {
  const old = db
    .selectFrom('species')
    .select(['generation', 'id'])
    .where('generation', '<', generation)
    .limit(4 * ROWS_PER_WRITE)
    .$asTuple('generation', 'id');
  return writeUntilDone(async () => {
    const deletion = db.deleteFrom('species').where(({ eb, refTuple }) => eb(refTuple('generation', 'id'), 'in', old));
    return (await deletion.executeTakeFirst()).numDeletedRows;
  });
}

/** Publishes what `revise` makes of the list in force. If another import gets there first, it starts over from that. */
export async function reviseSpeciesList<Revision extends { records: SpeciesRecord[] }>(
  db: Db,
  revise: (current: SpeciesRecord[]) => Revision,
): Promise<Revision> {
  for (;;) {
    const base = await readRevision(db, SPECIES_REVISION);
    const generation = await advanceRevision(db, 'speciesStaging');
    const revision = revise(await readSpeciesRecords(db));
    await writeInBatches(revision.records, ROWS_PER_WRITE, (batch) =>
      db
        .insertInto('species')
        .values(batch.map((record) => toRow(record, generation)))
        .execute(),
    );
    if (await switchRevision(db, SPECIES_REVISION, base, generation)) {
      await dropGenerationsBefore(db, generation);
      return revision;
    }
  }
}
