import { Problem } from '@feltbog/core/api/problem';
import { routeUrl } from '@feltbog/core/api/url';
import { photosApi } from '@feltbog/core/photos/api';
import { recognitionApi, type Spot } from '@feltbog/core/recognition/api';
import { api } from '../api/client.ts';
import { serverAddress } from '../api/server-address.ts';
import { storage } from '../device/storage';
import { serverRecognizer } from './recognizer.ts';

/** A sent find's photo is no longer on the device, so it is fetched back. */
async function uriOnDevice(id: string): Promise<string> {
  if (!(await storage.photoUri(id))) {
    const response = await fetch(serverAddress() + routeUrl(photosApi.image, { params: { id }, query: {} }));
    if (response.ok) await storage.putPhoto(id, new Uint8Array(await response.arrayBuffer()));
  }
  const uri = await storage.photoUri(id);
  if (!uri) throw new Problem('photo_missing');
  return uri;
}

export async function identifyPhoto(photoId: string, focus?: Spot) {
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
