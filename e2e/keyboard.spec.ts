import { button, expect, field, link, test, text } from './support/fixtures.ts';

test.use({ viewport: { width: 1280, height: 800 } });

const heading = (page, name) => page.getByRole('heading', { name, exact: true });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });

async function keys(page, ...presses) {
  for (const key of presses) await page.keyboard.press(key);
}

test('the focus gets past the navigation, and follows screens, sheets, choices and faults', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'Feltbog')).toBeVisible();
  await keys(page, 'Tab');
  await expect(button(page, 'Skip to the content')).toBeInViewport();
  await keys(page, 'Enter');
  await expect(heading(page, 'Feltbog')).toBeFocused();

  const toSearch = link(page.getByRole('main'), 'Search species');
  await toSearch.press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await button(page, 'Back').press('Enter');
  await expect(toSearch).toBeFocused();

  await link(page, 'Finds').press('Enter');
  await expect(heading(page, 'Finds')).toBeFocused();

  await button(page, 'Group: All groups').press('Space');
  await expect(radio(page, 'All groups')).toBeFocused();
  await keys(page, 'Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await keys(page, 'Tab', 'ArrowDown', 'Space');
  await expect(button(page, 'Group: Birds')).toBeFocused();

  await button(page, 'Nature area: All nature areas').press('Enter');
  await expect(field(page, 'Name')).toBeFocused();
  await keys(page, 'Escape');
  await expect(button(page, 'Nature area: All nature areas')).toBeFocused();

  await radio(page, 'Approved').press('ArrowLeft');
  await expect(radio(page, 'All')).toBeChecked();
  await expect(radio(page, 'All')).toBeFocused();

  await link(page, 'Home').press('Enter');

  await link(page, 'Sign in').press('Enter');
  await button(page, 'Sign in').press('Enter');
  await expect(field(page, 'E-mail')).toBeFocused();
});

for (const hasWebGl of [true, false]) {
  test(`keys place the pin and leave the map ${hasWebGl ? 'with' : 'without'} WebGL`, async ({ page }) => {
    if (!hasWebGl)
      await page.addInitScript(() => Object.assign(HTMLCanvasElement.prototype, { getContext: () => null }));
    await page.goto('/where');
    await expect(text(page, 'Your position')).toBeVisible();
    await button(page, 'Choose a place').press('Enter');
    if (hasWebGl) await expect(page.getByRole('dialog').locator('canvas')).toBeVisible();
    const latitude = async () => Number(await field(page, 'Latitude').inputValue());
    const before = await latitude();
    // The map is drawn anew once it is known whether there is WebGL.
    await expect(async () => {
      await page.getByRole('dialog').getByRole('application').press('ArrowUp');
      await keys(page, 'Enter');
      expect(await latitude()).toBeGreaterThan(before + 0.05);
      await keys(page, 'Tab', 'Tab', 'Tab');
      await expect(field(page, 'Latitude')).toBeFocused({ timeout: 1000 });
    }).toPass({ timeout: 20_000 });
  });
}

test('text follows the font size of the browser', async ({ page, context }) => {
  await (await context.newCDPSession(page)).send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await page.goto('/sign-in');
  await expect(field(page, 'E-mail')).toHaveCSS('font-size', '34px');
  await expect(text(page, 'E-mail')).toHaveCSS('font-size', '30px');
});
