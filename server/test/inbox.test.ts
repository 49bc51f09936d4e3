import { expect, test } from 'vitest';
import { deleteAccount } from '../src/profile/deletion.ts';
import { ask, comment, decide, edit, everyPage, notices, suggest } from './support/community.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, helper, reviewer] = [await server.member(), await server.member(), await server.member('reviewer')];
const unread = async (member) => (await member.get('/inbox/unread')).body.count;

test('the owner hears of suggestions and comments, and reading leaves later ones unread', async () => {
  const member = await server.member();
  const find = await ask(member);
  await suggest(helper, find, '1', 'Eye spots');
  await comment(helper, find, 'How large?');
  await comment(member, find, 'Five centimetres');
  const [latest] = await notices(member);
  await comment(helper, find, 'Then I am sure');
  expect(await unread(member)).toBe(3);

  await member.post('/inbox/read', { through: latest.number });
  expect(await unread(member)).toBe(1);
  expect(await everyPage(member, '/inbox')).toMatchObject([
    { kind: 'comment', text: 'Then I am sure', unread: true },
    { kind: 'comment', text: 'How large?', unread: false },
    {
      kind: 'suggestion',
      text: 'Eye spots',
      species: { id: '1' },
      actor: { id: helper.user.id },
      find: { id: find.id },
    },
  ]);
  expect(await notices(helper, find)).toMatchObject([{ kind: 'reply', text: 'Five centimetres', unread: true }]);
});

test('the notice of an acceptance lasts while the find has that species', async () => {
  const find = await ask(owner);
  await suggest(helper, find, '1');
  await edit(owner, find, { speciesId: '1' });
  await edit(owner, find, { note: 'Sunny' });
  expect(await notices(helper, find)).toMatchObject([{ kind: 'accepted', actor: { id: owner.user.id } }]);
  await edit(owner, find, { speciesId: '2' });
  expect(await notices(helper, find)).toEqual([]);
});

test('a decision reaches the owner with its reason, and an undo withdraws only that one', async () => {
  const find = await owner.report();
  await decide(reviewer, find, 'rejected', 'A garden escape');
  await edit(owner, find, { speciesId: '2' });
  const { id, version } = await decide(reviewer, find, 'approved');
  const rejection = { kind: 'rejected', text: 'A garden escape' };
  expect(await notices(owner, find)).toMatchObject([{ kind: 'approved' }, rejection]);
  await reviewer.post('/review/undo', { finds: [{ id, version }] });
  expect(await notices(owner, find)).toMatchObject([rejection]);
});

test('a rejected find leaves the inbox and the badge of its helpers', async () => {
  const [find, member] = [await ask(owner), await server.member()];
  await suggest(member, find, '1');
  await edit(owner, find, { speciesId: '1' });
  expect(await unread(member)).toBe(1);
  await decide(reviewer, find, 'rejected', 'Not wild');
  expect([await unread(member), await notices(member)]).toEqual([0, []]);
});

test('a helper is told nothing when the observer of a hidden find leaves', async () => {
  const member = await server.member();
  const find = await ask(member, { hidePlace: true });
  await suggest(helper, find, '1');
  await edit(member, find, { speciesId: '1' });
  const before = await notices(helper, find);
  expect(before).toMatchObject([{ kind: 'accepted', actor: null, createdAt: null }]);
  await deleteAccount(server.context, member.user.id, 'keep');
  expect(await notices(helper, find)).toEqual(before);
});

test('the owner hears when a reviewer lifts hiding, and not when they lift it themselves', async () => {
  const [first, second] = [await owner.report({ hidePlace: true }), await owner.report({ hidePlace: true })];
  await reviewer.post(`/observations/${first.id}/unhide`, { version: 1 });
  await edit(owner, second, { hidePlace: false });
  expect([await notices(owner, first), await notices(owner, second)]).toMatchObject([[{ kind: 'unhidden' }], []]);
});
