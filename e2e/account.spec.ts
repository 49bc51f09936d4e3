import { readFile } from 'node:fs/promises';
import { apiClient, PASSWORD, signUp } from '../server/test/support/client.ts';
import { addPhoto, button, expect, field, link, signIn, test, text } from './support/fixtures.ts';

const NEW_PASSWORD = 'otters at the old mill';
const inDialog = (page) => page.getByRole('dialog');

test('a member changes name, e-mail and password, and ends a sign-in', async ({ page, member, server }) => {
  await page.goto('/account');
  await field(page, 'Display name').fill('Åse Hede');
  await page.getByRole('radio', { name: 'CC0 1.0' }).click();
  await button(page, 'Save').click();
  await expect(text(page, 'Åse Hede')).toBeVisible();
  expect((await member.get('/account')).body).toMatchObject({ displayName: 'Åse Hede', photoLicense: 'CC0 1.0' });

  await button(page, 'End the sign-in on Unknown device').click();
  await expect(text(page, 'Unknown device')).toHaveCount(0);
  expect((await member.get('/account')).status).toBe(401);

  const email = `new-${member.email}`;
  await button(page, 'Change e-mail').click();
  await field(page, 'New e-mail').fill(email);
  await field(page, 'Current password').fill('a wrong guess');
  await page.keyboard.press('Enter');
  await expect(text(page, 'The password is wrong.')).toBeVisible();
  await field(page, 'Current password').fill(PASSWORD);
  await button(inDialog(page), 'Change e-mail').click();
  await expect(text(page, email)).toBeVisible();

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(inDialog(page), 'Change password').click();
  await expect(text(page, 'Your password has been changed')).toBeVisible();
  await expect(text(page, 'This device')).toBeVisible();
  expect((await apiClient(server.address).post('/auth/sign-in', { email, password: NEW_PASSWORD })).status).toBe(200);
});

test('a member downloads their data, and leaves their finds without a name', async ({ page, member, server }) => {
  const find = await member.report({ photoIds: [await member.photoId()] });
  await page.goto('/account');
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download all my data').click()]);
  expect(await readFile(await download.path(), 'latin1')).toContain(`photos/${find.photoIds[0]}.jpg`);

  await button(page, 'Delete my account').click();
  await field(page, 'Current password').fill(PASSWORD);
  await button(page, 'Delete for good').click();
  await expect(text(page, 'Choose what is to become of your finds.')).toBeVisible();
  await page.getByRole('radio', { name: 'Leave them without my name' }).click();
  await button(page, 'Delete for good').click();
  await expect(link(page, 'Sign in')).toBeVisible();
  expect((await apiClient(server.address).get(`/observations/${find.id}`)).body).toMatchObject({ observer: null });
});

test("without mail, the operator's link sets a new password once", async ({ page, server }) => {
  const { email } = await signUp(server.address);
  await page.goto('/sign-in');
  await link(page, 'Forgotten your password?').click();
  await expect(button(page, 'Send link')).toBeVisible();
  await field(page, 'E-mail').fill(email);
  await button(page, 'Send link').click();
  await expect(text(page, 'Ask an administrator for a reset link', false)).toBeVisible();

  const [path] = (await server.cli('user', 'reset', email)).stdout.match(/\/reset-password#\w+/);
  for (const outcome of [link(page, 'Account'), link(page, 'Ask for a new link')]) {
    await page.goto(path);
    await field(page, 'New password').fill(NEW_PASSWORD);
    await button(page, 'Set password').click();
    await expect(outcome.first()).toBeVisible();
  }
});

test('the terms can be read from sign-up without losing what was typed', async ({ page }) => {
  await page.goto('/sign-up');
  await field(page, 'Display name').fill('Newcomer');
  await link(page, 'Terms of use').click();
  await expect(page.getByRole('heading', { name: 'Your finds' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Display name')).toHaveValue('Newcomer');
});

test('an admin sees what is loaded', async ({ page, server }) => {
  const admin = await signUp(server.address);
  await server.cli('user', 'grant', admin.email, 'admin');
  await signIn(page, admin);
  await page.goto('/admin');
  await text(page, 'Loaded data').click();
  await expect(text(page, 'starter list only', false)).toBeVisible();
  await expect(text(page, 'Never fetched')).toHaveCount(4);
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('the content policy lets the map, photos, offline use and the API page work, and stops a script in the page', async ({
    page,
    member: _,
  }) => {
    const violations = [];
    page.on('console', (message) => /Content.Security.Policy/i.test(message.text()) && violations.push(message.text()));
    const mapWorker = page.waitForEvent('worker');
    await page.goto('/report');
    await addPhoto(page);
    await expect(page.locator('img[src^="blob:"]').first()).toHaveJSProperty('naturalWidth', 2048);
    expect((await mapWorker).url()).toContain('/maplibre/');

    await page.waitForFunction(() => navigator.serviceWorker.controller);

    await page.goto('/api/docs');
    await expect(text(page, 'Create an account and sign in')).toBeVisible();
    expect(violations).toEqual([]);
    await expect(page.addScriptTag({ content: 'document.title = "taken"' })).rejects.toThrow('Content Security Policy');
  });
});
