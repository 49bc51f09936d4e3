import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { signUp } from './support/client.ts';
import { feltbog, serveInProcess } from './support/command-line.ts';

async function serve(options = {}) {
  const server = await serveInProcess(options);
  onTestFinished(() => server.stop());
  return server;
}

test('says how to become the administrator, until there is one', async () => {
  const first = await serve();
  expect(first.output()).toContain('feltbog user grant EMAIL admin');
  await first.cli('user', 'grant', (await signUp(first.address)).email, 'admin');
  expect((await serve({ env: first.env })).output()).not.toContain('user grant');
});

test('says what to do about a port that is taken', async () => {
  const server = await serve();
  expect(await server.cli('serve', '--offline', '--port', new URL(server.address).port)).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/Port \d+ is in use.*--port/),
  });
});

test('an account command in the wrong folder says so, and sets nothing up', async () => {
  const missing = join(tmpdir(), `feltbog-${randomUUID()}`);
  const { stderr } = await feltbog({ FELTBOG_DATA: missing }, 'user', 'grant', 'anna@example.org', 'admin');
  expect(stderr).toContain('holds no Feltbog data');
  expect(existsSync(missing)).toBe(false);
});
