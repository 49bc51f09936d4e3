import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { decodeNameList } from '../../core/src/name-list/format.ts';
import { matchesFilter } from '../../core/src/observations/own-finds.ts';
import { createNameSearch } from '../../core/src/species/name-search.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [member, other] = [await server.member(), await server.member()];
const cuckoo = await member.speciesId('Gøg');
const finds = {
  late: await member.report({ observedAt: '2026-08-01T10:00:00Z', note: 'På ØEN, 100% sikker, sagde Ömer' }),
  early: await member.report({ observedAt: '2024-05-01T10:00:00Z' }),
  cuckoo: await member.report({ speciesId: cuckoo, observedAt: '2025-06-01T10:00:00Z', lat: 55.5, hidePlace: true }),
  request: await member.report({ speciesId: null, categoryGroupId: 'unknown', photoIds: [await member.photoId()] }),
};
const othersFind = await other.report({ speciesId: cuckoo });
const idsOf = (items) => items.map(({ id }) => id).sort();

test.each([
  [{ q: 'goeg' }, ['cuckoo']],
  [{ q: 'CUCULUS can' }, ['cuckoo']],
  [{ q: 'på øen' }, ['late']],
  [{ q: 'Ömer' }, ['late']],
  [{ q: '%' }, ['late']],
  [{ q: "_' or 1=1" }, []],
  [{ groupId: 'butterflies' }, ['late', 'early']],
  [{ groupId: 'butterflies', q: 'sikker' }, ['late']],
  [{ status: 'pendingId' }, ['request']],
])('list, map and device agree on the filter %o', async (filter, names) => {
  const expected = idsOf(names.map((name) => finds[name]));
  for (const path of ['mine', 'mine/points'])
    expect(idsOf((await member.get(`/observations/${path}?${new URLSearchParams(filter)}`)).body.items)).toEqual(
      expected,
    );
  expect(idsOf(Object.values(finds).filter((find) => matchesFilter(find, filter)))).toEqual(expected);
});

test('a filtered list pages on', async () => {
  const first = (await member.get('/observations/mine?q=aglais&limit=1')).body;
  const second = (await member.get(`/observations/mine?q=aglais&limit=1&cursor=${first.nextCursor}`)).body;
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf([finds.late, finds.early]));
  expect(second.nextCursor).toBeNull();
});

test('the life list has first dates, and leaves out rejected finds and open requests', async () => {
  const owner = await server.member();
  const rejected = await owner.report();
  const reviewer = await server.member('reviewer');
  await reviewer.put(`/review/${rejected.id}`, { version: 1, status: 'rejected', rejectReason: 'A moth' });
  expect((await owner.get('/observations/mine/species')).body.items).toEqual([]);

  expect((await member.get('/observations/mine/species')).body.items).toMatchObject([
    { species: { danishName: 'Gøg' }, count: 1, firstObservedAt: '2025-06-01T10:00:00.000Z' },
    { species: { id: '1' }, count: 2, firstObservedAt: '2024-05-01T10:00:00.000Z' },
  ]);
});

test('a device learns which of its finds are deleted or unknown, and nothing of other people’s', async () => {
  const owner = await server.member();
  const [kept, deleted] = [await owner.report(), await owner.report()];
  await owner.delete(`/observations/${deleted.id}`);
  const never = randomUUID();
  const { body } = await owner.post('/observations/mine/check', { ids: [kept.id, deleted.id, never, othersFind.id] });
  expect(body).toEqual({ deleted: [deleted.id], unknown: [never, othersFind.id] });
});

test('the name list comes compressed, and a device finds the same names in it as the server', async () => {
  const { body, headers } = await server.visitor.get('/name-list');
  const { speciesList } = (await server.visitor.get('/installation')).body;
  const species = decodeNameList(body);
  expect(headers.get('content-encoding')).toMatch(/br|gzip/);
  expect([body.version, species.length]).toEqual([speciesList.version, speciesList.count]);
  for (const text of ['Inachis io', 'mejse', 'blaa anemone']) {
    const { items } = (await server.visitor.get(`/species/search?q=${text}`)).body;
    expect(items).toMatchObject(createNameSearch(species)({ text, limit: 30 }).map(({ synonyms: _, ...one }) => one));
  }
});
