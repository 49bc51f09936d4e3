import { expect, test } from 'vitest';
import { newFind } from './support/client.ts';
import { comment, seen } from './support/community.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const [owner, other] = [await server.member(), await server.member()];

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
    expect(await seen(viewer, find)).toEqual(allowed);
  for (const viewer of [owner, await server.member('reviewer'), await server.member('manager')])
    expect(await seen(viewer, find)).toEqual(find);
});

test('no id that holds a time is taken for a find, its photo or a comment', async () => {
  const id = '019f2a6c-5d00-7000-8000-000000000001';
  await owner.upload(undefined, id);
  const find = await owner.report();
  const answers = [
    await owner.post('/observations', newFind({ id })),
    await owner.post('/observations', newFind({ photoIds: [id] })),
    await owner.patch(`/observations/${find.id}`, { version: 1, photoIds: [id] }),
    await comment(owner, find, 'Hello', { id }),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual(Array(4).fill('id_holds_time'));
});

test('an open request shows its square and not its point', async () => {
  const find = await owner.report({
    speciesId: undefined,
    categoryGroupId: 'unknown',
    photoIds: [await owner.photoId()],
  });
  const shown = await seen(other, find);
  expect(shown).toMatchObject({ view: 'square', atlasSquare: '32U57622' });
  expect(JSON.stringify(shown)).not.toMatch(/56\.157|10\.210/);
});

test('species hide hides old and new finds, until the owner lifts it from another species', async () => {
  const speciesId = await owner.speciesId('Klokkefrø');
  const old = await owner.report({ speciesId });
  expect((await seen(other, old)).lat).toBe(56.1572);
  expect((await server.cli('species', 'hide', 'klokkefrø')).stdout).toContain('Finds newly hidden: 1');
  expect((await seen(other, old)).view).toBe('generalised');
  expect((await owner.report({ speciesId })).hidden).toBe(true);

  const edit = async (changes) =>
    (await owner.patch(`/observations/${old.id}`, { version: (await seen(owner, old)).version, ...changes })).body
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
