import { hasReferenceData, referenceFile } from '../core/test/reference-data.ts';
import { hasModel, modelEnv } from '../scripts/test-model.ts';
import { addPhoto, button, confirmWild, expect, link, test, text } from './support/fixtures.ts';

test.use({ serverOptions: { env: modelEnv } });

async function askAboutButterfly(page, photo?) {
  await link(page, 'Species determination').click();
  await button(page, 'Plants').click();
  await addPhoto(page, photo);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
  await expect(button(page, 'Auto-identify')).toBeHidden();
  await button(page, 'Change category').click();
  await button(page, 'Butterflies (adult, diurnal)').click();
  await confirmWild(page);
}

test('acceptance check 6: Auto-identify shows up to three suggestions with confidence', async ({ page, member }) => {
  test.skip(!hasModel() || !hasReferenceData, 'needs the model and a real photo');
  await askAboutButterfly(page, referenceFile('butterflies/Aglais_io/001.jpg'));
  // On a busy machine the model can take more than the app's 20 s to load.
  await expect(async () => {
    await button(page, 'Auto-identify').click();
    await expect(page.getByRole('link', { name: /Dagpåfugleøje.*\d+ %$/ })).toBeVisible({ timeout: 22_000 });
  }).toPass();
  await expect(page.getByRole('link', { name: /% · uncertain/ })).toHaveCount(2);

  await button(page, 'Choose Dagpåfugleøje').click();
  await button(page, 'Save').click();
  await expect(text(page, 'Sent')).toBeVisible();
  const [find] = (await member.get('/observations/mine')).body.items;
  expect(find).toMatchObject({ status: 'identified', speciesId: '1' });
  expect((await member.get(`/observations/${find.id}/discussion`)).body.suggestions).toMatchObject([
    { source: 'auto', confidence: expect.any(Number) },
  ]);
});

test('an answer from outside the list is refused, and the members can be asked, also to retry later', async ({
  page,
  member,
}) => {
  const species = [{ id: '1', scientificName: 'Aglais io', danishName: 'Dagpåfugleøje', groupId: 'butterflies' }];
  let scientificName = 'Danaus gilippus';
  let sent = '';
  await page.route('**/api/v1/recognition', (route) => route.fulfill({ json: { available: true, species } }));
  await page.route('**/api/v1/recognize', (route) => {
    sent = route.request().postData() ?? '';
    return route.fulfill({ json: [{ scientificName, confidence: 0.3 }] });
  });
  await askAboutButterfly(page);
  await button(page, 'Auto-identify').click();
  await expect(text(page, 'Automatic identification unavailable')).toBeVisible();
  await button(page, 'Ask the members instead').click();
  await expect(text(page, 'Needs identification')).toBeVisible();
  await expect(text(page, 'Sent')).toBeVisible();

  scientificName = 'Aglais io';
  await button(page, 'Auto-identify').click();
  await button(page, 'Point at the butterfly').click();
  await button(page.getByRole('dialog'), 'Point at the butterfly').click({ position: { x: 34, y: 20 } });
  await expect.poll(() => sent).toMatch(/name="focusX"\s+0\.(09|10)/);
  await button(page, 'Point at the butterfly').click();
  for (const key of ['ArrowRight', 'Enter'])
    await button(page.getByRole('dialog'), 'Point at the butterfly').press(key);
  await expect.poll(() => sent).toMatch(/name="focusX"\s+0\.55/);
  await button(page, 'Choose Dagpåfugleøje').click();
  await expect.poll(async () => (await member.get('/observations/mine')).body.items[0].status).toBe('identified');
});
