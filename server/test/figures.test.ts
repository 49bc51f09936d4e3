import { sql } from 'kysely';
import { afterEach, expect, test, vi } from 'vitest';
import { readFigure } from '../src/figures/cache.ts';
import { countAhead, FINDS_WORTH_STORING } from '../src/figures/counting-ahead.ts';
import { profileFigure } from '../src/plausibility/profiles.ts';
import { overviewFigures } from '../src/species-pages/distribution.ts';
import { pageFigure } from '../src/species-pages/figures.ts';
import { startServer } from './support/server.ts';
import { storeFinds } from './support/stored-finds.ts';

const server = await startServer();
const { context } = server;
const member = await server.member();
const [page, [map], profile] = [pageFigure([1]), overviewFigures([1]), profileFigure([1])];
const onBornholm = (spots) => spots.filter(({ west }) => west > 14).length;

await storeFinds(context, [...Array(FINDS_WORTH_STORING).fill({}), { speciesId: 2, lat: 57 }]);
afterEach(() => vi.useRealTimers());

/** What a newly started server gives, and whether it had to count. */
async function afterStart(figure) {
  const count = vi.fn(figure.count);
  const value = await readFigure({ ...context, db: context.db.withoutPlugins() }, { ...figure, count });
  return { value, counted: count.mock.calls.length > 0 };
}

test('a common species is counted ahead, and a rare one when it is asked for', async () => {
  await countAhead(context);
  for (const figure of [page, map, profile]) expect((await afterStart(figure)).counted).toBe(false);
  expect((await afterStart(page)).value).toEqual((await page.count(context.reader)).value);
  expect(await afterStart(pageFigure([2]))).toMatchObject({ counted: true, value: { findCount: 1 } });
});

test('a stored map gets a new find later, and loses a hidden one at once', async () => {
  await countAhead(context);
  const find = await member.report({ speciesId: '1', lat: 55.1, lon: 14.9 });
  await countAhead(context);
  expect(onBornholm((await afterStart(map)).value)).toBe(0);
  vi.setSystemTime(Date.now() + 3_600_000);
  await countAhead(context);
  expect(onBornholm((await afterStart(map)).value)).toBe(1);

  await member.patch(`/observations/${find.id}`, { version: 1, hidePlace: true });
  expect(onBornholm((await afterStart(map)).value)).toBe(0);
  await countAhead(context);
  expect((await afterStart(map)).counted).toBe(false);
});

test('what was learnt of a common species outlasts a changed find by an hour at most', async () => {
  await storeFinds(context, [{}]);
  await countAhead(context);
  await member.delete(`/observations/${(await member.report({ speciesId: '1' })).id}`);
  expect((await afterStart(profile)).counted).toBe(false);
  vi.setSystemTime(Date.now() + 3_600_000);
  expect((await afterStart(profile)).counted).toBe(true);
});

test('nothing stored is served, or kept, of a species that has been hidden or is no longer common', async () => {
  await countAhead(context);
  await server.cli('species', 'hide', 'Aglais io');
  expect((await afterStart(map)).value).toEqual([]);
  expect((await afterStart(profile)).value.finds).toBe(0);

  await sql`delete from observations where "ownerId" is null`.execute(context.db);
  await storeFinds(context, [{}]);
  await countAhead(context);
  const stored = await context.db.selectFrom('storedFigures').select('name').execute();
  expect(stored.filter(({ name }) => / (page|map|profile|square) /.test(name))).toEqual([]);
});
