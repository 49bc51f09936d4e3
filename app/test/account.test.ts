import { waitFor } from '@testing-library/react-native';
import { apiClient, PASSWORD, signUp } from '../../server/test/support/client.ts';
import { device, fireEvent, openApp, press, screen, see, signedInMember, type, withServer } from './support/phone.ts';

const server = withServer();
const NEW_PASSWORD = 'otters at the old mill';

test('a member changes name and password, and the phone stays signed in', async () => {
  const member = await signedInMember(server);
  await openApp('/account');
  await type('Display name', 'Åse Hede');
  await press('Save');
  await see('Åse Hede');

  await press('Change password');
  await type('Current password', PASSWORD);
  await type('New password', NEW_PASSWORD);
  await fireEvent(screen.getByLabelText('New password'), 'submitEditing');
  await waitFor(() => expect(device.toasts).toContain('Your password has been changed'));
  expect((await member.get('/account')).status).toBe(401);
  expect((await apiClient(server.address, device.secrets.get('token')).get('/account')).status).toBe(200);
});

test('a reset link signs the member in with a new password', async () => {
  const { email } = await signUp(server.address);
  const [path] = (await server.cli('user', 'reset', email)).stdout.match(/\/reset-password#\w+/);
  await openApp(path);
  await type('New password', NEW_PASSWORD);
  await press('Set password');
  await press('Account');
  expect(await see(email)).toBeOnTheScreen();
});

test('a member erases their finds and leaves', async () => {
  const member = await signedInMember(server);
  const find = await member.report();
  await openApp('/account');
  await press('Delete my account');
  await press('Erase them');
  await type('Current password', PASSWORD);
  await press('Delete for good');
  await see('Sign in');
  expect(device.secrets.has('token')).toBe(false);
  expect((await server.visitor.get(`/observations/${find.id}`)).status).toBe(404);
});
