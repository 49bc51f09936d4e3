import { expect, test } from 'vitest';
import { withLockedObservation } from '../src/observations/locking.ts';
import { saveVersion } from '../src/observations/versions.ts';
import { ask, comment, edit, everyPage, notices, suggest } from './support/community.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, helper, reviewer] = [await server.member(), await server.member(), await server.member('reviewer')];
const unread = async (member) => (await member.get('/inbox/unread')).body.count;

const decide = ({ id }, status, rejectReason = null) =>
  withLockedObservation(server.context, id, (trx, find) =>
    saveVersion(trx, find, { ...find, status, rejectReason }, { kind: 'reviewed', actorId: reviewer.user.id }),
  );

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
  await decide(find, 'rejected', 'A garden escape');
  await edit(owner, find, { speciesId: '2' });
  await decide(find, 'approved');
  const rejection = { kind: 'rejected', text: 'A garden escape' };
  expect(await notices(owner, find)).toMatchObject([{ kind: 'approved' }, rejection]);
  await decide(find, 'identified');
  expect(await notices(owner, find)).toMatchObject([rejection]);
});

test('a rejected find leaves the inbox and the badge of its helpers', async () => {
  const [find, member] = [await ask(owner), await server.member()];
  await suggest(member, find, '1');
  await edit(owner, find, { speciesId: '1' });
  expect(await unread(member)).toBe(1);
  await decide(find, 'rejected', 'Not wild');
  expect([await unread(member), await notices(member)]).toEqual([0, []]);
});
