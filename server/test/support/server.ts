import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, inject } from 'vitest';
import { grantRole } from '../../src/accounts/users.ts';
import { openContext } from '../../src/context.ts';
import { buildServer } from '../../src/http/server.ts';
import { readSettings } from '../../src/settings.ts';
import { apiClient, signUp } from './client.ts';
import { feltbog, temporaryFolder, testEnv } from './command-line.ts';

const cleanUps = [];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

/** The settings of a new, empty installation, on the database that this run tests. */
export async function newInstallation() {
  const env = { FELTBOG_DATA: await temporaryFolder() };
  cleanUps.push(() => rm(env.FELTBOG_DATA, { recursive: true, force: true }));
  const cluster = inject('postgresUrl');
  if (!cluster) return env;

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return { ...env, DATABASE_URL: cluster.replace(/postgres$/, name) };
}

/** A real server on loopback, on a new installation. It stops when the test file ends. */
export async function startServer(extraEnv = {}) {
  const env = { ...(await newInstallation()), ...extraEnv };
  const context = await openContext(readSettings({ offline: true }, testEnv(env)));
  const app = await buildServer(context);
  const address = await app.listen({ host: '127.0.0.1', port: 0 });
  cleanUps.push(async () => {
    await app.close();
    await context.close();
  });
  return {
    address,
    context,
    env,
    visitor: apiClient(address),
    cli: (...args) => feltbog(env, ...args),
    async member(...roles) {
      const member = await signUp(address);
      for (const role of roles) await grantRole(context.db, member.user.id, role);
      return member;
    },
    /** Writes a scratch file, and gives its path. */
    async file(name, content) {
      const path = join(env.FELTBOG_DATA, name);
      await writeFile(path, content);
      return path;
    },
  };
}
