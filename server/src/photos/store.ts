import { join } from 'node:path';
import type { Settings } from '../settings.ts';
import { urlSetting } from '../settings.ts';
import { folderStore } from './folder-store.ts';
import { s3Store } from './s3-store.ts';

export interface PhotoStore {
  kind: 'folder' | 's3';
  /** Resolves once the file would survive a power cut. Until then, nothing is seen under the key. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  has(key: string): Promise<boolean>;
  remove(key: string): Promise<void>;
  keys(): AsyncIterable<string>;
}

export const photoFolder = (dataDir: string) => join(dataDir, 'photos');

export function openPhotoStore(settings: Settings): PhotoStore {
  const bucket = urlSetting(settings, 'FELTBOG_S3_URL');
  return bucket ? s3Store(bucket, settings.env) : folderStore(photoFolder(settings.dataDir));
}
