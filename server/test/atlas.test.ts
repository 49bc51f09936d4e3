import { randomUUID } from 'node:crypto';
import { squareCentre } from '@feltbog/core/atlas/grid';
import { describe, expect, test } from 'vitest';
import { noteBulkChange } from '../src/observations/changes.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const { visitor, context } = server;
const [member, admin] = await Promise.all([server.member(), server.member('admin')]);

async function report(name, square, day = '2025-07-14', more = {}) {
  const speciesId = await member.speciesId(name);
  return member.report({ speciesId, ...squareCentre(square), observedAt: `${day}T10:00:00Z`, ...more });
}

const speciesOf = async (square, query = '') => (await visitor.get(`/atlas/squares/${square}/species?${query}`)).body;
const names = ({ items }) => items.map(({ species }) => species.danishName);

describe('the species of a square', async () => {
  await report('Solsort', '32U50620');
  await report('Solsort', '32U50620');
  await report('Dagpåfugleøje', '32U50620');
  await report('Solsort', '32U51620');
  await report('Gøg', '32U49621', '2024-06-01');
  await report('Gøg', '32U51619', '2025-06-01');
  await report('Musvit', '32U50621', '2020-12-30');
  await report('Ræv', '32U52620');

  test('seen: most finds first, by group and in pages', async () => {
    const seen = await speciesOf('32U50620');
    expect(seen.totals).toEqual({ seen: 2, missing: 2 });
    expect(seen.items).toMatchObject([{ species: { danishName: 'Solsort' }, count: 2 }, { count: 1 }]);
    expect(await speciesOf('32U50620', 'groupId=butterflies')).toMatchObject({ totals: { seen: 1, missing: 0 } });
    const { nextCursor } = await speciesOf('32U50620', 'limit=1');
    const last = await speciesOf('32U50620', `limit=1&cursor=${nextCursor}`);
    expect([names(last), last.nextCursor]).toEqual([['Dagpåfugleøje'], null]);
  });

  test('missing: from the eight squares around, those in season first, also across New Year', async () => {
    expect(names(await speciesOf('32U50620', 'list=missing&date=2026-06-15'))).toEqual(['Gøg', 'Musvit']);
    expect((await speciesOf('32U50620', 'list=missing&date=2026-01-02')).items).toMatchObject([
      { species: { danishName: 'Musvit' }, inSeason: true },
      { species: { danishName: 'Gøg' }, inSeason: false, count: 2 },
    ]);
  });
});

test('a new find counts at once, and a deleted or rejected one does not', async () => {
  expect(names(await speciesOf('32U60610'))).toEqual([]);
  const [fox, cuckoo] = [await report('Ræv', '32U60610'), await report('Gøg', '32U60610')];
  expect(names(await speciesOf('32U60610'))).toHaveLength(2);
  await member.delete(`/observations/${fox.id}`);
  expect(names(await speciesOf('32U60610'))).toEqual(['Gøg']);
  await context.db.updateTable('observations').set({ status: 'rejected' }).where('id', '=', cuckoo.id).execute();
  await noteBulkChange(context.db);
  expect(names(await speciesOf('32U60610'))).toEqual([]);
});

test('a hidden find shows its square and month, and nothing of its day', async () => {
  await report('Gøg', '32U70612', '2025-05-01', { hidePlace: true });
  await report('Gøg', '32U70616', '2025-05-31', { hidePlace: true });
  for (const date of ['2026-04-15', '2026-04-25', '2026-05-15', '2026-06-05', '2026-06-15']) {
    const answer = await speciesOf('32U70612', `date=${date}`);
    expect(names(answer)).toEqual(['Gøg']);
    expect(await speciesOf('32U70616', `date=${date}`)).toEqual(answer);
  }
});

test('a wrong square or date is refused', async () => {
  expect(await speciesOf('UB47')).toMatchObject({ status: 400, code: 'square_invalid' });
  expect(await speciesOf('32U50620', 'date=2026-02-30')).toMatchObject({ status: 400, code: 'not_a_calendar_date' });
});

describe('projects', () => {
  const project = {
    name: 'Biatlas',
    websiteUrlTemplate: 'https://example.org/{mgrs}',
    speciesGroupIds: ['bees'],
    active: true,
  };
  const listed = async (client, path) => (await client.get(path)).body.items;

  test('the running ones are there from the start', async () => {
    const groups = (await listed(visitor, '/atlas/projects')).flatMap(({ speciesGroupIds }) => speciesGroupIds);
    expect(groups).toEqual(expect.arrayContaining(['butterflies', 'plants', 'fungi']));
  });

  test('only an admin adds, deactivates and deletes one', async () => {
    const id = randomUUID();
    const path = `/admin/atlas-projects/${id}`;
    expect([(await member.put(path, project)).status, (await member.delete(path)).status]).toEqual([403, 403]);
    await admin.put(path, project);
    expect(await listed(visitor, '/atlas/projects')).toContainEqual({ id, ...project });
    await admin.put(path, { ...project, active: false });
    expect(await listed(visitor, '/atlas/projects')).toHaveLength(3);
    expect(await listed(admin, '/admin/atlas-projects')).toHaveLength(4);
    await admin.delete(path);
    expect(await listed(admin, '/admin/atlas-projects')).toHaveLength(3);
  });

  test.each([
    ['javascript:alert(1)', 'project_link_invalid'],
    ['example.org', 'project_link_invalid'],
    ['https://example.org/{square}', 'project_placeholder_unknown'],
  ])('the address %s is refused', async (websiteUrlTemplate, code) => {
    const { body } = await admin.put(`/admin/atlas-projects/${randomUUID()}`, { ...project, websiteUrlTemplate });
    expect(body).toMatchObject({ code, field: 'websiteUrlTemplate' });
  });
});
