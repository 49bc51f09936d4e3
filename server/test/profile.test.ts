import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { expect, test, vi } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { listTables } from '../src/database/dump.ts';
import { fileKey } from '../src/photos/files.ts';
import { deleteAccount } from '../src/profile/deletion.ts';
import { apiClient, PASSWORD, plainPhoto } from './support/client.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const { visitor } = server;
const { db, photoStore } = server.context;
const NEW_PASSWORD = 'otters at the old mill';
const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0';

const signIn = (email, password = PASSWORD, headers = {}) =>
  visitor.send('POST', '/auth/sign-in', { email, password }, headers);
const signInAgain = async ({ email }, headers?) =>
  apiClient(server.address, (await signIn(email, PASSWORD, headers)).body.token);
const isSignedIn = async (client) => (await client.get('/account')).status === 200;

async function suggest(helper, finds, comment = null) {
  const suggestion = { helperId: helper.user.id, speciesId: 1, comment, source: 'member', createdAt: 1 };
  const rows = finds.map(({ id }) => ({ ...suggestion, id: crypto.randomUUID(), observationId: id }));
  await db.insertInto('suggestions').values(rows).execute();
}

const comment = (author, find, text) =>
  db
    .insertInto('comments')
    .values({ id: crypto.randomUUID(), observationId: find.id, authorId: author.user.id, text, createdAt: 1 })
    .execute();

test('a new name shows on old finds, and a new licence holds for later photos only', async () => {
  const member = await server.member();
  const find = await member.report({ photoIds: [await member.photoId()] });
  await member.patch('/account', { displayName: ' Åse ' });
  expect((await member.patch('/account', { photoLicense: 'CC0 1.0' })).body).toMatchObject({ displayName: 'Åse' });
  expect((await visitor.get(`/observations/${find.id}`)).body).toMatchObject({
    observer: { displayName: 'Åse' },
    photos: [{ license: 'CC BY 4.0' }],
  });
  expect((await member.upload()).body.license).toBe('CC0 1.0');
  expect((await member.patch('/account', { roles: ['admin'] })).body).toMatchObject({ roles: [], displayName: 'Åse' });
});

test('changing the address takes the password and a free address', async () => {
  const [member, other] = [await server.member(), await server.member()];
  const change = async (email, password = PASSWORD) => (await member.put('/account/email', { email, password })).body;
  expect(await change('new@example.org', 'a wrong guess')).toMatchObject({ code: 'wrong_password' });
  expect(await change(other.email)).toMatchObject({ code: 'email_taken' });
  expect(await change('New@example.org')).toMatchObject({ email: 'new@example.org' });
  expect([(await signIn(member.email)).status, (await signIn('new@example.org')).status]).toEqual([401, 200]);
});

test('changing the password ends every sign-in and begins a new one', async () => {
  const member = await server.member();
  const elsewhere = await signInAgain(member);
  const change = async (password, newPassword) =>
    (await member.put('/account/password', { password, newPassword })).body;
  expect(await change('a wrong guess', NEW_PASSWORD)).toMatchObject({ code: 'wrong_password', field: 'password' });
  expect(await change(PASSWORD, 'password1234')).toMatchObject({ code: 'password_common', field: 'newPassword' });
  const renewed = apiClient(server.address, (await change(PASSWORD, NEW_PASSWORD)).token);
  expect(await Promise.all([member, elsewhere, renewed].map(isSignedIn))).toEqual([false, false, true]);
  expect([(await signIn(member.email)).status, (await signIn(member.email, NEW_PASSWORD)).status]).toEqual([401, 200]);
});

