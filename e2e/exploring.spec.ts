import { signUp } from '../server/test/support/client.ts';
import { pointAt } from '../server/test/support/places.ts';
import { button, expect, field, link, test, text } from './support/fixtures.ts';

const NOTHING = 'No finds here at this time of year';
const speciesLink = (page, name) => page.getByRole('link', { name: new RegExp(`^${name}`) });
const slider = (page, name) => page.getByRole('slider', { name });

/** Each test has a place of its own, in the North Sea where no other test reports. */
async function standAt(page, lat, today) {
  await page.context().setGeolocation({ latitude: lat, longitude: 7.8, accuracy: 8 });
  await page.clock.setSystemTime(`${today}T10:00:00Z`);
  return { lat, lon: 7.8 };
}

async function report(server, name, changes) {
  const member = await signUp(server.address);
  return member.report({ speciesId: await member.speciesId(name), ...changes });
}

for (const [today, lastYear, lat] of [
  ['2025-06-15', '2024-06-15', 55.0],
  ['2024-06-15', '2023-06-15', 55.2],
  ['2024-02-29', '2023-02-28', 55.4],
]) {
  test(`acceptance check 7: on ${today}, last year’s find at 400 m needs a radius of 500 m`, async ({
    page,
    server,
  }) => {
    const here = await standAt(page, lat, today);
    await report(server, 'Sule', { ...pointAt(here, 400), observedAt: `${lastYear}T10:00:00Z` });
    await page.goto('/');
    await link(page, 'What can I see here?').first().click();
    await slider(page, 'Days').fill('0');
    await slider(page, 'Radius').fill('300');
    await expect(text(page, NOTHING)).toBeVisible();
    await slider(page, 'Radius').fill('500');
    await expect(speciesLink(page, 'Sule')).toContainText('1 find');
    await expect(page).toHaveURL(/radiusM=500/);
    await expect(page).toHaveURL(/days=0/);
  });
}

test('acceptance check 8: on 2 January, a find of 30 December is listed, and opens from the map', async ({
  page,
  server,
}) => {
  const here = await standAt(page, 55.6, '2026-01-02');
  const find = await report(server, 'Ederfugl', { ...here, observedAt: '2021-12-30T10:00:00Z' });
  await page.goto('/nearby?days=2');
  await expect(text(page, NOTHING)).toBeVisible();
  await slider(page, 'Days').fill('5');
  await expect(speciesLink(page, 'Ederfugl')).toContainText('latest 30 December 2021');

  await button(page, 'Map').click();
  await button(page, '1 find').click();
  await page.getByRole('dialog').getByRole('link').click();
  await expect(page).toHaveURL(`/observations/${find.id}`);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('without a position, a member plans a trip to another place and date', async ({ page, server, member }) => {
  const there = { lat: 55.8, lon: 7.8, observedAt: '2020-05-10T10:00:00Z' };
  await report(server, 'Vibe', there);
  await member.report({ ...there, speciesId: await member.speciesId('Strandskade') });
  await page.context().clearPermissions();
  await page.clock.setSystemTime('2026-11-01T10:00:00Z');
  await page.goto('/nearby');
  await button(page, 'Choose a place').click();
  await field(page, 'Latitude').fill('55.8');
  await field(page, 'Longitude').fill('7.8');
  await button(page, 'Use this place').click();
  await expect(text(page, NOTHING)).toBeVisible();
  await button(page, 'Date: Today').click();
  await page.locator('input[type=date]').fill('2030-05-12');
  await button(page, 'Use this date').click();
  await expect(speciesLink(page, 'Vibe')).toContainText('New to you');

  await page.reload();
  await expect(speciesLink(page, 'Strandskade')).not.toContainText('New to you');
  await page.context().setOffline(true);
  await slider(page, 'Radius').fill('2000');
  await expect(text(page, 'Offline — try again')).toBeVisible();
});

test('a search with a typo leads to the species’ page, and on to a report of it', async ({ page, server, member }) => {
  await report(server, 'Amanita muscaria', { observedAt: '2024-09-18T10:00:00Z' });
  await page.goto('/species');
  await field(page, 'Name').pressSequentially('fluesvmap');
  await expect(page).toHaveURL('/species?q=fluesvmap');
  await speciesLink(page, 'Rød fluesvamp').click();
  await expect(text(page, 'Never eat a fungus', false)).toBeVisible();
  await expect(text(page, 'Written by a language model', false)).toBeVisible();
  await expect(text(page, 'Most finds are from week 38, in September', false)).toBeVisible();
  await button(page, 'Show the numbers').click();
  await expect(text(page, 'Week 38')).toBeVisible();
  await expect(button(page, '1 find')).toBeVisible();
  await link(page, 'Report this species').click();
  await expect(page).toHaveURL(`/report?speciesId=${await member.speciesId('Amanita muscaria')}`);
});

test('search filters by group, hides empty sections, and still lists names offline', async ({ page }) => {
  await page.goto('/species?q=gøg');
  await expect(speciesLink(page, 'Gøg Cuculus')).toBeVisible();
  await button(page, 'Group: All groups').click();
  await page.getByRole('radio', { name: 'Plants' }).click();
  await expect(speciesLink(page, 'Gøg Cuculus')).toBeHidden();
  await speciesLink(page, 'Maj-Gøgeurt').click();
  await expect(text(page, 'Orchidaceae')).toBeVisible();
  await expect(text(page, 'Distribution')).toBeHidden();

  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await field(page, 'Name').fill('blaa anemone');
  await expect(text(page, 'Offline — try again')).toBeVisible();
  await speciesLink(page, 'Blå Anemone').click();
  await expect(page.getByRole('heading', { name: 'Blå Anemone' })).toBeVisible();
});
