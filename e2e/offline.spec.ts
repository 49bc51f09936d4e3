import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { apiClient, plainPhoto, signUp } from '../server/test/support/client.ts';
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

const stored = async (member) => (await member.get('/observations/mine?limit=200')).body.items;
const smallPhoto = async () => ({ name: 'find.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto(640, 480) });
const isKeptOnDevice = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test('acceptance check 11: a report saved offline waits, and is sent within 30 s of reconnecting', async ({
  page,
  context,
  member,
}) => {
  await context.setOffline(true);
  await link(page, 'Report').click();
  await chooseSpecies(page, 'Solsort');
  await confirmWild(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Waiting to send')).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, 'Sent')).toBeVisible({ timeout: 30_000 });
  expect(await stored(member)).toHaveLength(1);
});

test('two tabs share one queue and send each write once', async ({ page, context, member }) => {
  const second = await context.newPage();
  await second.goto('/observations');
  await expect(text(second, 'No observations yet')).toBeVisible();
  const writes = [];
  context.on(
    'response',
    (response) => response.request().method() === 'POST' && writes.push(new URL(response.url()).pathname),
  );
  await context.setOffline(true);
  await link(page, 'Species determination').click();
  await button(page, 'Plants').click();
  await addPhoto(page, await smallPhoto());
  await confirmWild(page);
  await button(page, 'Save').click();
  await expect(text(second, 'Waiting to send')).toBeVisible();
  await context.setOffline(false);
  await expect(text(second, 'All is sent.')).toBeVisible();
  await expect(text(page, 'Sent')).toBeVisible();
  expect(writes).toEqual(['/api/v1/photos', '/api/v1/observations']);
  expect(await stored(member)).toMatchObject([{ status: 'pendingId' }]);
});

test('an unsaved edit survives a reload, a clash is settled by field, and signing out warns', async ({
  page,
  context,
  member,
}) => {
  const { id } = await member.report();
  await page.goto(`/observations/${id}/edit`);
  await field(page, 'Count').fill('3');
  await field(page, 'Note (optional)').fill('From the phone');
  await button(page, 'Back').click();
  await expect(text(page, 'Unsaved changes: Dagpåfugleøje', false)).toBeVisible();
  await member.patch(`/observations/${id}`, { version: 1, count: 5, lifeStage: 'adult' });
  await page.reload();
  await button(page, 'Continue').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Choose what to keep.', false)).toBeVisible();

  const second = await context.newPage();
  await second.goto('/account');
  await button(second, 'Sign out').click();
  await expect(text(second, '1 find will stay on this device', false)).toBeVisible();
  await second.close();

  await page.getByRole('button', { name: /On the other device 5/ }).click();
  await expect(text(page, 'Sent')).toBeVisible();
  expect(await stored(member)).toMatchObject([{ count: 5, lifeStage: 'adult', note: 'From the phone' }]);
});

test.describe('with an imported list', () => {
  test.use({ serviceWorkers: 'allow' });

  test('names, own finds and thumbnails are there without signal', async ({ page, context, server }) => {
    const list = join(server.env.FELTBOG_DATA, 'list.json');
    const entry = {
      id: 'a',
      name: { scientificName: 'Danaus chrysippus', rank: 'species' },
      classification: [{ name: 'Nymphalidae', rank: 'family' }],
    };
    await writeFile(list, JSON.stringify([entry]));
    await server.cli('import', 'species', list);
    const speciesId = await apiClient(server.address).speciesId('chrysippus');
    const member = await signUp(server.address);
    await member.report({ photoIds: [await member.photoId()] });

    const thumbnail = page.waitForResponse(/size=thumb/);
    await signIn(page, member);
    await thumbnail;
    await isKeptOnDevice(page);
    await context.setOffline(true);
    await page.goto('/observations');
    await expect(page.getByRole('link', { name: /Dagpåfugleøje/ }).locator('img')).toHaveAttribute('src', /^blob:/);
    await page.goto(`/report?speciesId=${speciesId}`);
    await expect(text(page, 'Danaus chrysippus')).toBeVisible();
    await button(page, 'Change species').click();
    await chooseSpecies(page, 'chrysip', 'Danaus');
    await expect(page.locator('canvas')).toBeVisible();
  });
});