test("a member sees and ends their own sign-ins, and nobody else's", async () => {
  const [member, stranger] = [await server.member(), await server.member()];
  const laptop = await signInAgain(member, { 'user-agent': FIREFOX });
  const phone = await signInAgain(member, { 'user-agent': 'okhttp/4.12.0' });
  const { items } = (await member.get('/account/sign-ins')).body;
  expect(items).toMatchObject([
    { device: 'Feltbog, Android', current: false },
    { device: 'Firefox, Windows', current: false },
    { current: true },
  ]);
  await stranger.delete(`/account/sign-ins/${items[0].id}`);
  await member.delete(`/account/sign-ins/${items[1].id}`);
  expect(await Promise.all([phone, laptop].map(isSignedIn))).toEqual([true, false]);
  await member.delete('/account/sign-ins');
  expect(await Promise.all([phone, member, stranger].map(isSignedIn))).toEqual([false, true, true]);
});

async function downloadOf(member) {
  const zip = await fromBufferPromise((await member.get('/account/data')).body);
  const files = {};
  for await (const entry of zip.eachEntry())
    files[entry.fileName] = await buffer(await zip.openReadStreamPromise(entry));
  return files;
}

test("the download holds a member's finds, photos, suggestions and comments, and nothing of others'", async () => {
  const [member, other] = [await server.member(), await server.member()];
  const photoId = await member.photoId();
  await member.report({ photoIds: [photoId], hidePlace: true, note: 'Ved åen' });
  const secret = await other.report({ photoIds: [await other.photoId()], hidePlace: true, lat: 55.98765 });
  await suggest(member, [secret], 'See the eye spots');
  await comment(member, secret, 'Well found');
  await comment(other, secret, 'By the old mill');

  const files = await downloadOf(member);
  const read = (name) => JSON.parse(files[`${name}.json`]);
  expect(read('account')).toMatchObject({ email: member.email, signIns: [{ current: true }] });
  expect(read('finds')).toMatchObject([{ lat: 56.1572, note: 'Ved åen', photoIds: [photoId] }]);
  expect(read('suggestions')).toMatchObject([{ scientificName: 'Aglais io', comment: 'See the eye spots' }]);
  expect(read('comments')).toMatchObject([{ text: 'Well found' }]);
  expect(read('photos')).toHaveLength(1);
  expect(files[read('photos')[0].file]).toEqual((await member.get(`/photos/${photoId}`)).body);
  expect(Object.values(files).join()).not.toMatch(new RegExp(`55\\.98765|old mill|argon2|${other.user.id}`));
});

test('the download names a photo whose file the server has lost', async () => {
  const member = await server.member();
  const { id, storageHandle } = (await member.upload()).body;
  await photoStore.remove(fileKey(storageHandle, 'full'));
  expect(JSON.parse((await downloadOf(member))['missing-photos.json'])).toEqual([`photos/${id}.jpg`]);
});

test('leaving with erase removes every find and photo file', async () => {
  const member = await server.member();
  const [attached, loose] = [(await member.upload()).body, (await member.upload()).body];
  const finds = [await member.report({ photoIds: [attached.id] })];
  for (let more = 0; more < 55; more++) finds.push(await member.report());

  expect((await member.delete('/account', { finds: 'erase', password: 'a wrong guess' })).status).toBe(403);
  expect((await member.delete('/account', { password: PASSWORD })).body).toMatchObject({ field: 'finds' });
  expect((await member.delete('/account', { finds: 'erase', password: PASSWORD })).status).toBe(204);

  for (const { id } of finds) expect((await visitor.get(`/observations/${id}`)).status).toBe(404);
  const keys = (await Array.fromAsync(photoStore.keys())).join();
  for (const { storageHandle } of [attached, loose]) expect(keys).not.toContain(storageHandle);
});

test('a find that arrives while its owner is being deleted is erased too', async () => {
  const member = await server.member();
  const transaction = db.transaction.bind(db);
  let late = {};
  const lastStep = vi.spyOn(db, 'transaction').mockImplementationOnce(() => ({
    async execute(work) {
      late = await member.report();
      return transaction().execute(work);
    },
  }));
  await deleteAccount(server.context, member.user.id, 'erase');
  lastStep.mockRestore();
  expect(late.ownerId).toBe(member.user.id);
  expect((await visitor.get(`/observations/${late.id}`)).status).toBe(404);
});

