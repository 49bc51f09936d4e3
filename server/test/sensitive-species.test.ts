import { expect, test } from 'vitest';
import { migrate } from '../src/database/migrate.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other] = [await server.member(), await server.member()];
const [admin, reviewer] = [await server.member('admin'), await server.member('reviewer')];

const LIST = '/admin/sensitive-species';
const listed = async () => (await admin.get(LIST)).body.items;
const unlist = (scientificName) => admin.delete(`${LIST}?${new URLSearchParams({ scientificName })}`);
const publicView = async ({ id }) => (await server.visitor.get(`/observations/${id}`)).body.view;
const lift = (member, { id, version }) => member.post(`/observations/${id}/unhide`, { version });

test('a new installation hides rare orchids and shy breeding birds, marked as our own choice', async () => {
  const seeded = (await listed()).filter(({ seeded }) => seeded);
  expect(new Set(seeded.map(({ species }) => species.groupId))).toEqual(new Set(['birds', 'plants']));
  for (const name of ['Fruesko', 'Kongeørn'])
    expect(await publicView(await owner.report({ speciesId: await owner.speciesId(name) }))).toBe('generalised');
});

test('a seeded species that is taken off stays off', async () => {
  await unlist('Tyto alba');
  await migrate(server.context);
  expect((await listed()).map(({ scientificName }) => scientificName)).not.toContain('Tyto alba');
  expect(await publicView(await owner.report({ speciesId: await owner.speciesId('Tyto alba') }))).toBe('exact');
});

test('listing a species hides its old finds, and they stay hidden until someone lifts it', async () => {
  const find = await owner.report({ speciesId: '2' });
  expect((await admin.post(LIST, { speciesId: '2' })).body).toEqual({ newlyHidden: 1 });
  expect(await listed()).toContainEqual({ scientificName: 'Aglais urticae', species: find.species, seeded: false });
  for (const member of [owner, reviewer]) expect((await lift(member, find)).body.code).toBe('still_sensitive');

  await unlist('Aglais urticae');
  expect(await publicView(find)).toBe('generalised');
  expect((await lift(reviewer, find)).body).toMatchObject({ hidden: false, version: 2 });
  expect(await publicView(find)).toBe('exact');

  const [latest] = (await owner.get(`/observations/${find.id}/history`)).body.items;
  expect(latest).toMatchObject({ kind: 'unhidden', by: { id: reviewer.user.id } });
  const logged = await server.context.db.selectFrom('loggedActions').select(['action', 'detail']).execute();
  expect(logged).toEqual(
    expect.arrayContaining([
      { action: 'speciesListed', detail: 'Aglais urticae' },
      { action: 'speciesUnlisted', detail: 'Aglais urticae' },
      { action: 'hidingLifted', detail: find.id },
    ]),
  );
});

test('only the owner or a reviewer lifts hiding, from the version that they saw, and the approval stands', async () => {
  const find = await owner.report({ hidePlace: true });
  for (const member of [other, admin, await server.member('manager')])
    expect((await lift(member, find)).status).toBe(403);
  const approved = (await reviewer.put(`/review/${find.id}`, { version: 1, status: 'approved' })).body;
  expect((await lift(owner, find)).body.code).toBe('stale_version');
  expect((await lift(owner, approved)).body).toMatchObject({ hidden: false, hidePlace: false, status: 'approved' });
});
