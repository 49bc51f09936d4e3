import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { hideSpecies } from '../src/hiding/hide-species.ts';
import { ask, comment, decide, discussion, edit, everyPage, notices, seen, suggest } from './support/community.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, helper, second] = [await server.member(), await server.member(), await server.member()];
const reviewer = await server.member('reviewer');

async function listAsSensitive(name) {
  await hideSpecies(server.context, name);
  return owner.speciesId(name);
}
const sensitiveId = await listAsSensitive('Bombina bombina');

const sentAt = (find, iso) =>
  server.context.db
    .updateTable('observations')
    .set({ createdAt: Date.parse(iso) })
    .where('id', '=', find.id)
    .execute();
const feed = async (viewer, query) => (await everyPage(viewer, `/requests?${query}`)).map(({ find }) => find.id);

test('the feed lists the open requests of others by category, and a hidden one by its month', async () => {
  const requests = [];
  for (const [day, hidePlace] of [
    ['06-10', false],
    ['07-30', true],
    ['07-10', false],
    ['07-20', false],
    ['08-10', false],
  ]) {
    requests.push(await ask(owner, { categoryGroupId: 'beetles', hidePlace }));
    await sentAt(requests.at(-1), `2026-${day}T12:00Z`);
  }
  await edit(owner, await ask(owner, { categoryGroupId: 'beetles' }), { speciesId: '1' });
  await ask(owner, { categoryGroupId: 'spiders' });
  await suggest(second, requests[2], '1');

  const ids = requests.map(({ id }) => id);
  expect(await feed(helper, 'groupId=beetles')).toEqual(ids.toReversed());
  expect(await feed(helper, 'groupId=beetles&order=unanswered')).toEqual(ids.toSpliced(2, 1));
  expect(await feed(owner, 'groupId=beetles')).toEqual([]);
  const { items } = (await helper.get('/requests?groupId=beetles')).body;
  expect(items.map(({ suggestionCount }) => suggestionCount)).toEqual([0, 0, 1, 0, 0]);
  expect(JSON.stringify(items)).not.toMatch(/56\.157|10\.210/);
});

test('hidden requests of one month are paged without gaps or repeats', async () => {
  const ids = [];
  for (let made = 0; made < 5; made++) ids.push((await ask(owner, { categoryGroupId: 'flies', hidePlace: true })).id);
  expect(await feed(helper, 'groupId=flies&order=unanswered')).toEqual(ids.toSorted());
  expect(await feed(helper, 'groupId=flies')).toEqual(ids.toSorted().reverse());
});

test('a helper has one standing suggestion, and sending it again changes nothing', async () => {
  const find = await ask(owner);
  const first = await suggest(helper, find, '1', ' Look at the leaves ');
  expect(first).toMatchObject({
    status: 201,
    body: {
      observationId: find.id,
      helperId: helper.user.id,
      speciesId: '1',
      comment: 'Look at the leaves',
      source: 'member',
    },
  });
  expect(await suggest(helper, find, '1', 'Look at the leaves')).toMatchObject({ status: 200, body: first.body });
  await Promise.all([suggest(helper, find, '2'), suggest(helper, find, '2')]);
  expect((await discussion(server.visitor, find)).suggestions).toMatchObject([{ speciesId: '2', comment: null }]);
  expect(await notices(owner, find)).toHaveLength(1);
});

test('a suggestion is refused on one’s own find, on a reviewed one, and for an unknown species', async () => {
  const find = await owner.report();
  expect((await suggest(owner, find, '2')).body.code).toBe('own_suggestion');
  expect((await suggest(helper, find, '987654')).body.code).toBe('species_unknown');
  expect((await suggest(helper, find, '2', 'x'.repeat(1001))).body.code).toBe('comment_too_long');
  await decide(reviewer, find, 'approved');
  expect((await suggest(helper, find, '2')).body.code).toBe('suggestions_closed');
});

test('the helper withdraws a suggestion, and the owner or a reviewer dismisses it', async () => {
  const find = await ask(owner);
  for (const remover of [helper, owner, reviewer]) {
    const path = `/suggestions/${(await suggest(helper, find, '1')).body.id}`;
    expect((await second.delete(path)).status).toBe(403);
    expect((await remover.delete(path)).status).toBe(204);
    expect((await discussion(owner, find)).suggestions).toEqual([]);
  }
  expect(await notices(owner, find)).toEqual([]);
});

test('accepting the second of two suggestions twice at once gives that species, once', async () => {
  const find = await ask(owner);
  await suggest(helper, find, '1');
  await suggest(second, find, '2');
  const accept = () => owner.patch(`/observations/${find.id}`, { version: 1, speciesId: '2' });
  await Promise.all([accept(), accept()]);
  expect(await seen(owner, find)).toMatchObject({ speciesId: '2', status: 'identified', version: 2 });
  expect(await notices(second, find)).toMatchObject([{ kind: 'accepted', species: { id: '2' } }]);
  expect(await notices(helper, find)).toEqual([]);
});

