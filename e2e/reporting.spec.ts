import { hasReferenceData, referenceFile } from '../core/test/reference-data.ts';
import { PASSWORD } from '../server/test/support/client.ts';
import {
  addPhoto,
  button,
  chooseSpecies,
  confirmWild,
  expect,
  field,
  link,
  signIn,
  test,
  text,
} from './support/fixtures.ts';

const stored = async (member) => (await member.get('/observations/mine')).body.items;

async function startReport(page) {
  await link(page, 'Report').click();
  await chooseSpecies(page, 'Solsort');
  await confirmWild(page);
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(text(page, 'Sent')).toBeVisible();
}

test('acceptance check 1: a newcomer signs up and reports a species with a photo', async ({ page }) => {
  await page.goto('/');
  await link(page, 'Report').click();
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill('Newcomer');
  await field(page, 'E-mail').fill('newcomer@example.org');
  await field(page, 'Password').fill('password1234');
  await page.getByRole('checkbox').check();
  await button(page, 'Create account').click();
  await expect(text(page, 'too easy to guess', false)).toBeVisible();
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();

  await expect(page).toHaveURL('/report');
  await chooseSpecies(page, 'dagpaafugl', 'Dagpåfugleøje');
  await addPhoto(page);
  await confirmWild(page);
  await expect(text(page, '± 8 m · GPS · 32U57622')).toBeVisible();
  await save(page);

  await page.goto('/observations');
  const first = page.getByRole('main').getByRole('link').first();
  await expect(first).toContainText(/Dagpåfugleøje.*Identified.*32U57622/);
  await expect(first.locator('img')).toHaveJSProperty('naturalWidth', 320);
});

test('acceptance check 2: a date in the future blocks saving', async ({ page, member }) => {
  await startReport(page);
  await field(page, 'Date and time').fill(`${new Date().getFullYear() + 1}-06-01T12:00`);
  await field(page, 'Note (optional)').fill('Far from the date');
  await button(page, 'Save').click();
  await expect(text(page, 'The date cannot be in the future.')).toBeInViewport();
  expect(await stored(member)).toEqual([]);
});

test('acceptance check 12: a new account has an empty history with a Report button', async ({ page, member: _ }) => {
  await link(page, 'My observations').click();
  await expect(text(page, 'No observations yet')).toBeVisible();
  await link(page, 'Report').click();
  await expect(button(page, 'Save')).toBeVisible();
});

test('an edit and a photo from a second browser show in the first', async ({ page, otherPage, member }) => {
  await startReport(page);
  await save(page);

  await signIn(otherPage, member);
  await link(otherPage, 'My observations').click();
  await otherPage.getByRole('link', { name: /Solsort/ }).click();
  await link(otherPage, 'Edit').click();
  await field(otherPage, 'Note (optional)').fill('<b>Singing</b> from the roof');
  await addPhoto(otherPage);
  await save(otherPage);

  await expect(text(page, '<b>Singing</b> from the roof')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  expect(await stored(member)).toMatchObject([
    { version: 2, positionSource: 'gps', photos: [{ width: 2048, height: 1365 }] },
  ]);
});

test('the owner adds a photo to a find, and deletes it', async ({ page, member }) => {
  const { id } = await member.report();
  await page.goto(`/observations/${id}`);
  await addPhoto(page);
  await expect.poll(async () => (await stored(member))[0].photoIds.length).toBe(1);
  await button(page, 'Delete').click();
  await button(page.getByRole('dialog'), 'Delete').click();
  await expect(text(page, 'No observations yet')).toBeVisible();
  await expect.poll(() => stored(member)).toEqual([]);
});

test('with location denied, the place is picked on the map or typed', async ({ page, context, member }) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await startReport(page);
  await expect(text(page, 'may not use your location', false)).toBeVisible();
  await button(page, 'Save').click();
  await expect(text(page, 'Pick the position on the map, or type its coordinates.')).toBeVisible();

  await page.locator('canvas').click();
  await expect(text(page, '± 25 m · placed by hand', false)).toBeVisible();
  await button(page, 'Type coordinates').click();
  await field(page, 'Latitude').fill('52,5');
  await expect(text(page, 'The position is outside Denmark.')).toBeVisible();
  await field(page, 'Latitude').fill('55,6761');
  await field(page, 'Longitude').fill('12.5683');
  await save(page);
  expect(await stored(member)).toMatchObject([{ lat: 55.6761, lon: 12.5683, positionSource: 'hand' }]);
});

test('a call that hangs gives a toast after 10 s, and the find survives a reload', async ({ page, member }) => {
  await page.route('**/api/v1/observations', () => {});
  await startReport(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await expect(text(page, 'The server cannot be reached.')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect.poll(() => stored(member)).toHaveLength(1);
});

test('signing out makes the browser a visitor', async ({ page, member: _ }) => {
  await link(page, 'Account').click();
  await button(page, 'Sign out').click();
  await expect(link(page, 'Sign in')).toBeVisible();
  expect((await page.request.get('/api/v1/account')).status()).toBe(401);
});

test('signing out without signal ends the sign-in before the next call', async ({ page, context, member: _ }) => {
  await link(page, 'Account').click();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(link(page, 'Sign in')).toBeVisible();
  const call = page.waitForResponse('**/api/v1/**');
  await context.setOffline(false);
  expect((await call).url()).toMatch(/sign-out$/);
  expect((await page.request.get('/api/v1/account')).status()).toBe(401);
});

test('the language switch is remembered, and errors follow it', async ({ page, member: _ }) => {
  await link(page, 'Settings').click();
  await page.getByRole('radio', { name: 'Dansk' }).click();
  await expect(page).toHaveTitle(/Indstillinger/);
  await page.goto('/report');
  await button(page, 'Gem').click();
  await expect(text(page, 'Vælg en art.')).toBeVisible();
});

test('a sideways photo is sent upright, and HEIC says what to do', async ({ page, member }) => {
  test.skip(!hasReferenceData);
  await startReport(page);
  await addPhoto(
    page,
    ['gps_iphone11.heic', 'orientation_6.jpg'].map((name) => referenceFile(`photos/${name}`)),
  );
  await expect(text(page, 'Export the photo as JPEG', false)).toBeVisible();
  await save(page);
  expect((await stored(member))[0].photos).toMatchObject([{ width: 1800, height: 1200 }]);
});
