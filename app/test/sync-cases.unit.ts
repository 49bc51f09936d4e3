// The real outbox and the phone's own storage code, on a real SQLite file and real folders, against the real server.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { newFind, PASSWORD, plainPhoto } from '../../server/test/support/client.ts';
import { startServer } from '../../server/test/support/server.ts';
import { syncStateOf } from '../src/outbox/queued-find.ts';
import { device } from './fakes/device.ts';
import { identityOf, newFields, startOutbox } from './support/outbox.ts';

const root = device.folder;
const server = await startServer();
const jpeg = await plainPhoto();
const species = async (name) => (await server.visitor.get(`/species/search?q=${name}`)).body.items[0];
const [cuckoo, blackbird] = [await species('Gøg'), await species('Solsort')];

afterEach(() => {
  device.isFull = () => false;
  vi.useRealTimers();
});
afterAll(() => rmSync(root, { recursive: true }));

/** Starts the app anew on what is in the device's folder. */
async function start(member, options = {}) {
  vi.resetModules();
  vi.doMock('./fakes/device.ts', () => ({ device }));
  vi.doMock('expo-sqlite', () => import('./fakes/expo-sqlite.ts'));
  vi.doMock('expo-file-system', () => import('./fakes/expo-file-system.ts'));
  const { storage } = await import('../src/device/storage.ts');
  return startOutbox({ address: server.address, member, storage, ...options });
}

async function newPhone(options?) {
  device.folder = mkdtempSync(join(root, 'documents-'));
  const member = await server.member();
  return { member, app: await start(member, options) };
}

async function report(app, photoCount = 0, changes = {}) {
  const photoIds = Array.from({ length: photoCount }, () => randomUUID());
  for (const id of photoIds) await app.addPhoto(id, jpeg);
  const id = randomUUID();
  await app.create(id, newFields({ photoIds, ...changes }));
  return { id, photoIds };
}

const stored = async (member) => (await member.get('/observations/mine?limit=200')).body.items;
const states = async (app) => (await app.read.queued()).map(syncStateOf);
const photoFiles = () => readdirSync(join(device.folder, 'photos'));
const working = (_request, deliver) => deliver();
const down = () => Promise.reject(new Error('No signal'));
const isReport = ({ method, url }) => method === 'POST' && url.endsWith('/observations');

/** The server carries out the first such request, but its reply is lost. */
function losingReplyOnce(matches) {
  let lost = false;
  return async (request, deliver) => {
    const answer = await deliver();
    if (lost || !matches(request)) return answer;
    lost = true;
    return down();
  };
}

test('lost replies and retries at once give one find with one photo', async () => {
  const { member, app } = await newPhone();
  const { id, photoIds } = await report(app, 1);
  for (const matches of [({ upload }) => upload, isReport]) {
    app.link = losingReplyOnce(matches);
    await app.send();
    expect(await states(app)).toEqual(['local']);
  }
  await Promise.all([app.send(), (await start(member)).send()]);
  expect(await states(app)).toEqual([]);
  expect(await stored(member)).toMatchObject([{ id, photoIds, version: 1 }]);
  expect((await (await server.member()).post('/observations', newFind({ id }))).body.code).toBe('id_taken');
});

test('photos survive a move of the app’s folder', async () => {
  const { member, app } = await newPhone();
  const finds = [await report(app, 2), await report(app, 1), await report(app, 1)];
  renameSync(device.folder, `${device.folder}-updated`);
  device.folder += '-updated';
  await (await start(member)).send();
  for (const { id, photoIds } of finds)
    expect((await member.get(`/observations/${id}`)).body.photoIds).toEqual(photoIds);
});

test('a link that drops at the third of five photos goes on from there', async () => {
  const { member, app } = await newPhone();
  const { photoIds } = await report(app, 5);
  const uploads = [];
  let limit = 2;
  app.link = (request, deliver) => {
    if (uploads.length >= limit) return down();
    if (request.upload) uploads.push(request.upload.fields.id);
    return deliver();
  };
  await app.send();
  expect([await states(app), await stored(member)]).toEqual([['local'], []]);
  limit = 99;
  await app.send();
  expect(uploads).toEqual(photoIds);
  expect(await stored(member)).toMatchObject([{ photoIds }]);
});

