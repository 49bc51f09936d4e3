import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MAX_PICTURE_HEIGHT = 3200;
const MAX_TAB_STOPS = 200;

/** Presses Tab until the focus has come round. */
async function tabThrough(page: Page) {
  // A toast hands the focus back for as long as it shows.
  await page.locator('[data-sonner-toaster]').waitFor({ state: 'detached' });
  for (let stops = 0; stops < MAX_TAB_STOPS; stops++) {
    await page.keyboard.press('Tab');
    if (await page.evaluate('inspector.noteFocus()')) return page.evaluate<string[]>('inspector.focusFaults()');
  }
  return ['Tab never comes round'];
}

/** Draws the screen with all that it can scroll to, and gives its faults of access, layout and focus. */
export async function inspect(page: Page, path: string): Promise<string[]> {
  const window = page.viewportSize() as { width: number; height: number };
  const layoutFaults = await page.evaluate<string[]>('inspector.layoutFaults()');
  const height = Math.min(
    MAX_PICTURE_HEIGHT,
    window.height + (await page.evaluate<number>('inspector.hiddenHeight()')),
  );
  await page.setViewportSize({ ...window, height });
  await page.waitForTimeout(100);
  await page.screenshot({ path });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  await page.setViewportSize(window);
  return [
    ...violations.map(({ id, nodes }) => `${id} at ${nodes[0]?.html.slice(0, 200)}`),
    ...layoutFaults,
    ...(await tabThrough(page)),
  ];
}
