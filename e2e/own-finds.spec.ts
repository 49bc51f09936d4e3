import sharp from 'sharp';
import { plainPhoto } from '../server/test/support/client.ts';
import { addPhoto, button, confirmWild, expect, field, link, test, text } from './support/fixtures.ts';

const stored = async (member) => (await member.get('/observations/mine')).body.items;

async function photoWith(exif) {
  return {
    name: 'find.jpg',
    mimeType: 'image/jpeg',
    buffer: await sharp(await plainPhoto())
      .withExif(exif)
      .toBuffer(),
  };
}

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('a library photo gives its Danish time and place, or makes the form ask', async ({ page, member }) => {
    const gps = {
      GPSLatitudeRef: 'N',
      GPSLatitude: '57/1 44/1 24/1',
      GPSLongitudeRef: 'E',
      GPSLongitude: '10/1 37/1 48/1',
    };
    await page.goto('/report?speciesId=1');
    await confirmWild(page);
    await addPhoto(page, await photoWith({ IFD2: { DateTimeOriginal: '2025:10:26 02:30:00' }, IFD3: gps }));
    await expect(text(page, 'From the photo: 26 October 2025, 02:30', false)).toBeVisible();
    await button(page, 'Save and next').click();

    await button(page, 'Dagpåfugleøje').click();
    await addPhoto(page, await photoWith({ IFD2: { DateTimeOriginal: '2026:07:01 00:30:00' } }));
    await button(page, 'Save').click();
    await expect(text(page, 'Pick the position on the map, or type its coordinates.')).toBeVisible();
    await button(page, 'Yes, here').click();
    await expect(text(page, '± 8 m · GPS', false)).toBeVisible();
    await button(page, 'Save').click();
    await expect(text(page, '1 July 2026, 00:30')).toBeVisible();

    await link(page, 'Edit').click();
    await button(page, 'One more').click();
    await button(page, 'Save').click();
    await expect
      .poll(() => stored(member))
      .toMatchObject([
        { observedAt: '2026-06-30T22:30:00.000Z', positionSource: 'gps', count: 2 },
        { observedAt: '2025-10-26T00:30:00.000Z', positionSource: 'photo', lat: expect.closeTo(57.74, 5) },
      ]);
  });

  test('a phone that is two minutes fast can save, and the find shows in Danish time', async ({ page, member }) => {
    await page.clock.setSystemTime(Date.now() + 120_000);
    await page.goto('/report?speciesId=1');
    await confirmWild(page);
    await button(page, 'Type coordinates').click();
    await field(page, 'Latitude').fill('56');
    await field(page, 'Longitude').fill('10');
    await button(page, 'Save').click();
    await expect(text(page, 'Sent')).toBeVisible();
    const observedAt = new Date((await stored(member))[0].observedAt);
    expect(observedAt.getTime()).toBeGreaterThan(Date.now());
    const danish = observedAt.toLocaleTimeString('en-GB', { timeZone: 'Europe/Copenhagen', timeStyle: 'short' });
    await expect(text(page, `, ${danish}`, false)).toBeVisible();
  });
});

test('on a desk, My observations pages and filters beside a map, and the life list sorts the Danish way', async ({
  page,
  member,
}) => {
  for (const name of ['Ål', 'Ørred', 'Gøg', 'Ederfugl'])
    await member.report({ speciesId: await member.speciesId(name) });
  for (let count = 0; count < 50; count++) await member.report({ lat: 55.5 });
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto('/observations');
  const rows = page
    .getByRole('main')
    .getByRole('link')
    .filter({ hasText: /32U|First found/ });
  await expect(rows).toHaveCount(50);
  await button(page, 'Show more').click();
  await expect(rows).toHaveCount(54);

  await field(page, 'Search your finds').fill('goeg');
  await expect(rows).toHaveText([/Gøg/]);
  await expect(button(page, '1 find')).toBeVisible();
  await field(page, 'Search your finds').clear();
  await page.getByRole('radio', { name: 'Life list' }).click();
  await page.getByRole('radio', { name: 'By name' }).click();
  await expect(rows).toHaveText([/^Dagpåfugleøje.*50 finds/, /^Ederfugl/, /^Gøg/, /^Ørred/, /^Ål/]);
});
