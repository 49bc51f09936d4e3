import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { waitFor } from '@testing-library/react-native';
import { apiClient, PASSWORD, plainPhoto } from '../../server/test/support/client.ts';
import { feltbog, serveInProcess } from '../../server/test/support/command-line.ts';
import { authHeaders } from '../src/api/client.ts';
import { usePreferences } from '../src/settings/preferences.ts';
import {
  act,
  addPhoto,
  device,
  fireEvent,
  openApp,
  press,
  screen,
  see,
  signedInMember,
  type,
  withServer,
} from './support/phone.ts';

const server = withServer();
const stored = async (member) => (await member.get('/observations/mine')).body.items;
const AARHUS = { latitude: 56.1572, longitude: 10.2107, accuracy: 8 };
const moveTo = (coords) => act(() => device.moveTo({ ...AARHUS, ...coords }));

beforeEach(() => Object.assign(device, { coords: AARHUS, firstFixAgeMs: 0, isFull: () => false }));
afterEach(() => jest.restoreAllMocks());

async function startReport() {
  const member = await signedInMember(server);
  await openApp('/report');
  await type('Species', 'solsort');
  await press(/^Solsort/);
  await press(/It is wild/);
  return member;
}

async function saved(member) {
  await press('Save');
  await see('Sent');
  return (await stored(member))[0];
}

test('acceptance check 11: finds saved in flight mode wait, and are sent on reconnecting', async () => {
  const member = await startReport();
  await act(() => device.setOnline(false));
  await addPhoto('Camera');
  await press('Save and next');
  await press('Solsort');
  await press('Save');
  await see('Waiting to send');
  await act(() => device.setOnline(true));
  await see('Sent');
  expect((await stored(member)).map(({ photoIds }) => photoIds.length).sort()).toEqual([0, 1]);
});

test('an old fix is not used, better ones are, and the find stays where it was made', async () => {
  device.firstFixAgeMs = 600_000;
  const member = await startReport();
  await press('Save');
  await see('Finding your position…');
  expect(await stored(member)).toEqual([]);

  await moveTo({ latitude: 56.1644, accuracy: 900 });
  await see(/worse than 100 m/);
  await see(/^Position accurate to 900\sm/);
  await moveTo({ latitude: 56.1644, accuracy: 60 });
  expect(screen.queryByText(/worse than 100 m/)).toBeNull();
  await moveTo({ latitude: 56.1645, accuracy: 6 });

  const now = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + 180_000);
  await moveTo({ latitude: 56.17, accuracy: 4 });
  expect(await saved(member)).toMatchObject({ lat: 56.1645, accuracyM: 6, positionSource: 'gps' });
});

test('a report turns into a request for help, and keeps its photo', async () => {
  const member = await signedInMember(server);
  await openApp('/report');
  await addPhoto('Camera');
  await press(/It is wild/);
  await press('Save');
  await see(/^Not saved/);
  await press('I don’t know the species');
  await press('Plants');
  expect(screen.queryByText(/^Not saved/)).toBeNull();
  expect(await saved(member)).toMatchObject({ status: 'pendingId', categoryGroupId: 'plants', photos: [{}] });
});

test('a device with only an old fix offers it', async () => {
  device.firstFixAgeMs = 600_000;
  const member = await startReport();
  await press('Use the last known position');
  expect(await saved(member)).toMatchObject({ lat: 56.1572, positionSource: 'gps' });
});

test('a pin placed by hand stays when a better fix arrives', async () => {
  const member = await startReport();
  await press('Type coordinates');
  await type('Latitude', '56.3');
  await moveTo({ accuracy: 4 });
  expect(await saved(member)).toMatchObject({ lat: 56.3, positionSource: 'hand', atlasSquare: '32U57624' });
});

test('a library photo gives its date and place', async () => {
  const member = await startReport();
  const uri = join(device.folder, 'skagen.jpg');
  writeFileSync(uri, await plainPhoto());
  device.pickedAssets = [
    { uri, exif: { DateTimeOriginal: '2026:07:01 00:30:00', GPSLatitude: 57.74, GPSLongitude: 10.63 } },
  ];
  await press('Photo library');
  await see(/^From the photo: 1 July 2026, 00:30/);
  await moveTo({ accuracy: 3 });
  expect(await saved(member)).toMatchObject({
    observedAt: '2026-06-30T22:30:00.000Z',
    lat: 57.74,
    positionSource: 'photo',
  });
});

