import { expect, test } from 'vitest';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other] = [await server.member(), await server.member()];
const seenBy = async (viewer, { id }) => (await viewer.get(`/observations/${id}`)).body;

test('others get only the allowed fields of a hidden find', async () => {
  const find = await owner.report({ hidePlace: true, note: 'By the oak', photoIds: [await owner.photoId()] });
  const { id, speciesId, species, categoryGroupId, status, photoIds, photos, atlasSquare } = find;
  const allowed = {
    view: 'generalised',
    hidden: true,
    observedMonth: '2026-07',
    id,
    speciesId,
    species,
    categoryGroupId,
    status,
    photoIds,
    photos,
    atlasSquare,
  };
  for (const viewer of [server.visitor, other, await server.member('admin')])
    expect(await seenBy(viewer, find)).toEqual(allowed);
  for (const viewer of [owner, await server.member('reviewer'), await server.member('manager')])
    expect(await seenBy(viewer, find)).toEqual(find);
});

test('an open request shows its square and not its point', async () => {
  const find = await owner.report({
    speciesId: undefined,
    categoryGroupId: 'unknown',
    photoIds: [await owner.photoId()],
  });
  const seen = await seenBy(other, find);
  expect(seen).toMatchObject({ view: 'square', atlasSquare: '32U57622' });
  expect(JSON.stringify(seen)).not.toMatch(/56\.157|10\.210/);
});

test('species hide hides old and new finds, until the owner lifts it from another species', async () => {
  const speciesId = await owner.speciesId('Klokkefrø');
  const old = await owner.report({ speciesId });
  expect((await seenBy(other, old)).lat).toBe(56.1572);
  expect((await server.cli('species', 'hide', 'klokkefrø')).stdout).toContain('Finds newly hidden: 1');
  expect((await seenBy(other, old)).view).toBe('generalised');
  expect((await owner.report({ speciesId })).hidden).toBe(true);

  const edit = async (changes) =>
    (await owner.patch(`/observations/${old.id}`, { version: (await seenBy(owner, old)).version, ...changes })).body
      .hidden;
  expect(await edit({ hidePlace: false })).toBe(true);
  expect(await edit({ speciesId: '1' })).toBe(true);
  expect(await edit({ hidePlace: false })).toBe(false);
  expect(await edit({ speciesId })).toBe(true);
});

test('the sensitive list follows subspecies', async () => {
  await server.cli('species', 'hide', 'Lacerta agilis');
  const list = [
    { id: 'a', name: { scientificName: 'Lacerta agilis subsp. argus', rank: 'subspecies' }, classification: [] },
  ];
  await server.cli('import', 'species', await server.file('list.json', JSON.stringify(list)));
  expect((await owner.report({ speciesId: await owner.speciesId('Lacerta agilis subsp. argus') })).hidden).toBe(true);
});

test('species hide does not guess', async () => {
  expect(await server.cli('species', 'hide', 'Aglias io')).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Did you mean Dagpåfugleøje'),
  });
});
