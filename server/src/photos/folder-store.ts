import { mkdir, open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname, join, posix } from 'node:path';
import type { PhotoStore } from './store.ts';

function ignoreMissing(error: NodeJS.ErrnoException) {
  if (error.code === 'ENOENT') return undefined;
  throw error;
}

/** A new name survives a power cut only once its folder has been flushed too. */
export async function flushFolder(path: string) {
  if (process.platform === 'win32') return;
  await using folder = await open(path);
  await folder.sync();
}

const unfinishedName = (path: string) => join(dirname(path), `.${basename(path)}`);

export function folderStore(root: string): PhotoStore {
  async function* keysIn(folder: string): AsyncIterable<string> {
    for (const entry of (await readdir(join(root, folder), { withFileTypes: true }).catch(ignoreMissing)) ?? []) {
      if (entry.name.startsWith('.')) continue;
      if (entry.isDirectory()) yield* keysIn(posix.join(folder, entry.name));
      else yield posix.join(folder, entry.name);
    }
  }

  return {
    kind: 'folder',
    async put(key, bytes) {
      const path = join(root, key);
      const folder = dirname(path);
      const firstMade = await mkdir(folder, { recursive: true });
      if (firstMade) await flushFolder(dirname(firstMade));
      const unfinished = unfinishedName(path);
      try {
        await writeFile(unfinished, bytes, { flush: true });
        await rename(unfinished, path);
      } catch (error) {
        await rm(unfinished, { force: true });
        throw error;
      }
      await flushFolder(folder);
    },
    get: (key) => readFile(join(root, key)).catch(ignoreMissing),
    has: async (key) => (await stat(join(root, key)).catch(ignoreMissing)) !== undefined,
    async remove(key) {
      const path = join(root, key);
      await Promise.all([path, unfinishedName(path)].map((file) => rm(file, { force: true })));
    },
    keys: () => keysIn(''),
  };
}
