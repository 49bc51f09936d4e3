import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { DEMO_PASSWORD } from '../src/demo/accounts.ts';
import { apiClient } from './support/client.ts';
import { feltbog, serveInProcess } from './support/command-line.ts';
import { newInstallation } from './support/server.ts';

test('the demo has its own folder and an account for each role, and ignores the real database', async () => {
  const { FELTBOG_DATA } = await newInstallation();
  const server = await serveInProcess({ args: ['--demo'], env: { FELTBOG_DATA, DATABASE_URL: 'not a database' } });
  try {
    const visitor = apiClient(server.address);
    expect(readdirSync(FELTBOG_DATA)).toEqual(['demo']);
    expect((await visitor.get('/installation')).body.demo).toBe(true);
    expect((await visitor.get('/areas/at?lat=56.225&lon=10.55')).body.inside).toContainEqual(
      expect.objectContaining({ type: 'nationalPark' }),
    );
    for (const role of ['reviewer', 'manager', 'admin']) {
      const { body } = await visitor.post('/auth/sign-in', { email: `${role}@demo.example`, password: DEMO_PASSWORD });
      expect(body.user.roles).toEqual([role]);
    }
  } finally {
    await server.stop();
  }
});

test('the demo listens on loopback only', async () => {
  const refused = await feltbog(await newInstallation(), 'serve', '--demo', '--offline', '--host', '0.0.0.0');
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('loopback') });
});
