import sharp from 'sharp';
import { button, chooseSpecies, confirmWild, expect, link, test, text } from './support/fixtures.ts';

const OUTLINE_LAND = 'eef0f0';
const BASEMAP_LAND = 'f8e4c0';

/** Serves a basemap of empty vector tiles. The parts named in `missing` fail, as without signal. */
async function standInBasemap(page, address, missing: Set<string>) {
  const installation = await (await page.request.get('/api/v1/installation')).json();
  const style = {
    version: 8,
    sources: { base: { type: 'vector', tiles: [`${address}/basemap/tiles/{z}/{x}/{y}`] } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': `#${BASEMAP_LAND}` } },
      { id: 'water', type: 'fill', source: 'base', 'source-layer': 'water' },
    ],
  };
  const serve = (part, answer) => (route) => (missing.has(part) ? route.abort() : route.fulfill(answer));
  await page.route('**/api/v1/installation', serve('', { json: { ...installation, mapStyleUrl: '/basemap/style' } }));
  await page.route('**/basemap/style', serve('style', { json: style }));
  await page.route('**/basemap/tiles/**', serve('tiles', { body: '' }));
}

async function colourBesidePin(page) {
  const { x, y, height } = await page.locator('canvas').boundingBox();
  const pixel = await page.screenshot({ clip: { x: x + 40, y: y + height / 2, width: 1, height: 1 } });
  return (await sharp(pixel).removeAlpha().raw().toBuffer()).toString('hex');
}

async function dragUp(page, from: { x: number; y: number }) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x, from.y - 50, { steps: 3 });
  await page.mouse.up();
}

test.use({ geolocation: { latitude: 56.2, longitude: 9.5, accuracy: 8 } });

test('the grey outline shows until the basemap can be had', async ({ page, context, server, member: _ }) => {
  const missing = new Set(['style', 'tiles']);
  await standInBasemap(page, server.address, missing);
  await page.goto('/report');
  await page.locator('canvas').scrollIntoViewIfNeeded();
  await expect.poll(() => colourBesidePin(page)).toBe(OUTLINE_LAND);

  missing.delete('style');
  const tile = page.waitForEvent('requestfailed', (request) => request.url().includes('/tiles/'));
  await context.setOffline(true);
  await context.setOffline(false);
  await tile;
  await expect.poll(() => colourBesidePin(page)).toBe(OUTLINE_LAND);

  missing.clear();
  await button(page, 'Zoom in').click();
  await expect.poll(() => colourBesidePin(page)).toBe(BASEMAP_LAND);
});

for (const hasWebGl of [true, false]) {
  test(`the pin can be dragged ${hasWebGl ? 'with' : 'without'} WebGL`, async ({ page, member }) => {
    if (!hasWebGl) await page.evaluate(() => Object.assign(HTMLCanvasElement.prototype, { getContext: () => null }));
    await link(page, 'Report').click();
    await chooseSpecies(page, 'Solsort');
    await confirmWild(page);
    await expect(text(page, '± 8 m · GPS', false)).toBeVisible();
    const map = hasWebGl ? page.locator('canvas') : page.getByRole('img', { name: /map/i });
    await map.scrollIntoViewIfNeeded();
    const { x, y, width, height } = await map.boundingBox();
    await dragUp(page, { x: x + width / 2, y: y + height / 2 - 24 });
    await expect(text(page, 'placed by hand', false)).toBeVisible();
    await button(page, 'Save').click();
    await expect(text(page, 'Sent')).toBeVisible();
    const [{ lat, lon }] = (await member.get('/observations/mine')).body.items;
    expect(lat).toBeGreaterThan(56.2002);
    expect(lon).toBeCloseTo(9.5, 4);
  });
}
