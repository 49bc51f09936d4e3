import { expect, test } from 'vitest';
import { noProgress } from '../src/importing/progress.ts';
import { readSpeciesRecords } from '../src/species/generations.ts';
import { importSpeciesList, previewSpeciesList } from '../src/species/import.ts';
import { readSpeciesList } from '../src/species/list-file.ts';
import { startServer } from './support/server.ts';
import { csvOf } from './support/tables.ts';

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

const member = await server.member();
const COLUMNS = ['taxonID', 'scientificName', 'acceptedNameUsageID', 'order'];

async function release(rows, run = importSpeciesList) {
  const path = await server.file('release.csv', csvOf([COLUMNS, ...rows]));
  return run(server.context, await readSpeciesList(path, noProgress), noProgress);
}
const idOf = async (name) => (await server.context.catalog()).byName(name).id;
const stored = (id) =>
  server.context.db
    .selectFrom('observations')
    .select(['speciesId', 'groupId', 'hidden'])
    .where('id', '=', id)
    .executeTakeFirst();

test('a find queued as A arrives as C, and stored finds follow merges into another group', async () => {
  await release([
    ['a', 'Prima alpha', '', 'Diptera'],
    ['b', 'Prima beta', '', 'Diptera'],
    ['c', 'Prima gamma', '', 'Coleoptera'],
  ]);
  const [a, c] = [await idOf('Prima alpha'), await idOf('Prima gamma')];
  const earlier = await member.report({ speciesId: a });
  await server.cli('species', 'hide', 'Prima gamma');
  await release([
    ['a', 'Prima alpha', 'b', ''],
    ['b', 'Prima beta', '', 'Diptera'],
    ['c', 'Prima gamma', '', 'Coleoptera'],
  ]);
  expect(
    await release([
      ['b', 'Prima beta', 'c', ''],
      ['c', 'Prima gamma', '', 'Coleoptera'],
    ]),
  ).toContain('Prima beta → Prima gamma: 1 find');

  expect(await member.report({ speciesId: a })).toMatchObject({
    speciesId: c,
    species: { scientificName: 'Prima gamma' },
  });
  expect(await stored(earlier.id)).toEqual({ speciesId: Number(c), groupId: 'beetles', hidden: 1 });
  expect(await search('Prima alpha')).toMatchObject([{ id: c }]);
  const records = await readSpeciesRecords(server.context.db);
  expect(records.filter(({ mergedInto }) => mergedInto).map(({ mergedInto }) => String(mergedInto))).toEqual([c, c]);
});

test('a dry run counts the finds of split and dropped species, and the import guesses at none', async () => {
  await release([
    ['s', 'Secunda lata', '', 'Diptera'],
    ['d', 'Secunda omissa', '', 'Diptera'],
  ]);
  const [split, dropped] = [await idOf('Secunda lata'), await idOf('Secunda omissa')];
  const finds = await Promise.all([split, split, dropped].map((speciesId) => member.report({ speciesId })));
  const next = [
    ['n', 'Secunda borealis', '', 'Diptera'],
    ['m', 'Secunda australis', '', 'Diptera'],
    ['s1', 'Secunda lata', 'n', ''],
    ['s2', 'Secunda lata', 'm', ''],
  ];
  const preview = await release(next, previewSpeciesList);
  expect(preview).toContain('Secunda lata → Secunda borealis, Secunda australis: 2 finds');
  expect(preview).toContain('Secunda omissa: 1 find');
  expect(await release(next)).toBe(preview);
  const after = await Promise.all(
    finds.map(async ({ id }) => (await member.get(`/observations/${id}`)).body.species.scientificName),
  );
  expect(after).toEqual(['Secunda lata', 'Secunda lata', 'Secunda omissa']);
});

test('finds follow a species into another group', async () => {
  await release([['r', 'Tertia vaga', '', 'Diptera']]);
  const find = await member.report({ speciesId: await idOf('Tertia vaga') });
  await release([['r', 'Tertia vaga', '', 'Hymenoptera']]);
  expect(await stored(find.id)).toMatchObject({ groupId: 'bees' });
});

test('a running server sees the old list or the new, and never part of one', async () => {
  const epithet = (index) => `long${String(index).replace(/\d/g, (digit) => 'abcdefghij'[digit])}`;
  const rows = Array.from({ length: 5000 }, (_, index) => [`long-${index}`, `Quarta ${epithet(index)}`, '', 'Diptera']);
  const before = (await server.context.catalog()).species.length;
  const sizes = new Set();
  let isDone = false;
  const importing = release(rows).finally(() => {
    isDone = true;
  });
  while (!isDone) {
    await member.report();
    sizes.add((await server.context.catalog()).species.length);
  }
  await importing;
  sizes.add((await server.context.catalog()).species.length);
  expect([...sizes]).toEqual([before, before + 5000]);
});
