import { expect, test } from 'vitest';
import { hideSpecies } from '../src/hiding/hide-species.ts';
import { PASSWORD, signUp } from './support/client.ts';
import { ask, comment, discussion, everyPage, notices, suggest } from './support/community.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other, admin] = [await server.member(), await server.member(), await server.member('admin')];

const flag = (member, find, more = {}) => member.post(`/observations/${find.id}/flags`, { reason: 'spam', ...more });
const flagsOn = async ({ id }) => (await everyPage(admin, '/admin/flags')).filter(({ find }) => find.id === id);
const resolve = ({ id }, decision) => admin.put(`/admin/flags/${id}`, { decision });
const loggedFor = async ({ user }) =>
  (await everyPage(admin, '/admin/log'))
    .filter(({ member }) => member?.id === user.id)
    .map(({ action, detail, actor }) => [action, detail, actor.id])
    .sort();
const feed = async (viewer) => (await everyPage(viewer, '/requests')).map(({ find }) => find.id);

test('an admin removes a flagged comment and suggestion, and it is logged', async () => {
  const [find, rude] = [await ask(owner), await server.member()];
  const entries = [await comment(rude, find, 'Buy now'), await suggest(rude, find, '1', 'Cheap')];
  for (const { body } of entries) await flag(owner, find, { entryId: body.id });
  const flags = (await flagsOn(find)).toSorted((a, b) => a.kind.localeCompare(b.kind));
  expect(flags).toMatchObject([
    { kind: 'comment', text: 'Buy now', author: { id: rude.user.id } },
    { kind: 'suggestion', text: 'Cheap' },
  ]);
  for (const open of flags) await resolve(open, 'remove');
  expect(await discussion(owner, find)).toMatchObject({ suggestions: [], comments: [] });
  expect(await notices(owner, find)).toEqual([]);
  expect(await loggedFor(rude)).toEqual([
    ['commentRemoved', 'spam', admin.user.id],
    ['suggestionRemoved', 'spam', admin.user.id],
  ]);
});

test('keeping content closes all its flags, and a member has one flag on it', async () => {
  const find = await owner.report();
  const entryId = (await comment(owner, find, 'Hello')).body.id;
  for (const member of [other, other, admin]) await flag(member, find);
  await flag(other, find, { entryId });
  const onFind = (await flagsOn(find)).filter(({ kind }) => kind === 'find');
  expect(onFind).toHaveLength(2);
  await resolve(onFind[0], 'keep');
  expect(await flagsOn(find)).toMatchObject([{ kind: 'comment' }]);
  expect((await resolve(onFind[1], 'remove')).status).toBe(404);
  expect((await other.get(`/observations/${find.id}`)).status).toBe(200);
});

test('a hidden find is removed with its photo, and neither flag nor log names its observer', async () => {
  const observer = await server.member();
  const find = await ask(observer, { hidePlace: true, note: 'By the oak' });
  const entryId = (await comment(observer, find, 'For reviewers')).body.id;
  expect((await flag(other, find, { entryId })).status).toBe(404);
  await flag(other, find, { reason: 'copyright', explanation: 'My photo' });
  const [open] = await flagsOn(find);
  expect(open).toMatchObject({ author: null, text: null, explanation: null, find: { view: 'generalised' } });

  await resolve(open, 'remove');
  expect((await observer.get(`/photos/${find.photoIds[0]}`)).status).toBe(404);
  expect(await notices(observer)).toMatchObject([{ kind: 'removed', text: 'copyright', find: null }]);
  expect(await loggedFor(observer)).toEqual([]);
});

test('words on a hidden find may name the place, so only an admin who sees it whole reads them', async () => {
  const find = await ask(owner, { hidePlace: true });
  const entries = [await comment(owner, find, 'By the oak'), await suggest(other, find, '1', 'Is it the oak?')];
  for (const { body } of entries) await flag(owner, find, { entryId: body.id, explanation: 'Names the oak' });
  expect(await flagsOn(find)).toMatchObject(Array(2).fill({ reason: 'spam', text: null, explanation: null }));

  await admin.put(`/admin/members/${admin.user.id}/roles/reviewer`, { granted: true });
  const whole = await flagsOn(find);
  await admin.put(`/admin/members/${admin.user.id}/roles/reviewer`, { granted: false });
  expect(whole.map(({ text }) => text).sort()).toEqual(['By the oak', 'Is it the oak?']);
  expect(whole).toMatchObject(Array(2).fill({ explanation: 'Names the oak' }));
});