test('a species chosen from recognition is stored as an auto suggestion', async () => {
  const find = await owner.report({ recognitionConfidence: 0.82 });
  expect((await discussion(helper, find)).suggestions).toMatchObject([
    { source: 'auto', speciesId: '1', confidence: 0.82, helper: null },
  ]);
  await edit(owner, find, { speciesId: '2', recognitionConfidence: 0.4 });
  expect((await discussion(helper, find)).suggestions).toMatchObject([{ speciesId: '2', confidence: 0.4 }]);
});

test('comments are stored once, and only their author deletes them', async () => {
  const find = await ask(owner);
  const id = randomUUID();
  expect((await comment(helper, find, 'How tall?', { id })).status).toBe(201);
  expect((await comment(helper, find, 'How tall?', { id })).status).toBe(200);
  expect((await comment(second, find, 'Mine', { id })).body.code).toBe('id_taken');
  expect((await comment(helper, find, '  ')).body.code).toBe('required');
  expect((await comment(owner, find, 'Hello', { toMemberId: second.user.id })).body.field).toBe('toMemberId');
  expect((await owner.delete(`/comments/${id}`)).status).toBe(404);
  expect((await discussion(server.visitor, find)).comments).toMatchObject([{ text: 'How tall?', byOwner: false }]);
  expect((await helper.delete(`/comments/${id}`)).status).toBe(204);
  expect((await discussion(owner, find)).comments).toEqual([]);
});

test('deleting a find removes its suggestions, comments and notices', async () => {
  const find = await ask(owner);
  await suggest(helper, find, '1');
  await comment(helper, find, 'Nice');
  expect((await owner.delete(`/observations/${find.id}`)).status).toBe(204);
  for (const table of ['suggestions', 'comments', 'notices'])
    expect(
      await server.context.db.selectFrom(table).selectAll().where('observationId', '=', find.id).execute(),
    ).toEqual([]);
});

test('suggesting a sensitive species hides the find, which cannot be lifted while the suggestion stands', async () => {
  const find = await ask(owner);
  const suggestion = (await suggest(helper, find, sensitiveId)).body;
  expect((await seen(helper, find)).view).toBe('generalised');
  expect((await edit(owner, find, { speciesId: '1', hidePlace: false })).hidden).toBe(true);
  await owner.delete(`/suggestions/${suggestion.id}`);
  expect((await seen(helper, find)).view).toBe('generalised');
  expect((await edit(owner, find, { hidePlace: false })).hidden).toBe(false);
});

test('listing a species hides its old finds, and those for which it was suggested', async () => {
  const speciesId = await owner.speciesId('Solsort');
  const [named, suggested, unrelated] = [await owner.report({ speciesId }), await ask(owner), await ask(owner)];
  await suggest(helper, suggested, speciesId);
  await listAsSensitive('Turdus merula');
  const views = await Promise.all([named, suggested, unrelated].map(async (find) => (await seen(second, find)).view));
  expect(views).toEqual(['generalised', 'generalised', 'square']);
});

test('on a hidden find, a helper keeps their own thread with a nameless owner, in the inbox too', async () => {
  const find = await ask(owner);
  await comment(second, find, 'Where?');
  await comment(owner, find, 'To all: by the old oak');
  const suggestion = (await suggest(helper, find, sensitiveId, 'Orange belly')).body;
  await comment(owner, find, 'Thanks', { toMemberId: helper.user.id });
  await edit(owner, find, { speciesId: sensitiveId });

  expect(await discussion(helper, find)).toMatchObject({
    suggestions: [{ comment: 'Orange belly' }],
    comments: [{ text: 'Thanks', byOwner: true, author: null, createdAt: null }],
  });
  expect(await discussion(second, find)).toMatchObject({ suggestions: [], comments: [{ text: 'Where?' }] });
  expect(await discussion(server.visitor, find)).toMatchObject({ suggestions: [], comments: [] });
  expect((await discussion(reviewer, find)).comments).toHaveLength(3);
  expect((await second.delete(`/suggestions/${suggestion.id}`)).status).toBe(404);

  const nameless = { actor: null, createdAt: null, find: { view: 'generalised' } };
  expect(await notices(helper, find)).toMatchObject([
    { kind: 'accepted', ...nameless },
    { kind: 'reply', text: 'Thanks', ...nameless },
  ]);
  expect(await notices(second, find)).toEqual([]);
});

test('editing only the note of a hidden, approved find keeps its pin, approval and hiding', async () => {
  const find = await owner.report({ speciesId: sensitiveId });
  await decide(reviewer, find, 'approved');
  const kept = { view: 'exact', lat: 56.1572, lon: 10.2107, status: 'approved', hidden: true };
  expect(await seen(owner, find)).toMatchObject(kept);
  expect(await edit(owner, find, { note: 'Calling' })).toMatchObject({ ...kept, note: 'Calling' });
});
