// Calls every declared route as every kind of caller. Who may call what is stated here a second time, by path, so
// that a wrong declaration fails too. A new write to someone's content is expected to refuse all but the owner.
import { randomUUID } from 'node:crypto';
import { allRoutes } from '@feltbog/core/api/declaration';
import { expect, test } from 'vitest';
import { comment, decide, suggest } from './support/community.ts';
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

const clients = {};

/** A route may have ended the sign-ins of those who called it. */
async function signEveryoneIn() {
  for (const [caller, member] of Object.entries(callers)) clients[caller] = await signInAgain(server, member);
}

async function flagOn({ id }) {
  await bystander.post(`/observations/${id}/flags`, { reason: 'spam' });
  return server.context.db.selectFrom('flags').select('id').where('observationId', '=', id).executeTakeFirst();
}

const ownersFind = (changes?) => clients.owner.report(changes);

/** How to make a new one of each thing that `:id` can stand for. */
const makers = {
  observations: ownersFind,
  review: ownersFind,
  photos: async () => ({ id: (await ownersFind({ photoIds: [await clients.owner.photoId()] })).photoIds[0] }),
  species: () => ({ id: '1' }),
  suggestions: async () => (await suggest(bystander, await ownersFind(), '2')).body,
  comments: async () => (await comment(clients.owner, await ownersFind(), 'Hello')).body,
  flags: async () => flagOn(await ownersFind()),
  members: async () => (await server.member()).user,
  'blocked-members': () => bystander.user,
};

await signEveryoneIn();
const { id, lat, lon, observedAt, accuracyM, atlasSquare } = await ownersFind();
const samples = {
  ...{ lat, lon, observedAt, accuracyM, speciesId: '2', version: 1, code: atlasSquare, finds: [{ id, version: 1 }] },
  ...{ password: 'not the password', newPassword: 'lichen on a granite stone', displayName: 'Caller' },
  email: `${randomUUID()}@example.org`,
};

async function isAdmitted(caller, route, id) {
  const [input] = inputsFor(route, { ...samples, ids: { [resourceOf(route)]: id } });
  const { status, body } = await callRoute(clients[caller], route, input);
  expect(status, caller).not.toBe(500);
  // Invalid input would be refused before the route's own checks of who is calling.
  if (id) expect(status, `${caller}: ${body.code} ${body.field}`).not.toBe(400);
  const isRefused =
    body.code === 'sign_in_required' ||
    (status === 403 && body.code !== 'wrong_password') ||
    (status === 404 && id !== undefined);
  return !isRefused;
}

async function admittedAtOnce(route, id) {
  const admitted = await Promise.all(EVERYONE.map((caller) => isAdmitted(caller, route, id)));
  return EVERYONE.filter((_, index) => admitted[index]);
}

async function admittedCallers(route) {
  const newId = async () => (await makers[resourceOf(route)]?.())?.id;
  if (route.method === 'GET' && !route.download) return admittedAtOnce(route, await newId());
  const admitted = [];
  let id: string | undefined;
  for (const caller of EVERYONE) {
    id ??= await newId();
    if (!(await isAdmitted(caller, route, id))) continue;
    admitted.push(caller);
    if (route.method !== 'GET') id = undefined;
  }
  if (route.method !== 'GET' && /^\/(auth|account)\b/.test(route.path)) await signEveryoneIn();
  return admitted;
}

const cases = allRoutes.map(({ route }) => [route.method, route.path, route]);

test.each(cases)('%s %s admits those whom it is for, and nobody else', async (_method, _path, route) => {
  expect(await admittedCallers(route)).toEqual(expectedCallers(route));
});

test('no route shows a rejected find or its photo to any but its owner and reviewers', async () => {
  const find = await ownersFind({ photoIds: [await clients.owner.photoId()] });
  await decide(clients.reviewer, find, 'rejected', 'Not wild');
  const ids = { observations: find.id, photos: find.photoIds[0] };
  const reads = allRoutes.filter(({ route }) => route.method === 'GET' && CONTENT.includes(resourceOf(route)));
  expect(reads).not.toEqual([]);
  for (const { route } of reads)
    expect(await admittedAtOnce(route, ids[resourceOf(route)]), route.path).toEqual(['owner', 'reviewer']);
});
