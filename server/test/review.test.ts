import { describe, expect, test } from 'vitest';
import { assessQueue } from '../src/review/assessing.ts';
import { startServer } from './support/server.ts';
import { storeFinds, summersNearAarhus } from './support/stored-finds.ts';

async function setUp() {
  const server = await startServer();
  return { server, owner: await server.member(), reviewer: await server.member('reviewer') };
}

const { server, owner, reviewer } = await setUp();
const [other, colleague] = [await server.member(), await server.member('reviewer')];

const approve = ({ id, version }, by = reviewer) => by.put(`/review/${id}`, { version, status: 'approved' });
const reject = ({ id, version }, rejectReason) =>
  reviewer.put(`/review/${id}`, { version, status: 'rejected', rejectReason });
const edit = async ({ id, version }, changes) =>
  (await owner.patch(`/observations/${id}`, { version, ...changes })).body;
const undo = async ({ id, version }, by = reviewer) =>
  (await by.post('/review/undo', { finds: [{ id, version }] })).body.items[0];
const seenBy = async (viewer, { id }) => (await viewer.get(`/observations/${id}`)).body;
const historyFor = async (viewer, { id }) => (await viewer.get(`/observations/${id}/history`)).body.items;
const queueOf = async (member, query) => (await member.get(`/review?${new URLSearchParams(query)}`)).body;
const idsOf = (finds) => finds.map(({ id }) => id);

