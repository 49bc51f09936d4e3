import { signUp } from '../../server/test/support/client.ts';
import { pointAt } from '../../server/test/support/places.ts';
import { device, fireEvent, openApp, press, screen, see, type, withServer } from './support/phone.ts';

const server = withServer();
const NOTHING = 'No finds here at this time of year';
const realNow = Date.now;

afterEach(() => {
  Date.now = realNow;
});

async function report(name, changes) {
  const member = await signUp(server.address);
  return member.report({ speciesId: await member.speciesId(name), ...changes });
}

async function openNearby({ lat, lon }, today) {
  device.coords = { latitude: lat, longitude: lon, accuracy: 8 };
  await openApp();
  const shift = Date.parse(`${today}T10:00:00Z`) - realNow();
  Date.now = () => realNow() + shift;
  await press('What can I see here?');
}

const slide = async (label, value) => fireEvent(await screen.findByLabelText(label), 'valueChange', value);

test.each([
  ['2025-06-15', '2024-06-15', 55.0],
  ['2024-02-29', '2023-02-28', 55.2],
])('acceptance check 7: on %s, a find of %s at 400 m needs a radius of 500 m', async (today, lastYear, lat) => {
  const here = { lat, lon: 9 };
  await report('Solsort', { ...pointAt(here, 400), observedAt: `${lastYear}T10:00:00Z` });
  await openNearby(here, today);
  await see('Solsort');
  await slide('Days', 0);
  await slide('Radius', 300);
  await see(NOTHING);
  await slide('Radius', 500);
  expect(await screen.findByRole('link', { name: /Solsort/ })).toHaveTextContent(/1 find/);
  expect(screen.getByText('± 0 days', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('acceptance check 8: on 2 January, a find of 30 December is listed, and opens from the map', async () => {
  const here = { lat: 55.4, lon: 9 };
  await report('Ederfugl', { ...here, observedAt: '2021-12-30T10:00:00Z' });
  await openNearby(here, '2026-01-02');
  await slide('Days', 2);
  await see(NOTHING);
  await slide('Days', 5);
  await see(/latest 30 December 2021/);
  await press('Map');
  await fireEvent.press(await screen.findByLabelText('1 find'));
  await press(/Ederfugl/);
  await see('Atlas square');
});

test('with location denied, the screen says why and offers to choose a place', async () => {
  device.locationAllowed = false;
  await openApp('/nearby');
  await see(/may not use your location/);
  expect(screen.getByRole('button', { name: 'Choose a place' })).toBeOnTheScreen();
});

test('a search leads to the species’ page, and lists names without signal', async () => {
  await report('Amanita muscaria', { observedAt: '2024-09-18T10:00:00Z' });
  await openApp();
  await press('Search species');
  await type('Name', 'fluesvmap');
  await press(/Rød fluesvamp/);
  await see(/Never eat a fungus/);
  await see(/Most finds are from week 38/);
  expect(await screen.findByLabelText('1 find')).toBeOnTheScreen();

  await press('Back');
  device.setOnline(false);
  await type('Name', 'goeg');
  await see('Offline — try again');
  expect(await see('Cuculus canorus')).toBeOnTheScreen();
});
