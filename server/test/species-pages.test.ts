import { sql } from 'kysely';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { MANY_FINDS } from '../src/figures/figure.ts';
import { MAX_LISTED_FINDS } from '../src/species-pages/distribution.ts';
import { pointAt } from './support/places.ts';
import { startServer } from './support/server.ts';
import { storeFinds } from './support/stored-finds.ts';

const server = await startServer();
const { visitor, context } = server;
const [member, reviewer] = await Promise.all([server.member(), server.member('reviewer')]);
const page = async (id) => (await visitor.get(`/species/${id}`)).body;
const spots = async (id, bounds = {}) =>
  (await visitor.get(`/species/${id}/map?${new URLSearchParams(bounds)}`)).body.items;
const total = (items) => items.reduce((sum, { count }) => sum + count, 0);
const search = async (q) => (await visitor.get(`/species/search?q=${q}`)).body.items;
const eventually = (read) => expect.poll(read, { timeout: 20_000 });

test('a page has all its fields, and owns up to a model’s description', async () => {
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

  const approved = await reviewer.put(`/review/${find.id}`, { version: 1, status: 'approved' });
  expect((await page(4)).photos).toMatchObject([{ id: photoId, author: 'Observer', license: 'CC BY 4.0' }]);
  const { scientificName } = await page(4);
  await eventually(async () => (await search(scientificName))[0].thumbnailId).toBe(photoId);
  const recognised = (await server.visitor.get('/recognition')).body.species;
  expect(recognised).toContainEqual(expect.objectContaining({ id: '4', thumbnailId: photoId }));

  const hidden = await member.patch(`/observations/${find.id}`, { version: approved.body.version, hidePlace: true });
  expect((await page(4)).photos).toMatchObject([{ id: photoId, author: null }]);

  await reviewer.put(`/review/${find.id}`, {
    version: hidden.body.version,
    status: 'rejected',
    rejectReason: 'A moth',
  });
  expect((await search(scientificName))[0].thumbnailId).toBeUndefined();
  expect((await page(4)).photos).toEqual([]);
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

describe('a common species', () => {
  const finds = Array.from({ length: MANY_FINDS }, (_, index) => ({
    speciesId: 5,
    ...pointAt({ lat: 56, lon: 10 }, index * 20, index * 137.5),
  }));
  beforeAll(() => storeFinds(context, finds));
  afterAll(() => vi.useRealTimers());

  const BORNHOLM = { south: 54.4, north: 56, west: 14, east: 15.3 };
  const reportOnBornholm = (more = {}) => member.report({ speciesId: '5', lat: 55.1, lon: 14.9, ...more });
  const onBornholm = async () => total(await spots(5, BORNHOLM));

  test('gets a small map that grows finer', async () => {
    const wide = await spots(5);
    expect(total(wide)).toBe(finds.length);
    expect(wide.length).toBeLessThan(600);
    const region = await spots(5, { south: 55.84, north: 56.16, west: 9.68, east: 10.32 });
    expect(region.length).toBeGreaterThan(500);
    expect(total(region)).toBeLessThan(finds.length / 3);

    const view = { south: 55.99, north: 56.01, west: 9.98, east: 10.02 };
    const inView = finds.filter(({ lat, lon }) => lat > 55.99 && lat < 56.01 && lon > 9.98 && lon < 10.02);
    const close = await spots(5, view);
    expect(total(close)).toBe(inView.length);
    expect(close.length).toBeGreaterThan(inView.length * 0.9);
    const { count, ...box } = close[0];
    expect((await visitor.get(`/species/5/finds?${new URLSearchParams(box)}`)).body.items).toHaveLength(count);
  });

  const withdrawals = {
    deleted: (id) => member.delete(`/observations/${id}`),
    moved: (id) => member.patch(`/observations/${id}`, { version: 1, lat: 56, lon: 10, accuracyM: 8 }),
    'given another species': (id) => member.patch(`/observations/${id}`, { version: 1, speciesId: '6' }),
    rejected: (id) => reviewer.put(`/review/${id}`, { version: 1, status: 'rejected', rejectReason: 'A moth' }),
    hidden: (id) => member.patch(`/observations/${id}`, { version: 1, hidePlace: true }),
  };

  test.each(Object.entries(withdrawals))('shows a new find later, and one that is %s no more', async (_, withdraw) => {
    const hiddenFind = await reportOnBornholm({ hidePlace: true });
    expect(await onBornholm()).toBe(0);
    const find = await reportOnBornholm();
    expect(await onBornholm()).toBe(0);
    vi.setSystemTime(Date.now() + 60_000);
    await eventually(onBornholm).toBe(1);

    expect((await withdraw(find.id)).status).toBeLessThan(300);
    expect(await onBornholm()).toBe(0);
    await member.delete(`/observations/${hiddenFind.id}`);
    expect(await onBornholm()).toBe(0);
  });
});

test('too many finds to list are refused', async () => {
  const [{ id, ...find }] = await storeFinds(context, [{ speciesId: 7 }]);
  const columns = sql.join(Object.keys(find).map((name) => sql.ref(name)));
  await sql`
    with recursive copies (n) as (select 1 union all select n + 1 from copies where n < ${MAX_LISTED_FINDS})
    insert into observations (id, ${columns}) select id || n, ${columns} from observations, copies where id = ${id}
  `.execute(context.db);
  expect((await visitor.get('/species/7/finds')).body).toMatchObject({ status: 400, code: 'too_many_to_list' });
  await context.db.deleteFrom('observations').where('id', '=', id).execute();
  expect((await visitor.get('/species/7/finds?limit=1')).body.items).toHaveLength(1);
});