describe('a decision', () => {
  test('approves, and sending it again changes nothing', async () => {
    const find = await owner.report();
    const approved = { status: 200, body: { status: 'approved', version: 2, rejectReason: null } };
    expect(await approve(find)).toMatchObject(approved);
    expect(await approve(find)).toMatchObject(approved);
    expect((await approve(find, colleague)).body.code).toBe('stale_version');
  });

  test('rejects only with a reason, which only the owner and reviewers see', async () => {
    const find = await owner.report();
    for (const reason of [undefined, null, ' \n '])
      expect((await reject(find, reason)).body).toMatchObject({ code: 'reason_required', field: 'rejectReason' });
    await reject(find, ' A garden escape ');
    expect(await seenBy(owner, find)).toMatchObject({ status: 'rejected', rejectReason: 'A garden escape' });
    expect((await other.get(`/observations/${find.id}/history`)).status).toBe(404);
  });

  test("is refused on one's own find, and approval without a species", async () => {
    expect((await approve(await reviewer.report())).body.code).toBe('own_find_review');
    const request = await owner.report({
      speciesId: null,
      categoryGroupId: 'plants',
      photoIds: [await owner.photoId()],
    });
    expect((await approve(request)).body.code).toBe('approval_needs_species');
    expect((await undo((await reject(request, 'Not an organism')).body)).version).toBe(3);
    expect(await seenBy(owner, request)).toMatchObject({ status: 'pendingId', rejectReason: null });
  });

  test('is won by one of two reviewers at once', async () => {
    const find = await owner.report();
    const answers = await Promise.all([reject(find, 'No'), approve(find, colleague)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('is undone only by its reviewer, and only while it is the latest change', async () => {
    const approved = (await approve(await owner.report())).body;
    expect((await undo(approved, colleague)).refusal).toBe('nothing_to_undo');
    const rejected = (await reject(approved, 'On second thoughts')).body;
    expect((await undo(approved)).refusal).toBe('stale_version');
    const undone = await undo(rejected);
    expect(await seenBy(owner, approved)).toMatchObject({ status: 'approved', rejectReason: null });
    expect((await undo(rejected)).refusal).toBe('stale_version');
    expect((await undo(await edit(undone, { note: 'Later' }))).refusal).toBe('nothing_to_undo');
  });

  test('in bulk approves what it can, and says why it left the rest', async () => {
    const finds = [await owner.report(), await owner.report(), await reviewer.report(), await owner.report()];
    await edit(finds[1], { count: 3 });
    await owner.delete(`/observations/${finds[3].id}`);
    const { body } = await reviewer.post('/review/approvals', { finds });
    expect(body.items.map(({ version, refusal }) => refusal ?? version)).toEqual([
      2,
      'stale_version',
      'own_find_review',
      'not_found',
    ]);
    const tooMany = Array(201).fill({ id: finds[0].id, version: 1 });
    expect((await reviewer.post('/review/approvals', { finds: tooMany })).body.code).toBe('too_many_finds');
  });
});

describe('the history', () => {
  async function eventfulFind(changes = {}) {
    const reported = await owner.report({ note: 'At my home', ...changes });
    const rejected = (await reject(reported, 'Secret reason')).body;
    const moved = await edit(rejected, { lat: 55.5, lon: 10.4, speciesId: '2', note: null });
    return (await approve(moved)).body;
  }

  test('shows the owner and reviewers each step with its values', async () => {
    const find = await eventfulFind();
    const history = await historyFor(owner, find);
    expect(history).toMatchObject([
      { kind: 'approved', by: { id: reviewer.user.id } },
      {
        kind: 'edited',
        fields: ['species', 'position', 'note'],
        values: { before: { lat: 56.1572, species: { id: '1' } }, after: { lat: 55.5, note: null } },
      },
      { kind: 'rejected', reason: 'Secret reason' },
      { kind: 'reported', at: find.createdAt, by: { id: owner.user.id } },
    ]);
    expect(await historyFor(colleague, find)).toEqual(history);
  });

  test('shows others no rejection and no former value', async () => {
    const find = await eventfulFind();
    for (const viewer of [server.visitor, other, await server.member('manager')]) {
      const history = await historyFor(viewer, find);
      expect(history.map(({ kind }) => kind)).toEqual(['approved', 'edited', 'reported']);
      expect(JSON.stringify(history)).not.toMatch(/Secret|home|56\.1572|Aglais/);
    }
  });

  test('of a hidden find shows others no time, member or edit', async () => {
    const nothing = { at: null, by: null, reason: null, fields: [], values: null };
    expect(await historyFor(other, await eventfulFind({ hidePlace: true }))).toEqual([
      { kind: 'approved', ...nothing },
      { kind: 'reported', ...nothing },
    ]);
  });

  test('gives a card the find as it was at the last decision that was not undone', async () => {
    const photoId = await owner.photoId();
    const approved = (await approve(await owner.report({ photoIds: [photoId] }))).body;
    const changed = await edit(await edit(approved, { count: 4 }), { removePhotoIds: [photoId] });
    await undo((await reject(changed, 'A slip of the finger')).body);
    expect((await reviewer.get(`/review/${approved.id}`)).body).toMatchObject({
      count: 4,
      earlierDecision: { status: 'approved', by: { id: reviewer.user.id }, state: { count: 1, photoIds: [photoId] } },
    });
  });
});

test('the queue is filtered and ordered, and follows edits and imports', async () => {
  const { server, owner, reviewer } = await setUp();
  const plain = await owner.report();
  const vague = await owner.report({ speciesId: '2', accuracyM: 500, photoIds: [await owner.photoId()] });
  const winter = await owner.report({ observedAt: '2026-01-15T11:00:00Z' });
  const bird = await owner.report({ speciesId: await owner.speciesId('Solsort'), hidePlace: true });
  await owner.report({ speciesId: null, categoryGroupId: 'plants', photoIds: [await owner.photoId()] });
  await reviewer.report();
  const expectQueue = async (query, ...finds) => {
    const seen = [];
    for (let cursor = ''; cursor !== null; ) {
      const page = await queueOf(reviewer, { ...query, limit: 1, cursor });
      seen.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(idsOf(seen)).toEqual(idsOf(finds));
    const { order: _, ...filter } = query;
    expect((await reviewer.get(`/review/count?${new URLSearchParams(filter)}`)).body.count).toBe(finds.length);
  };
  await expectQueue({}, vague, plain, winter, bird);

  await storeFinds(server.context, summersNearAarhus());
  await assessQueue(server.context);
  await expectQueue({ order: 'doubt' }, winter, vague, plain, bird);
  await expectQueue({ order: 'age' }, plain, vague, winter, bird);
  await expectQueue({ groupId: bird.categoryGroupId }, bird);
  await expectQueue({ speciesId: '1' }, winter, plain);
  await expectQueue({ speciesId: '1', groupId: bird.categoryGroupId });
  await expectQueue({ photo: 'with' }, vague);
  await expectQueue({ photo: 'without', groupId: plain.categoryGroupId, order: 'age' }, plain, winter);
  expect((await queueOf(reviewer, {})).items[0].doubts).toEqual([{ kind: 'season' }]);

  const changes = { observedAt: '2026-07-01T11:00:00Z', addPhotoIds: [await owner.photoId()] };
  await owner.patch(`/observations/${winter.id}`, { version: 1, ...changes });
  await expectQueue({ photo: 'with' }, vague, winter);
});

test('2,000 finds reviewed page by page, while 50 more arrive, are each seen once', async () => {
  const { server, owner, reviewer } = await setUp();
  const varied = (_, index) => ({
    ownerId: owner.user.id,
    date: new Date(Date.UTC(2020, 0, 1 + index)).toISOString().slice(0, 10),
    accuracyM: index % 3 ? 8 : 500,
    createdAt: 1_750_000_000_000 + Math.floor(index / 70),
  });
  const all = idsOf(await storeFinds(server.context, Array.from({ length: 2000 }, varied)));
  await assessQueue(server.context);

  const seen = [];
  // A doubtful newcomer can sort before the page at hand. The desk then meets it on its next pass.
  for (let pass = 0; pass < 2; pass++) {
    for (let cursor = ''; cursor !== null; ) {
      const { items, nextCursor } = await queueOf(reviewer, { limit: 200, cursor });
      seen.push(...idsOf(items));
      if (items.length > 0)
        await reviewer.post('/review/approvals', { finds: items.map(({ id }) => ({ id, version: 1 })) });
      for (let arrived = 0; arrived < 10 && all.length < 2050; arrived++)
        all.push((await owner.report({ accuracyM: arrived % 2 ? 8 : 500 })).id);
      cursor = nextCursor;
    }
  }
  expect(seen.sort()).toEqual(all.sort());
  expect((await queueOf(reviewer, {})).items).toEqual([]);
}, 120_000);

test('approving a find that its owner has just changed is refused', async () => {
  const find = await owner.report();
  await edit(find, { speciesId: '2' });
  expect(await approve(find)).toMatchObject({ status: 409, body: { code: 'stale_version' } });
  expect((await reviewer.get(`/review/${find.id}`)).body).toMatchObject({ status: 'identified', speciesId: '2' });
});
