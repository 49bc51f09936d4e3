import { expect, test } from 'vitest';
import { assess } from '../src/review/assessing.ts';
import { findAssessed } from '../src/review/queue-columns.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other, reviewer] = [await server.member(), await server.member(), await server.member('reviewer')];

const KINDS = ['recognition', 'disputed'];
const doubtsOnCard = async ({ id }) =>
  (await reviewer.get(`/review/${id}`)).body.doubts.filter(({ kind }) => KINDS.includes(kind));
const suggest = async ({ id }, speciesId) => (await other.post(`/observations/${id}/suggestions`, { speciesId })).body;

test('an uncertain recognition is a reason for doubt, until a member backs it', async () => {
  expect(await doubtsOnCard(await owner.report({ recognitionConfidence: 0.5 }))).toEqual([]);
  const find = await owner.report({ recognitionConfidence: 0.48 });
  expect(await doubtsOnCard(find)).toEqual([{ kind: 'recognition' }]);
  await suggest(find, find.speciesId);
  expect(await doubtsOnCard(find)).toEqual([]);
});

test('a suggestion of another species is a reason for doubt, for as long as it stands', async () => {
  const find = await owner.report();
  expect(await doubtsOnCard(find)).toEqual([]);
  const { id } = await suggest(find, await other.speciesId('Admiral'));
  expect(await doubtsOnCard(find)).toEqual([{ kind: 'disputed', suggestedName: 'Admiral' }]);
  await other.delete(`/suggestions/${id}`);
  expect(await doubtsOnCard(find)).toEqual([]);
});

test('a suggestion that an admin has removed is no reason for doubt', async () => {
  const [find, admin] = [await owner.report(), await server.member('admin')];
  const { id } = await suggest(find, await other.speciesId('Admiral'));
  expect(await doubtsOnCard(find)).toHaveLength(1);
  await owner.post(`/observations/${find.id}/flags`, { reason: 'spam', entryId: id });
  const [flag] = (await admin.get('/admin/flags')).body.items;
  await admin.put(`/admin/flags/${flag.id}`, { decision: 'remove' });
  expect(await doubtsOnCard(find)).toEqual([]);
});

test('a suggestion that comes while the find is being assessed is not missed', async () => {
  const { context } = server;
  const find = await owner.report();
  let lookUps = 0;
  async function catalog() {
    // The second look-up comes after the suggestions are read.
    if (++lookUps === 2) await suggest(find, await other.speciesId('Admiral'));
    return context.catalog();
  }
  const [assessed] = await assess({ ...context, catalog }, await findAssessed(context.db, [find.id]));
  expect(assessed.doubts).not.toContain('disputed');
  expect(await doubtsOnCard(find)).toEqual([{ kind: 'disputed', suggestedName: 'Admiral' }]);
});
