import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Trx } from '../database/database.ts';
import type { Schema } from '../database/schema.ts';
import { noteSpareFiles } from './spare-files.ts';

/** Gives the handles of the files that are now unused. Those that the caller leaves are removed within the hour. */
export async function deletePhotos(trx: Trx, which: ExpressionOrFactory<Schema, 'photos', SqlBool>) {
  const deleted = await trx.deleteFrom('photos').where(which).returning('storageHandle').execute();
  const handles = deleted.map(({ storageHandle }) => storageHandle);
  await noteSpareFiles(trx, handles);
  return handles;
}
