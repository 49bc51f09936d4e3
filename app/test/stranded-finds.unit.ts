// The phone's own storage code, with one server that the finds were made for and one that has been set up in its place.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, expect, test, vi } from 'vitest';
import { deleteAccount } from '../../server/src/profile/deletion.ts';
import { plainPhoto } from '../../server/test/support/client.ts';
import { startServer } from '../../server/test/support/server.ts';
import {
  adoptStranded,
  discardStranded,
  forgetIdleHolder,
  listStranded,
  noteHolder,
} from '../src/outbox/stranded-finds.ts';
import { device } from './fakes/device.ts';
import { newFields, startOutbox } from './support/outbox.ts';

const root = device.folder;
const [former, reinstalled] = [await startServer(), await startServer()];
const jpeg = await plainPhoto(600, 400);
afterAll(() => rmSync(root, { recursive: true }));

async function signIn(server, storage, holding = {}) {
  const member = await server.member();
  const app = startOutbox({ address: server.address, member, storage });
  const holder = { scope: app.scope, email: 'anna@example.org', serverAddress: 'https://fund.example.org', ...holding };
  await noteHolder(storage, holder);
  return {
    app,
    holder,
    member,
    offered: () => listStranded(storage, app.api, holder),
    stored: async () => (await member.get('/observations/mine')).body.items,
  };
}

/** A phone with a sent find, a hidden one that is unsent, a deleted one and a draft, each with a photo. */
async function strandedPhone() {
  device.folder = mkdtempSync(join(root, 'documents-'));
  vi.resetModules();
  vi.doMock('./fakes/device.ts', () => ({ device }));
  vi.doMock('expo-sqlite', () => import('./fakes/expo-sqlite.ts'));
  vi.doMock('expo-file-system', () => import('./fakes/expo-file-system.ts'));
  const { storage } = await import('../src/device/storage.ts');
  const { app, holder, member } = await signIn(former, storage);
  async function photoIds() {
    const id = randomUUID();
    await app.addPhoto(id, jpeg);
    return [id];
  }
  const [sent, unsent, deleted] = [randomUUID(), randomUUID(), randomUUID()];
  for (const id of [sent, deleted]) await app.create(id, newFields({ note: 'sent', photoIds: await photoIds() }));
  await app.send();
  await app.remove(await app.shown(deleted));
  await app.create(unsent, newFields({ note: 'unsent', hidePlace: true, photoIds: await photoIds() }));
  await app.drafts.keep({ findId: randomUUID(), asksForHelp: false, draft: { photoIds: await photoIds() } });
  return { storage, sent, unsent, formerScope: holder.scope, formerId: member.user.id };
}

async function expectAllArrived({ storage, sent, unsent }, { app, stored, offered }) {
  await app.send();
  expect((await stored()).sort((a, b) => a.note.localeCompare(b.note))).toMatchObject([
    { id: sent, hidden: false, photos: [{ width: 600 }] },
    { id: unsent, hidden: true, photos: [{ width: 600 }] },
  ]);
  const [{ draft }] = await app.read.drafts();
  expect(await storage.readPhoto(draft.photoIds[0])).toBeDefined();
  expect(await offered()).toEqual([]);
}

test('the finds of a lost account are sent to its successor, once the member chooses so', async () => {
  const phone = await strandedPhone();
  const anna = await signIn(reinstalled, phone.storage);
  const [stranded] = await anna.offered();
  await anna.app.send();
  expect(await anna.stored()).toEqual([]);

  await adoptStranded(phone.storage, stranded, anna.app, anna.holder.scope);
  await expectAllArrived(phone, anna);
  expect((await phone.storage.list(phone.formerScope)).flat()).toEqual([]);
});

test('a hand-over that dies at any write loses and doubles nothing', async () => {
  for (let writes = 0, isDone = false; !isDone; writes++) {
    const phone = await strandedPhone();
    const anna = await signIn(reinstalled, phone.storage);
    const [stranded] = await anna.offered();
    const { update } = phone.storage;
    let left = writes;
    phone.storage.update = async (...input) => (left-- > 0 ? update(...input) : Promise.reject(new Error('Killed')));
    isDone = await adoptStranded(phone.storage, stranded, anna.app, anna.holder.scope).then(
      () => true,
      () => false,
    );
    phone.storage.update = update;

    await anna.app.send();
    for (const rest of await anna.offered()) await adoptStranded(phone.storage, rest, anna.app, anna.holder.scope);
    await expectAllArrived(phone, anna);
  }
}, 120_000);

test('finds that a deleted account has left on the server are not offered again', async () => {
  const { storage, unsent, formerId } = await strandedPhone();
  await deleteAccount(former.context, formerId, 'keep');
  const [{ finds }] = await (await signIn(former, storage)).offered();
  expect(finds.map(({ id }) => id)).toEqual([unsent]);
});

test.each([
  ['another e-mail address', { email: 'bo@example.org' }],
  ['the same e-mail address on another server', { serverAddress: 'https://bo.example.org' }],
])('an account with %s is offered nothing', async (_name, holding) => {
  const { storage } = await strandedPhone();
  expect(await (await signIn(reinstalled, storage, holding)).offered()).toEqual([]);
});

test('discarding them leaves no photo or address behind, and an address stays only with finds', async () => {
  const { storage, formerScope } = await strandedPhone();
  const anna = await signIn(reinstalled, storage);
  for (const scope of [formerScope, anna.holder.scope]) await forgetIdleHolder(storage, scope);
  expect(await storage.list('holders/')).toMatchObject([{ scope: formerScope }]);

  await discardStranded(storage, (await anna.offered())[0], anna.holder.scope);
  expect(await storage.list('holders/')).toEqual([]);
  expect(readdirSync(join(device.folder, 'photos'))).toEqual([]);
});
