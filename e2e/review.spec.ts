import { signUp } from '../server/test/support/client.ts';
import { button, chooseSpecies, confirmWild, expect, field, link, signIn, test, text } from './support/fixtures.ts';

async function signInAs(role, page, server) {
  const member = await signUp(server.address, 'Volunteer');
  await server.cli('user', 'grant', member.email, role);
  await signIn(page, member);
}

/** Reports one find a day, of a species that no other test reports, so that a filter leaves just these. */
async function reportMany(owner, name, variations) {
  const speciesId = await owner.speciesId(name);
  const finds = [];
  for (const [day, changes] of variations.entries()) {
    const observedAt = new Date(Date.UTC(2025, 4, 1 + day, 10)).toISOString();
    finds.push(await owner.report({ speciesId, observedAt, ...changes }));
  }
  return finds;
}

async function openQueueOf(page, name) {
  await link(page, 'Review').first().click();
  await button(page, 'Species filter: All species').click();
  await chooseSpecies(page.getByRole('dialog'), name);
}

const statusOf = async (owner, { id }) => (await owner.get(`/observations/${id}`)).body.status;

test.describe('on a desk', () => {
  test.use({ viewport: { width: 1360, height: 860 } });

  test('a reviewer clears the queue with keys, bulk approval and undo', async ({ page, server }) => {
    const owner = await signUp(server.address);
    const variations = [{}, {}, { accuracyM: 800 }, ...Array(57).fill({})];
    const [first, second, vague] = await reportMany(owner, 'Sørgekåbe', variations);
    await signInAs('reviewer', page, server);
    await openQueueOf(page, 'Sørgekåbe');
    const expectStatus = (words) => expect(text(page, words)).toBeVisible();
    await expectStatus('60 waiting');
    await expect(text(page, 'The position may be off by 800 m.')).toBeVisible();

    await page.keyboard.press('r');
    await expect(text(page, 'The place looks wrong.')).toBeVisible();
    await page.keyboard.press('a');
    await page.keyboard.press('4');
    await expectStatus('59 waiting · 1 rejected');
    expect((await owner.get(`/observations/${vague.id}`)).body.rejectReason).toBe('The place looks wrong.');

    await page.keyboard.press('a');
    await page.keyboard.press('u');
    await expectStatus('59 waiting · 1 taken back');
    expect(await statusOf(owner, first)).toBe('identified');

    await owner.patch(`/observations/${first.id}`, { version: 3, count: 40 });
    await page.keyboard.press('a');
    await expect(text(page, 'Count: 1 → 40')).toBeVisible();
    await expect(button(page, 'Approve')).toBeDisabled();
    await page.keyboard.press('c');
    await page.keyboard.press('a');
    await expectStatus('58 waiting · 1 approved');

    const [late] = await reportMany(owner, 'Sørgekåbe', [{ lat: 55.4, accuracyM: 300 }]);
    await page.keyboard.press('s');
    await page.keyboard.press('Shift+A');
    await expectStatus('11 waiting · 48 approved');
    await page.keyboard.press('u');
    await expectStatus('59 waiting · 48 taken back');
    expect(await statusOf(owner, second)).toBe('identified');
    await page.keyboard.press('s');
    await button(page, 'Approve 58 selected').click();

    await expect(text(page, 'The position may be off by 300 m.')).toBeVisible();
    await page.keyboard.press('a');
    await expect(text(page, 'No waiting find matches the filter')).toBeVisible();
    for (const find of [first, second, late]) expect(await statusOf(owner, find)).toBe('approved');
  });

  test('an admin edits the sensitive list, and the owner then shows the place again', async ({
    page,
    otherPage,
    server,
  }) => {
    const owner = await signUp(server.address);
    const [find] = await reportMany(owner, 'Ilia', [{}]);
    await signInAs('admin', page, server);
    await page.goto('/admin/sensitive-species');
    await expect(page.getByRole('listitem').filter({ hasText: 'Fruesko' })).toContainText("Feltbog's choice");
    await chooseSpecies(page, 'Ilia');
    await button(page, 'Hide its finds').click();
    await expect(text(page, 'Ilia is on the list. Finds newly hidden: 1.')).toBeVisible();
    await button(page, 'Remove Ilia').click();
    await button(page, 'Remove').click();
    await expect(button(page, 'Remove Ilia')).toBeHidden();

    await signIn(otherPage, owner);
    await otherPage.goto(`/observations/${find.id}`);
    await button(otherPage, 'Make the place public').click();
    await otherPage.getByRole('dialog').getByRole('button', { name: 'Make the place public' }).click();
    await expect(text(otherPage, 'Place: hidden → public')).toBeVisible();
  });
});

test('on a phone, a rejection needs a reason, survives a lost signal, and enters the history', async ({
  page,
  server,
}) => {
  const owner = await signUp(server.address);
  const [find] = await reportMany(owner, 'Hvid admiral', [{ photoIds: [await owner.photoId()] }]);
  await signInAs('reviewer', page, server);
  await openQueueOf(page, 'Hvid admiral');
  await expect(text(page, '1 waiting')).toBeVisible();
  const confirm = page.getByRole('dialog').getByRole('button', { name: 'Reject' });
  await button(page, 'Reject').click();
  await confirm.click();
  await expect(text(page, 'Give a reason for rejecting.')).toBeVisible();
  await field(page, 'Another reason').fill('It is an Iris');
  await page.context().setOffline(true);
  await confirm.click();
  await expect(text(page, 'The server cannot be reached.').first()).toBeVisible();
  await page.context().setOffline(false);
  await button(page, 'Reject').click();
  await expect(field(page, 'Another reason')).toHaveValue('It is an Iris');
  await confirm.click();
  await expect(text(page, '0 waiting · 1 rejected')).toBeVisible();

  await owner.patch(`/observations/${find.id}`, { version: 2, lat: 56.1662, lon: 10.2107 });
  await button(page, 'Refresh').click();
  await expect(text(page, 'Rejected earlier: It is an Iris')).toBeVisible();
  await expect(text(page, 'Position: moved 1 km')).toBeVisible();
  await link(page, 'Open the find').click();
  await expect(text(page, 'History')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(page.getByRole('listitem').filter({ visible: true })).toHaveText([
    /^Approved by a reviewer/,
    /^Edited by the owner.*moved 1 km/,
    /^Rejected by a reviewer.*It is an Iris/,
    /^Reported/,
  ]);
});

test('a first report says what becomes public, and a doubt does not block the next', async ({ page, member }) => {
  const notice = text(page, 'Everyone can see your find', false);
  const doubt = text(page, 'Likely a duplicate', false);
  for (const isFirst of [true, false]) {
    await page.goto('/report');
    await chooseSpecies(page, 'Gråspurv');
    await confirmWild(page);
    // A fixed day, so that the two reports cannot fall on either side of midnight.
    await field(page, 'Date and time').fill('2025-05-01T12:00');
    await expect(isFirst ? notice : doubt).toBeVisible();
    await expect(isFirst ? doubt : notice).toBeHidden();
    await button(page, 'Save').click();
    await expect(text(page, 'Sent')).toBeVisible();
  }
  expect((await member.get('/observations/mine')).body.items).toHaveLength(2);
});
