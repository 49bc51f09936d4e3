import { once } from 'node:events';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { sql } from 'kysely';
import pg from 'pg';
import { afterEach, expect, inject, test, vi } from 'vitest';
import { writeFetchStatus } from '../src/fetching/status.ts';
import { doChores } from '../src/operations/chores.ts';
import { apiClient, newFind, signUp } from './support/client.ts';
import { serveInProcess } from './support/command-line.ts';
import { newInstallation, startServer } from './support/server.ts';

const cluster = inject('postgresUrl');
const quietServer = () => startServer({ FELTBOG_LOG_LEVEL: 'silent' });
const filesOf = ({ context }) => Array.fromAsync(context.photoStore.keys());

afterEach(() => vi.useRealTimers());

test('an upload that no find names is cleared after a week, and can be sent again', async () => {
  const server = await startServer();
  const member = await server.member();
  const [attached, loose] = [await member.photoId(), await member.photoId()];
  await member.report({ photoIds: [attached] });
  const filesAfter = async (days) => {
    vi.setSystemTime(Date.now() + days * 86_400_000);
    await doChores(server.context);
    return (await filesOf(server)).length;
  };
  expect([await filesAfter(6), await filesAfter(2)]).toEqual([6, 3]);

  const find = newFind({ photoIds: [loose] });
  expect((await member.post('/observations', find)).body.code).toBe('photo_missing');
  await member.upload(undefined, loose);
  expect((await member.post('/observations', find)).status).toBe(201);
});

test('the files of a deleted find go, even if the photo store was lost at that moment', async () => {
  const server = await quietServer();
  const member = await server.member();
  await member.report({ photoIds: [await member.photoId()] });
  const kept = await filesOf(server);
  const find = await member.report({ photoIds: [await member.photoId()] });
  const remove = vi.spyOn(server.context.photoStore, 'remove').mockRejectedValue(new Error('lost'));
  await member.delete(`/observations/${find.id}`);
  remove.mockRestore();
  expect(await filesOf(server)).toHaveLength(6);

  await doChores(server.context);
  expect(await filesOf(server)).toEqual(kept);
});

test('what an upload that was cut short leaves is cleared after a day, and a file that it never knew is not', async () => {
  const server = await quietServer();
  const member = await server.member();
  const { photoStore } = server.context;
  const folder = join(server.env.FELTBOG_DATA, 'photos');
  await photoStore.put('00/of-another-database.jpg', Buffer.from('x'));
  const remove = vi.spyOn(photoStore, 'remove').mockResolvedValue();
  const put = vi.spyOn(photoStore, 'put').mockImplementation(async (key) => {
    await mkdir(join(folder, key.slice(0, 2)), { recursive: true });
    await writeFile(join(folder, key.replace('/', '/.')), 'half');
    throw new Error('killed');
  });
  await member.upload();
  for (const spy of [remove, put]) spy.mockRestore();
  const filesAfter = async (hours) => {
    vi.setSystemTime(Date.now() + hours * 3_600_000);
    await doChores(server.context);
    return (await readdir(folder, { recursive: true })).filter((name) => name.endsWith('.jpg')).length;
  };
  expect([await filesAfter(1), await filesAfter(24)]).toEqual([4, 1]);
});

test('a hiding of a species that was cut short is finished', async () => {
  const server = await startServer();
  const find = await (await server.member()).report();
  const { scientificName } = find.species;
  await server.context.db.insertInto('sensitiveSpecies').values({ scientificName, addedAt: 0 }).execute();
  await doChores(server.context);
  expect((await server.visitor.get(`/observations/${find.id}`)).body.view).toBe('generalised');
});

