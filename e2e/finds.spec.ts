import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { signUp } from '../server/test/support/client.ts';
import { readCsv } from '../server/test/support/export-readers.ts';
import { button, chooseSpecies, expect, field, link, test, text } from './support/fixtures.ts';

const rows = (page) => page.getByRole('table', { name: 'Finds' }).getByRole('link');

async function downloadCsv(page) {
  const started = page.waitForEvent('download');
  await page.getByRole('button', { name: /^CSV/ }).click();
  const download = await started;
  return { name: download.suggestedFilename(), rows: readCsv(await readFile(await download.path())) };
}

// Other tests share the server, so each of these has a year to itself.
test('a visitor filters finds, shares the address and downloads them', async ({ page, otherPage, server }) => {
  const observer = await signUp(server.address);
  const robin = await observer.speciesId('Rødhals');
  const observedAt = '1991-05-10T10:00:00Z';
  const wanted = await observer.report({ speciesId: robin, observedAt });
  await observer.report({ speciesId: robin, observedAt, lat: 57.72, lon: 10.58 });
  await observer.report({ observedAt });

  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto('/');
  await link(page, 'Finds').first().click();
  await field(page, 'From').fill('1991-01-01');
  await field(page, 'To').fill('1991-12-31');
  await button(page, 'Include finds that are not approved yet').click();
  await expect(rows(page)).toHaveCount(3);
  await chooseSpecies(page, 'Rødhals');
  await expect(rows(page)).toHaveCount(2);
  await field(page, 'Atlas square').fill('32u57622');
  await expect(page.getByRole('heading', { name: '1 find' })).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);

  await otherPage.setViewportSize({ width: 390, height: 800 });
  await otherPage.goto(page.url());
  await button(otherPage, 'Filters (5)').click();
  await expect(button(otherPage, 'Change species')).toBeVisible();
  await expect(field(otherPage, 'From')).toHaveValue('1991-01-01');
  await button(otherPage, 'Download').click();
  expect((await downloadCsv(otherPage)).rows).toMatchObject([{ occurrenceID: wanted.id, vernacularName: 'Rødhals' }]);

  await button(page, 'Clear filters').click();
  await expect(page).toHaveURL(/\/finds$/);
  await expect(field(page, 'Atlas square')).toHaveValue('');
});

test('in a nature area only a manager gets a hidden find, with its exact place', async ({
  page,
  otherPage,
  server,
  member,
}) => {
  const ring = [
    [8.5, 55.5],
    [8.6, 55.5],
    [8.6, 55.6],
    [8.5, 55.6],
    [8.5, 55.5],
  ];
  const heath = {
    type: 'Feature',
    properties: { name: 'Lærkeheden' },
    geometry: { type: 'Polygon', coordinates: [ring] },
  };
  const file = join(server.env.FELTBOG_DATA, 'heath.geojson');
  await writeFile(file, JSON.stringify({ type: 'FeatureCollection', features: [heath] }));
  await Promise.all([
    server.cli('import', 'areas', file, '--type', 'natureSite', '--name-field', 'name'),
    server.cli('user', 'grant', member.email, 'manager'),
  ]);
  const observer = await signUp(server.address);
  await observer.report({ observedAt: '1992-05-10T10:00:00Z', lat: 55.5432, lon: 8.5432, hidePlace: true });

  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto('/finds?status=all&from=1992-01-01&to=1992-12-31');
  await otherPage.goto(page.url());
  await expect(text(otherPage, 'May 1992')).toBeVisible();

  await button(page, 'Nature area: All nature areas').click();
  await field(page, 'Name').fill('lærke');
  await page.getByRole('button', { name: /^Lærkeheden/ }).click();
  await expect(button(page, 'Nature area: Lærkeheden')).toBeVisible();
  await button(page, 'Download').click();
  await expect(page.getByRole('checkbox', { name: /Exact places/ })).toBeChecked();
  expect(await downloadCsv(page)).toMatchObject({
    name: expect.stringContaining('confidential'),
    rows: [{ decimalLatitude: '55,5432' }],
  });

  await otherPage.goto(page.url());
  await expect(text(otherPage, 'No finds match')).toBeVisible();
});

test('a faulty address says so, and is never taken for a wider filter', async ({ page }) => {
  await page.goto('/finds?from=yesterday');
  await expect(text(page, 'The address holds a filter that is not valid')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(button(page, 'Download')).toBeVisible();
});
