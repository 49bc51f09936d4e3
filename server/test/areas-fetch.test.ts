import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { areasSource } from '../src/areas/source.ts';
import { noProgress } from '../src/importing/progress.ts';
import { startAreaServices } from './support/area-services.ts';
import { startServer } from './support/server.ts';

const services = await startAreaServices();
afterAll(services.stop);
const { context, visitor, cli } = await startServer(services.env);

function fetchAreas(env = {}) {
  const settings = { ...context.settings, offline: false, env: { ...context.settings.env, ...env } };
  return areasSource.fetch({ ...context, settings }, noProgress);
}

const at = async (lat, lon) => (await visitor.get(`/areas/at?lat=${lat}&lon=${lon}`)).body;
const namesByKind = async () => Object.fromEntries((await at(56.2, 10)).inside.map(({ kind, name }) => [kind, name]));

function behave() {
  services.tamper = (_name, answer) => answer;
  services.requests = [];
}

beforeEach(async () => {
  behave();
  await rm(join(context.settings.dataDir, 'downloads'), { recursive: true, force: true });
  services.edition = 'New';
});

async function fetchOldAreas() {
  services.edition = 'Old';
  await fetchAreas();
  services.edition = 'New';
}

test('the command fetches every layer, page by page, and no §3 nature', async () => {
  const { code, stdout } = await cli('fetch', 'areas');
  expect(code).toBe(0);
  expect(stdout).toContain('miljoeportal:fredede_omr: 5 areas (protected)');
  expect(stdout).toContain('1 without a name or a closed border');
  expect(services.requests.join()).not.toContain('bes_naturtyper');
  expect(await namesByKind()).toMatchObject({
    nationalPark: 'New',
    natureSite: 'New',
    ...Object.fromEntries(
      ['habitat', 'birdProtection', 'protected', 'reserve', 'ramsar'].map((kind) => [kind, 'New 0']),
    ),
  });
  expect(await at(56.2, 10)).toMatchObject({
    missingTypes: [],
    municipality: { name: 'New' },
    credits: ['Danmarks Miljøportal', '© OpenStreetMap contributors'],
  });
  expect((await at(56.35, 10)).inside.map(({ type }) => type)).toEqual(['natureSite']);
});

test('a busy service is asked again, and §3 nature is fetched when it is asked for', async () => {
  services.tamper = (name, answer) => (services.requests.filter((other) => other === name).length === 1 ? 429 : answer);
  expect(await fetchAreas({ FELTBOG_FETCH_PARAGRAPH3: 'on' })).toMatch(/9 of 9 layers.*5 areas \(paragraph3\)/s);
});

const EXCEPTION =
  '<ows:ExceptionReport><ows:ExceptionText>Feature type unknown</ows:ExceptionText></ows:ExceptionReport>';

/** Fetches once, with each named answer spoiled, and expects each reason in the summary's line for that layer. */
async function expectRefusals(faults) {
  services.tamper = (name, answer) => faults.find(([request]) => name.includes(request))?.[1](answer) ?? answer;
  const { message } = await fetchAreas().catch((error) => error);
  const refusals = message.split('\n').filter((line) => line.includes('Unchanged'));
  expect(refusals).toEqual(faults.map(([, , reason]) => expect.stringContaining(reason)));
}

test('a bad answer keeps that layer’s old areas, and stops no other layer', async () => {
  await fetchOldAreas();
  const old = await namesByKind();
  await expectRefusals([
    ['habitat_omr@0', (page) => ({ ...page, numberMatched: 0, features: [] }), 'gave no features'],
    ['fugle_bes_omr@2', (page) => ({ ...page, features: [] }), 'gave 2 of the 5 features'],
    ['fredede_omr@2', (page) => JSON.stringify(page).slice(0, -50), 'cut off'],
    ['reservat@2', (page) => ({ ...page, numberMatched: 6 }), 'changed while'],
    ['ramsar_omr@2', (page) => ({ ...page, features: [{ properties: {}, geometry: null }] }), 'without geometry'],
    ['[boundary=national_park]', (answer) => ({ ...answer, remark: 'runtime error: Query timed out' }), 'timed out'],
    ['nature_reserve', (answer) => ({ ...answer, elements: [] }), 'gave no areas'],
  ]);
  expect(await namesByKind()).toEqual(old);
  expect((await at(56.2, 10)).municipality.name).toBe('New');
});

test('the next fetch goes on from the page that failed', async () => {
  await fetchOldAreas();
  let firstPage = null;
  await expectRefusals([
    ['habitat_omr@0', () => EXCEPTION, 'Feature type unknown'],
    ['fugle_bes_omr', (page) => (firstPage ??= page), 'overlap'],
    ['fredede_omr@4', () => 503, '503'],
  ]);
  expect(await namesByKind()).toMatchObject({ habitat: 'Old 0', birdProtection: 'Old 0', protected: 'Old 0' });
  behave();
  expect(await fetchAreas()).toContain('fredede_omr: 5 areas');
  expect(services.requests.filter((name) => !/habitat|fugle/.test(name))).toEqual(['dai:fredede_omr@4']);
  expect((await namesByKind()).protected).toBe('New 0');
});
