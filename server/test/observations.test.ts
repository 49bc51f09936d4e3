import { expect, test } from 'vitest';
import { newFind } from './support/client.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other] = [await server.member(), await server.member()];
const inMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

async function reviewed(status, changes = {}) {
  const find = await owner.report(changes);
  await server.context.db
    .updateTable('observations')
    .set({ status, rejectReason: status === 'rejected' ? 'Unclear' : null })
    .where('id', '=', find.id)
    .execute();
  return find;
}

test('the server sets owner, status and square, whatever is sent', async () => {
  const find = await owner.report({
    ownerId: other.user.id,
    status: 'approved',
    atlasSquare: 'x',
    lifeStage: 'adult',
    note: '<b>æøå</b>',
  });
  expect(find).toMatchObject({
    ownerId: owner.user.id,
    status: 'identified',
    atlasSquare: '32U57622',
    version: 1,
    categoryGroupId: 'butterflies',
    lifeStage: 'adult',
    note: '<b>æøå</b>',
  });
  expect((await owner.get('/observations/mine')).body.items[0]).toEqual(find);
});

test('a category gives pendingId, and a species then identified', async () => {
  const find = await owner.report({
    speciesId: undefined,
    categoryGroupId: 'plants',
    photoIds: [await owner.photoId()],
  });
  expect(find).toMatchObject({ status: 'pendingId', speciesId: null });
  const { body } = await owner.patch(`/observations/${find.id}`, { version: 1, speciesId: '1' });
  expect(body).toMatchObject({ status: 'identified', categoryGroupId: 'butterflies', version: 2 });
});

test.each([
  [{ lat: 54.39 }, 'outside_denmark', 'lat'],
  [{ lon: 15.31 }, 'outside_denmark', 'lon'],
  [{ lat: '56' }, 'position_required', 'lat'],
  [{ observedAt: inMinutes(60) }, 'date_in_future', 'observedAt'],
  [{ observedAt: '2026-02-30T10:00:00Z' }, 'date_invalid', 'observedAt'],
  [{ observedAt: '2026-02-03T25:00:00Z' }, 'date_invalid', 'observedAt'],
  [{ observedAt: '2026-02-03T10:00:00' }, 'date_invalid', 'observedAt'],
  [{ count: 0 }, 'count_out_of_range', 'count'],
  [{ count: 10_000 }, 'count_out_of_range', 'count'],
  [{ count: 1.5 }, 'count_out_of_range', 'count'],
  [{ note: 'x'.repeat(1001) }, 'note_too_long', 'note'],
  [{ wildConfirmed: false }, 'wild_required', 'wildConfirmed'],
  [{ accuracyM: -1 }, 'accuracy_invalid', 'accuracyM'],
  [{ speciesId: undefined }, 'species_required', 'speciesId'],
  [{ speciesId: '99999999999' }, 'species_unknown', 'speciesId'],
  [{ speciesId: undefined, categoryGroupId: 'plants' }, 'photo_required', 'photoIds'],
  [{ photoIds: [crypto.randomUUID()] }, 'photo_missing', 'photoIds'],
  [{ photoIds: Array.from({ length: 6 }, () => crypto.randomUUID()) }, 'too_many_photos', 'photoIds'],
])('refusal %#: %j', async (changes, code, field) => {
  const report = newFind(changes);
  expect((await owner.post('/observations', report)).body).toMatchObject({ status: 400, code, field });
  expect((await owner.get(`/observations/${report.id}`)).status).toBe(404);
});

test('poor accuracy and a clock two minutes fast are accepted', async () => {
  expect((await owner.report({ accuracyM: 900, observedAt: inMinutes(2) })).accuracyM).toBe(900);
});

test('a species is found by its name when its id is unknown, or names another', async () => {
  expect((await owner.report({ speciesId: '2', scientificName: 'Aglais io' })).speciesId).toBe('1');
  expect((await owner.report({ speciesId: '987654', scientificName: 'Inachis io' })).speciesId).toBe('1');
});

test('a report sent three times at once is stored once, and nobody else can take its id', async () => {
  const report = newFind({ photoIds: [await owner.photoId()] });
  const answers = await Promise.all([1, 2, 3].map(() => owner.post('/observations', report)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 201]);
  expect((await other.post('/observations', report)).body.code).toBe('id_taken');
});

