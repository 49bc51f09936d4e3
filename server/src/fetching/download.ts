import { createWriteStream } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { basename, dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Progress } from '../importing/progress.ts';
import type { Settings } from '../settings.ts';
import { request, ServiceError } from './request.ts';

interface Download {
  url: string | URL;
  path: string;
  /** Leaves out what comes before this byte. */
  firstByte?: number;
  maxBytes: number;
  progress: Progress;
}

/** Asks for the rest of a partial file, unless the file has changed at the source since. */
async function requestRest(settings: Settings, { url, firstByte = 0 }: Download, partial: string) {
  const validator = await readFile(`${partial}.validator`, 'utf8').catch(() => '');
  const { size } = await stat(partial).catch(() => ({ size: 0 }));
  // One byte is fetched again, because a range that starts at the end of the file is refused.
  const kept = validator ? Math.max(0, size - 1) : 0;
  const headers = {
    'accept-encoding': 'identity',
    ...(firstByte + kept > 0 && { range: `bytes=${firstByte + kept}-` }),
    ...(kept > 0 && { 'if-range': validator }),
  };
  const response = await request(settings, url, { headers });
  await writeFile(`${partial}.validator`, response.headers.get('etag') ?? response.headers.get('last-modified') ?? '');
  return response.status === 206 ? { response, start: kept, unwanted: 0 } : { response, start: 0, unwanted: firstByte };
}

/** The file appears at `path` only when it is whole. After an interruption, the next call goes on from where it was. */
export async function download(settings: Settings, wanted: Download) {
  const { url, path, maxBytes, progress } = wanted;
  const partial = `${path}.partial`;
  await mkdir(dirname(path), { recursive: true });
  const { response, start, unwanted } = await requestRest(settings, wanted, partial);
  const total = start - unwanted + Number(response.headers.get('content-length') ?? Number.NaN);

  async function* counted() {
    let done = start - unwanted;
    for await (const chunk of response.body ?? []) {
      yield chunk.subarray(Math.max(0, -done));
      done += chunk.length;
      if (done > maxBytes || total > maxBytes) {
        throw new ServiceError(url, `is larger than ${Math.round(maxBytes / 1024 ** 2)} MB.`);
      }
      progress(`Downloading ${basename(path)}`, Math.max(0, done), total);
    }
  }

  await pipeline(counted, createWriteStream(partial, { flags: start > 0 ? 'r+' : 'w', start, flush: true })).catch(
    (error) => {
      throw error instanceof TypeError ? new ServiceError(url, 'broke off. Fetch again to go on.') : error;
    },
  );
  await rename(partial, path);
  await rm(`${partial}.validator`);
}
