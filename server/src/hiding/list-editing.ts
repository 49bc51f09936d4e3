import type { SensitiveSpecies } from '@feltbog/core/hiding/api';
import { summarize } from '@feltbog/core/species/species';
import type { Context } from '../context.ts';
import { logAction } from '../moderation/log.ts';
import { hideSpecies } from './hide-species.ts';

const danishOrder = new Intl.Collator('da');
const leadingName = ({ species, scientificName }: SensitiveSpecies) => species?.danishName ?? scientificName;

export async function readSensitiveList({ db, catalog }: Context): Promise<SensitiveSpecies[]> {
  const { byName } = await catalog();
  const listed = await db.selectFrom('sensitiveSpecies').select(['scientificName', 'seeded']).execute();
  return listed
    .map(({ scientificName, seeded }) => {
      const species = byName(scientificName);
      return { scientificName, species: species ? summarize(species) : null, seeded: seeded === 1 };
    })
    .sort((a, b) => danishOrder.compare(leadingName(a), leadingName(b)));
}

/** Gives the number of finds newly hidden. The actor is null for the command line. */
export async function listSpecies(context: Context, actorId: string | null, scientificName: string): Promise<number> {
  await logAction(context.db, { action: 'speciesListed', actorId, detail: scientificName });
  return hideSpecies(context, scientificName);
}

/** Hiding is stored, so this shows no find. */
export function unlistSpecies({ db }: Context, actorId: string, scientificName: string) {
  return db.transaction().execute(async (trx) => {
    const { numDeletedRows } = await trx
      .deleteFrom('sensitiveSpecies')
      .where('scientificName', '=', scientificName)
      .executeTakeFirst();
    if (numDeletedRows) await logAction(trx, { action: 'speciesUnlisted', actorId, detail: scientificName });
  });
}
