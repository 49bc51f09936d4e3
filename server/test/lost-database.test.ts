import { once } from 'node:events';
import { mkdtempDisposable } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { feltbog } from './support/command-line.ts';

test('a command whose database hangs up says so in one line', async () => {
  await using folder = await mkdtempDisposable(join(tmpdir(), 'feltbog-lost-'));
  await using database = createServer((socket) => socket.once('data', () => socket.end())).listen(0, '127.0.0.1');
  await once(database, 'listening');
  const env = {
    FELTBOG_DATA: folder.path,
    DATABASE_URL: `postgres://127.0.0.1:${database.address().port}/feltbog?user=feltbog`,
  };
  expect(await feltbog(env, 'import', 'finds', 'finds.csv')).toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^feltbog: .*Connection terminated.*\n$/),
  });
});
