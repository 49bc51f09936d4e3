import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { PASSWORD } from './support/client.ts';
import { startServer } from './support/server.ts';

const NEW_PASSWORD = 'otters at the old mill';

const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) => done(address.startsWith('refused') ? new Error('No such user') : null),
  async onData(stream, _session, done) {
    mails.push(await simpleParser(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
afterAll(() => smtp.close());
afterEach(() => vi.useRealTimers());

const server = await startServer({
  FELTBOG_SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
  FELTBOG_MAIL_FROM: 'Feltbog <post@example.org>',
  FELTBOG_URL: 'https://fund.example.org',
  FELTBOG_LOG_LEVEL: 'silent',
});
const { visitor } = server;

const tokenIn = (text) => text.match(/\/reset-password#(\w+)/)[1];
const reset = async (token, newPassword = NEW_PASSWORD, client = visitor) =>
  (await client.post('/auth/reset-password', { token, newPassword })).body;

async function mailedToken({ email }) {
  await visitor.post('/auth/forgot-password', { email });
  return tokenIn(mails.at(-1).text);
}

test('a mailed link sets a new password once, and ends the sign-ins', async () => {
  const member = await server.member();
  const forged = { 'x-forwarded-host': 'elsewhere.example' };
  await visitor.send('POST', '/auth/forgot-password', { email: member.email, language: 'da' }, forged);
  const { to, subject, text } = mails.at(-1);
  expect([to.text, subject]).toEqual([member.email, 'Vælg en ny adgangskode til Feltbog']);
  expect(text).toContain('https://fund.example.org/reset-password#');
  expect(JSON.stringify(await server.context.db.selectFrom('passwordResets').selectAll().execute())).not.toContain(
    tokenIn(text),
  );

  expect(await reset(tokenIn(text), 'password1234')).toMatchObject({ code: 'password_common' });
  const answers = await Promise.all([reset(tokenIn(text)), reset(tokenIn(text))]);
  expect(answers.map(({ code, user }) => code ?? user.id).sort()).toEqual([member.user.id, 'reset_link_invalid']);
  expect((await member.get('/account')).status).toBe(401);
  expect((await visitor.post('/auth/sign-in', { email: member.email, password: NEW_PASSWORD })).status).toBe(200);
});

test('a link lasts an hour, outlives a later request, and dies with the address that it went to', async () => {
  const [patient, late, moved] = [await server.member(), await server.member(), await server.member()];
  const first = await mailedToken(patient);
  await mailedToken(patient);
  expect(await reset(first)).toHaveProperty('token');

  const toOldAddress = await mailedToken(moved);
  await moved.put('/account/email', { email: 'moved@example.org', password: PASSWORD });
  expect((await reset(toOldAddress)).code).toBe('reset_link_invalid');

  const token = await mailedToken(late);
  vi.setSystemTime(Date.now() + 61 * 60_000);
  expect((await reset(token)).code).toBe('reset_link_invalid');
});

test('an unknown address gets no mail, and a mail that fails is not reported as sent', async () => {
  const sent = mails.length;
  expect((await visitor.post('/auth/forgot-password', { email: 'nobody@example.org' })).status).toBe(204);
  await (await server.member()).put('/account/email', { email: 'refused@example.org', password: PASSWORD });
  expect((await visitor.post('/auth/forgot-password', { email: 'refused@example.org' })).body.code).toBe('mail_failed');
  expect(mails).toHaveLength(sent);
});

test('with no mail set up, an admin or the operator makes the link, and it is logged', async () => {
  const plain = await startServer();
  const [member, admin] = [await plain.member('reviewer'), await plain.member('admin')];
  expect((await plain.visitor.post('/auth/forgot-password', { email: member.email })).body.code).toBe(
    'mail_not_set_up',
  );
  expect((await member.post(`/admin/members/${admin.user.id}/reset-link`)).status).toBe(403);

  const { path } = (await admin.post(`/admin/members/${member.user.id}/reset-link`)).body;
  expect((await reset(tokenIn(path), NEW_PASSWORD, plain.visitor)).user.id).toBe(member.user.id);
  const { stdout } = await plain.cli('user', 'reset', admin.email);
  expect((await reset(tokenIn(stdout), NEW_PASSWORD, plain.visitor)).user.id).toBe(admin.user.id);
  expect(await plain.context.db.selectFrom('loggedActions').selectAll().orderBy('createdAt').execute()).toMatchObject([
    { action: 'resetLinkMade', actorId: admin.user.id, memberId: member.user.id },
    { action: 'resetLinkMade', actorId: null, memberId: admin.user.id },
  ]);
});
