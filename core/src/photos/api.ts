import * as v from 'valibot';
import { route } from '../api/route.ts';
import { IdParams, Uuid } from '../api/schemas.ts';
import { PHOTO_SIZE_NAMES, Photo } from './photo.ts';

export const photosApi = {
  upload: route({
    method: 'POST',
    path: '/photos',
    summary:
      'Upload a JPEG, PNG or WebP of at most 5 MB and 50 megapixels. Only its uploader sees it until a find names it',
    access: 'member',
    upload: 'file',
    body: v.object({ id: Uuid }),
    response: Photo,
    creates: true,
  }),
  image: route({
    method: 'GET',
    path: '/photos/:id',
    summary: 'The photo, upright and without metadata',
    access: 'anyone',
    params: IdParams,
    query: v.object({ size: v.optional(v.picklist(PHOTO_SIZE_NAMES), 'full') }),
    download: 'image/jpeg',
  }),
};