test('finds that are left without a name keep their photos, and a hidden one looks just as before', async () => {
  const member = await server.member();
  const open = await member.report({ photoIds: [await member.photoId()] });
  const hidden = await member.report({ hidePlace: true });
  const before = (await visitor.get(`/observations/${hidden.id}`)).body;
  await member.delete('/account', { finds: 'keep', password: PASSWORD });

  expect((await visitor.get(`/observations/${open.id}`)).body).toMatchObject({
    ownerId: null,
    observer: null,
    source: null,
    lat: open.lat,
  });
  expect((await visitor.get(`/photos/${open.photoIds[0]}`)).status).toBe(200);
  expect((await visitor.get(`/observations/${hidden.id}`)).body).toEqual(before);
});

test('the operator can delete an account, and must say what becomes of its finds', async () => {
  const member = await server.member();
  expect((await server.cli('user', 'delete', member.email)).code).toBe(1);
  expect((await server.cli('user', 'delete', member.email, '--finds', 'keep')).stdout).toContain('is deleted');
  expect(await isSignedIn(member)).toBe(false);
});

test('the terms are built in until the operator replaces them', async () => {
  const terms = async (language) => (await visitor.get(`/pages/terms?language=${language}`)).body.text;
  expect(await terms('en')).toContain('CC BY 4.0');
  const latin1 = await server.file('latin1.txt', Buffer.from('Vilkår', 'latin1'));
  expect((await server.cli('page', 'terms', 'da', latin1)).stderr).toContain('UTF-8');
  await server.cli('page', 'terms', 'da', await server.file('terms.txt', '\uFEFF# Vilkår\r\n\r\nVores egne.\r\n'));
  expect([await terms('da'), await terms('en')]).toEqual(Array(2).fill('# Vilkår\n\nVores egne.'));
  expect((await visitor.get('/pages/privacy')).body.text).toContain('Datatilsynet');
});

test("when a helper and reviewer leaves, other people's species and statuses stand", async () => {
  const [owner, leaver] = [await server.member(), await server.member('reviewer')];
  await leaver.patch('/account', { displayName: 'Leaving Larsen' });
  const photo = await plainPhoto(8, 8);
  async function helpWithOne(approve: boolean) {
    const photoIds = [(await owner.upload(photo)).body.id];
    const { id } = await owner.report({ speciesId: undefined, categoryGroupId: 'butterflies', photoIds });
    await leaver.post(`/observations/${id}/suggestions`, { speciesId: '1' });
    const { version } = (await owner.patch(`/observations/${id}`, { version: 1, speciesId: '1' })).body;
    if (approve) await leaver.put(`/review/${id}`, { version, status: 'approved' });
  }
  const approvals = Array.from({ length: 200 }, (_, index) => index < 100);
  await Readable.from(approvals).forEach(helpWithOne, { concurrency: 8 });
  const ownersFinds = async () => (await owner.get('/observations/mine?limit=200')).body.items;
  const before = await ownersFinds();
  expect(before.filter(({ speciesId }) => speciesId === '1')).toHaveLength(200);
  expect(before.filter(({ status }) => status === 'approved')).toHaveLength(100);

  expect((await leaver.delete('/account', { finds: 'erase', password: PASSWORD })).status).toBe(204);
  expect(await ownersFinds()).toEqual(before);
  expect(await isSignedIn(leaver)).toBe(false);
  for (const table of await listTables(db, server.context.engine)) {
    const rows = JSON.stringify(await db.selectFrom(table).selectAll().execute());
    for (const trace of ['Leaving Larsen', leaver.email, leaver.user.id])
      expect(rows.includes(trace), table).toBe(false);
  }
});
