import { afterEach, expect, test, vi } from 'vitest';
import { spend } from '../src/operations/allowances.ts';
import { PASSWORD } from './support/client.ts';
import { startServer } from './support/server.ts';

const server = await startServer({ FELTBOG_RATE_LIMITS: 'on' });
const { visitor } = server;

/** The test stands where a reverse proxy would, and says whom it speaks for. */
const signInFrom = (address, email, password, headers = {}, client = visitor) =>
  client.send('POST', '/auth/sign-in', { email, password }, { 'x-forwarded-for': address, ...headers });

const guess = (times, addressOf, email, client = visitor) =>
  Promise.all(Array.from({ length: times }, (_, index) => signInFrom(addressOf(index), email, 'a guess', {}, client)));

const countOf = (answers, status) => answers.filter((answer) => answer.status === status).length;

afterEach(() => vi.useRealTimers());

test('guessing stops after ten, also side by side, and locks nobody else out', async () => {
  const [member, classmate] = [await server.member(), await server.member()];
  const cookie = (await signInFrom('198.51.100.1', member.email, PASSWORD)).headers
    .getSetCookie()
    .find((cookie) => cookie.startsWith('feltbog_device'))
    .split(';')[0];

  const answers = await guess(14, () => '198.51.100.1', member.email);
  expect([countOf(answers, 401), countOf(answers, 429)]).toEqual([10, 4]);
  const refused = await signInFrom('198.51.100.1', member.email, PASSWORD);
  expect(refused.body.code).toBe('too_many_attempts');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);

  expect((await signInFrom('198.51.100.2', member.email, PASSWORD)).status).toBe(200);
  expect((await signInFrom('198.51.100.1', member.email, PASSWORD, { cookie })).status).toBe(200);
  expect((await signInFrom('198.51.100.1', classmate.email, PASSWORD)).status).toBe(200);
  expect(
    (await visitor.send('GET', '/account', undefined, { authorization: `Bearer ${cookie.split('=')[1]}` })).status,
  ).toBe(401);

  vi.setSystemTime(Date.now() + 16 * 60_000);
  expect((await signInFrom('198.51.100.1', member.email, PASSWORD)).status).toBe(200);
});

test.each([
  ['an address that the client put before the one from the proxy', (index) => `203.0.113.${index}, 198.51.100.3`],
  ['another address in the same IPv6 network', (index) => `2001:db8::${index + 1}`],
])('%s gives no more guesses', async (_, addressOf) => {
  expect(countOf(await guess(11, addressOf, 'someone@example.org'), 429)).toBe(1);
});

test('a client that is not a trusted proxy cannot name its own address', async () => {
  const direct = await startServer({ FELTBOG_RATE_LIMITS: 'on', FELTBOG_TRUSTED_PROXIES: '192.0.2.200' });
  const answers = await guess(11, (index) => `203.0.113.${index}`, 'someone@example.org', direct.visitor);
  expect(countOf(answers, 429)).toBe(1);
});

test('a class behind one address signs up, and signing in often is no failure', async () => {
  const pupils = await Promise.all(Array.from({ length: 30 }, () => server.member()));
  expect(pupils.filter(({ token }) => token)).toHaveLength(30);
  for (let time = 0; time < 11; time++)
    expect((await signInFrom('198.51.100.4', pupils[0].email, PASSWORD)).status).toBe(200);
});

test('uploads wait when a member has sent the volume of a day, and reports go on', async () => {
  const [member, other] = [await server.member(), await server.member()];
  await spend(server.context, { uploadBytesPerMember: member.user.id }, 3e9);
  expect((await member.upload()).body).toMatchObject({ status: 429, code: 'upload_limit' });
  expect((await other.upload()).status).toBe(201);
  await member.report();
  vi.setSystemTime(Date.now() + 25 * 3_600_000);
  expect((await member.upload()).status).toBe(201);
});

test('a flood of requests is refused, and members at the same address are not', async () => {
  const member = await server.member();
  const from = { 'x-forwarded-for': '198.51.100.5' };
  vi.setSystemTime(Date.now());
  const statuses = [];
  await Promise.all(
    Array.from({ length: 7 }, async () => {
      for (let time = 0; time < 858; time++) statuses.push(await visitor.send('GET', '/account', undefined, from));
    }),
  );
  expect([countOf(statuses, 401), countOf(statuses, 429)]).toEqual([6000, 6]);
  expect((await member.send('GET', '/account', undefined, from)).status).toBe(200);
});
