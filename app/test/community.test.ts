import { signUp } from '../../server/test/support/client.ts';
import { ask, comment, discussion, seen, suggest } from '../../server/test/support/community.ts';
import { addPhoto, openApp, press, screen, see, signedInMember, type, withServer } from './support/phone.ts';

const server = withServer();

test('acceptance check 3: a determination request appears in another member’s help feed', async () => {
  const member = await signedInMember(server);
  await openApp();
  await press('Species determination');
  await press('Plants');
  await addPhoto();
  await press(/It is wild/);
  await press('Save');
  await see('Sent');
  const [{ id }] = (await member.get('/observations/mine')).body.items;
  const feed = await (await signUp(server.address)).get('/requests?groupId=plants');
  expect(feed.body.items[0].find).toMatchObject({ id, status: 'pendingId' });
});

test('acceptance check 3: a helper opens a request from the feed, and suggests a species', async () => {
  const find = await ask(await signUp(server.address), { categoryGroupId: 'birds' });
  await signedInMember(server);
  await openApp();
  await press('Help others');
  await press(/^Birds/);
  await press('Suggest a species');
  await type('Species', 'solsort');
  await press(/^Solsort/);
  await type('How can you tell? (optional)', 'Yellow bill');
  await press('Send suggestion');
  await see('Change your suggestion');
  expect((await discussion(server.visitor, find)).suggestions).toMatchObject([{ comment: 'Yellow bill' }]);
});

test('acceptance check 4: one’s own request has no suggest button', async () => {
  const find = await ask(await signedInMember(server));
  await openApp(`/observations/${find.id}`);
  await see(/No suggestions yet/);
  expect(screen.queryByText('Suggest a species')).toBeNull();
});

test('acceptance check 5: the owner hears of a suggestion, and accepts it', async () => {
  const member = await signedInMember(server);
  const find = await ask(member);
  await suggest(await signUp(server.address, 'Helper'), find, '1');
  await openApp();
  await screen.findByLabelText('1 unread');
  await press(/^Inbox/);
  await press(/Helper suggests Dagpåfugleøje/);
  await press('Accept Dagpåfugleøje');
  await see('Accepted');
  await see('Sent');
  expect(screen.getAllByText('Dagpåfugleøje')).toHaveLength(2);
  expect(await seen(member, find)).toMatchObject({ status: 'identified', speciesId: '1' });
});

test('the owner of a hidden find answers one helper, whom they then block', async () => {
  const [member, helper] = [await signedInMember(server), await signUp(server.address, 'Helper')];
  const find = await ask(member, { hidePlace: true });
  await comment(helper, find, 'Where?');
  await openApp(`/observations/${find.id}`);
  await type('Write a comment', 'I will not say');
  await press('Send comment');
  await see('To Helper');
  expect((await discussion(helper, find)).comments[1]).toMatchObject({ text: 'I will not say', author: null });
  await press('Flag');
  await press('Block Helper');
  await press('Back');
  await press(/^Inbox/);
  await press('Blocked members');
  expect(await screen.findByRole('button', { name: 'Unblock Helper' })).toBeOnTheScreen();
});