test('an ended sign-in pauses the queue, and another account never sees it', async () => {
  const { member, app } = await newPhone();
  for (let count = 0; count < 60; count++) await report(app);
  let reports = 0;
  app.link = async (request, deliver) => {
    if (isReport(request) && ++reports === 21) await member.post('/auth/sign-out');
    return deliver();
  };
  for (let round = 0; round < 6; round++) await app.send();
  expect(await app.read.queued()).toMatchObject(Array(40).fill({ failures: 0, refusal: null }));

  const other = await server.member();
  expect(await (await start(other)).read.queued()).toEqual([]);
  app.token = other.token;
  await app.send();
  expect(await stored(other)).toEqual([]);

  app.token = (await server.visitor.post('/auth/sign-in', { email: member.email, password: PASSWORD })).body.token;
  await app.send();
  const { body } = await server.visitor.send('GET', '/observations/mine?limit=200', undefined, {
    authorization: `Bearer ${app.token}`,
  });
  expect(body.items).toHaveLength(60);
});

test('an invalid find and an edit of a deleted one hold up no other, and both can be mended', async () => {
  const { member, app } = await newPhone();
  const gone = await member.report();
  await app.edit(gone, { note: 'Still wanted' });
  await member.delete(`/observations/${gone.id}`);
  const invalid = await report(app, 0, { count: 0 });
  for (let count = 0; count < 58; count++) await report(app);
  await app.send();
  expect(await stored(member)).toHaveLength(58);
  expect((await app.read.queued()).map(({ refusal }) => refusal).sort()).toEqual([
    'count_out_of_range',
    'observation_deleted',
  ]);

  await app.edit(await app.shown(invalid.id), { count: 2 });
  const successorId = await app.saveAsNew(gone.id);
  await app.send();
  expect(await stored(member)).toHaveLength(60);
  expect((await member.get(`/observations/${successorId}`)).body.note).toBe('Still wanted');
});

test('a deleted find stays deleted when its old report is replayed', async () => {
  const { member, app } = await newPhone();
  const { id } = await report(app);
  let replay = null;
  app.link = (request, deliver) => {
    if (isReport(request)) replay = deliver;
    return down();
  };
  await app.send();
  await app.remove(await app.shown(id));
  app.link = working;
  await app.send();
  expect((await replay()).status).toBe(410);
  expect([await stored(member), await states(app)]).toEqual([[], []]);
});

test('changes to different fields merge, and the owner is asked only about the same one', async () => {
  const { member, app } = await newPhone();
  const find = await member.report();
  await app.edit(find, { note: 'From the phone' });
  await member.patch(`/observations/${find.id}`, { version: 1, speciesId: cuckoo.id });
  await app.send();
  const [merged] = await stored(member);
  expect(merged).toMatchObject({ speciesId: cuckoo.id, note: 'From the phone' });

  await app.edit(merged, { identity: identityOf(blackbird), count: 4, note: 'Mine' });
  await member.patch(`/observations/${find.id}`, { version: merged.version, speciesId: '1', count: 4, note: 'Theirs' });
  await app.send();
  await app.retryAll();
  await app.send();
  expect(await app.read.queued()).toMatchObject([{ clashes: ['identity', 'note'] }]);
  await app.settle(find.id, 'identity', 'mine');
  await app.settle(find.id, 'note', 'theirs');
  await app.send();
  expect(await stored(member)).toMatchObject([{ speciesId: blackbird.id, count: 4, note: 'Theirs' }]);
});

test('a review in between asks nothing', async () => {
  const { member, app } = await newPhone();
  const find = await member.report();
  await app.edit(find, { count: 3 });
  await (await server.member('reviewer')).put(`/review/${find.id}`, { version: 1, status: 'approved' });
  await app.send();
  expect(await stored(member)).toMatchObject([{ count: 3, status: 'approved' }]);
});

