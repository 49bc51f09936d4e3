import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, expect, test } from 'vitest';
import { noProgress } from '../src/importing/progress.ts';
import { checklistSource } from '../src/species/source.ts';
import { startServer } from './support/server.ts';
import { archiveOf } from './support/tables.ts';

const checklist = (...names) =>
  archiveOf({ Taxon: [['id', 'scientificName'], ...names.map((name) => [`MSTSNM:Arter:${name}`, `Exempla ${name}`])] });

const standIn = { archive: await checklist('prima', 'secunda', 'tertia'), entry: undefined, breaksOff: false };
const service = createServer(({ url, headers }, response) => {
  if (url === '/v1/dataset/checklist') {
    const endpoints = [
      { type: 'EML', url: `${address}/eml.xml` },
      { type: 'DWC_ARCHIVE', url: `${address}/archive.zip` },
    ];
    return response.end(standIn.entry ?? JSON.stringify({ endpoints }));
  }
  const rest = standIn.archive.subarray(Number(headers.range?.match(/\d+/) ?? 0));
  response.writeHead(headers.range ? 206 : 200, { etag: '"1"', 'content-length': rest.length });
  if (!standIn.breaksOff) return response.end(rest);
  response.write(rest.subarray(0, 300), () => response.socket.end());
}).listen(0, '127.0.0.1');
await once(service, 'listening');
const address = `http://127.0.0.1:${service.address().port}`;
afterAll(() => service.close());

const server = await startServer({ FELTBOG_CHECKLIST_REGISTRY_URL: `${address}/v1/dataset/checklist` });
const online = { ...server.context, settings: { ...server.context.settings, offline: false } };
const fetchChecklist = () => checklistSource.fetch(online, noProgress);
const version = async () => (await server.context.catalog()).version;

test('a download that breaks off changes nothing, and the next fetch finishes it', async () => {
  const before = await version();
  standIn.breaksOff = true;
  await expect(fetchChecklist()).rejects.toThrow('broke off');
  expect(await version()).toBe(before);

  standIn.breaksOff = false;
  expect(await server.cli('fetch', 'species')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('3 new species'),
  });
  expect((await server.visitor.get('/species/search?q=Exempla')).body.items).toHaveLength(3);
});

test.each([
  ['an empty answer', async () => ({ archive: Buffer.alloc(0) }), 'no column of scientific names'],
  ['an archive without rows', async () => ({ archive: await checklist() }), 'names no species'],
  ['an archive that has shrunk', async () => ({ archive: await checklist('nova') }), 'against 3 last time'],
  ['a cut-off registry entry', async () => ({ entry: '{"endpoints":[' }), 'whole registry entry'],
  ['an entry without an archive', async () => ({ entry: '{"endpoints":[]}' }), 'names no Darwin Core archive'],
])('%s keeps the old list', async (_, fault, message) => {
  Object.assign(standIn, {
    archive: await checklist('prima', 'secunda', 'tertia'),
    entry: undefined,
    breaksOff: false,
  });
  await fetchChecklist();
  const before = await version();
  Object.assign(standIn, await fault());
  await expect(fetchChecklist()).rejects.toThrow(message);
  expect(await version()).toBe(before);
});
