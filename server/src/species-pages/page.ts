import { Problem } from '@feltbog/core/api/problem';
import { summarize } from '@feltbog/core/species/species';
import type { SpeciesPage } from '@feltbog/core/species-pages/species-page';
import type { Db } from '../database/database.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import { selectCurrentSpecies } from '../species/generations.ts';
import { toRecord } from '../species/record.ts';
import { storedIds } from '../species/stored-ids.ts';
import { describeSpecies } from './description.ts';
import type { Figures } from './figures.ts';
import { creditMembersPhotos } from './photos.ts';
import { creditReferencePhotos } from './reference-photos.ts';

export async function assemblePage(
  db: Db,
  species: CatalogSpecies,
  { membersPhotoIds, ...figures }: Figures,
): Promise<SpeciesPage> {
  const ids = storedIds(species);
  const [row, referencePhotos, membersPhotos] = await Promise.all([
    selectCurrentSpecies(db).selectAll().where('id', '=', Number(species.id)).executeTakeFirst(),
    creditReferencePhotos(db, ids),
    creditMembersPhotos(db, membersPhotoIds),
  ]);
  if (!row) throw new Problem('not_found');
  const { taxonKey, rank, classification, redList, isProtected, isInvasive, description } = toRecord(row);
  const described = await describeSpecies(db, ids, description);
  const photos = [...referencePhotos, ...membersPhotos];
  return {
    ...summarize(species),
    taxonKey,
    rank,
    synonyms: species.synonyms,
    classification,
    redList,
    isProtected: isProtected === null ? null : isProtected === 1,
    isInvasive: isInvasive === null ? null : isInvasive === 1,
    ...described,
    photoIds: photos.map(({ id }) => id),
    photos,
    hasInfo: described.description !== null || photos.length > 0,
    ...figures,
  };
}
