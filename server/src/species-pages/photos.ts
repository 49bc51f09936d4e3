import type { CreditedPhoto } from '@feltbog/core/species-pages/species-page';
import { type SqlBool, sql } from 'kysely';
import type { Db } from '../database/database.ts';

const MAX_MEMBERS_PHOTOS = 11;

/** A partial index repeats these words. */
export const isApprovedReport = sql<SqlBool>`status = 'approved' and "ownerId" is not null`;

/** The first photo of some approved finds. They go by id, since the date of a hidden find may order nothing. */
export async function chooseMembersPhotos(reader: Db, speciesIds: number[]): Promise<string[]> {
  const photos = await reader
    .selectFrom('observations')
    .crossJoin('photos')
    .whereRef('photos.observationId', '=', 'observations.id')
    .where('speciesId', 'in', speciesIds)
    .where(isApprovedReport)
    .where('position', '=', 0)
    .select('photos.id')
    .orderBy('observations.id')
    .limit(MAX_MEMBERS_PHOTOS)
    .execute();
  return photos.map(({ id }) => id);
}

export const selectApprovedPhotos = (db: Db, photoIds: string[]) =>
  db
    .selectFrom('photos')
    .crossJoin('observations')
    .whereRef('observations.id', '=', 'photos.observationId')
    .where('photos.id', 'in', photoIds)
    .where(isApprovedReport);

/** Read at every call, so that a credit goes the moment its find is hidden or its author leaves. */
export async function creditMembersPhotos(db: Db, photoIds: string[]): Promise<CreditedPhoto[]> {
  if (photoIds.length === 0) return [];
  const photos = await selectApprovedPhotos(db, photoIds)
    .leftJoin('users', 'users.id', 'observations.ownerId')
    .select(['photos.id', 'width', 'height', 'photos.license', 'observationId', 'hidden', 'displayName'])
    .orderBy('observationId')
    .execute();
  return photos.map(({ hidden, displayName, ...photo }) => ({
    ...photo,
    author: hidden ? null : displayName,
    source: null,
  }));
}
