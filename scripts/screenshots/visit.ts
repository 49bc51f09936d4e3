import type { Browser, Page } from '@playwright/test';
import { DEMO_PASSWORD, demoEmail } from '../../server/src/demo/accounts.ts';
import { fromRoot } from '../run.ts';
import { readLook } from './looks.ts';

export interface Scene {
  name: string;
  /** `visitor`, or what comes before the @ of a demo address. */
  account: string;
  path: string;
  /** What goes wrong with the API once the member has signed in. */
  trouble?: 'offline' | 'failing';
  /** Opens a sheet, or whatever else the address alone does not show. */
  act?(page: Page): Promise<unknown>;
}

interface Stage {
  browser: Browser;
  address: string;
  report(fault: string): void;
}

export const HERE = { lat: 56.1572, lon: 10.2 };

const API = '**/api/v1/**';

async function signIn(page: Page, account: string) {
  await page.goto('/sign-in');
  await page.locator('input').first().fill(demoEmail(account));
  await page.locator('input').last().fill(DEMO_PASSWORD);
  await page.keyboard.press('Enter');
  await page.waitForURL('/');
}

export const loaded = (page: Page) => page.locator('[role=progressbar]').first().waitFor({ state: 'detached' });

async function settle(page: Page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(300);
  await loaded(page);
  await page.mouse.move(0, 0);
  if ((await page.locator('canvas').count()) > 0) await page.waitForTimeout(1500);
}

/** Shows each scene in turn. Errors in the console are reported, but for the requests that a scene makes fail. */
export async function* visit({ browser, address, report }: Stage, look: string, scenes: Scene[]) {
  const { fontSize, ...options } = readLook(look);
  const geolocation = { latitude: HERE.lat, longitude: HERE.lon, accuracy: 8 };
  for (const [account, ownScenes] of Map.groupBy(scenes, (scene) => scene.account)) {
    await using context = await browser.newContext({
      ...options,
      baseURL: address,
      geolocation,
      permissions: ['geolocation'],
      serviceWorkers: 'block',
    });
    await context.addInitScript({ path: fromRoot('scripts/screenshots/in-page.js') });
    const page = await context.newPage();
    await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: fontSize } });
    page.setDefaultTimeout(10_000);
    let current: Scene | undefined;
    const complain = (text: string) => report(`${look} ${current?.name}: ${text}`);
    page.on('pageerror', (error) => complain(error.message));
    page.on('console', (message) => {
      const isExpected = current?.trouble && message.text().startsWith('Failed to load resource');
      if (message.type() === 'error' && !isExpected) complain(message.text());
    });
    if (account !== 'visitor') await signIn(page, account);

    for (const scene of ownScenes) {
      await page.goto('about:blank');
      current = scene;
      await page.unroute(API);
      if (scene.trouble)
        await page.route(API, (route) =>
          scene.trouble === 'offline' ? route.abort() : route.fulfill({ status: 500 }),
        );
      await context.setGeolocation(geolocation);
      try {
        await page.goto(scene.path, { waitUntil: 'networkidle' });
        await scene.act?.(page);
        await settle(page);
      } catch (error) {
        complain(String(error));
      }
      yield { page, name: scene.name };
    }
  }
}