test('an edit arrives that is saved during the first upload, or from a form opened before it', async () => {
  const { member, app } = await newPhone();
  const { id } = await report(app, 1);
  const shown = await app.shown(id);
  app.link = async (request, deliver) => {
    if (isReport(request)) await app.edit(shown, { count: 7 });
    return deliver();
  };
  await app.send();
  await app.edit(shown, { note: 'Later' });
  await app.send();
  expect(await stored(member)).toMatchObject([{ count: 7, note: 'Later' }]);
});

test('a full device clears only the photos of acknowledged finds, and refuses a save that it cannot keep', async () => {
  const { app } = await newPhone();
  await report(app, 1);
  await app.send();
  const unsent = await report(app, 1);
  device.isFull = () => photoFiles().length > 1;
  await report(app);
  expect(photoFiles()).toEqual([`${unsent.photoIds[0]}.jpg`]);

  device.isFull = () => true;
  await expect(report(app)).rejects.toThrow('No space');
  expect([photoFiles().length, await states(app)]).toEqual([1, ['local', 'local']]);
});

test('a full device keeps the photo of an open form whose draft was never stored', async () => {
  const { member, app } = await newPhone();
  await report(app, 1);
  await app.send();
  const photoIds = [randomUUID()];
  await app.addPhoto(photoIds[0], jpeg);
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 3_600_000 });
  device.isFull = () => photoFiles().length > 1;
  await report(app, 0, { photoIds });
  await app.send();
  expect((await stored(member))[0].photoIds).toEqual(photoIds);
});

test.each([
  ['send', (app) => app.send(), { queued: [] }],
  ['keep a draft', (app) => app.drafts.keep({ findId: 'a', draft: { photoIds: [] } }), { drafts: [{ findId: 'a' }] }],
])('a full device makes room to %s', async (_, act, held) => {
  const { app } = await newPhone();
  await report(app, 1);
  await app.send();
  await report(app, 1);
  device.isFull = () => photoFiles().length > 1;
  await act(app);
  expect({ queued: await app.read.queued(), drafts: await app.read.drafts() }).toMatchObject(held);
});

test('a draft that is saved from two tabs gives one find, with what both added', async () => {
  const { member, app } = await newPhone();
  const { id, photoIds } = await report(app, 1, { note: 'In the hedge', hidePlace: true });
  await app.send();
  const second = randomUUID();
  await app.addPhoto(second, jpeg);
  await app.create(id, newFields({ photoIds: [second], count: 2 }));
  await app.send();
  expect(await stored(member)).toMatchObject([
    { photoIds: [...photoIds, second], note: 'In the hedge', hidden: true, count: 2 },
  ]);
});

test('no link, 429 and 503 cost no tries; other failures wait longer each time, and stop at five', async () => {
  const { member, app } = await newPhone();
  await report(app);
  for (const link of [down, ...[429, 503].map((status) => async () => ({ status, text: '' }))]) {
    app.link = link;
    for (let round = 0; round < 6; round++) await app.send();
  }
  expect(await app.read.queued()).toMatchObject([{ failures: 0 }]);
  expect(Math.max(...app.wakes)).toBeLessThanOrEqual(15_000);

  vi.useFakeTimers({ toFake: ['Date'] });
  app.link = async () => ({ status: 500, text: '' });
  const waits = [];
  for (let failures = 1; failures <= 5; failures++) {
    await app.sendDue();
    await app.sendDue();
    expect(await app.read.queued()).toMatchObject([{ failures }]);
    waits.push(app.wakes.at(-1));
    vi.setSystemTime(Date.now() + waits.at(-1) + 1);
  }
  vi.useRealTimers();
  expect(waits[3]).toBeGreaterThan(4 * waits[0]);
  app.link = working;
  await app.send();
  expect(await states(app)).toEqual(['failed']);
  await app.retryAll();
  await app.send();
  expect(await stored(member)).toHaveLength(1);
});

