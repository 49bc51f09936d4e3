import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../settings.ts';

export interface PhotoStore {
  /** Resolves once the file would survive a power cut. */
  put(key: string, bytes: Buffer): Promise<void>;
  get(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

function folderStore(root: string): PhotoStore {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), { recursive: true });
      await writeFile(path, bytes, { flush: true });
      if (process.platform === 'win32') return;
      await using folder = await open(dirname(path));
      await folder.sync();
    },
    get: (key) =>
      readFile(join(root, key)).catch((error) => {
        if (error.code === 'ENOENT') return undefined;
        throw error;
      }),
    remove: (key) => rm(join(root, key), { force: true }),
  };
}

export const openPhotoStore = ({ dataDir }: Settings): PhotoStore => folderStore(join(dataDir, 'photos'));
