import { Platform } from 'react-native';
import { PASSWORD } from '../../server/test/support/client.ts';
import {
  addPhoto,
  device,
  fireEvent,
  openApp,
  pickDate,
  press,
  screen,
  see,
  signedInMember,
  type,
  withServer,
} from './support/phone.ts';

const server = withServer();
const stored = async (member) => (await member.get('/observations/mine')).body.items;

async function startReport() {
  const member = await signedInMember(server);
  await openApp();
  await press('Report');
  await type('Species', 'solsort');
  await press(/^Solsort/);
  await press(/It is wild/);
  return member;
}

test('a visitor who wants to report signs up, and comes back to the form', async () => {
  await openApp();
  await press('Report');
  await press('Create account');
  await type('Display name', 'Newcomer');
  await type('E-mail', 'newcomer@example.org');
  await type('Password', PASSWORD);
  await press(/I accept the terms/);
  await press('Create account');
  expect(await screen.findByLabelText('Species')).toBeOnTheScreen();
  expect(device.secrets.get('token')).toMatch(/^ey/);
});

test('acceptance check 1: a species with a photo comes first in My observations', async () => {
  const member = await startReport();
  await addPhoto('Camera');
  await press('Save');
  await see('Sent');
  await press('Back');
  await press('My observations');
  expect(await screen.findByRole('link', { name: /Solsort/ })).toHaveTextContent(/Identified.*32U57622/);
  expect(await stored(member)).toMatchObject([{ accuracyM: 8, photos: [{ width: 2048 }] }]);
});

test('acceptance check 2: a date in the future blocks saving', async () => {
  const member = await startReport();
  await pickDate('Date and time', new Date(Date.now() + 86_400_000));
  await press('Save');
  await see('The date cannot be in the future.');
  expect(await stored(member)).toEqual([]);
});

test('acceptance check 12: a new account has an empty history with a Report button', async () => {
  await signedInMember(server);
  await openApp('/observations');
  await see('No observations yet');
  expect(screen.getByRole('link', { name: 'Report' })).toBeOnTheScreen();
});

test('with camera and location denied, the library and the map still do', async () => {
  Object.assign(device, { cameraAllowed: false, locationAllowed: false });
  const member = await startReport();
  await press('Camera');
  await see(/may not use the camera/);
  await addPhoto();

  await see(/may not use your location/);
  const map = screen.getByLabelText('Map for placing the find');
  if (Platform.OS === 'ios') {
    await fireEvent(map, 'press', { nativeEvent: { coordinate: { latitude: 56, longitude: 10 } } });
  } else {
    // Without a Google key, Android gets the outline map.
    await fireEvent(map, 'responderGrant', { nativeEvent: { pageX: 100, pageY: 120, locationX: 100, locationY: 120 } });
    await fireEvent(map, 'responderRelease');
  }
  await press('Save');
  await see('Sent');
  expect(await stored(member)).toMatchObject([
    { positionSource: 'hand', lat: expect.closeTo(56, 0), photoIds: [expect.any(String)] },
  ]);
});

test('the owner edits a find and deletes it', async () => {
  const member = await signedInMember(server);
  await openApp(`/observations/${(await member.report()).id}`);
  await press('Edit');
  await type('Count', '12');
  await press('Save');
  await see('Sent');
  expect(await stored(member)).toMatchObject([{ count: 12, version: 2 }]);

  await press('Delete');
  await fireEvent.press((await screen.findAllByRole('button', { name: 'Delete' })).at(-1));
  await see('No observations yet');
});
