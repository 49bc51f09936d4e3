import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../context.ts';
import { fileKey } from '../photos/files.ts';
import type { Catalog } from '../species/catalog.ts';
import type { LabelledPhoto } from './references.ts';
import { speciesKey } from './suggestions.ts';
import { MODEL_SPECIES } from './vectors.ts';

const MAX_FINDS_PER_SPECIES = 30;

/** The first photo of the latest approved finds of adults, where its owner's licence allows the use. */
async function handlesOfApprovedFinds({ reader }: Context, speciesId: number): Promise<string[]> {
  const photos = await reader
    .selectFrom('observations')
    .innerJoin('photos', 'photos.observationId', 'observations.id')
    .select('storageHandle')
    .where('speciesId', '=', speciesId)
    .where('status', '=', 'approved')
    .where('hidden', '=', 0)
    .where((find) => find.or([find('lifeStage', 'is', null), find('lifeStage', '=', 'adult')]))
    .where('position', '=', 0)
    .where('photos.license', '<>', 'All rights reserved')
    .orderBy('uploadedAt', 'desc')
    .limit(MAX_FINDS_PER_SPECIES)
    .execute();
  return photos.map(({ storageHandle }) => storageHandle);
}

async function handlesOfFetchedPhotos({ db }: Context, speciesId: number): Promise<string[]> {
  const photos = await db
    .selectFrom('referencePhotos')
    .select('storageHandle')
    .where('speciesId', '=', speciesId)
    .execute();
  return photos.map(({ storageHandle }) => storageHandle);
}

/** The butterfly photos that the server holds itself. */
export async function storedPhotos(context: Context): Promise<LabelledPhoto[]> {
  const catalog = await context.catalog();
  const photos: LabelledPhoto[] = [];
  for (const { scientificName } of MODEL_SPECIES) {
    const id = Number(catalog.byName(scientificName)?.id);
    const handles = id
      ? [...(await handlesOfFetchedPhotos(context, id)), ...(await handlesOfApprovedFinds(context, id))]
      : [];
    photos.push(
      ...handles.map((key) => ({ key, scientificName, read: () => context.photoStore.get(fileKey(key, 'medium')) })),
    );
  }
  return photos;
}

/** The photos in a folder that has one subfolder for each species, such as `Aglais_io`. */
export async function photosInFolder(catalog: Catalog, folder: string) {
  const modelNames = new Map(
    MODEL_SPECIES.map(({ scientificName }) => [speciesKey(catalog, scientificName), scientificName]),
  );
  const photos: LabelledPhoto[] = [];
  const unknownFolders: string[] = [];
  for (const { name } of (await readdir(folder, { withFileTypes: true })).filter((entry) => entry.isDirectory())) {
    const scientificName = modelNames.get(speciesKey(catalog, name.replaceAll('_', ' ')));
    if (!scientificName) {
      unknownFolders.push(name);
      continue;
    }
    for (const file of (await readdir(join(folder, name))).filter((file) =>
      /^[^.].*\.(jpe?g|png|webp|hei[cf])$/i.test(file),
    )) {
      const read = () => readFile(join(folder, name, file));
      photos.push({ key: hash('sha256', await read()), scientificName, read });
    }
  }
  return { photos, unknownFolders };
}
