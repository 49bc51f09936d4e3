import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { afterAll, beforeAll, describe, expect, inject, test, vi } from 'vitest';
import { openPhotoStore } from '../src/photos/store.ts';
import { readSettings } from '../src/settings.ts';
import { apiClient, signUp } from './support/client.ts';
import { feltbog, serveInProcess } from './support/command-line.ts';
import { expectWhole, sendFind, startReporting } from './support/reporting-load.ts';
import { findWeed, startSeaweedFs } from './support/seaweedfs.ts';
import { newInstallation, startServer } from './support/server.ts';

const onPostgres = Boolean(inject('postgresUrl'));
if (onPostgres && !findWeed()) console.log('Skipped the test of several servers: SeaweedFS (weed) is not installed.');

describe.runIf(onPostgres && findWeed())('two servers on one PostgreSQL and one S3 store', () => {
  const running = {};
  const WAIT = { timeout: 30_000, interval: 10 };

  beforeAll(async () => {
    running.store = await startSeaweedFs();
    const { DATABASE_URL } = await newInstallation();
    const env = { DATABASE_URL, ...running.store.env, FELTBOG_RATE_LIMITS: 'on' };
    [running.first, running.second] = await Promise.all([serveInProcess({ env }), serveInProcess({ env })]);
  }, 150_000);

  afterAll(() => Promise.all(Object.values(running).map(({ stop }) => stop())));

  test('what is done on one holds at once on the other', async () => {
    const { first, second } = running;
    const here = await signUp(first.address);
    const there = apiClient(second.address, here.token);
    expect((await there.get('/installation')).body).toEqual((await here.get('/installation')).body);

    const find = await there.report({ photoIds: [await here.photoId()], speciesId: '2' });
    await expectWhole(here, find);
    await first.cli('species', 'hide', find.species.scientificName);
    expect((await apiClient(second.address).get(`/observations/${find.id}`)).body.view).toBe('generalised');

    const guess = (client) => client.post('/auth/sign-in', { email: here.email, password: 'a guess' });
    for (let time = 0; time < 5; time++) await Promise.all([guess(here), guess(there)]);
    expect((await guess(there)).status).toBe(429);

    await here.post('/auth/sign-out');
    expect((await there.get('/account')).status).toBe(401);
    expect(await readdir(first.env.FELTBOG_DATA)).not.toContain('photos');
  });

  test('one is killed under load, and the other loses nothing and takes over', async () => {
    const { first, second } = running;
    const member = await signUp(second.address);
    const [doomed, surviving] = [first, second].map(({ address }) => startReporting(address, member.token, 4));
    await vi.waitUntil(() => doomed.acknowledged.length >= 8, WAIT);
    await first.stop('SIGKILL');
    delete running.first;
    const atKill = surviving.acknowledged.length;
    await vi.waitUntil(() => surviving.acknowledged.length >= atKill + 8, WAIT);
    await Promise.all([doomed.stop(), surviving.stop()]);

    expect([doomed.unanswered.length, surviving.unanswered.length]).toEqual([4, 0]);
    for (const find of doomed.unanswered) await sendFind(member, find);
    const finds = [...doomed.acknowledged, ...doomed.unanswered, ...surviving.acknowledged];
    for (const find of finds) await expectWhole(member, find);
    expect((await member.get('/observations/mine?limit=200')).body.items).toHaveLength(Math.min(finds.length, 200));
  });

  test('a backup takes the photos from the store, past its first page of names', async () => {
    const { second, store } = running;
    const find = await signUp(second.address).then(async (member) =>
      member.report({ photoIds: [await member.photoId()] }),
    );
    const photoStore = openPhotoStore(readSettings({}, store.env));
    const extra = Array.from({ length: 1000 }, (_, index) => `00/spare & ${index}.jpg`);
    const put = (key) => photoStore.put(key, Buffer.from(key));
    await Readable.from(extra).forEach(put, { concurrency: 16 });

    const file = join(second.env.FELTBOG_DATA, 'backup.tar');
    expect(await second.cli('backup', file)).toMatchObject({ code: 0 });
    const env = { ...(await newInstallation()), DATABASE_URL: '' };
    expect(await feltbog(env, 'restore', file)).toMatchObject({ code: 0 });
    const copy = await startServer(env);
    await expectWhole(copy.visitor, find);
    expect(await Array.fromAsync(copy.context.photoStore.keys())).toEqual(expect.arrayContaining(extra));
  });

  test('a wrong key, a wrong bucket or a lost store is an error, never a missing photo or a success', async () => {
    const { second, store } = running;
    const storeWith = (changes) => openPhotoStore(readSettings({}, { ...store.env, ...changes }));
    expect([await storeWith({}).get('absent'), await storeWith({}).has('absent')]).toEqual([undefined, false]);
    await expect(storeWith({ FELTBOG_S3_SECRET_ACCESS_KEY: 'wrong' }).get('absent')).rejects.toThrow('403');
    const otherBucket = storeWith({ FELTBOG_S3_URL: `${store.env.FELTBOG_S3_URL}-other` });
    await expect(otherBucket.get('absent')).rejects.toThrow('NoSuchBucket');

    const member = await signUp(second.address);
    await store.stop();
    expect((await member.upload()).body).toMatchObject({ status: 503, code: 'storage_unavailable' });
  });
});
