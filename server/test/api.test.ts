import { allRoutes } from '@feltbog/core/api/declaration';
import { routeUrl } from '@feltbog/core/api/url';
import { speciesPagesApi } from '@feltbog/core/species-pages/api';
import { expect, test } from 'vitest';
import { newFind } from './support/client.ts';
import { feltbog } from './support/command-line.ts';
import { newInstallation, startServer } from './support/server.ts';

const server = await startServer();
const { visitor } = server;

test('the OpenAPI document has every route, and a page to read it on', async () => {
  const { paths } = (await visitor.get('/openapi.json')).body;
  expect(Object.values(paths).flatMap(Object.keys)).toHaveLength(allRoutes.length);
  expect(paths['/observations'].post.requestBody.content['application/json'].schema.required).toContain(
    'wildConfirmed',
  );
  expect(await (await fetch(`${server.address}/api/docs`)).text()).toContain('Feltbog API');
});

test('only butterflies allow automatic identification', async () => {
  const { items } = (await visitor.get('/groups')).body;
  expect(items.filter(({ allowsAutoId }) => allowsAutoId)).toMatchObject([
    { name: 'Butterflies (adult, diurnal)', isCategory: true },
  ]);
});

test.each([
  ['broken JSON', ['POST', '/auth/sign-in', '{"email":'], 'malformed_request'],
  ['no body', ['POST', '/auth/sign-in'], 'required'],
  ['deep nesting', ['POST', '/auth/sign-in', `${'['.repeat(20_000)}${']'.repeat(20_000)}`], 'required'],
  ['a large body', ['POST', '/auth/sign-in', { email: 'x'.repeat(70_000) }], 'body_too_large'],
  [
    'another content type',
    ['POST', '/auth/sign-in', 'a=b', { 'content-type': 'text/plain' }],
    'unsupported_media_type',
  ],
  ['an unknown route', ['GET', '/nothing'], 'not_found'],
  ['a broken address', ['GET', '/observations/%E0%A4%A'], 'malformed_request'],
  ['an id that is none', ['GET', '/observations/17'], 'invalid_value'],
])('%s gets a problem', async (_, request, code) => {
  expect((await visitor.send(...request)).body.code).toBe(code);
});

test.each([
  ['/finds/export?format=csv&groupid=birds', 'groupid'],
  ['/finds?status=all&species=1', 'species'],
  ['/gbif/dwca.zip?from=2020-01-01', 'from'],
  ['/groups?constructor=1', 'constructor'],
])('%s is refused, and not answered without the filter', async (path, field) => {
  expect((await visitor.get(path)).body).toMatchObject({ status: 400, code: 'unknown_parameter', field });
});

test('a link still opens when it has been shared with tracking parameters', async () => {
  const member = await server.member();
  const { photoIds } = await member.report({ photoIds: [await member.photoId()] });
  const tracking = 'fbclid=IwAR0&utm_source=nyhedsbrev&mc_eid=1';
  expect((await visitor.get(`/photos/${photoIds[0]}?${tracking}`)).status).toBe(200);
  expect((await visitor.get(`/finds/export?format=csv&${tracking}`)).status).toBe(200);
  expect((await visitor.get(`/finds?${tracking}&species=1`)).body.field).toBe('species');
});

test.each(['hideplace', 'hide_place', 'HidePlace'])(
  'a report with %s is refused, and not made public',
  async (field) => {
    const member = await server.member();
    const { body } = await member.post('/observations', newFind({ [field]: true }));
    expect(body).toMatchObject({ status: 400, code: 'unknown_parameter', field });
    expect((await member.get('/observations/mine')).body.items).toEqual([]);
  },
);

test('the client sends only the parameters that a route has', () => {
  const spot = { south: 56, count: 3 };
  expect(routeUrl(speciesPagesApi.map, { params: { id: '1' }, query: spot })).toBe('/api/v1/species/1/map?south=56');
});

test('two commands can set up a new installation at the same moment', async () => {
  const env = await newInstallation();
  const results = await Promise.all(['Aglais io', 'Bufo bufo'].map((name) => feltbog(env, 'species', 'hide', name)));
  expect(results).toMatchObject([{ code: 0 }, { code: 0 }]);
});

test('a database from a newer version is refused', async () => {
  const newer = await startServer();
  await newer.context.db.insertInto('migrations').values({ name: '999-future' }).execute();
  expect(await newer.cli('species', 'hide', 'Aglais io')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('newer Feltbog'),
  });
});

test('an export from a mistyped data folder is refused', async () => {
  const folder = `${server.env.FELTBOG_DATA}/mistyped`;
  const refused = await feltbog({ FELTBOG_DATA: folder }, 'export', `${folder}.csv`);
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('holds no Feltbog data') });
});