test('admins see what is loaded and how the last fetches went', async () => {
  const server = await startServer();
  const [admin, member] = [await server.member('admin'), await server.member()];
  const imported = await member.report();
  await member.report({ photoIds: [await member.photoId()] });
  const { db } = server.context;
  await db
    .updateTable('observations')
    .set({ ownerId: null, sourceName: 'GBIF' })
    .where('id', '=', imported.id)
    .execute();
  await writeFetchStatus(db, 'areas', { state: 'failed', message: 'No answer.', succeededAt: null });

  expect((await member.get('/admin/data')).status).toBe(403);
  const { body } = await admin.get('/admin/data');
  expect(body).toMatchObject({
    members: 2,
    species: { starterOnly: true },
    ownFinds: 1,
    importedFinds: [{ source: 'GBIF', count: 1 }],
    photos: { count: 1 },
    server: { database: cluster ? 'postgres' : 'sqlite', photoStore: 'folder', sendsMail: false, lastBackupAt: null },
  });
  expect(body.fetches).toContainEqual({ source: 'species', last: null });
  expect(body.fetches).toContainEqual({
    source: 'areas',
    last: expect.objectContaining({ state: 'failed', message: 'No answer.' }),
  });
});

test('a photo that the disk has no room for is refused, and leaves nothing behind', async () => {
  const server = await quietServer();
  const member = await server.member();
  const full = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  vi.spyOn(server.context.photoStore, 'put').mockRejectedValueOnce(full);
  const id = crypto.randomUUID();
  expect((await member.upload(undefined, id)).body).toMatchObject({ status: 503, code: 'storage_full' });
  expect(await filesOf(server)).toEqual([]);
  expect((await member.upload(undefined, id)).status).toBe(201);
});

test.skipIf(cluster)('a full SQLite database refuses a find, and takes it once there is room', async () => {
  const server = await quietServer();
  const member = await server.member();
  const limitPages = (count) => sql`pragma max_page_count = ${sql.lit(count)}`.execute(server.context.db);
  await limitPages(1);
  const answers = [];
  const finds = Array.from({ length: 40 }, () => newFind({ note: 'å'.repeat(1000) }));
  for (const find of finds) answers.push((await member.post('/observations', find)).body);
  expect(answers.at(-1)).toMatchObject({ status: 503, code: 'storage_full' });
  const stored = (await member.get('/observations/mine')).body.items;
  expect(stored).toHaveLength(answers.filter(({ id }) => id).length);

  await limitPages(1_000_000);
  expect((await member.post('/observations', finds.at(-1))).status).toBe(201);
});

test.skipIf(cluster)('a deleted SQLite file gives errors, and is not replaced by an empty one', async () => {
  const server = await quietServer();
  const member = await server.member();
  await member.upload();
  await rm(join(server.env.FELTBOG_DATA, 'feltbog.sqlite'));
  expect((await member.post('/observations', newFind())).body).toMatchObject({
    status: 503,
    code: 'storage_unavailable',
  });
  await expect.poll(async () => (await server.visitor.get('/health')).status, { timeout: 10_000 }).toBe(503);
  await expect
    .poll(
      () =>
        sql`select 1`.execute(server.context.reader).then(
          () => 'read',
          () => 'refused',
        ),
      { timeout: 10_000 },
    )
    .toBe('refused');
  expect(await server.cli('user', 'reset', member.email)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('photos but no database'),
  });
});

test.runIf(cluster)('a lost PostgreSQL gives errors, and the server recovers when it is back', async () => {
  const server = await quietServer();
  const member = await server.member();
  const name = new URL(server.env.DATABASE_URL).pathname.slice(1);
  const control = new pg.Client(cluster);
  await control.connect();
  await control.query(`alter database ${name} allow_connections false`);
  await control.query('select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1', [name]);

  const find = newFind();
  expect((await member.post('/observations', find)).body).toMatchObject({ status: 503, code: 'storage_unavailable' });
  expect((await server.visitor.get('/health')).status).toBe(503);
  await control.query(`alter database ${name} allow_connections true`);
  await control.end();
  expect((await member.post('/observations', find)).status).toBe(201);
});

test('on SIGTERM a report that is under way is finished, and no new one is taken', async () => {
  const server = await serveInProcess({ env: await newInstallation() });
  const { token } = await signUp(server.address);
  const report = request(`${server.address}/api/v1/observations`, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(report, 'continue');
  const stopped = server.stop();
  const isRefusing = () =>
    apiClient(server.address)
      .get('/health')
      .then(
        () => false,
        () => true,
      );
  await vi.waitUntil(isRefusing, { timeout: 8000 });

  const [response] = await once(report.end(JSON.stringify(newFind())), 'response');
  expect(response.resume().statusCode).toBe(201);
  await stopped;
});
