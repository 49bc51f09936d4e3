import { IN_PARK, importSampleAreas, OUTSIDE_AREAS } from '../server/test/support/areas.ts';
import { button, expect, field, link, test, text } from './support/fixtures.ts';

// These tests load areas and change projects, so they get a server of their own.
test.use({ serverOptions: { env: { FELTBOG_CONTACT: 'areas' } } });
test.beforeAll(({ server }) => importSampleAreas(server));

test('acceptance check 9: inside a national park, its name and type are shown', async ({ page, context }) => {
  await context.setGeolocation(IN_PARK);
  await page.goto('/');
  await link(page, 'Where am I?').first().click();
  await expect(page.getByRole('button', { name: /^Bakkerne/ })).toContainText(/National park.*A large area/);
  await expect(text(page, 'Not loaded on this server: bird protection area', false)).toBeVisible();
  await expect(text(page, 'Nature areas within 10 km')).toBeHidden();
});

test('acceptance check 10: outside all areas, those nearby come by distance and open on the map', async ({
  page,
  context,
}) => {
  await context.setGeolocation(OUTSIDE_AREAS);
  await page.goto('/where');
  const rows = page.getByRole('button', { name: /\d k?m$/ });
  await expect(rows).toHaveText([/^Nære Vig.*618 m/, /^Bakkerne.*6\.2 km/, /^Fjerne Holme.*7\.4 km/]);
  await expect(text(page, 'not in any of the protected areas that this server has loaded', false)).toBeVisible();
  await rows.last().click();
  await expect(page).toHaveURL(/area=\w{16}/);
  await page.reload();
  await expect(text(page, 'A refuge for wildlife', false)).toBeVisible();
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('Where am I? explains why, and takes a chosen place', async ({ page }) => {
    await page.goto('/where');
    await expect(text(page, 'may not use your location', false)).toBeVisible();
    await button(page, 'Choose a place').click();
    await field(page, 'Latitude').fill('56,22');
    await field(page, 'Longitude').fill('10,55');
    await button(page, 'Use this place').click();
    await expect(text(page, 'Bakkerne')).toBeVisible();
    await expect(page).toHaveURL(/lat=56.22000&lon=10.55000/);
  });
});

test('Atlas lists the species seen and missing, and a find names its municipality', async ({ page, member }) => {
  const find = await member.report();
  await member.report({ speciesId: await member.speciesId('Solsort'), lat: 56.25 });
  await page.goto('/atlas');
  await expect(page.getByRole('link', { name: /Dagpåfugleøje.*1 find/ })).toHaveAttribute('href', '/species/1');
  await page.getByRole('radio', { name: 'Still to search for (1)' }).click();
  await expect(page.getByRole('link', { name: /Solsort/ })).toBeVisible();
  await page.goto(`/observations/${find.id}`);
  await expect(text(page, 'Østkyst')).toBeVisible();
});

test('without the server, Atlas still has the square and the projects', async ({ page }) => {
  await page.goto('/atlas');
  await expect(text(page, 'Danmarks Svampeatlas')).toBeVisible();
  await page.context().route('**/api/v1/**', (route) => route.abort());
  await page.goto('/atlas?lat=55.6761&lon=12.5683');
  for (const words of ['32U72617', '10km_617_72', 'UB47', 'Danmarks Svampeatlas', 'Offline — try again']) {
    await expect(text(page, words)).toBeVisible();
  }
});

test('an admin adds a project, and Atlas opens it with the square', async ({ page, member, server }) => {
  await server.cli('user', 'grant', member.email, 'admin');
  await page.reload();
  await link(page, 'Administration').first().click();
  await text(page, 'Atlas projects').click();
  await button(page, 'Add project').click();
  await field(page, 'Name').fill('Biatlas');
  await field(page, 'Website address').fill('biatlas');
  await button(page, 'Save').click();
  await expect(text(page, 'Enter a web address', false)).toBeVisible();
  await field(page, 'Website address').fill(`${server.address}/icons/192.png?square={mgrs}`);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Biatlas/ })).toBeVisible();

  await page.goto('/atlas');
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: /^Biatlas/ }).click();
  await expect(await opened).toHaveURL(/square=NH72$/);
});
