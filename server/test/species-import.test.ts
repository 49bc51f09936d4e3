import { expect, test } from 'vitest';
import { startServer } from './support/server.ts';

const server = await startServer();
const search = async (q) => (await server.visitor.get(`/species/search?q=${q}`)).body.items;
const starterOnly = async () => (await server.visitor.get('/installation')).body.speciesList.starterOnly;
const entry = (id, scientificName) => ({
  id,
  name: { scientificName, rank: 'species' },
  classification: [{ name: 'Nymphalidae', rank: 'family' }],
});
const importList = async (list, ...options) =>
  server.cli('import', 'species', await server.file('list.json', JSON.stringify(list)), ...options);

test('a bad entry, and a dry run, change nothing', async () => {
  const refused = await importList([entry('a', 'Danaus chrysippus'), { id: 'b', name: {} }]);
  expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining('species.1.name.scientificName') });
  expect((await importList([entry('a', 'Danaus chrysippus')], '--dry-run')).stdout).toContain('1 new');
  expect([await search('chrysippus'), await starterOnly()]).toEqual([[], true]);
});

test('the running server notices a list, which keeps known ids and Danish names', async () => {
  await importList({ version: '1', species: [entry('4QHKG', 'Aglais io'), entry('a', 'Danaus chrysippus')] });
  expect(await search('Aglais io')).toEqual([
    { id: '1', scientificName: 'Aglais io', danishName: 'Dagpåfugleøje', groupId: 'butterflies' },
  ]);
  expect(await search('chrysippus')).toMatchObject([{ groupId: 'butterflies' }]);
  expect(await starterOnly()).toBe(false);
});

test('a new release renames in place, and the old name still finds it', async () => {
  const [before] = await search('chrysippus');
  await importList({ version: '2', species: [entry('a', 'Anosia chrysippus')] });
  expect(await search('Danaus chrysippus')).toMatchObject([{ id: before.id, scientificName: 'Anosia chrysippus' }]);
});

test('two imports at once both take effect', async () => {
  const files = await Promise.all(
    ['prima', 'secunda'].map((name) => server.file(`${name}.json`, JSON.stringify([entry(name, `Exemplum ${name}`)]))),
  );
  await Promise.all(files.map((file) => server.cli('import', 'species', file)));
  expect(await search('Exemplum')).toHaveLength(2);
});
