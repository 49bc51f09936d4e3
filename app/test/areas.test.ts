import { Linking } from 'react-native';
import { IN_PARK, importSampleAreas, OUTSIDE_AREAS } from '../../server/test/support/areas.ts';
import { queryClient } from '../src/api/queries.ts';
import { device, openApp, press, screen, see, signedInMember, type, withServer } from './support/phone.ts';

const server = withServer();
beforeAll(() => importSampleAreas(server));

const standAt = (place) => Object.assign(device.coords, place);

test('acceptance check 9: inside a national park, its name and type are shown', async () => {
  standAt(IN_PARK);
  await openApp();
  await press('Where am I?');
  expect(await screen.findByRole('button', { name: /^Bakkerne/ })).toHaveTextContent(/National park/);
});

test('acceptance check 10: outside all areas, those nearby come by distance and open on the map', async () => {
  standAt(OUTSIDE_AREAS);
  await openApp();
  await press('Where am I?');
  const [first, second, third] = await screen.findAllByRole('button', { name: /\d k?m$/ });
  expect(first).toHaveTextContent(/Nære Vig.*618 m/);
  expect(second).toHaveTextContent(/Bakkerne.*6\.2 km/);
  expect(third).toHaveTextContent(/Fjerne Holme.*7\.4 km/);
  await press(/^Fjerne Holme/);
  expect(await see(/A refuge for wildlife/)).toBeOnTheScreen();
});

test('with location denied, Atlas explains why and takes a chosen place', async () => {
  device.locationAllowed = false;
  await openApp();
  await press('Atlas');
  await see(/may not use your location/);
  await press('Choose a place');
  await type('Latitude', '55.6761');
  await type('Longitude', '12.5683');
  await press('Use this place');
  expect(await see('UB47')).toBeOnTheScreen();
});

test('Atlas lists the square’s species, and keeps its names and projects without signal', async () => {
  standAt(IN_PARK);
  await (await signedInMember(server)).report({ lat: IN_PARK.latitude, lon: IN_PARK.longitude });
  await openApp();
  await press('Atlas');
  await see('Dagpåfugleøje');
  await see('Danmarks Svampeatlas');

  await screen.unmount();
  queryClient.clear();
  device.setOnline(false);
  await openApp();
  await press('Atlas');
  await see('Offline — try again');
  await see('32U59623');
  Linking.openURL.mockResolvedValue(true);
  await press(/^Danmarks Svampeatlas/);
  expect(Linking.openURL).toHaveBeenCalledWith('https://svampe.databasen.org/utm');
});
