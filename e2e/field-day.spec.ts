import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { chromium } from '@playwright/test';
import { chromiumLaunchOptions } from '../scripts/chromium.ts';
import { PASSWORD, plainPhoto, signUp } from '../server/test/support/client.ts';
import { button, chooseSpecies, confirmWild, expect, field, link, signIn, test, text } from './support/fixtures.ts';

// Maps fall back to the outline, since WebGL without a graphics card would take most of the test's time.
const launchOptions = {
  ...chromiumLaunchOptions(),
  args: [
    ...chromiumLaunchOptions().args.filter((arg) => !arg.includes('swiftshader')),
    '--disable-gpu',
    '--disable-3d-apis',
  ],
};

const stored = async (member) => (await member.get('/observations/mine?limit=200')).body.items;
const smallPhoto = async () => ({ name: 'find.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto(640, 480) });
const isKeptOnDevice = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('a day of 60 finds in flight mode, with two kills, lost replies and an ended sign-in', async ({ server }) => {
  test.setTimeout(400_000);
  const profile = await mkdtemp(join(tmpdir(), 'feltbog-browser-'));
  const member = await signUp(server.address);
  let context = null;
  let page = null;
  async function restart(offline) {
    await context?.close();
    context = await chromium.launchPersistentContext(profile, {
      ...launchOptions,
      baseURL: server.address,
      serviceWorkers: 'allow',
      offline,
    });
    page = context.pages()[0];
    context.setDefaultTimeout(30_000);
  }
  await restart(false);
  await signIn(page, member);
  await isKeptOnDevice(page);

  // Looking up by role is too slow to do 180 times.
  const tap = (label) => page.locator(`[aria-label="${label}"]:not([aria-disabled=true])`).click({ force: true });
  const photo = await smallPhoto();
  const latitudes = Array.from({ length: 60 }, (_, index) => 56 + index / 1000);
  for (const [index, latitude] of latitudes.entries()) {
    if (index % 20 === 0) await restart(true);
    await context.setGeolocation({ latitude, longitude: 10, accuracy: 5 + index });
    if (index % 20 === 0) await page.goto('/report');
    if (index === 0) {
      await chooseSpecies(page, 'Solsort');
      await confirmWild(page);
    } else await tap('Solsort');
    const chooser = page.waitForEvent('filechooser');
    await tap('Photo library');
    await (await chooser).setFiles(photo);
    await text(page, 'Photos (1/5)').waitFor();
    await text(page, `± ${5 + index} m`, false).waitFor();
    await tap('Save and next');
    await text(page, 'Photos (0/5)').waitFor();
  }
  await page.goto('/observations');
  await expect(text(page, '60 finds waiting on this device.')).toBeVisible();
  expect(await stored(member)).toEqual([]);

  let reports = 0;
  let hasSignal = true;
  await context.route('**/api/v1/**', async (route) => {
    if (!hasSignal) return route.abort();
    if (!route.request().url().endsWith('/observations')) return route.continue();
    const number = ++reports;
    const response = await route.fetch();
    if (number === 12) hasSignal = false;
    if (number === 30) await page.request.post('/api/v1/auth/sign-out', { headers: { origin: server.address } });
    return number % 6 === 0 ? route.abort() : route.fulfill({ response });
  });
  await context.setOffline(false);
  await expect.poll(() => hasSignal).toBe(false);
  await context.setOffline(true);
  hasSignal = true;
  await context.setOffline(false);

  await link(page, 'Sign in').click();
  await field(page, 'E-mail').fill(member.email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(text(page, 'All is sent.')).toBeVisible({ timeout: 90_000 });

  const finds = await stored(member);
  expect(finds.map(({ lat }) => lat).sort()).toEqual(latitudes);
  expect(finds.map(({ photos }) => photos)).toMatchObject(Array(60).fill([{ width: 640 }]));
  await context.close();
  await rm(profile, { recursive: true });
});
