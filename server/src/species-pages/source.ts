import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import { rankSpecies } from '@feltbog/core/species/ranking';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import type { Source } from '../fetching/source.ts';
import type { Progress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { dropReferencePhoto, keepReferencePhoto } from './keep-reference-photo.ts';
import { lookUpSpecies } from './look-up.ts';
import { readPopularity } from './popularity.ts';
import type { SpeciesArticleRow } from './tables.ts';
import { inBatches, openWikimedia } from './wikimedia/service.ts';

const SPECIES_PER_BATCH = 200;
const FRESH_DAYS = 30;
const MAX_FAILURES_IN_A_ROW = 5;

/** Those not looked up lately, the most reported first. This is what lets an interrupted fetch go on. */
async function dueSpecies({ reader, catalog }: Context) {
  const fresh = await reader
    .selectFrom('speciesArticles')
    .select('speciesId')
    .where('checkedAt', '>', Date.now() - FRESH_DAYS * DAY_MS)
    .execute();
  const freshIds = new Set(fresh.map(({ speciesId }) => String(speciesId)));
  const { findCounts } = await readPopularity(reader);
  const due = (await catalog()).species.filter(({ id }) => !freshIds.has(id));
  return rankSpecies(due, (id) => findCounts.get(Number(id)) ?? 0);
}

/** An answer without an article erases none. */
async function saveArticles(db: Db, articles: SpeciesArticleRow[]) {
  await db
    .insertInto('speciesArticles')
    .values(articles)
    .onConflict((conflict) =>
      conflict.column('speciesId').doUpdateSet(({ fn, ref }) => ({
        text: fn.coalesce('excluded.text', 'speciesArticles.text'),
        link: fn.coalesce('excluded.link', 'speciesArticles.link'),
        checkedAt: ref('excluded.checkedAt'),
      })),
    )
    .execute();
}

async function fetchSpeciesInfo(context: Context, progress: Progress): Promise<string> {
  const wikimedia = openWikimedia(context.settings);
  const catalog = await context.catalog();
  const due = await dueSpecies(context);
  const counts = { species: 0, descriptions: 0, photos: 0, failedPhotos: 0 };
  let failuresInARow = 0;

  for (const batch of inBatches(due, SPECIES_PER_BATCH)) {
    const articles: SpeciesArticleRow[] = [];
    const found = await lookUpSpecies(context.db, wikimedia, catalog, batch);
    for (const { speciesId, article, file, held, isHeldWithdrawn } of found) {
      progress('Fetching descriptions and photos', counts.species++, due.length);
      if (held && isHeldWithdrawn) await dropReferencePhoto(context, held);
      let checkedAt = Date.now();
      if (file) {
        try {
          await keepReferencePhoto(context, wikimedia, speciesId, file, held);
          counts.photos++;
          failuresInARow = 0;
        } catch (error) {
          // One broken picture must not stop the rest. Its species stays due, and is tried again next time.
          if (++failuresInARow === MAX_FAILURES_IN_A_ROW)
            throw new OperatorError(`${failuresInARow} photos in a row failed. ${(error as Error).message}`);
          counts.failedPhotos++;
          checkedAt = 0;
        }
      }
      if (article) counts.descriptions++;
      articles.push({ speciesId, text: null, link: null, ...article, checkedAt });
    }
    await saveArticles(context.db, articles);
  }

  if (due.length === 0) return `Every species has been looked up within ${FRESH_DAYS} days.`;
  const failed = counts.failedPhotos > 0 ? ` Photos to try again next time: ${counts.failedPhotos}.` : '';
  return `Species looked up: ${counts.species}. Descriptions: ${counts.descriptions}. Photos: ${counts.photos}.${failed}`;
}

export const speciesInfoSource: Source = { name: 'species-info', fetch: fetchSpeciesInfo };
