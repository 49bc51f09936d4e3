import type { ListedSpecies } from '@feltbog/core/species/api';
import { summarize } from '@feltbog/core/species/species';
import type { Db } from '../database/database.ts';
import type { CatalogSpecies } from '../species/catalog.ts';
import { storedIds } from '../species/stored-ids.ts';
import { selectApprovedPhotos } from './photos.ts';
import type { Popularity } from './popularity.ts';

const photoOf = (photos: Map<number, string>, species: CatalogSpecies) =>
  storedIds(species).flatMap((id) => photos.get(id) ?? [])[0];

/** Members' photos were chosen a while ago, so each is checked to be of an approved find of that species still. */
export async function thumbnailsFor(db: Db, { referencePhotos, membersPhotos }: Popularity, species: CatalogSpecies[]) {
  const chosen = species.flatMap((one) => (photoOf(referencePhotos, one) ? [] : (photoOf(membersPhotos, one) ?? [])));
  const approved =
    chosen.length > 0 ? await selectApprovedPhotos(db, chosen).select(['speciesId', 'photos.id']).execute() : [];
  const confirmed = new Map(approved.map(({ speciesId, id }) => [speciesId as number, id]));
  return (one: CatalogSpecies): ListedSpecies => ({
    ...summarize(one),
    thumbnailId: photoOf(referencePhotos, one) ?? photoOf(confirmed, one),
  });
}
