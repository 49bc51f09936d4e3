// npm run screenshots                 the README's pictures
// npm run screenshots -- --all DIR    every screen in every look, checked with axe
import { mkdirSync } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { type BrowserContextOptions, chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { startServer } from '../bench/server.ts';
import { DEMO_PASSWORD, demoEmail } from '../server/src/demo/accounts.ts';
import { buildWebsite } from './build.ts';
import { chromiumLaunchOptions } from './chromium.ts';
import { fromRoot } from './run.ts';

const PHONE = { width: 390, height: 844 };
const DESK = { width: 1360, height: 860 };

// A narrow window stands in for large text: 320 points is a small phone, or a desk zoomed to 400%.
const LOOKS: Record<string, BrowserContextOptions> = {
  'phone-da-light': { viewport: PHONE, locale: 'da-DK', colorScheme: 'light' },
  'phone-en-dark': { viewport: PHONE, locale: 'en-GB', colorScheme: 'dark' },
  'narrow-da-dark': { viewport: { width: 320, height: 640 }, locale: 'da-DK', colorScheme: 'dark' },
  'desk-en-light': { viewport: DESK, locale: 'en-GB', colorScheme: 'light' },
  'desk-da-dark': { viewport: DESK, locale: 'da-DK', colorScheme: 'dark' },
};

/** By the demo account that opens them. FIND is its latest find. */
const SCREENS = {
  visitor:
    '/sign-in /sign-up /forgot-password /reset-password /terms /privacy /settings /species /species/1 /where /atlas /finds /nowhere',
  member:
    '/ /report /determination /observations /observations/FIND /observations/FIND/edit /nearby /help /inbox /blocked /account',
  reviewer: '/review',
  admin: '/admin /admin/flags /admin/members /admin/sensitive-species /admin/atlas-projects /admin/data /admin/log',
};

await buildWebsite();
await using folder = await mkdtempDisposable(join(tmpdir(), 'feltbog-screenshots-'));
await using server = await startServer({ FELTBOG_DATA: folder.path }, ['--demo']);
await using browser = await chromium.launch(chromiumLaunchOptions());
const faults: string[] = [];

async function signIn(page: Page, account: string) {
  const data = { email: demoEmail(account), password: DEMO_PASSWORD };
  await page.goto('/sign-in');
  await page.locator('input').first().fill(data.email);
  await page.locator('input').last().fill(data.password);
  await page.keyboard.press('Enter');
  await page.waitForURL('/');
  const { items } = (await (await page.request.get('/api/v1/observations/mine')).json()) as {
    items: { id: string; status: string }[];
  };
  return items.find(({ status }) => status === 'approved')?.id ?? '';
}

async function* visit(look: BrowserContextOptions, account: string, paths: string) {
  const geolocation = { latitude: 56.1572, longitude: 10.2, accuracy: 8 };
  await using context = await browser.newContext({
    ...look,
    baseURL: server.address,
    geolocation,
    permissions: ['geolocation'],
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  page.on('console', (message) => message.type() === 'error' && faults.push(`${page.url()}: ${message.text()}`));
  page.on('pageerror', (error) => faults.push(`${page.url()}: ${error.message}`));
  const findId = account === 'visitor' ? '' : await signIn(page, account);
  for (const path of paths.split(' ')) {
    await context.setGeolocation(geolocation);
    await page.goto(path.replace('FIND', findId), { waitUntil: 'networkidle' });
    await page.getByRole('heading').first().waitFor();
    if ((await page.locator('canvas').count()) > 0) await page.waitForTimeout(1000);
    yield { page, path, picture: await page.screenshot() };
  }
}

async function checkEveryScreen(into: string, looks: string[]) {
  mkdirSync(into, { recursive: true });
  for (const [name, look] of Object.entries(LOOKS).filter(([name]) => looks.length === 0 || looks.includes(name))) {
    for (const [account, paths] of Object.entries(SCREENS)) {
      for await (const { page, path, picture } of visit(look, account, paths)) {
        await sharp(picture).toFile(join(into, `${name}${path.replaceAll('/', '-')}.png`));
        const { violations } = await new AxeBuilder({ page }).analyze();
        faults.push(...violations.map(({ id, nodes }) => `${name} ${path}: ${id} at ${nodes[0]?.html.slice(0, 160)}`));
      }
    }
  }
}

async function drawForReadme() {
  const gap = 16;
  const phones = await Array.fromAsync(
    visit({ viewport: PHONE, locale: 'en-GB' }, 'member', '/ /observations /nearby /species/1'),
  );
  await sharp(
    phones.map(({ picture }) => picture),
    { join: { across: phones.length, shim: gap, background: 'white' } },
  )
    .webp()
    .toFile(fromRoot('docs/phone.webp'));
  for await (const { picture } of visit({ viewport: DESK, locale: 'en-GB' }, 'reviewer', '/review'))
    await sharp(picture).webp().toFile(fromRoot('docs/desk.webp'));
}

const [mode, into = 'screenshots', ...looks] = process.argv.slice(2);
await (mode === '--all' ? checkEveryScreen(resolve(into), looks) : drawForReadme());
console.log(faults.length > 0 ? faults.join('\n') : 'No faults.');
process.exitCode = faults.length > 0 ? 1 : 0;