test('a photo that never gets through holds up no other find', async () => {
  const { member, app } = await newPhone();
  await report(app, 1);
  const { id } = await report(app);
  app.link = (request, deliver) => (request.upload ? down() : deliver());
  await app.send();
  expect([await stored(member), await states(app)]).toMatchObject([[{ id }], ['local']]);
});

test('a deletion that keeps failing is shown, and can be taken back', async () => {
  const { member, app } = await newPhone({ link: async () => ({ status: 500, text: '' }) });
  const find = await member.report();
  await app.remove(find);
  for (let round = 0; round < 5; round++) await app.send();
  expect(await states(app)).toEqual(['failed']);
  await app.cancelDeletion(find.id);
  app.link = working;
  await app.send();
  expect([await stored(member), await states(app)]).toMatchObject([[{ id: find.id }], []]);
});

test('a photo that the server has dropped is uploaded again', async () => {
  const { member, app } = await newPhone();
  const { photoIds } = await report(app, 1);
  app.link = (request, deliver) => (isReport(request) ? down() : deliver());
  await app.send();
  await server.context.db.deleteFrom('photos').where('id', '=', photoIds[0]).execute();
  app.link = working;
  await app.send();
  expect(await stored(member)).toMatchObject([{ photoIds }]);
});

test('an unknown species id is resolved by name, or else the owner is asked', async () => {
  const { member, app } = await newPhone();
  await report(app, 0, { identity: identityOf({ ...cuckoo, id: '999999' }) });
  const { id } = await report(app, 1, {
    identity: identityOf({ ...cuckoo, id: '999998', scientificName: 'Nemo ignotus' }),
  });
  await app.send();
  expect(await stored(member)).toMatchObject([{ speciesId: cuckoo.id }]);
  expect(await app.read.queued()).toMatchObject([{ id, refusal: 'species_unknown' }]);
  await app.edit(await app.shown(id), { identity: identityOf(blackbird) });
  await app.send();
  expect((await member.get(`/observations/${id}`)).body).toMatchObject({ speciesId: blackbird.id, photos: [{}] });
});

test('after a restore, what the server never heard of can be sent again, and what was deleted cannot', async () => {
  const { member, app } = await newPhone();
  const [lost, deleted] = [await report(app, 2), await report(app)];
  await app.send();
  await member.delete(`/observations/${deleted.id}`);
  await server.context.db.deleteFrom('photos').where('observationId', '=', lost.id).execute();
  await server.context.db.deleteFrom('observations').where('id', '=', lost.id).execute();
  await app.refreshCopies();
  expect(await app.read.sent()).toMatchObject([{ find: { id: lost.id }, lost: true }]);
  await app.resend(lost.id);
  await app.send();
  expect(await stored(member)).toMatchObject([lost]);
});

test('in time the device keeps only thumbnails and what is unsent, and signing out leaves only the unsent', async () => {
  const { app } = await newPhone();
  const sent = await report(app, 1);
  await app.send();
  const unsent = await report(app, 1);
  const [inDraft, abandoned] = [randomUUID(), randomUUID()];
  for (const id of [inDraft, abandoned]) await app.addPhoto(id, jpeg);
  await app.drafts.keep({ findId: randomUUID(), draft: { photoIds: [inDraft] } });
  const files = (...ids) => ids.map((id) => `${id}.jpg`).sort();

  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 8 * 86_400_000 });
  await app.refreshCopies();
  expect(photoFiles().sort()).toEqual(files(`${sent.photoIds[0]}-thumb`, unsent.photoIds[0], inDraft));
  await app.clearCopies();
  expect([photoFiles().sort(), await app.read.sent()]).toEqual([files(unsent.photoIds[0], inDraft), []]);
  await app.clearAll();
  expect([photoFiles(), await app.read.queued(), await app.read.drafts()]).toEqual([[], [], []]);
});
