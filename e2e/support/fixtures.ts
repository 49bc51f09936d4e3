import { test as base, expect } from '@playwright/test';
import { PASSWORD, plainPhoto, signUp } from '../../server/test/support/client.ts';
import { serveInProcess } from '../../server/test/support/command-line.ts';

export { expect };

export const test = base.extend({
  /** Options for the server, such as `{args: ['--demo']}`. Tests with the same options share one. */
  serverOptions: [{}, { scope: 'worker', option: true }],
  server: [
    async ({ serverOptions }, use) => {
      const server = await serveInProcess(serverOptions);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.address),
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },
  /** A new account, signed in on `page`, with an API client of its own. */
  member: async ({ server, page }, use) => {
    const member = await signUp(server.address);
    await signIn(page, member);
    await use(member);
  },
  /** A page in a second browser, with storage of its own. */
  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await use(await context.newPage());
    await context.close();
  },
});

// Earlier screens stay in the page, hidden, so every lookup asks for what is visible.
export const text = (page, words, exact = true) => page.getByText(words, { exact }).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const link = (page, name) => page.getByRole('link', { name, exact: true });
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

export async function signIn(page, { email }) {
  await page.goto('/sign-in');
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('heading', { name: 'Feltbog', exact: true })).toBeVisible();
}

export async function chooseSpecies(page, typed, name = typed) {
  await field(page, 'Species').fill(typed);
  await page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

/** Adds a file from the library: a path, or by default a plain picture. */
export async function addPhoto(page, file?) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Photo library').click();
  await (await chooser).setFiles(
    file ?? { name: 'find.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto(3000, 2000) },
  );
}

export const confirmWild = (page) => page.getByRole('checkbox', { name: /It is wild/ }).check();
