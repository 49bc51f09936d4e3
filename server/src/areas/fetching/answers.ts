import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { request, ServiceError } from '../../fetching/request.ts';
import type { Settings } from '../../settings.ts';

const MAX_ANSWER_BYTES = 256 * 1024 ** 2;

/** An unfinished fetch is taken up again within this time. After that, the source may have changed too much. */
const RESUMABLE_MS = 24 * 60 * 60_000;

export async function isRecent(path: string): Promise<boolean> {
  const stats = await stat(path).catch(() => undefined);
  return stats !== undefined && Date.now() - stats.mtimeMs < RESUMABLE_MS;
}

export async function keep(path: string, content: string) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, content, { flush: true });
  await rename(`${path}.partial`, path);
}

export const forget = (path: string) => rm(path, { recursive: true, force: true });

export const readKept = async (path: string) => ((await isRecent(path)) ? readFile(path, 'utf8') : undefined);

export async function requestText(settings: Settings, url: URL | string, init?: Parameters<typeof request>[2]) {
  const response = await request(settings, url, init);
  const chunks: Uint8Array[] = [];
  let bytes = 0;
  try {
    for await (const chunk of response.body ?? []) {
      bytes += chunk.length;
      if (bytes > MAX_ANSWER_BYTES) throw new ServiceError(url, 'gave an answer of more than 256 MB.');
      chunks.push(chunk);
    }
  } catch (error) {
    throw error instanceof TypeError ? new ServiceError(url, 'broke off. Fetch again to go on.') : error;
  }
  return Buffer.concat(chunks).toString();
}
