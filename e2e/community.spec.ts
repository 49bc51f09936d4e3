import { signUp } from '../server/test/support/client.ts';
import { ask, comment, notices, seen, suggest } from '../server/test/support/community.ts';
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

const confirm = (page, label) => button(page.getByRole('dialog'), label).click();

test('acceptance check 3: a determination request appears in another member’s help feed', async ({
  server,
  page,
  member,
  otherPage,
}) => {
  await link(page, 'Species determination').click();
  await expect(button(page, 'Camera')).toBeInViewport();
  await button(page, 'Plants').click();
  await addPhoto(page);
  await confirmWild(page);
  await button(page, 'Save').click();
  await expect(text(page, 'Sent')).toBeVisible();
  const [find] = (await member.get('/observations/mine')).body.items;
  expect(find.status).toBe('pendingId');

  await signIn(otherPage, await signUp(server.address));
  await link(otherPage, 'Help others').click();
  await button(otherPage, 'Group: All groups').click();
  await otherPage.getByRole('radio', { name: 'Plants' }).click();
  await otherPage
    .getByRole('link', { name: /^Plants/ })
    .first()
    .click();
  await expect(otherPage).toHaveURL(`/observations/${find.id}`);
  await expect(button(otherPage, 'Suggest a species')).toBeVisible();
});

test('acceptance check 4: one’s own request has no suggest button', async ({ page, member }) => {
  await page.goto(`/observations/${(await ask(member)).id}`);
  await expect(text(page, 'No suggestions yet.', false)).toBeVisible();
  await expect(button(page, 'Suggest a species')).toHaveCount(0);
});

test('acceptance check 5: the owner hears of a suggestion, and accepts it', async ({
  server,
  page,
  member,
  otherPage,
}) => {
  const [find, helper] = [await ask(member), await signUp(server.address, 'Helper')];
  await signIn(otherPage, helper);
  await otherPage.setViewportSize({ width: 1360, height: 700 });
  await otherPage.goto(`/observations/${find.id}`);
  await expect(button(otherPage, 'Suggest a species')).toBeInViewport();
  await button(otherPage, 'Suggest a species').click();
  await button(otherPage, 'Send suggestion').click();
  await expect(text(otherPage, 'Choose a species.')).toBeVisible();
  await chooseSpecies(otherPage, 'Blå Anemone');
  await field(otherPage, 'How can you tell? (optional)').fill('Three-lobed <b>leaves</b>');
  await button(otherPage, 'Send suggestion').click();
  await expect(button(otherPage, 'Withdraw')).toBeVisible();

  await page.reload();
  await expect(link(page, 'Inbox 1 unread').first()).toBeVisible();
  await link(page, '1 new').click();
  await page.getByRole('link', { name: /Helper suggests Blå Anemone.*<b>leaves/ }).click();
  await expect(button(page, 'Accept Blå Anemone')).toBeInViewport();
  await button(page, 'Accept Blå Anemone').click();
  await expect(text(page, 'Identified')).toBeVisible();
  await expect(text(page, 'Blå Anemone')).toHaveCount(2);
  await field(page, 'Write a comment').fill('Thank you');
  await button(page, 'Send comment').click();
  await expect(field(page, 'Write a comment')).toHaveValue('');
  await expect.poll(async () => (await notices(helper)).map(({ kind }) => kind).sort()).toEqual(['accepted', 'reply']);
  expect((await member.get('/inbox/unread')).body.count).toBe(0);
});

test('a double tap on the second Accept gives that species, once', async ({ server, page, member }) => {
  const find = await ask(member);
  const speciesId = await member.speciesId('Solsort');
  await suggest(await signUp(server.address), find, '1');
  await suggest(await signUp(server.address), find, speciesId);
  await page.goto(`/observations/${find.id}`);
  await button(page, 'Accept Solsort').dblclick();
  await expect.poll(() => seen(member, find)).toMatchObject({ speciesId, status: 'identified', version: 2 });
  await expect(text(page, 'Sent')).toBeVisible();
  await expect(text(page, 'Accepted')).toHaveCount(1);
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a member flags and blocks; an admin removes, suspends and reads the log', async ({
  server,
  page,
  member,
  otherPage,
}) => {
  const [find, pest, admin] = [await ask(member), await signUp(server.address, 'Pest'), await signUp(server.address)];
  await comment(pest, find, 'Buy cheap binoculars');
  await server.cli('user', 'grant', admin.email, 'admin');

  await page.goto(`/observations/${find.id}`);
  await button(page, 'Flag').click();
  await page.getByRole('radio', { name: 'Spam or advertising' }).click();
  await confirm(page, 'Send flag');
  await button(page, 'Flag').click();
  await confirm(page, 'Block Pest');
  await expect(text(page, 'Buy cheap binoculars')).toHaveCount(0);
  await page.goto('/blocked');
  await button(page, 'Unblock Pest').click();
  await expect(text(page, 'You have not blocked anyone')).toBeVisible();

  await signIn(otherPage, admin);
  await otherPage.goto('/admin/flags');
  await link(otherPage, 'By Pest').click();
  await otherPage.getByRole('button', { name: /^Pest/ }).click();
  await otherPage.getByRole('checkbox', { name: /^Reviewer/ }).click();
  await expect(otherPage.getByRole('button', { name: /^Pest Reviewer/ })).toBeVisible();
  await button(otherPage, 'Reset link').click();
  await expect(otherPage.getByRole('dialog').getByRole('textbox')).toHaveValue(/^http.*reset/);
  await confirm(otherPage, 'Close');
  await button(otherPage, 'Suspend').click();
  await confirm(otherPage, 'Suspend');
  await expect(button(otherPage, 'Reinstate')).toBeVisible();
  expect((await pest.get('/inbox')).status).toBe(401);
  await button(otherPage, 'Back').click();
  await button(otherPage, 'Remove').click();
  await confirm(otherPage, 'Remove');
  await expect(text(otherPage, 'Nothing is flagged')).toBeVisible();
  await otherPage.goto('/admin/log');
  await expect(text(otherPage, 'Pest · Spam or advertising')).toBeVisible();
});
