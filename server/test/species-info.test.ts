import { beforeEach, expect, test } from 'vitest';
import { noProgress } from '../src/importing/progress.ts';
import { speciesInfoSource } from '../src/species-pages/source.ts';
import { feltbog } from './support/command-line.ts';
import { startServer } from './support/server.ts';
import { startWikimedia } from './support/wikimedia.ts';

const server = await startServer();
const { visitor, context } = server;
const page = async (name) => (await visitor.get(`/species/${await visitor.speciesId(name)}`)).body;
const peacock = { name: 'Aglais io', title: 'Dagpåfugleøje', extract: 'En takvinge.', file: 'Påfugl (1).jpg' };

const fetchFrom = ({ env }) =>
  speciesInfoSource.fetch({ ...context, settings: { ...context.settings, offline: false, env } }, noProgress);
const letTimePass = () => context.db.updateTable('speciesArticles').set({ checkedAt: 1 }).execute();
const calls = ({ requests }, start) => requests.filter(({ path }) => path.startsWith(start));

beforeEach(async () => {
  for (const table of ['speciesArticles', 'referencePhotos']) await context.db.deleteFrom(table).execute();
});

test('the command brings a description and a credited photo, which our own server serves', async () => {
  const wikimedia = await startWikimedia([peacock]);
  const { code, stdout } = await feltbog({ ...server.env, ...wikimedia.env }, 'fetch', 'species-info');
  expect([code, stdout]).toEqual([0, expect.stringContaining('Descriptions: 1. Photos: 1.')]);
  expect(wikimedia.requests.every(({ userAgent }) => userAgent.startsWith('Feltbog/'))).toBe(true);

  const species = await page('Aglais io');
  expect(species.descriptions).toEqual({ da: 'En takvinge.' });
  expect(species).toMatchObject({
    descriptionSource: { name: 'Wikipedia', license: 'CC BY-SA 4.0', modelWritten: false },
    photos: [{ author: 'Example & Co', license: 'CC BY-SA 4.0', source: { name: 'Wikimedia Commons' }, width: 960 }],
  });
  const image = await visitor.get(`/photos/${species.photoIds[0]}?size=thumb`);
  expect([image.status, image.headers.get('content-type')]).toEqual([200, 'image/jpeg']);
  expect(await fetchFrom(wikimedia)).toMatch(/within 30 days/);
});

test('a synonym is followed; a homonym, an unfree photo and one without an author are left alone', async () => {
  await fetchFrom(
    await startWikimedia([
      { ...peacock, name: 'Inachis io' },
      { name: 'Aglais urticae', file: 'A.jpg' },
      { name: 'Aglais urticae', file: 'B.jpg' },
      { name: 'Parus major', file: 'C.jpg', metadata: { NonFree: 'true' } },
      { name: 'Pica pica', file: 'D.jpg', metadata: { Artist: '' } },
    ]),
  );
  expect((await page('Aglais io')).photos).toHaveLength(1);
  for (const name of ['Aglais urticae', 'Parus major', 'Pica pica']) expect((await page(name)).photos).toEqual([]);
});

test('it waits when told to, and goes on from where it failed', async () => {
  const wikimedia = await startWikimedia([]);
  wikimedia.intercept = (_, response) => {
    const count = wikimedia.requests.length;
    if (count === 1) return response.writeHead(429, { 'retry-after': '0' }).end();
    return count > 3 && response.writeHead(503).end();
  };
  await expect(fetchFrom(wikimedia)).rejects.toThrow('answered 503');
  wikimedia.intercept = undefined;
  const remaining = (await context.catalog()).species.length - 400;
  expect(await fetchFrom(wikimedia)).toContain(`Species looked up: ${remaining}.`);
});

test('a broken photo stops nothing, and is tried again', async () => {
  const wikimedia = await startWikimedia([peacock]);
  wikimedia.intercept = (path, response) => path.startsWith('/thumb') && response.end('<html>');
  expect(await fetchFrom(wikimedia)).toContain('Photos to try again next time: 1.');
  expect(await page('Aglais io')).toMatchObject({ description: 'En takvinge.', photos: [] });
  wikimedia.intercept = undefined;
  expect(await fetchFrom(wikimedia)).toBe('Species looked up: 1. Descriptions: 1. Photos: 1.');
});

test.each([
  ['/sparql', '{"head":{},"results":{"bindings":[]}}'],
  ['/sparql', '{"head":{},"results":{"bindings":[{"na'],
  ['/wikipedia', '{"error":{"code":"ratelimited"}}'],
  ['/commons', ''],
])('what is held stays when %s answers %j', async (faulty, answer) => {
  const wikimedia = await startWikimedia([peacock]);
  await fetchFrom(wikimedia);
  const before = await page('Aglais io');
  await letTimePass();
  wikimedia.intercept = (path, response) => path === faulty && response.end(answer);
  await expect(fetchFrom(wikimedia)).rejects.toThrow(/gave an/);
  expect(await page('Aglais io')).toEqual(before);
});

test('a later fetch renews texts, downloads no photo twice, and drops one that Commons has deleted', async () => {
  const wikimedia = await startWikimedia([peacock]);
  await fetchFrom(wikimedia);
  const [photoId] = (await page('Aglais io')).photoIds;
  await letTimePass();
  wikimedia.taxa = [{ ...peacock, extract: 'En dagsommerfugl.' }];
  await fetchFrom(wikimedia);
  expect(await page('Aglais io')).toMatchObject({ description: 'En dagsommerfugl.', photoIds: [photoId] });
  expect(calls(wikimedia, '/thumb')).toHaveLength(1);

  await letTimePass();
  wikimedia.taxa = [];
  await fetchFrom(wikimedia);
  expect(await page('Aglais io')).toMatchObject({ description: 'En dagsommerfugl.', photoIds: [] });
  expect((await visitor.get(`/photos/${photoId}`)).status).toBe(404);
});
