import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { apiClient, signUp } from './support/client.ts';
import { serveInProcess } from './support/command-line.ts';
import { expectWhole, sendFind, startReporting } from './support/reporting-load.ts';
import { newInstallation } from './support/server.ts';

const ROUNDS = Number(process.env.FELTBOG_KILL_ROUNDS ?? 3);

test(`${ROUNDS} rounds of kill -9 lose no acknowledged find, and leave none without its photos`, {
  timeout: ROUNDS * 30_000,
}, async () => {
  const env = await newInstallation();
  let server = await serveInProcess({ env });
  onTestFinished(() => server.stop());
  const { token } = await signUp(server.address);
  const acknowledged = [];
  const resent = [];

  for (let round = 0; round < ROUNDS; round++) {
    const load = startReporting(server.address, token);
    await vi.waitUntil(() => load.acknowledged.length >= 3, { timeout: 20_000, interval: 5 });
    await setTimeout((round * 97) % 300);
    await server.stop('SIGKILL');
    await load.stop();

    server = await serveInProcess({ env });
    const client = apiClient(server.address, token);
    for (const find of load.acknowledged) await expectWhole(client, find);
    for (const find of load.unanswered) {
      if ((await client.get(`/observations/${find.id}`)).status !== 404) await expectWhole(client, find);
      await sendFind(client, find);
      await expectWhole(client, find);
    }
    acknowledged.push(...load.acknowledged);
    resent.push(...load.unanswered);
  }

  expect(resent.length).toBeGreaterThanOrEqual(ROUNDS);
  const finds = [...acknowledged, ...resent];
  const photos = finds.flatMap(({ photoIds }) => photoIds).length;
  // A backup fails if any photo lacks a file.
  expect(await server.cli('backup', `${env.FELTBOG_DATA}/after.tar`)).toMatchObject({
    code: 0,
    stdout: expect.stringContaining(`finds ${finds.length}, photos ${photos},`),
  });
  console.log(`${acknowledged.length} finds acknowledged, ${resent.length} cut off and resent, ${photos} photos.`);
});
