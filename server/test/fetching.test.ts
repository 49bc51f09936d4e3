import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { download } from '../src/fetching/download.ts';
import { request } from '../src/fetching/request.ts';
import { noProgress } from '../src/importing/progress.ts';
import { readSettings } from '../src/settings.ts';
import { newInstallation } from './support/server.ts';

const file = randomBytes(300_000);
const requests = [];
let behaviours = [];

const standIn = createServer(({ headers }, response) => {
  requests.push(headers);
  const behaviour = behaviours.shift();
  if (typeof behaviour === 'number') return response.writeHead(behaviour, { 'retry-after': '0' }).end();
  const start = behaviour === 'ignoreRange' ? 0 : Number(headers.range?.match(/\d+/) ?? 0);
  response.writeHead(start ? 206 : 200, { etag: '"1"', 'content-length': file.length - start });
  if (behaviour === 'breakOff')
    response.write(file.subarray(start, 200_000), () => setTimeout(() => response.destroy(), 500));
  else response.end(file.subarray(start));
}).listen(0, '127.0.0.1');
await once(standIn, 'listening');
afterAll(() => standIn.close());

const url = `http://127.0.0.1:${standIn.address().port}/file`;
const settings = readSettings({}, await newInstallation());
const wanted = (name, more = {}) => ({
  url,
  path: join(settings.dataDir, name),
  maxBytes: 1e6,
  progress: noProgress,
  ...more,
});

test('a busy service is asked again, by name, and a refusal is final', async () => {
  behaviours = [429, 503];
  expect((await (await request(settings, url)).bytes()).length).toBe(file.length);
  expect(requests.at(-1)['user-agent']).toMatch(/^Feltbog\/[\d.]+ \(.+\)/);
  behaviours = [404];
  await expect(request(settings, url)).rejects.toThrow('answered 404');
});

test('nothing is fetched while offline', async () => {
  await expect(request({ ...settings, offline: true }, url)).rejects.toThrow('offline');
});

test.each([undefined, 'ignoreRange'])('a download that broke off is whole after the next try (%s)', async (next) => {
  const tail = wanted(`tail-${next}`, { firstByte: 1000 });
  behaviours = ['breakOff', next];
  await expect(download(settings, tail)).rejects.toThrow('broke off');
  expect(existsSync(tail.path)).toBe(false);
  await download(settings, tail);
  expect(readFileSync(tail.path).equals(file.subarray(1000))).toBe(true);
  expect(Number(requests.at(-1).range.match(/\d+/))).toBeGreaterThan(1000);
});

test('a download past its limit is refused', async () => {
  await expect(download(settings, wanted('large', { maxBytes: 1000 }))).rejects.toThrow('is larger than');
});
