import { Problem } from '@feltbog/core/api/problem';
import { photosApi } from '@feltbog/core/photos/api';
import { type Focus, RECOGNITION_TIMEOUT_MS, recognitionApi } from '@feltbog/core/recognition/api';
import { api } from '../api/client.ts';
import { fetchFile } from '../api/fetch-file.ts';
import { storage } from '../device/storage';
import { outbox } from '../outbox/current-outbox.ts';
import { serverRecognizer } from './recognizer.ts';

/** A sent find's photo may no longer be on the device, and is then fetched back. */
async function uriOnDevice(id: string): Promise<string> {
  if (!(await storage.photoUri(id))) {
    const jpeg = await fetchFile(photosApi.image, { params: { id }, query: {} });
    if (jpeg) await outbox().addPhoto(id, jpeg);
  }
  const uri = await storage.photoUri(id);
  if (!uri) throw new Problem('photo_missing');
  return uri;
}

async function findMatches(photoId: string, focus?: Focus) {
  const { available, species } = await api(recognitionApi.describe, {});
  if (!available) throw new Problem('recognition_unavailable');
  const uri = await uriOnDevice(photoId);
  const suggestions = await serverRecognizer.identify(
    uri,
    species.map(({ scientificName }) => scientificName),
    focus,
  );
  const matches = suggestions.flatMap(({ scientificName, confidence }) =>
    species.filter((one) => one.scientificName === scientificName).map((species) => ({ species, confidence })),
  );
  return { uri, matches };
}

/** The time limit is for all the calls together. */
export const identifyPhoto = (photoId: string, focus?: Focus) =>
  new Promise<Awaited<ReturnType<typeof findMatches>>>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Problem('recognition_unavailable')), RECOGNITION_TIMEOUT_MS);
    findMatches(photoId, focus)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
