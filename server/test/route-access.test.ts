// Calls every declared route as every kind of caller. Who may call what is stated here a second time, by path, so
// that a wrong declaration fails too. A new write to someone's content is expected to refuse all but the owner.
import { randomUUID } from 'node:crypto';
import { allRoutes } from '@feltbog/core/api/declaration';
import { expect, test } from 'vitest';
import { newFind } from './support/client.ts';
import { comment, suggest } from './support/community.ts';
import { callRoute, inputsFor, resourceOf, signInAgain } from './support/route-calls.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const callers = {
  visitor: undefined,
  other: await server.member(),
  owner: await server.member(),
  reviewer: await server.member('reviewer'),
  manager: await server.member('manager'),
  admin: await server.member('admin'),
};
const bystander = await server.member();

const EVERYONE = Object.keys(callers);
const MEMBERS = EVERYONE.filter((caller) => caller !== 'visitor');
const CONTENT = ['observations', 'photos', 'suggestions', 'comments'];

const exceptions = {
  'POST /auth/sign-out': MEMBERS,
  'POST /observations/:id/suggestions': MEMBERS.filter((caller) => caller !== 'owner'),
  'POST /observations/:id/comments': MEMBERS,
  'POST /observations/:id/flags': MEMBERS,
  'POST /observations/:id/unhide': ['owner', 'reviewer'],
  'DELETE /suggestions/:id': ['owner', 'reviewer'],
  'GET /observations/:id/doubts': ['owner', 'reviewer'],
};

function expectedCallers({ method, path, access }) {
  if (exceptions[`${method} ${path}`]) return exceptions[`${method} ${path}`];
  if (path.startsWith('/admin/')) return ['admin'];
  if (/^\/review\b/.test(path)) return ['reviewer'];
  if (path.startsWith('/auth/')) return EVERYONE;
  if (/^\/(account|inbox|blocked-members|observations\/mine)\b/.test(path)) return MEMBERS;
  if (method !== 'GET') return CONTENT.includes(resourceOf({ path })) ? ['owner'] : MEMBERS;
  return { anyone: EVERYONE, member: MEMBERS }[access] ?? [access];
}

/** A find of the owner's with all that hangs on it. */
async function newSamples() {
  const owner = await signInAgain(server, callers.owner);
  const find = await owner.report({ photoIds: [await owner.photoId()] });
  await bystander.post(`/observations/${find.id}/flags`, { reason: 'spam' });
  const flag = await server.context.db
    .selectFrom('flags')
    .select('id')
    .where('observationId', '=', find.id)
    .executeTakeFirst();
  const { lat, lon, observedAt, accuracyM } = newFind();
  return {
    ...{ lat, lon, observedAt, accuracyM, speciesId: '2', version: 1, code: find.atlasSquare },
    ...{ password: 'not the password', newPassword: 'lichen on a granite stone', displayName: 'Caller' },
    email: `${randomUUID()}@example.org`,
    finds: [{ id: find.id, version: 1 }],
    ids: {
      observations: find.id,
      review: find.id,
      photos: find.photoIds[0],
      species: find.speciesId,
      suggestions: (await suggest(bystander, find, '2')).body.id,
      comments: (await comment(owner, find, 'Hello')).body.id,
      flags: flag.id,
      members: (await server.member()).user.id,
      'blocked-members': bystander.user.id,
    },
  };
}

async function admittedCallers(route, given) {
  const isKnown = resourceOf(route) in given.ids;
  const admitted = [];
  let samples = given;
  for (const [caller, member] of Object.entries(callers)) {
    samples ??= await newSamples();
    const { status, body } = await callRoute(await signInAgain(server, member), route, inputsFor(route, samples)[0]);
    expect(status, caller).not.toBe(500);
    // Invalid input would be refused before the route's own checks of who is calling.
    if (isKnown) expect(status, `${caller}: ${body.code} ${body.field}`).not.toBe(400);
    const isRefused =
      body.code === 'sign_in_required' ||
      (status === 403 && body.code !== 'wrong_password') ||
      (status === 404 && isKnown);
    if (!isRefused) admitted.push(caller);
    if (!isRefused && isKnown && route.method !== 'GET') samples = undefined;
  }
  return admitted;
}

const untouched = await newSamples();
const cases = allRoutes.map(({ route }) => [route.method, route.path, route]);

test.each(cases)('%s %s admits those whom it is for, and nobody else', async (method, _path, route) => {
  const samples = method !== 'GET' && resourceOf(route) ? await newSamples() : untouched;
  expect(await admittedCallers(route, samples)).toEqual(expectedCallers(route));
});

test('no route shows a rejected find or its photo to any but its owner and reviewers', async () => {
  const samples = await newSamples();
  const reviewer = await signInAgain(server, callers.reviewer);
  await reviewer.put(`/review/${samples.ids.review}`, {
    version: 1,
    status: 'rejected',
    rejectReason: 'Not wild',
  });
  const reads = allRoutes.filter(({ route }) => route.method === 'GET' && CONTENT.includes(resourceOf(route)));
  expect(reads).not.toEqual([]);
  for (const { route } of reads)
    expect(await admittedCallers(route, samples), route.path).toEqual(['owner', 'reviewer']);
});
