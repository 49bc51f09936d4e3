import { Problem } from '@feltbog/core/api/problem';
import { photosApi } from '@feltbog/core/photos/api';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { handle, type Viewer } from '../http/endpoint.ts';
import { clientAddress } from '../http/request-limit.ts';
import { findObservation } from '../observations/queries.ts';
import { viewOf } from '../observations/visibility.ts';
import { spend } from '../operations/allowances.ts';
import { findReferencePhoto } from '../species-pages/reference-photos.ts';
import { fileKey } from './files.ts';
import type { PhotoRow } from './tables.ts';
import { findPhoto, uploadPhoto } from './uploads.ts';

async function maySee(db: Db, photo: PhotoRow, viewer: Viewer): Promise<boolean> {
  if (!photo.observationId) return photo.uploaderId === viewer?.id;
  const find = await findObservation(db, photo.observationId);
  return find !== undefined && viewOf(find, viewer) !== 'none';
}

async function visiblePhoto(db: Db, id: string, viewer: Viewer) {
  const photo = await findPhoto(db, id);
  if (!photo) return findReferencePhoto(db, id);
  return (await maySee(db, photo, viewer)) ? photo : undefined;
}

export const photosRoutes = (context: Context) => [
  handle(photosApi.upload, async ({ viewer, body, file, request }) => {
    await spend(
      context,
      { uploadBytesPerMember: viewer.id, uploadBytesPerAddress: clientAddress(request) },
      file.length,
    );
    return uploadPhoto(context, viewer, body.id, file);
  }),

  handle(photosApi.image, async ({ viewer, params, query, reply }) => {
    const photo = await visiblePhoto(context.db, params.id, viewer);
    const jpeg = photo && (await context.photoStore.get(fileKey(photo.storageHandle, query.size)));
    if (!jpeg) throw new Problem('not_found');
    reply.header('cache-control', 'private, max-age=86400');
    return jpeg;
  }),
];
