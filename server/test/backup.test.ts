import { existsSync } from 'node:fs';
import { readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { connectDatabase } from '../src/database/database.ts';
import { listTables } from '../src/database/dump.ts';
import { applyMigrations } from '../src/database/migrate.ts';
import { noProgress } from '../src/importing/progress.ts';
import { writeArchive } from '../src/operations/backup/archive.ts';
import { backUp } from '../src/operations/backup/backup.ts';
import { decodePiece, encodePiece } from '../src/operations/backup/format.ts';
import { restore } from '../src/operations/backup/restore.ts';
import { fileKey } from '../src/photos/files.ts';
import { openPhotoStore } from '../src/photos/store.ts';
import { readSettings } from '../src/settings.ts';
import { apiClient, PASSWORD } from './support/client.ts';
import { feltbog } from './support/command-line.ts';
import { newInstallation, startServer } from './support/server.ts';

// The source is always SQLite, so the run on PostgreSQL moves a server from the one to the other.
const source = await startServer({ DATABASE_URL: '' });
const owner = await source.member('reviewer');
const find = await owner.report({
  photoIds: [await owner.photoId()],
  note: 'Rødhals "🐦"\n\\',
  lat: 56 + 1 / 7,
});
await owner.patch(`/observations/${find.id}`, { version: 1, count: 2 });
await source.context.db.deleteFrom('sensitiveSpecies').execute();

const scratch = (name) => join(source.env.FELTBOG_DATA, name);
const backup = scratch('first.tar');
const made = await source.cli('backup', backup);

function storageAt(env) {
  const settings = readSettings({}, env);
  const storage = { ...connectDatabase(settings), photoStore: openPhotoStore(settings) };
  onTestFinished(() => storage.close());
  return storage;
}

async function contentsOf({ db, engine }) {
  const tables = {};
  for (const table of await listTables(db, engine)) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(db);
    tables[table] = rows
      .filter(({ name }) => name !== 'lastBackupAt')
      .map((row) => JSON.stringify(row))
      .sort();
  }
  return tables;
}

async function restored(file) {
  const env = await newInstallation();
  await restore(storageAt(env), file, noProgress);
  return startServer(env);
}

test('a backup of a running server is restored whole, with the same id and no sign-ins', async () => {
  expect(made).toMatchObject({ code: 0, stdout: expect.stringContaining('finds 1, photos 1, photo files 3') });
  expect((await stat(backup)).mode & 0o077).toBe(0);
  const env = await newInstallation();
  expect(await feltbog(env, 'restore', backup)).toMatchObject({ code: 0 });
  const copy = await startServer(env);

  expect(await contentsOf(copy.context)).toEqual({ ...(await contentsOf(source.context)), signIns: [] });
  expect(copy.context.identity.id).toBe(source.context.identity.id);
  expect((await apiClient(copy.address, owner.token).get('/account')).status).toBe(401);
  const photo = `/photos/${find.photoIds[0]}`;
  expect((await copy.visitor.get(photo)).body).toEqual((await owner.get(photo)).body);

  const again = scratch('from-the-copy.tar');
  await backUp(storageAt(env), again, noProgress);
  expect(await contentsOf((await restored(again)).context)).toEqual(await contentsOf(copy.context));

  const { token } = (await copy.visitor.post('/auth/sign-in', { email: owner.email, password: PASSWORD })).body;
  await apiClient(copy.address, token).delete('/account', { finds: 'erase', password: PASSWORD });
  expect(await contentsOf(copy.context)).toMatchObject({ userRoles: [], observationEvents: [] });
});

test('nothing is written over: not a database, and not an earlier backup', async () => {
  const inUse = await startServer();
  const member = await inUse.member();
  expect(await inUse.cli('restore', backup)).toMatchObject({ code: 1, stderr: expect.stringContaining('already') });
  expect((await member.get('/account')).status).toBe(200);
  expect(existsSync(join(inUse.env.FELTBOG_DATA, 'photos'))).toBe(false);
  await expect(backUp(storageAt(source.env), backup, noProgress)).rejects.toThrow('exists already');
});

test('a place without data gives an error and no backup', async () => {
  const answer = await feltbog(await newInstallation(), 'backup', scratch('nothing.tar'));
  expect(answer).toMatchObject({ code: 1, stderr: expect.stringContaining('no Feltbog data') });
  expect(existsSync(scratch('nothing.tar'))).toBe(false);
});

