import { accountsApi } from '../../core/src/accounts/api.ts';
import { PASSWORD, signUp } from '../../server/test/support/client.ts';
import { beginSession } from '../src/accounts/signing.ts';
import { api } from '../src/api/client.ts';
import { fireEvent, openApp, press, screen, see, signedInMember, type, withServer } from './support/phone.ts';

const server = withServer();

async function signInAs(role) {
  const { email } = await signUp(server.address);
  await server.cli('user', 'grant', email, role);
  await beginSession(() => api(accountsApi.signIn, { body: { email, password: PASSWORD } }));
}

test('a reviewer rejects, undoes, meets a change and approves in bulk', async () => {
  const owner = await signUp(server.address);
  const vague = await owner.report({ accuracyM: 800 });
  const plain = [await owner.report({ speciesId: '2' }), await owner.report({ speciesId: '3' })];
  const stored = async ({ id }) => (await owner.get(`/observations/${id}`)).body;
  await signInAs('reviewer');
  await openApp('/review');
  await see('The position may be off by 800 m.');

  await press('Reject');
  await press('The place looks wrong.');
  await see('2 waiting · 1 rejected');
  expect(await stored(vague)).toMatchObject({ status: 'rejected', rejectReason: 'The place looks wrong.' });
  await press('Undo');
  await see('3 waiting · 1 taken back');

  await owner.patch(`/observations/${vague.id}`, { version: 3, count: 40 });
  await press('Approve');
  await see(/1 → 40/);
  await press('I have seen the change');

  await press('List');
  await press('Select those without doubts');
  await press('Approve 2 selected');
  await see('1 waiting · 2 approved');
  for (const find of plain) expect((await stored(find)).status).toBe('approved');

  await press('Card');
  await press('Open the find');
  await see('Decision taken back');
});

test('a newcomer is told what becomes public', async () => {
  await signedInMember(server);
  await openApp('/report');
  expect(await see(/^Everyone can see your find/)).toBeOnTheScreen();
});

test('an admin puts a species on the sensitive list, and takes another off', async () => {
  await signInAs('admin');
  await openApp('/admin/sensitive-species');
  await type('Species', 'klokkefrø');
  await press(/^Klokkefrø/);
  await press('Hide its finds');
  await see('On the list (27)');
  await press('Remove Fruesko');
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Remove' })).at(-1));
  await see('On the list (26)');
  expect(screen.queryByText('Fruesko')).toBeNull();
});
