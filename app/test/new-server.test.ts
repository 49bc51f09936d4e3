import { apiClient, PASSWORD } from '../../server/test/support/client.ts';
import { serveInProcess } from '../../server/test/support/command-line.ts';
import { usePreferences } from '../src/settings/preferences.ts';
import {
  act,
  addPhoto,
  device,
  openApp,
  press,
  screen,
  see,
  signedInMember,
  type,
  withServer,
} from './support/phone.ts';

withServer();

test('a find that waited while the server was set up anew is sent to the new account with that e-mail', async () => {
  let server = await serveInProcess();
  try {
    await usePreferences.save({ serverUrl: server.address });
    const { email } = await signedInMember(server);
    await openApp('/report');
    await act(() => device.setOnline(false));
    await type('Species', 'solsort');
    await press(/^Solsort/);
    await press(/It is wild/);
    await addPhoto('Camera');
    await press('Save');
    await see('Waiting to send');
    await screen.unmount();

    await server.stop();
    server = await serveInProcess({ args: ['--port', new URL(server.address).port] });
    device.online = true;
    await openApp();
    await press('Sign in');
    await see(/^If the server has lost your account/);
    await press('Create account');
    await type('Display name', 'Anna');
    await type('E-mail', email);
    await type('Password', PASSWORD);
    await press(/I accept the terms/);
    await press('Create account', 'button');
    await press('See the finds');
    await see('Solsort');
    await press('Send to this account');
    await see('All is sent.');
    const { body } = await apiClient(server.address, device.secrets.get('token')).get('/observations/mine');
    expect(body.items).toMatchObject([{ species: { danishName: 'Solsort' }, photos: [{ width: 2048 }] }]);
  } finally {
    await server.stop();
  }
});
