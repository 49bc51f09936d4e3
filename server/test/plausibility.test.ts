import { expect, inject, test } from 'vitest';
import { measurePlausibility } from '../../bench/plausibility.ts';
import { hasReferenceData } from '../../core/test/reference-data.ts';
import { reviseSpeciesList } from '../src/species/generations.ts';
import { startServer } from './support/server.ts';
import { storeFinds, summersNearAarhus } from './support/stored-finds.ts';

const server = await startServer();
const [observer, other, reviewer] = [await server.member(), await server.member(), await server.member('reviewer')];
const store = (finds) => storeFinds(server.context, finds);
await store(summersNearAarhus());

const JANUARY = { observedAt: '2026-01-15T11:00:00Z' };
const SKAGEN = { lat: 57.72, lon: 10.58 };

async function doubts(changes, member = observer) {
  const draft = { speciesId: 1, observedAt: '2026-07-14T10:30:00Z', lat: 56.1572, lon: 10.2107, ...changes };
  return (await member.get(`/plausibility?${new URLSearchParams(draft)}`)).body.items;
}

test.each([
  [{}, []],
  [{ observedAt: '2026-09-06T10:00:00Z', lat: 56.3, count: 16, accuracyM: 100 }, []],
  [JANUARY, [{ kind: 'season' }]],
  [{ ...JANUARY, count: 300, lifeStage: 'egg' }, []],
  [SKAGEN, [{ kind: 'range', distanceKm: 171 }]],
  [{ count: 17 }, [{ kind: 'count', usualMax: 8 }]],
  [{ accuracyM: 250 }, [{ kind: 'accuracy', accuracyM: 250 }]],
])('%j gives %j', async (draft, expected) => {
  expect(await doubts(draft)).toEqual(expected);
});

test('the season is learnt for each species, and wraps the year', async () => {
  const winter = (_, day) => ({ speciesId: 2, date: new Date(Date.UTC(2023, 11, 1 + day)).toISOString().slice(0, 10) });
  await store(Array.from({ length: 90 }, winter));
  expect(await doubts({ speciesId: 2, observedAt: '2026-01-01T11:00:00Z' })).toEqual([]);
  expect(await doubts({ speciesId: 2 })).toEqual([{ kind: 'season' }]);
});

test('thin data is silent: few finds, or many from one outing', async () => {
  await store(summersNearAarhus({ speciesId: 3 }).slice(0, 40));
  await store(summersNearAarhus({ speciesId: 4, date: '2024-06-01', count: null }));
  for (const speciesId of [3, 4]) expect(await doubts({ speciesId, ...JANUARY, ...SKAGEN, count: 900 })).toEqual([]);
});

test('hidden, rejected and unreviewed finds teach nothing, and approved ones do', async () => {
  const speciesId = 5;
  const ownerId = other.user.id;
  const outliers = (changes) => store(summersNearAarhus({ speciesId, ...SKAGEN, ownerId, ...changes }));
  await store(summersNearAarhus({ speciesId }));
  await outliers({ status: 'approved', hidden: 1 });
  await outliers({ status: 'rejected' });
  const unreviewed = await outliers({ status: 'identified' });
  expect(await doubts({ speciesId, ...SKAGEN })).toMatchObject([{ kind: 'range' }]);

  const approve = ({ id }) => reviewer.put(`/review/${id}`, { version: 1, status: 'approved' });
  await approve(unreviewed[0]);
  expect(await doubts({ speciesId, ...SKAGEN })).toMatchObject([{ kind: 'range' }]);
  await approve(unreviewed[1]);
  expect(await doubts({ speciesId, ...SKAGEN })).toEqual([]);
});

test("a likely duplicate is one of the observer's own finds, never another's", async () => {
  const first = await observer.report({ speciesId: '6', hidePlace: true });
  expect(await doubts({ speciesId: 6 })).toEqual([{ kind: 'duplicate', findId: first.id }]);
  expect(await doubts({ speciesId: 6, findId: first.id })).toEqual([]);
  expect(await doubts({ speciesId: 6, lat: 56.16 })).toEqual([]);
  expect(await doubts({ speciesId: 6 }, other)).toEqual([]);
});

test('a red-listed or rare species wants a photo', async () => {
  await reviseSpeciesList(server.context, (current) => ({
    records: current.map((record) => ({ ...record, redList: { 7: 'EN', 8: 'LC' }[record.id] ?? null })),
  }));
  expect(await doubts({ speciesId: 7 })).toEqual([{ kind: 'redListed', category: 'EN' }]);
  expect(await doubts({ speciesId: 8 })).toEqual([]);

  await store(Array.from({ length: 10_000 }, () => ({ speciesId: 9 })));
  expect(await doubts({ speciesId: 8 })).toEqual([{ kind: 'rare' }]);
  for (const speciesId of [7, 8]) expect(await doubts({ speciesId, photoCount: 1 })).toEqual([]);
});

test('a doubtful find is saved as any other, and only its owner and reviewers see the doubts', async () => {
  const find = await observer.report(JANUARY);
  expect(find.status).toBe('identified');
  const path = `/observations/${find.id}/doubts`;
  for (const viewer of [observer, reviewer]) expect((await viewer.get(path)).body.items).toEqual([{ kind: 'season' }]);
  expect((await other.get(path)).status).toBe(403);
});

test.runIf(hasReferenceData && !inject('postgresUrl'))(
  'real finds that were held out are seldom flagged, and moved ones mostly are',
  async () => {
    const shares = await measurePlausibility('a fifth of the days held out');
    expect(shares.trueAmphibians.share).toBeLessThanOrEqual(0.05);
    expect(shares.movedToMidwinter.share).toBeGreaterThanOrEqual(0.8);
    expect(shares.bombinaInNorthJutland.share).toBeGreaterThanOrEqual(0.8);
    expect(shares.whooperSwansInWinter.share).toBeLessThan(0.001);
  },
  120_000,
);
