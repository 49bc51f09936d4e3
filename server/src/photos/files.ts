import { randomUUID } from 'node:crypto';
import { PHOTO_SIZE_NAMES, type PhotoSize } from '@feltbog/core/photos/photo';
import { encodePhoto } from './encoding.ts';
import type { PhotoStore } from './store.ts';

export const fileKey = (storageHandle: string, size: PhotoSize) =>
  `${storageHandle.slice(0, 2)}/${storageHandle}-${size}.jpg`;

/** Stores an image in every size, under a new handle. */
export async function storePhotoFiles(store: PhotoStore, image: Buffer, storageHandle = randomUUID()) {
  const { width, height, files } = await encodePhoto(image);
  const results = await Promise.allSettled(
    files.map(({ size, jpeg }) => store.put(fileKey(storageHandle, size), jpeg)),
  );
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await removePhotoFiles(store, [storageHandle]);
    throw failure.reason;
  }
  return { storageHandle, width, height, bytes: files.reduce((sum, { jpeg }) => sum + jpeg.length, 0) };
}

/** Call it after the rows are gone: a crash in between then leaves spare files, never a photo without its own. */
export async function removePhotoFiles(store: PhotoStore, storageHandles: string[]) {
  for (const handle of storageHandles) {
    await Promise.all(PHOTO_SIZE_NAMES.map((size) => store.remove(fileKey(handle, size))));
  }
}
