import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readFetchStatus } from '../src/fetching/status.ts';
import { startAreaServices } from './support/area-services.ts';
import { testEnv } from './support/command-line.ts';
import { startServer } from './support/server.ts';
import { archiveOf } from './support/tables.ts';
import { startWikimedia } from './support/wikimedia.ts';

const eventually = (check) => vi.waitFor(check, { timeout: 60_000, interval: 50 });

/** Serves the checklist when it is up, and has no model. */
async function startPublisher() {
  const archive = await archiveOf({
    Taxon: [
      ['id', 'scientificName'],
      ['a', 'Exempla prima'],
    ],
  });
  const publisher = { state: 'stalling', requests: 0 };
  const service = createServer(({ url }, response) => {
    publisher.requests++;
    if (publisher.state === 'up' && url === '/archive.zip') response.end(archive);
    else if (publisher.state !== 'stalling') response.writeHead(404).end();
  });
  await once(service.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void service.close());
  const address = `http://127.0.0.1:${service.address().port}`;
  return Object.assign(publisher, {
    env: { FELTBOG_CHECKLIST_URL: `${address}/archive.zip`, FELTBOG_MODEL_HUB: address },
  });
}

test('each start fetches what is missing, whether it was interrupted or failed before', async () => {
  const [server, publisher, areas] = [await startServer(), await startPublisher(), await startAreaServices()];
  onTestFinished(() => void areas.stop());
  const wikimedia = await startWikimedia([{ name: 'Exempla prima', title: 'Prima', extract: 'Den første.' }]);
  const env = testEnv({ ...server.env, ...publisher.env, ...areas.env, ...wikimedia.env });
  const status = (name) => readFetchStatus(server.context.db, name);
  async function serveUntil(check) {
    const child = spawn(process.execPath, ['server/src/cli/main.ts', 'serve', '--port', '0'], { env });
    // The output closes only when the fetching process has ended too.
    const closed = once(child, 'close');
    await eventually(check).finally(() => child.kill());
    expect(await closed).toEqual([0, null]);
  }

  await serveUntil(() => expect(publisher.requests).toBe(1));
  expect(await status('species')).toMatchObject({ state: 'failed', message: 'Interrupted.' });

  publisher.state = 'down';
  await serveUntil(async () => expect(await status('species-info')).toMatchObject({ state: 'done' }));
  expect(await Promise.all(['species', 'areas', 'model'].map(status))).toMatchObject([
    { state: 'failed', message: expect.stringContaining('404') },
    { state: 'done' },
    { state: 'failed' },
  ]);

  publisher.state = 'up';
  areas.requests = [];
  await serveUntil(async () => expect((await status('species-info')).message).toContain('Descriptions: 1.'));
  expect((await server.visitor.get('/species/search?q=Exempla')).body.items).toHaveLength(1);
  expect(areas.requests).toEqual([]);
}, 120_000);
