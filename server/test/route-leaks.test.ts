// Asks every declared route the same things in two installations, as those who may not see hidden places.
import { buffer } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { allRoutes } from '@feltbog/core/api/declaration';
import { speciesApi } from '@feltbog/core/species/api';
import { afterAll, expect, test, vi } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { areas, buildWorld, MARKER, samplesFor, secrets } from './support/hidden-worlds.ts';
import { callRoute, inputsFor, pathOf, signInAgain } from './support/route-calls.ts';
import { startServer } from './support/server.ts';

// With the same ids and the same clock, the two installations can be compared byte for byte.
const ids = vi.hoisted(() => ({ made: undefined }));
vi.mock('node:crypto', async (original) => {
  const crypto = await original();
  const counted = () => `00000000-0000-4000-8000-${String(++ids.made).padStart(12, '0')}`;
  return { ...crypto, randomUUID: () => (ids.made === undefined ? crypto.randomUUID() : counted()) };
});

vi.useFakeTimers({ toFake: ['Date'] });
afterAll(() => vi.useRealTimers());
const worlds = [];
for (const secret of secrets) {
  const builder = await startServer();
  ids.made = 0;
  const world = await buildWorld(builder, secret);
  ids.made = undefined;
  // Some figures are counted in the background. A new server has counted all or nothing.
  const server = await startServer(builder.env);
  while ((await server.visitor.get(speciesApi.mostReported.path)).body.items.length === 0) await setTimeout(20);
  ids.made = 900;
  const readers = { visitor: server.visitor };
  for (const viewer of ['member', 'admin']) readers[viewer] = await signInAgain(server, world[viewer]);
  ids.made = undefined;
  worlds.push({ ...world, server, readers });
}
ids.made = 1000;

const READS_AT_ONCE = 16;

/** These differ between any two installations. */
const INCOMPARABLE = ['token', 'freeBytes'];

async function asText(body) {
  if (!Buffer.isBuffer(body))
    return JSON.stringify(body, (key, value) => (INCOMPARABLE.includes(key) ? undefined : value));
  if (body.toString('latin1', 0, 2) !== 'PK') return body.toString();
  const zip = await fromBufferPromise(body);
  let text = '';
  for await (const entry of zip.eachEntry())
    text += `${entry.fileName}\n${await buffer(await zip.openReadStreamPromise(entry))}\n`;
  return text;
}

function distinctInputs(route) {
  const all = worlds[0].finds.flatMap((find) =>
    secrets.flatMap((secret) =>
      inputsFor(route, samplesFor(find, secret)).slice(0, route.method === 'GET' ? undefined : 1),
    ),
  );
  return [...new Map(all.map((input) => [JSON.stringify(input), input])).values()];
}

/** The answer as one text, or one for each page of a list. */
async function pagesOf({ server }, client, route, input) {
  const { status, headers, body } = await callRoute(client, route, input);
  const text = (await asText(body)).replaceAll(server.address, '').replaceAll(server.context.identity.id, '');
  const page = { path: pathOf(route, input), status, disposition: headers.get('content-disposition'), text };
  if (!body.nextCursor) return [page];
  const next = { ...input, query: { ...input.query, cursor: body.nextCursor } };
  return [page, ...(await pagesOf({ server }, client, route, next))];
}

async function answers(world, client, route, inputs, atOnce) {
  const pages = [];
  for (let start = 0; start < inputs.length; start += atOnce) {
    const some = inputs.slice(start, start + atOnce);
    pages.push(...(await Promise.all(some.map((input) => pagesOf(world, client, route, input)))).flat());
  }
  return pages;
}

/** Writes take turns, so that both installations make the same ids. */
async function answersOfBoth(viewer, route) {
  const inputs = distinctInputs(route);
  if (route.method === 'GET') {
    return Promise.all(worlds.map((world) => answers(world, world.readers[viewer], route, inputs, READS_AT_ONCE)));
  }
  const [both, before] = [[], ids.made];
  for (const world of worlds) {
    ids.made = before;
    both.push(await answers(world, await signInAgain(world.server, world[viewer]), route, inputs, 1));
  }
  return both;
}

const viewersOf = ({ access }) =>
  ({ anyone: ['visitor', 'member'], member: ['member'], admin: ['admin'] })[access] ?? [];

// Reads go first, since a write may change what there is to read.
const cases = allRoutes
  .toSorted((a, b) => (b.route.method === 'GET') - (a.route.method === 'GET'))
  .flatMap(({ route }) => viewersOf(route).map((viewer) => [route.method, route.path, viewer, route]));

/** These name members or areas for reasons of their own. Comparing the two installations still shows that no hidden find is among them. */
const NAMING = /^\/(admin\/members|areas|municipalities)\b/;

/** Reads that no viewer here can complete. Any other must succeed once, or the comparison would show nothing. */
const OWNERS_ONLY = ['/observations/:id/doubts'];

test('the two installations differ for a reviewer, and hide the same finds', async () => {
  const [first, second] = await Promise.all(
    worlds.map(({ reviewer, finds }) => Promise.all(finds.map(({ id }) => reviewer.get(`/observations/${id}`)))),
  );
  for (const [index, { body }] of first.entries()) {
    expect(body).toMatchObject({
      hidden: true,
      note: expect.stringContaining(MARKER),
      observer: body.source ? null : { displayName: secrets[0].observer },
    });
    expect(second[index].body).toMatchObject({ id: body.id, atlasSquare: body.atlasSquare, lon: secrets[1].lon });
  }
});

test.each(cases)('%s %s tells the %s nothing of a hidden find', async (method, path, viewer, route) => {
  const [first, second] = await answersOfBoth(viewer, route);
  expect(second).toEqual(first);

  const { lat, lon, observer } = secrets[1];
  const names = NAMING.test(path) ? [] : [observer, worlds[1].observer.user.id, areas[1].name];
  for (const { path, text } of second) {
    expect(
      [MARKER, lat.toFixed(5), lon.toFixed(5), String(lon), ...names].filter((word) => text.includes(word)),
      path,
    ).toEqual([]);
  }
  const statuses = first.map(({ status }) => status);
  expect(statuses).not.toContain(500);
  if (method === 'GET' && !OWNERS_ONLY.includes(path)) expect(statuses).toContain(200);
});
