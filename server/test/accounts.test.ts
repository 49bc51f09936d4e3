import { decodeJwt } from 'jose';
import { afterEach, expect, test, vi } from 'vitest';
import { apiClient, newFind, PASSWORD } from './support/client.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const { visitor } = server;
const signUp = (changes) =>
  visitor.post('/auth/sign-up', {
    email: `${crypto.randomUUID()}@example.org`,
    password: PASSWORD,
    displayName: 'Observer',
    acceptTerms: true,
    ...changes,
  });

afterEach(() => vi.useRealTimers());

test('a member signs up, and signs in again with the address in any case', async () => {
  const { body } = await signUp({ email: ' Heath@Example.org ' });
  expect(decodeJwt(body.token).sub).toBe(body.user.authSubject);
  expect(body.user).toMatchObject({ email: 'heath@example.org', isReviewer: false, photoLicense: 'CC BY 4.0' });
  expect(JSON.stringify(body)).not.toMatch(/argon2/);
  const again = await visitor.post('/auth/sign-in', { email: 'HEATH@example.org', password: PASSWORD });
  expect(again.body.user.id).toBe(body.user.id);
  expect((await signUp({ email: 'heath@example.org' })).body).toMatchObject({
    status: 409,
    code: 'email_taken',
    field: 'email',
  });
});

test('passwords are stored as Argon2id', async () => {
  await server.member();
  const { passwordHash } = await server.context.db.selectFrom('users').select('passwordHash').executeTakeFirst();
  expect(passwordHash).toMatch(/^\$argon2id\$/);
});

test.each([
  [{ email: 'no-at-sign' }, 'email_invalid', 'email'],
  [{ password: 'eleven char' }, 'password_length', 'password'],
  [{ password: 'long '.repeat(26) }, 'password_length', 'password'],
  [{ password: 'password1234' }, 'password_common', 'password'],
  [{ password: '123456789012' }, 'password_common', 'password'],
  [{ displayName: ' A ' }, 'display_name_length', 'displayName'],
  [{ displayName: 'A\0B' }, 'invalid_characters', 'displayName'],
  [{ acceptTerms: false }, 'terms_required', 'acceptTerms'],
  [{ email: undefined }, 'required', 'email'],
])('sign-up refuses %j', async (changes, code, field) => {
  const { body, headers } = await signUp(changes);
  expect(body).toMatchObject({ status: 400, code, field });
  expect(headers.get('content-type')).toContain('application/problem+json');
});

test('a wrong password and an unknown address get the same answer', async () => {
  const { email } = await server.member();
  const wrong = await visitor.post('/auth/sign-in', { email, password: 'not the password' });
  const unknown = await visitor.post('/auth/sign-in', { email: 'nobody@example.org', password: PASSWORD });
  expect(wrong.status).toBe(401);
  expect(unknown.body).toEqual(wrong.body);
});

test('sign-out ends that sign-in and no other', async () => {
  const member = await server.member();
  const { body } = await visitor.post('/auth/sign-in', { email: member.email, password: PASSWORD });
  expect((await member.post('/auth/sign-out')).status).toBe(204);
  expect((await member.get('/account')).body.code).toBe('sign_in_required');
  expect((await apiClient(server.address, body.token).get('/account')).status).toBe(200);
});

test('a sign-in renews with use, and ends after 30 days without', async () => {
  const member = await server.member();
  const statusAfter = async (days) => {
    vi.setSystemTime(Date.now() + days * 86_400_000);
    return (await member.get('/account')).status;
  };
  expect([await statusAfter(29), await statusAfter(29), await statusAfter(31)]).toEqual([200, 200, 401]);
});

test('a token of another installation is refused', async () => {
  const { token } = await (await startServer()).member();
  expect((await apiClient(server.address, token).get('/account')).status).toBe(401);
});

test('the cookie is HttpOnly, and another site cannot write with it', async () => {
  const cookie = (await signUp({})).headers.get('set-cookie');
  expect(cookie).toMatch(/HttpOnly.*SameSite=Lax/);
  const report = (origin) => visitor.send('POST', '/observations', newFind(), { cookie: cookie.split(';')[0], origin });
  expect((await report('https://elsewhere.example')).body.code).toBe('cross_site_request');
  expect((await report(server.address)).status).toBe(201);
});

test('a write that names another account is refused', async () => {
  const [member, other] = [await server.member(), await server.member()];
  expect((await member.send('POST', '/observations', newFind(), { 'feltbog-account': other.user.id })).status).toBe(
    401,
  );
});

test('user grant gives a role beside the running server, and says whose account it is', async () => {
  const member = await server.member();
  expect((await server.cli('user', 'grant', member.email, 'reviewer')).stdout).toContain(`Observer <${member.email}>`);
  expect((await member.get('/account')).body).toMatchObject({ isReviewer: true, roles: ['reviewer'] });
  expect(await server.cli('user', 'grant', 'nobody@example.org', 'admin')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No account'),
  });
  expect((await server.cli('user', 'grant', member.email, 'king')).code).toBe(1);
});
