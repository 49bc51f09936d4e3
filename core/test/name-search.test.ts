import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { foldNames } from '../src/species/name-folding.ts';
import { createNameSearch } from '../src/species/name-search.ts';
import { rankSpecies } from '../src/species/ranking.ts';
import { starterSpecies } from '../src/species/starter.ts';

const species = starterSpecies();
const search = createNameSearch(rankSpecies(species));
const names = (text, groupId?) => search({ text, groupId, limit: 20 }).map(({ danishName }) => danishName);

test.each([
  ['eng kabbeleje', 'Eng-Kabbeleje'],
  ['engkabbeleje', 'Eng-Kabbeleje'],
  ['GØG', 'Gøg'],
  ['goeg', 'Gøg'],
  ['blaa anemone', 'Blå Anemone'],
  ['Aglias io', 'Dagpåfugleøje'],
  ['ål', 'Ål'],
  ['a\u030al', 'Ål'],
  ['Inachis io', 'Dagpåfugleøje'],
  ['kabeleje', 'Eng-Kabbeleje'],
])('%s finds %s first', (text, expected) => {
  expect(names(text)[0]).toBe(expected);
});

test('mejse finds the tits', () => {
  expect(names('mejse')).toEqual(expect.arrayContaining(['Blåmejse', 'Sortmejse', 'Topmejse', 'Sumpmejse']));
});

test('a group narrows the search', () => {
  expect(names('gøg', 'plants')).not.toContain('Gøg');
  expect(names('gøg', 'plants').length).toBeGreaterThan(0);
});

test.each(['', '  ', '|', '$#;', 'zzzzqqqq'])('%j finds nothing', (text) => {
  expect(names(text)).toEqual([]);
});

test('every species is the first match for each of its names', () => {
  for (const one of species) {
    for (const text of [one.danishName, one.scientificName, ...one.synonyms])
      expect(names(text)[0], text).toBe(one.danishName);
  }
});

test('any one typo in a scientific name still finds it', async () => {
  const typos = [
    (name, at) => name.slice(0, at) + name.slice(at + 1),
    (name, at) => `${name.slice(0, at)}w${name.slice(at)}`,
    (name, at) => `${name.slice(0, at)}w${name.slice(at + 1)}`,
    (name, at) => name.slice(0, at) + name.charAt(at + 1) + name[at] + name.slice(at + 2),
  ];
  await fc.assert(
    fc.property(fc.constantFrom(...species), fc.constantFrom(...typos), fc.nat(), (one, typo, at) => {
      const name = one.scientificName.replaceAll(/[ -]/g, '');
      expect(names(typo(name, at % name.length))).toContain(one.danishName);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test('the starter list has unique ids, and a group for every species', () => {
  expect(new Set(species.map(({ id }) => id)).size).toBe(species.length);
  expect(species.length).toBeGreaterThanOrEqual(1000);
  expect(species.filter(({ groupId }) => groupId === 'other')).toEqual([]);
  expect(species.filter(({ groupId }) => groupId === 'butterflies').length).toBeGreaterThanOrEqual(100);
});

test('any part of a name finds every species that has it', async () => {
  const fold = (name) => foldNames(name).replaceAll(' ', '');
  const named = species.map((one) => ({ one, all: [one.danishName, one.scientificName, ...one.synonyms].map(fold) }));
  const part = fc
    .tuple(fc.constantFrom(...named.flatMap(({ all }) => all)), fc.nat(), fc.integer({ min: 1, max: 9 }))
    .map(([name, at, length]) => name.substr(at % name.length, length));
  await fc.assert(
    fc.property(part, (text) => {
      const found = new Set(search({ text, limit: species.length }));
      const missed = named.filter(({ one, all }) => !found.has(one) && all.some((name) => name.includes(text)));
      expect(missed).toEqual([]);
    }),
    { seed: 3, numRuns: 300 },
  );
});
