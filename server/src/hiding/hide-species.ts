import type { Context } from '../context.ts';
import { writeUntilDone } from '../database/batches.ts';
import { noteBulkChange } from '../observations/changes.ts';
import { storedIds } from '../species/stored-ids.ts';
import { SENSITIVE_LIST_LOCK, sensitivityTest } from './sensitive-list.ts';

const FINDS_PER_WRITE = 500;

type Dependencies = Pick<Context, 'db' | 'lock' | 'letOthersWrite' | 'catalog'>;

/** Run after any change to the sensitive list or the species list. Gives the number of finds newly hidden. */
export async function hideFindsOfSensitiveSpecies(context: Dependencies): Promise<number> {
  const { db, lock } = context;
  const catalog = await context.catalog();
  const ids = catalog.species.filter(await sensitivityTest(db, catalog)).flatMap(storedIds);
  if (ids.length === 0) return 0;
  const unhidden = db.selectFrom('observations').select('observations.id').where('hidden', '=', 0);
  const named = unhidden.where('speciesId', 'in', ids);
  const suggested = unhidden
    .innerJoin('suggestions', 'suggestions.observationId', 'observations.id')
    .where('suggestions.speciesId', 'in', ids);

  const hideAll = (finds: typeof named) =>
    writeUntilDone(context, () =>
      db.transaction().execute(async (trx) => {
        await lock(trx, SENSITIVE_LIST_LOCK);
        const { numUpdatedRows } = await trx
          .updateTable('observations')
          .set({ hidden: 1 })
          .where('id', 'in', finds.limit(FINDS_PER_WRITE))
          .executeTakeFirst();
        if (numUpdatedRows) await noteBulkChange(trx);
        return numUpdatedRows;
      }),
    );
  return (await hideAll(named)) + (await hideAll(suggested));
}

export async function hideSpecies(context: Dependencies, scientificName: string): Promise<number> {
  await context.db
    .insertInto('sensitiveSpecies')
    .values({ scientificName, addedAt: Date.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return hideFindsOfSensitiveSpecies(context);
}