test('a full device says so and keeps the form, and a killed app offers the draft back', async () => {
  const member = await startReport();
  await addPhoto('Camera');
  await type('Note (optional)', 'In the hedge');
  device.isFull = () => true;
  await press('Save');
  await see(/could not be stored on this device/);
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('In the hedge');
  device.isFull = () => false;

  await screen.unmount();
  device.coords = { ...AARHUS, latitude: 55.5 };
  await openApp();
  await see(/^Unsaved find: Solsort/);
  expect(await stored(member)).toEqual([]);
  await press('Continue');
  expect(await saved(member)).toMatchObject({ note: 'In the hedge', lat: AARHUS.latitude, photos: [{}] });
});

test('My observations is searched, and has a life list', async () => {
  const member = await signedInMember(server);
  await member.report({ count: 12, hidePlace: true });
  await member.report({ speciesId: await member.speciesId('Gøg') });
  await openApp('/observations');
  await screen.findByRole('link', { name: /Dagpåfugleøje.*Count\s12.*Hidden/ });
  await press('Search and filter');
  await type('Search your finds', 'gøg');
  expect(screen.queryByText('Dagpåfugleøje')).toBeNull();
  await press('Life list');
  await see('First found 14 July 2026 · 1 find');
});

test('an edit of a find that was deleted elsewhere shows why, and is saved as a new find', async () => {
  const member = await signedInMember(server);
  const { id } = await member.report();
  await openApp(`/observations/${id}/edit`);
  await type('Count', '4');
  await member.delete(`/observations/${id}`);
  await press('Save');
  await see(/deleted on another device/);
  await press('Save as a new find');
  await see('Sent');
  expect(await stored(member)).toMatchObject([{ count: 4, version: 1 }]);
});

test('a photo that was taken while Android ended the app joins its draft', async () => {
  const member = await startReport();
  await addPhoto('Camera');
  await screen.unmount();
  device.pendingAssets = [...device.pickedAssets];
  await openApp();
  await press('Continue');
  expect(await saved(member)).toMatchObject({ species: { danishName: 'Solsort' }, photos: [{}, {}] });
});

test('signing out without signal ends the sign-in when the signal is back', async () => {
  await signedInMember(server);
  const phone = apiClient(server.address, device.secrets.get('token'));
  device.online = false;
  await openApp('/account');
  await press('Sign out');
  await see(/^You have no signal/);
  await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await see('Sign in');

  await screen.unmount();
  await openApp();
  await see('Sign in');
  expect(authHeaders()).toEqual({});
  await act(() => device.setOnline(true));
  await waitFor(() => expect(device.secrets.has('token')).toBe(false));
  expect((await phone.get('/account')).status).toBe(401);
});

test('after `feltbog restore`, a find that is newer than the backup is sent again', async () => {
  const member = await startReport();
  const backup = join(device.folder, 'backup.tar');
  const env = { FELTBOG_DATA: join(device.folder, 'restored') };
  await server.cli('backup', backup);
  await addPhoto('Camera');
  const { id, photoIds } = await saved(member);
  await screen.unmount();

  expect(await feltbog(env, 'restore', backup)).toMatchObject({ code: 0 });
  const restored = await serveInProcess({ env });
  try {
    await usePreferences.save({ serverUrl: restored.address });
    await openApp();
    await press('Sign in');
    await type('E-mail', member.email);
    await type('Password', PASSWORD);
    await press('Sign in', 'button');
    await press('Send again');
    await see('All is sent.');
    const finds = await stored(apiClient(restored.address, device.secrets.get('token')));
    expect(finds).toMatchObject([{ id, photoIds, photos: [{ width: 2048 }] }]);
  } finally {
    await usePreferences.save({ serverUrl: server.address });
    await restored.stop();
  }
});