test('a damaged backup is refused and leaves the place empty', async () => {
  const whole = await readFile(backup);
  const flipped = (at) => Buffer.from(whole).fill(whole[at] ^ 1, at, at + 1);
  const storage = storageAt(await newInstallation());
  const damaged = [
    whole.subarray(0, whole.length / 2),
    whole.subarray(0, whole.lastIndexOf('sha256')),
    flipped(whole.indexOf('"migrations"')),
    flipped(whole.indexOf('photos/', whole.lastIndexOf('tables/') + 512) + 600),
    Buffer.from('Something else entirely. '.repeat(100)),
    Buffer.alloc(0),
  ];
  for (const bytes of damaged) {
    await expect(restore(storage, await source.file('damaged.tar', bytes), noProgress)).rejects.toThrow('not a whole');
  }
  await expect(restore(storage, scratch('absent.tar'), noProgress)).rejects.toThrow('ENOENT');
  expect(await Array.fromAsync(storage.photoStore.keys())).toEqual([]);
  expect((await restore(storage, backup, noProgress)).rows.observations).toBe(1);
});

test('a backup that cannot be written fails, and leaves no file', async () => {
  const storage = storageAt(source.env);
  await expect(backUp(storage, scratch('no-such-folder/backup.tar'), noProgress)).rejects.toThrow('ENOENT');
  storage.photoStore.get = () => Promise.reject(new Error('The disk is gone'));
  await expect(backUp(storage, scratch('failed.tar'), noProgress)).rejects.toThrow('The disk is gone');
  expect((await readdir(scratch('.'))).join()).not.toContain('failed.tar');
});

test('what members do during a backup leaves no photo without its files', async () => {
  const server = await startServer();
  const member = await server.member();
  const doomed = await member.report({ photoIds: [await member.photoId()] });
  const storage = storageAt(server.env);
  const { keys } = storage.photoStore;
  const late = { id: crypto.randomUUID() };
  storage.photoStore.keys = async function* () {
    await member.delete(`/observations/${doomed.id}`);
    await member.report({ ...late, photoIds: [await member.photoId()] });
    yield* keys();
  };
  expect((await backUp(storage, scratch('busy.tar'), noProgress)).lost).toEqual([]);

  const { visitor } = await restored(scratch('busy.tar'));
  expect((await visitor.get(`/observations/${doomed.id}`)).body.photoIds).toEqual([]);
  expect((await visitor.get(`/observations/${late.id}`)).status).toBe(404);
});

test('a photo that has lost its files is reported, and the rest is still saved', async () => {
  const server = await startServer();
  const { id, storageHandle } = (await (await server.member()).upload()).body;
  await rm(join(server.env.FELTBOG_DATA, 'photos', fileKey(storageHandle, 'medium')));
  expect(await server.cli('backup', scratch('lacking.tar'))).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(id),
  });
  expect(existsSync(scratch('lacking.tar'))).toBe(true);
});

test('a backup from an older version is migrated, and one from a newer is refused', async () => {
  const old = storageAt(await newInstallation());
  await old.db.transaction().execute((trx) => applyMigrations(trx, old.engine, ['010-reporting']));
  await old.db.insertInto('installation').values({ name: 'id', value: 'the-old-one' }).execute();
  await backUp(old, scratch('old.tar'), noProgress);
  const upgraded = await restored(scratch('old.tar'));
  expect(upgraded.context.identity.id).toBe('the-old-one');
  await (await upgraded.member()).report();

  for (const change of [{ format: 2 }, { migrations: ['999-future'] }]) {
    const path = scratch(`newer-${Object.keys(change)}.tar`);
    await writeArchive(path, (add) =>
      add('feltbog-backup.json', Buffer.from(JSON.stringify({ format: 1, ...change }))),
    );
    await expect(restore(storageAt(await newInstallation()), path, noProgress)).rejects.toThrow('newer Feltbog');
  }
});

test('bytes and text that looks like bytes stay apart', async () => {
  const row = { blob: Buffer.from([0, 255]), text: '{"base64":"AA=="}', nothing: null };
  expect((await decodePiece(await encodePiece('things', [row]))).rows).toEqual([Object.values(row)]);
});
