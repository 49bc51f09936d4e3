import { expect, test } from 'vitest';
import { COMMON_SPECIES_FINDS } from '../src/species-pages/figure-cache.ts';
import { pointAt } from './support/places.ts';
import { startServer } from './support/server.ts';
import { storeFinds } from './support/stored-finds.ts';

const server = await startServer();
const { visitor, context } = server;
const member = await server.member();
const page = async (id) => (await visitor.get(`/species/${id}`)).body;
const spots = async (id, bounds = {}) =>
  (await visitor.get(`/species/${id}/map?${new URLSearchParams(bounds)}`)).body.items;
const total = (items) => items.reduce((sum, { count }) => sum + count, 0);
const search = async (q) => (await visitor.get(`/species/search?q=${q}`)).body.items;
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

test('a page has the specification’s fields, and owns up to a model’s description', async () => {
  expect(await page(1)).toMatchObject({
    id: '1',
    scientificName: 'Aglais io',
    danishName: 'Dagpåfugleøje',
    groupId: 'butterflies',
    taxonKey: null,
    description: expect.stringContaining('øjeplet'),
    descriptions: { en: expect.stringContaining('eyespot') },
    descriptionSource: { modelWritten: true },
    photoIds: [],
    hasInfo: true,
    classification: expect.arrayContaining([{ name: 'Nymphalidae', rank: 'family' }]),
    findCount: 0,
    weeks: Array(53).fill(0),
    squares: [],
  });
  expect((await visitor.get('/species/999999')).status).toBe(404);
  expect((await visitor.get('/species/1/map?south=91')).body).toMatchObject({ code: 'out_of_range', field: 'south' });
});

test('weeks are ISO weeks; hidden and imprecise finds show as squares, and rejected ones nowhere', async () => {
  const at = (date) => ({ speciesId: 2, observedAt: Date.parse(date) });
  await storeFinds(context, [
    at('2021-01-03T12:00Z'),
    at('2021-01-03T23:30Z'),
    at('2019-12-30T12:00Z'),
    { ...at('2020-07-14T12:00Z'), accuracyM: 5000 },
    { ...at('2020-05-01T12:00Z'), timePrecision: 'month' },
    { ...at('2020-06-14T12:00Z'), hidden: 1 },
    { ...at('2020-06-14T12:00Z'), hidden: 1, status: 'rejected' },
    { ...at('2020-08-14T12:00Z'), status: 'rejected' },
  ]);
  const { weeks, squares, findCount } = await page(2);
  expect(weeks.flatMap((count, index) => (count ? [[index + 1, count]] : []))).toEqual([
    [1, 2],
    [29, 1],
    [53, 1],
  ]);
  expect({ squares, findCount }).toEqual({ squares: [{ code: '32U57622', count: 3 }], findCount: 6 });
  expect(total(await spots(2))).toBe(3);
  expect((await visitor.get('/species/2/finds')).body.items).toHaveLength(3);
});

test('a page follows each new, hidden and deleted find at once', async () => {
  expect(await spots(3)).toEqual([]);
  const find = await member.report({ speciesId: '3' });
  expect(await spots(3)).toMatchObject([{ count: 1 }]);
  await member.patch(`/observations/${find.id}`, { version: 1, hidePlace: true });
  expect(await spots(3)).toEqual([]);
  expect(await page(3)).toMatchObject({ findCount: 1, weeks: Array(53).fill(0) });
  await member.delete(`/observations/${find.id}`);
  expect((await page(3)).findCount).toBe(0);
});

test('photos come from approved finds, and a hidden find’s names no author', async () => {
  const [photoId, unreviewed] = [await member.photoId(), await member.photoId()];
  const find = await member.report({ speciesId: '4', photoIds: [photoId] });
  await member.report({ speciesId: '4', photoIds: [unreviewed] });
  expect((await page(4)).photos).toEqual([]);

  const reviewer = await server.member('reviewer');
  const approved = await reviewer.put(`/review/${find.id}`, { version: 1, status: 'approved' });
  expect((await page(4)).photos).toMatchObject([{ id: photoId, author: 'Observer', license: 'CC BY 4.0' }]);
  const { scientificName } = await page(4);
  await eventually(async () => (await search(scientificName))[0].thumbnailId).toBe(photoId);

  await member.patch(`/observations/${find.id}`, { version: approved.body.version, hidePlace: true });
  expect((await page(4)).photos).toMatchObject([{ id: photoId, author: null }]);
});

test('search puts an exact name first, then the most reported', async () => {
  const last = (await search('mejse')).at(-1);
  const cuckoos = await search('gøg');
  const plant = cuckoos.findLast(({ groupId }) => groupId === 'plants');
  await storeFinds(
    context,
    [last, plant].map(({ id, groupId }) => ({ speciesId: Number(id), groupId })),
  );
  await eventually(async () => (await search('mejse'))[0].id).toBe(last.id);
  expect((await search('gøg')).slice(0, 2).map(({ danishName }) => danishName)).toEqual(['Gøg', plant.danishName]);
  expect((await visitor.get('/species/most-reported?groupId=plants')).body.items).toMatchObject([{ id: plant.id }]);
});

test('a common species gets a small map that grows finer, and a hiding shows in it at once', async () => {
  const centre = { lat: 56, lon: 10 };
  const finds = Array.from({ length: COMMON_SPECIES_FINDS }, (_, index) => ({
    speciesId: 5,
    ...pointAt(centre, index * 20, index * 137.5),
  }));
  await storeFinds(context, finds);
  const lone = await member.report({ speciesId: '5', lat: 55.1, lon: 14.9 });
  await eventually(async () => (await visitor.get('/species/most-reported')).body.items[0]?.id).toBe('5');

  const wide = await spots(5);
  expect(total(wide)).toBe(finds.length + 1);
  expect(wide.length).toBeLessThan(600);
  const view = { south: 55.99, north: 56.01, west: 9.98, east: 10.02 };
  const inView = finds.filter(({ lat, lon }) => lat > 55.99 && lat < 56.01 && lon > 9.98 && lon < 10.02);
  const close = await spots(5, view);
  expect(total(close)).toBe(inView.length);
  expect(close.length).toBeGreaterThan(inView.length * 0.9);
  const { count, ...box } = close[0];
  expect((await visitor.get(`/species/5/finds?${new URLSearchParams(box)}`)).body.items).toHaveLength(count);

  await member.patch(`/observations/${lone.id}`, { version: 1, hidePlace: true });
  expect(total(await spots(5))).toBe(finds.length);
});