test('of two edits of one version, one is stale', async () => {
  const { id } = await owner.report();
  const answers = await Promise.all([2, 3].map((count) => owner.patch(`/observations/${id}`, { version: 1, count })));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('an edit with an id is applied once', async () => {
  const { id } = await owner.report();
  const edit = { version: 1, editId: crypto.randomUUID(), count: 5 };
  await owner.patch(`/observations/${id}`, edit);
  await owner.patch(`/observations/${id}`, { version: 2, count: 1 });
  expect((await owner.patch(`/observations/${id}`, edit)).body).toMatchObject({ version: 3, count: 1 });
});

test('a position changes as a whole, and takes the square along', async () => {
  const { id } = await owner.report();
  expect((await owner.patch(`/observations/${id}`, { version: 1, lat: 55.6761 })).body.code).toBe(
    'position_incomplete',
  );
  const { body } = await owner.patch(`/observations/${id}`, { version: 1, lat: 55.6761, lon: 12.5683 });
  expect(body).toMatchObject({ atlasSquare: '32U72617', positionSource: 'hand' });
});

test.each(['approved', 'rejected'])(
  'a decision (%s) falls with its evidence, and survives other edits',
  async (status) => {
    const statusAfter = async (edit) => {
      const find = await reviewed(status, { photoIds: [await owner.photoId()] });
      return (await owner.patch(`/observations/${find.id}`, { version: 1, ...edit })).body.status;
    };
    for (const edit of [
      { speciesId: '2' },
      { lat: 56, lon: 10 },
      { observedAt: '2026-07-01T10:00:00Z' },
      { photoIds: [] },
    ]) {
      expect(await statusAfter(edit)).toBe('identified');
    }
    for (const edit of [
      { note: 'Sunny' },
      { count: 3 },
      { addPhotoIds: [await owner.photoId()] },
      { speciesId: '1', lat: 56.1572, lon: 10.2107 },
    ]) {
      expect(await statusAfter(edit)).toBe(status);
    }
  },
);

test('a rejected find is seen only by its owner and reviewers', async () => {
  const { id, photoIds } = await reviewed('rejected', { photoIds: [await owner.photoId()] });
  const viewers = [owner, await server.member('reviewer'), await server.member('manager'), other, server.visitor];
  for (const path of [`/observations/${id}`, `/photos/${photoIds[0]}`]) {
    expect(await Promise.all(viewers.map(async (viewer) => (await viewer.get(path)).status))).toEqual([
      200, 200, 404, 404, 404,
    ]);
  }
});

test('only the owner edits and deletes', async () => {
  const { id } = await owner.report();
  for (const [viewer, status] of [
    [other, 403],
    [await server.member('reviewer', 'admin'), 403],
    [server.visitor, 401],
  ]) {
    expect((await viewer.patch(`/observations/${id}`, { version: 1, count: 2 })).status).toBe(status);
    expect((await viewer.delete(`/observations/${id}`)).status).toBe(status);
  }
});

test('a deleted find stays deleted', async () => {
  const report = newFind();
  await owner.post('/observations', report);
  expect((await owner.delete(`/observations/${report.id}`)).status).toBe(204);
  expect((await owner.delete(`/observations/${report.id}`)).status).toBe(204);
  expect((await owner.post('/observations', report)).body.code).toBe('observation_deleted');
  expect((await owner.patch(`/observations/${report.id}`, { version: 1, count: 2 })).body.code).toBe(
    'observation_deleted',
  );
  expect((await owner.get(`/observations/${report.id}`)).status).toBe(404);
});

test('own finds come 50 at a time, with none skipped or repeated', async () => {
  const member = await server.member();
  const stored = await Promise.all(Array.from({ length: 60 }, () => member.report()));
  const first = (await member.get('/observations/mine')).body;
  await member.report();
  const second = (await member.get(`/observations/mine?cursor=${first.nextCursor}`)).body;
  expect([first.items.length, second.nextCursor]).toEqual([50, null]);
  expect([...first.items, ...second.items].map(({ id }) => id).sort()).toEqual(stored.map(({ id }) => id).sort());
  expect((await member.get('/observations/mine?cursor=nonsense')).body).toMatchObject({ status: 400, field: 'cursor' });
});
