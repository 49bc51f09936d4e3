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
  services.edition = 'Old';
  await fetchAreas();
  behave();
  services.edition = 'New';
});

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

test('§3 nature is fetched when it is asked for', async () => {
  expect(await fetchAreas({ FELTBOG_FETCH_PARAGRAPH3: 'on' })).toContain('5 areas (paragraph3)');
});

const EXCEPTION =
  '<ows:ExceptionReport><ows:ExceptionText>Feature type unknown</ows:ExceptionText></ows:ExceptionReport>';

test.each([
  ['habitat_omr@0', (page) => ({ ...page, numberMatched: 0, features: [] }), 'gave no features'],
  ['habitat_omr@2', (page) => ({ ...page, features: [] }), 'gave 2 of the 5 features'],
  ['habitat_omr@2', (page) => JSON.stringify(page).slice(0, -50), 'cut off'],
  ['habitat_omr@2', (page) => ({ ...page, numberMatched: 6 }), 'changed while'],
  ['habitat_omr@2', (page) => ({ ...page, features: [{ properties: {}, geometry: null }] }), 'without geometry'],
  ['habitat_omr@0', () => EXCEPTION, 'Feature type unknown'],
  ['national_park]', (answer) => ({ ...answer, remark: 'runtime error: Query timed out' }), 'timed out'],
  ['national_park]', (answer) => ({ ...answer, elements: [] }), 'gave no areas'],
])('a bad answer to %s keeps that layer’s old areas (%#)', async (request, spoil, reason) => {
  const isSpoiled = (name) => name.includes(request) && !name.includes('nature_reserve');
  services.tamper = (name, answer) => (isSpoiled(name) ? spoil(answer) : answer);
  await expect(fetchAreas()).rejects.toThrow(reason);
  const kept = request.startsWith('habitat') ? { habitat: 'Old 0' } : { nationalPark: 'Old' };
  expect(await namesByKind()).toMatchObject({ ...kept, reserve: 'New 0' });
});

test('a service that ignores paging is noticed', async () => {
  let firstPage = null;
  services.tamper = (name, page) => {
    if (name === 'dai:habitat_omr@0') firstPage = page;
    return name.includes('habitat') ? firstPage : page;
  };
  await expect(fetchAreas()).rejects.toThrow('overlap');
});

test('a busy service is asked again', async () => {
  services.tamper = (name, answer) => (services.requests.filter((other) => other === name).length === 1 ? 429 : answer);
  expect(await fetchAreas()).toContain('8 of 8 layers');
});

test('the next fetch goes on from the page that failed', async () => {
  services.tamper = (name, page) => (name === 'dai:fredede_omr@4' ? 503 : page);
  await expect(fetchAreas()).rejects.toThrow('7 of 8 layers');
  expect((await namesByKind()).protected).toBe('Old 0');
  behave();
  expect(await fetchAreas()).toContain('fredede_omr: 5 areas');
  expect(services.requests).toEqual(['dai:fredede_omr@4']);
  expect((await namesByKind()).protected).toBe('New 0');
});
