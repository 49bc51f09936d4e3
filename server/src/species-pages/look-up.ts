import type { Db } from '../database/database.ts';
import type { Catalog, CatalogSpecies } from '../species/catalog.ts';
import { referencePhotosOf } from './reference-photos.ts';
import { describeFiles } from './wikimedia/commons.ts';
import type { Wikimedia } from './wikimedia/service.ts';
import { lookUpTaxa } from './wikimedia/wikidata.ts';
import { readIntroductions } from './wikimedia/wikipedia.ts';

const MAX_SYNONYMS = 4;

/** What Wikimedia has on each of some species, under its accepted name or else a synonym that is its alone. */
export async function lookUpSpecies(db: Db, wikimedia: Wikimedia, catalog: Catalog, batch: CatalogSpecies[]) {
  const namesOf = ({ scientificName, scientificSynonyms }: CatalogSpecies) => [
    scientificName,
    ...scientificSynonyms.filter((name) => catalog.allByName(name).length === 1).slice(0, MAX_SYNONYMS),
  ];
  const taxa = await lookUpTaxa(wikimedia, batch.flatMap(namesOf));
  const heldPhotos = await referencePhotosOf(
    db,
    batch.map(({ id }) => Number(id)),
  );
  const wanted = batch.map((species) => {
    const links = namesOf(species).flatMap((name) => taxa.get(name) ?? []);
    const speciesId = Number(species.id);
    return {
      speciesId,
      article: links.find(({ article }) => article)?.article,
      fileName: links.find(({ fileName }) => fileName)?.fileName,
      held: heldPhotos.find((photo) => photo.speciesId === speciesId),
    };
  });

  const titles = wanted.flatMap(({ article }) => article?.title ?? []);
  const introductions = await readIntroductions(wikimedia, titles);
  const fileNames = [...wanted, ...heldPhotos].flatMap(({ fileName }) => fileName ?? []);
  const files = await describeFiles(wikimedia, fileNames);
  return wanted.map(({ speciesId, article, fileName, held }) => {
    const text = article && introductions.get(article.title)?.extract;
    const file = files.get(fileName);
    return {
      speciesId,
      article: text ? { text, link: article.link } : undefined,
      file: file === 'withdrawn' ? undefined : file,
      held,
      isHeldWithdrawn: files.get(held?.fileName) === 'withdrawn',
    };
  });
}
