import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import type { Db } from '../database/database.ts';
import type { Description } from '../species/record.ts';

type Described = Pick<SpeciesPage, 'description' | 'descriptions' | 'descriptionSource'>;

async function findArticle(db: Db, speciesIds: number[]) {
  const articles = await db
    .selectFrom('speciesArticles')
    .select(['speciesId', 'text', 'link'])
    .where('speciesId', 'in', speciesIds)
    .where('text', 'is not', null)
    .$narrowType<{ text: string }>()
    .execute();
  return articles.find(({ speciesId }) => speciesId === speciesIds[0]) ?? articles[0];
}

/** The species list's own text comes first, then Wikipedia's, and last one that a model wrote. */
export async function describeSpecies(db: Db, speciesIds: number[], listed: Description | null): Promise<Described> {
  const article = !listed || listed.modelWritten ? await findArticle(db, speciesIds) : undefined;
  if (article) {
    return {
      description: article.text,
      descriptions: { da: article.text },
      descriptionSource: { name: 'Wikipedia', link: article.link, license: 'CC BY-SA 4.0', modelWritten: false },
    };
  }
  if (!listed) return { description: null, descriptions: {}, descriptionSource: null };
  const { da, en, source, modelWritten } = listed;
  return {
    description: da ?? en ?? null,
    descriptions: { da, en },
    descriptionSource: { name: source, link: null, license: null, modelWritten },
  };
}