test('a block takes a member out of my feed, discussions and inbox until I unblock them', async () => {
  const [me, pest] = [await server.member(), await server.member()];
  const [mine, theirs] = [await ask(me), await ask(pest)];
  await comment(pest, mine, 'Ugly');
  await suggest(pest, mine, '1');
  const traces = async () => {
    const { suggestions, comments } = await discussion(me, mine);
    const { count } = (await me.get('/inbox/unread')).body;
    return [
      suggestions.length,
      comments.length,
      (await notices(me)).length,
      count,
      (await feed(me)).includes(theirs.id),
    ];
  };

  await me.put(`/blocked-members/${pest.user.id}`);
  expect((await me.get('/blocked-members')).body.items).toEqual([{ id: pest.user.id, displayName: 'Observer' }]);
  expect(await traces()).toEqual([0, 0, 0, 0, false]);
  expect((await discussion(other, mine)).comments).toHaveLength(1);
  await me.delete(`/blocked-members/${pest.user.id}`);
  expect(await traces()).toEqual([1, 1, 2, 2, true]);
  expect((await me.put(`/blocked-members/${me.user.id}`)).body.code).toBe('own_account');
});

test('a block does not tell who observed a hidden find', async () => {
  const [find, prober] = [await ask(owner, { hidePlace: true }), await server.member()];
  await comment(prober, find, 'Who are you?');
  await comment(owner, find, 'Nobody', { toMemberId: prober.user.id });
  const answers = () =>
    Promise.all([discussion(prober, find), notices(prober), feed(prober).then((ids) => ids.includes(find.id))]);
  const before = await answers();
  await prober.put(`/blocked-members/${owner.user.id}`);
  expect(await answers()).toEqual(before);
});

test('a blocked member’s suggestion that hides my find is still there to dismiss, without its words', async () => {
  await hideSpecies(server.context, 'Bombina bombina');
  const [find, pest] = [await ask(owner), await server.member()];
  await owner.put(`/blocked-members/${pest.user.id}`);
  await suggest(pest, find, await pest.speciesId('Bombina bombina'), 'Rude words');
  expect((await discussion(owner, find)).suggestions).toMatchObject([{ comment: null }]);
});

test('suspension ends sign-ins for good, and refuses new ones until it is lifted', async () => {
  const member = await server.member();
  const suspend = (suspended, { user } = member) => admin.put(`/admin/members/${user.id}/suspension`, { suspended });
  const signIn = () => server.visitor.post('/auth/sign-in', { email: member.email, password: PASSWORD });
  await suspend(true);
  await suspend(true);
  expect((await signIn()).body.code).toBe('account_suspended');
  expect(await everyPage(admin, '/admin/members?only=suspended')).toMatchObject([
    { id: member.user.id, suspended: true },
  ]);
  await suspend(false);
  expect([(await member.get('/inbox')).status, (await signIn()).status]).toEqual([401, 200]);
  expect((await loggedFor(member)).map(([action]) => action)).toEqual(['memberReinstated', 'memberSuspended']);
  expect((await suspend(true, admin)).body.code).toBe('own_account');
});

test('a role holds from the next call, and an admin cannot drop their own', async () => {
  const member = await server.member();
  const setAdmin = (granted, { user } = member) => admin.put(`/admin/members/${user.id}/roles/admin`, { granted });
  await setAdmin(true);
  expect((await member.get('/admin/members?only=admin')).body.items).toHaveLength(2);
  await setAdmin(false);
  expect((await member.get('/admin/log')).status).toBe(403);
  expect(await loggedFor(member)).toEqual([
    ['roleGranted', 'admin', admin.user.id],
    ['roleRevoked', 'admin', admin.user.id],
  ]);
  expect((await setAdmin(false, admin)).body.code).toBe('own_account');
});

test('members are found by name or address, with Danish letters and no wildcards', async () => {
  const { user, email } = await signUp(server.address, 'Åse Ørum Özkan');
  const found = async (text) =>
    (await everyPage(admin, `/admin/members?q=${encodeURIComponent(text)}`)).map(({ id }) => id);
  for (const text of ['åse ø', 'ØRUM', 'Özkan', email, user.id]) expect(await found(text)).toEqual([user.id]);
  expect(await found('%')).toEqual([]);
});
