import { expect, test } from 'vitest';
import { apiClient, PASSWORD, signUp } from './support/client.ts';
import { serveInProcess } from './support/command-line.ts';
import { newInstallation, startServer } from './support/server.ts';

const server = await startServer();
const { visitor } = server;

test.each(['/api/v1/groups', '/api/v1/nothing', '/api/docs', '/report'])(
  '%s has the security headers',
  async (path) => {
    const { headers } = await fetch(server.address + path);
    expect(headers.get('content-security-policy')).toMatch(
      /default-src 'none';script-src 'self';.*frame-ancestors 'none'/,
    );
    expect(headers.get('content-security-policy')).not.toMatch(/https?:|upgrade/);
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(headers.get('strict-transport-security')).toBeNull();
  },
);

test('behind an HTTPS proxy the cookies are Secure, and the browser is told to keep to HTTPS', async () => {
  const { email } = await server.member();
  const proxied = { 'x-forwarded-proto': 'https' };
  const { headers } = await visitor.send('POST', '/auth/sign-in', { email, password: PASSWORD }, proxied);
  expect(headers.getSetCookie()).toEqual(Array(2).fill(expect.stringContaining('Secure')));
  expect(headers.get('strict-transport-security')).toContain('max-age');
});

test('large answers are compressed, and photos are not', async () => {
  const member = await server.member();
  const encodingOf = async (path) => (await member.get(path)).headers.get('content-encoding');
  expect(await encodingOf('/openapi.json')).toBe('gzip');
  expect(await encodingOf(`/photos/${await member.photoId()}`)).toBeNull();
});

test('the log is JSON, and holds no password, token, address or position', async () => {
  const logging = await serveInProcess({ env: { ...(await newInstallation()), FELTBOG_LOG_LEVEL: 'trace' } });
  const member = await signUp(logging.address);
  await member.report({ lat: 56.43219, lon: 9.87651 });
  await member.get('/observations/nearby?lat=56.43219&lon=9.87651&radiusM=500&days=3');
  await member.get('/nothing?lat=56.43219');
  await member.get('/observations/%E0%A4%A?lat=56.43219');
  await apiClient(logging.address).post('/auth/sign-in', `{"password": "${PASSWORD}"`);
  await logging.stop();

  const lines = logging
    .output()
    .split('\n')
    .filter((line) => line.startsWith('{'));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ level: 'info', method: 'POST', route: '/api/v1/observations', status: 201 }),
  );
  for (const secret of [PASSWORD, member.token, member.email, '56.432', '9.876'])
    expect(logging.output()).not.toContain(secret);
});
