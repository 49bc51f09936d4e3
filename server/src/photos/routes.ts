import { Problem } from '@feltbog/core/api/problem';
import { photosApi } from '@feltbog/core/photos/api';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { handle, type Viewer } from '../http/endpoint.ts';
import { findObservation } from '../observations/queries.ts';
import { viewOf } from '../observations/visibility.ts';
import { fileKey } from './files.ts';
import type { PhotoRow } from './tables.ts';
import { findPhoto, uploadPhoto } from './uploads.ts';

async function maySee(db: Db, photo: PhotoRow, viewer: Viewer): Promise<boolean> {
  if (!photo.observationId) return photo.uploaderId === viewer?.id;
  const find = await findObservation(db, photo.observationId);
  return find !== undefined && viewOf(find, viewer) !== 'none';
}

export const photoRoutes = (context: Context) => [
  handle(photosApi.upload, ({ viewer, body, file }) => uploadPhoto(context, viewer, body.id, file)),

  handle(photosApi.image, async ({ viewer, params, query, reply }) => {
    const photo = await findPhoto(context.db, params.id);
    const jpeg =
      photo &&
      (await maySee(context.db, photo, viewer)) &&
      (await context.photoStore.get(fileKey(photo.storageHandle, query.size)));
    if (!jpeg) throw new Problem('not_found');
    reply.header('cache-control', 'private, max-age=86400');
    return jpeg;
  }),
];
