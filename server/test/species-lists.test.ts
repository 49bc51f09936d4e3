import { rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { starterSpecies } from '@feltbog/core/species/starter';
import iconv from 'iconv-lite';
import { afterAll, expect, inject, test } from 'vitest';
import { hasReferenceData, referenceFile } from '../../core/test/reference-data.ts';
import { noProgress } from '../src/importing/progress.ts';
import { readSpeciesList } from '../src/species/list-file.ts';
import { mergeSpeciesList } from '../src/species/merge.ts';
import { parseScientificName } from '../src/species/name-parsing.ts';
import { blankRecord } from '../src/species/record.ts';
import { temporaryFolder } from './support/command-line.ts';
import { archiveOf, csvOf, workbookOf, zipOf } from './support/tables.ts';

const folder = await temporaryFolder();
afterAll(() => rm(folder, { recursive: true }));

async function read(content) {
  await writeFile(join(folder, 'list'), await content);
  return readSpeciesList(join(folder, 'list'), noProgress);
}
const starter = starterSpecies().map(({ id, ...species }) => ({ ...blankRecord(Number(id), ''), ...species }));
const named = (records, name) =>
  records.filter(
    ({ mergedInto, scientificName, synonyms }) => !mergedInto && [scientificName, ...synonyms].includes(name),
  );
async function after(...files) {
  let records = starter;
  for (const file of files) ({ records } = mergeSpeciesList(records, await read(file)));
  return records;
}

test.each([
  ['Aglais io (Linnaeus, 1758)', 'Aglais io'],
  ['Carabus (Procrustes) coriaceus Linnaeus, 1758', 'Carabus coriaceus'],
  ['Corvus corone cornix', 'Corvus corone cornix'],
  ['Mucor mucedo de Bary', 'Mucor mucedo'],
  ['Bidens cernua L. f. radiata DC.', 'Bidens cernua f. radiata'],
  ['Dactylorhiza majalis (Rchb. f.) Hunt ssp. integrata', 'Dactylorhiza majalis subsp. integrata'],
  ['Carex riparia x rostrata', 'Carex riparia × rostrata'],
  ['Mentha ×piperita L.', 'Mentha × piperita'],
  ['Galium aparine coll.', 'Galium aparine agg.'],
  ['BUFO\u00a0BUFO ', 'Bufo bufo'],
  ['Achillea Linnaeus', undefined],
  ['Carex sp.', undefined],
  ['Arion cf. vulgaris', undefined],
])('the name in %s', (text, name) => expect(parseScientificName(text)?.name).toBe(name));

const rows = [
  ['Videnskabeligt navn', 'Dansk navn', 'Række', 'Den danske rødliste'],
  ['Exempla prima', 'Blå prøveært', 'Mollusca', 'NA'],
  ['Exempla secunda', '', 'Bryophyta', 'VU•'],
];

test.each([
  ['gzipped', () => gzipSync(csvOf(rows))],
  [
    'in Windows-1252 with semicolons and CRLF',
    () => iconv.encode(csvOf(rows, ';').replaceAll('\n', '\r\n'), 'windows-1252'),
  ],
  ['in UTF-16 with tabs', () => iconv.encode(csvOf(rows, '\t'), 'utf16le', { addBOM: true })],
  [
    'with a byte-order mark, a title and empty rows',
    () => `\ufeffMin liste\n\n${csvOf(rows).replaceAll('\n', '\n,,,\n')}`,
  ],
  ['with capitals in the header', () => csvOf([rows[0].map((heading) => heading.toUpperCase()), ...rows.slice(1)])],
  ['in a folder in a zip', () => zipOf({ 'lister/arter.csv': csvOf(rows), 'lister/readme.txt': 'Hej' })],
  ['on the second sheet of a workbook', () => workbookOf({ Info: [['Udtræk']], Arter: rows })],
])('a table %s reads as the clean one', async (_, save) => {
  const { species } = await read(save());
  expect(species).toEqual((await read(csvOf(rows))).species);
  expect(species).toMatchObject([
    { danishNames: ['Blå prøveært'], redList: 'NA' },
    { danishNames: [], redList: 'VU' },
  ]);
});

test('Windows-1252 is recognised when its first Danish letter comes far down', async () => {
  const filler = Array.from({ length: 8000 }, () => ['Exempla prima', '']);
  const { species } = await read(
    iconv.encode(csvOf([['scientificName', 'Dansk navn'], ...filler, ['Exempla ultima', 'Rød ål']]), 'windows-1252'),
  );
  expect(species.at(-1).danishNames).toEqual(['Rød ål']);
});

test.each([
  ['no column of scientific names', () => 'a,b\n1,2\n'],
  ['row 2: a quotation mark is never closed', () => 'scientificName,family\n"Exempla prima,X\nExempla secunda,Y\n'],
  ['row 2: it has more cells', () => 'scientificName,family\nExempla prima L., 1758,X\n'],
  ['names no species', () => 'scientificName\nCarex\n'],
  ['cut off', () => gzipSync(csvOf(rows)).subarray(0, -12)],
  ['not a whole zip', async () => (await zipOf({ 'a.csv': csvOf(rows) })).subarray(0, -30)],
  ['would unpack to more than', () => zipOf({ 'a.csv': Buffer.alloc(51 * 1024 ** 2) })],
  ['Use "import finds"', () => 'scientificName,decimalLatitude\nBufo bufo,56\n'],
])('a refusal says: %s', (message, content) => expect(read(content())).rejects.toThrow(message));

test('a checklist archive gives names, synonyms, classification, description and status', async () => {
  const archive = archiveOf(
    {
      Taxon: [
        ['id', 'taxonRank', 'scientificName', 'parentNameUsageID', 'acceptedNameUsageID', 'taxonomicStatus'],
        ['1', 'order', 'Odonata', '', '', 'accepted'],
        ['2', 'genus', 'Exempla Leach', '1', '', 'accepted'],
        ['3', 'species', 'Exempla\u00a0prima (L., 1758)', '2', '3', 'accepted'],
        ['4', 'species', 'Vetus prima L.', '', '3', 'synonym'],
        ['5', 'species', 'Aglais io', '', '3', 'misapplied'],
      ],
      VernacularName: [
        ['id', 'vernacularName', 'language', 'isPreferredName'],
        ['3', 'Sample darter', 'en', 'true'],
        ['3', 'gammel libel', 'dan', 'false'],
        ['3', 'Prøvelibel', 'DA', 'true'],
      ],
      Description: [
        ['id', 'description'],
        ['3', '<p>R&oslash;d <b>krop</b>.</p>'],
      ],
      Distribution: [
        ['id', 'countryCode', 'threatStatus'],
        ['3', 'DK', 'Near Threatened'],
        ['3', 'SE', 'CR'],
      ],
      SpeciesProfile: [
        ['id', 'isInvasive'],
        ['3', 'true'],
      ],
    },
    { folder: 'dwca/', defaults: { Taxon: { kingdom: 'Animalia' } } },
  );
  expect((await after(archive)).slice(starter.length)).toMatchObject([
    {
      scientificName: 'Exempla prima',
      synonyms: ['Vetus prima'],
      danishName: 'Prøvelibel',
      danishSynonyms: ['Gammel libel'],
      groupId: 'dragonflies',
      classification: [{ name: 'Animalia' }, { name: 'Odonata' }, { name: 'Exempla' }],
      description: { da: 'Rød krop.', source: 'Test archive (CC BY-NC 4.0)' },
      redList: 'NT',
      isInvasive: 1,
    },
  ]);
});

test("Arter.dk's export has the last word, and a later list erases nothing", async () => {
  const guid = '9fef3cb3-2bf5-4945-8d68-abc800d9d3a4';
  const arter = workbookOf({
    Taxon: [
      [
        'Taxonrang',
        'Videnskabeligt navn',
        'Accepteret dansk navn',
        'Fredede arter',
        'Familie',
        'TaxonId',
        'ParentTaxonId',
      ],
      ['Art', 'Nova io', 'Påfugleøje', 'Bilag 1', 'Nymphalidae', guid, ''],
    ],
    Synonymer: [
      ['TaxonId', 'Videnskabeligt navn', 'Synonym', 'Taxononomisk Status'],
      [guid, 'Nova io', 'Aglais io', 'Synonym'],
      [guid, 'Nova io', 'Aglais urticae', 'Misapplied'],
    ],
  });
  const records = await after(
    arter,
    csvOf([
      ['scientificName', 'Dansk navn', 'kingdom'],
      ['Inachis io', 'Gammelt navn', 'Animalia'],
    ]),
  );
  expect(records).toHaveLength(starter.length);
  expect(records[0]).toMatchObject({
    scientificName: 'Nova io',
    danishName: 'Påfugleøje',
    isProtected: 1,
    groupId: 'butterflies',
  });
  expect(records[1]).toEqual(starter[1]);
});

test('two lists that both number their rows from 1 rename nothing', async () => {
  const numbered = (name) =>
    csvOf([
      ['taxonID', 'scientificName'],
      ['1', name],
    ]);
  const records = await after(numbered('Aglais io'), numbered('Bufo bufo'));
  expect(records.map(({ scientificName }) => scientificName)).toEqual(
    starter.map(({ scientificName }) => scientificName),
  );
});

test('a plant and an animal of one name stay apart, and a species without a group joins its genus', async () => {
  const records = await after(
    csvOf([
      ['scientificName', 'kingdom'],
      ['Exempla prima', 'Plantae'],
      ['Exempla prima', 'Animalia'],
      ['Aglais nova', ''],
    ]),
  );
  expect(records.slice(starter.length).map(({ groupId }) => groupId)).toEqual(['plants', 'animals', 'butterflies']);
});

// No database is involved, so once is enough.
test.runIf(hasReferenceData && !inject('postgresUrl'))(
  'the real Danish lists give one peacock, also the second time',
  { timeout: 120_000 },
  async () => {
    const lists = [];
    for (const name of ['Allearter.dk-csv', 'artsliste', 'FinalSpeciesList'])
      lists.push(await readSpeciesList(referenceFile(`species/${name}.csv.gz`), noProgress));
    const records = lists.reduce((current, list) => mergeSpeciesList(current, list).records, starter);
    expect(records.length).toBeGreaterThan(45_000);
    expect(named(records, 'Inachis io')).toMatchObject([
      { id: 1, scientificName: 'Aglais io', danishName: 'Dagpåfugleøje' },
    ]);
    const essentials = ({ scientificName, danishName, groupId }) => [scientificName, danishName, groupId];
    expect(records.slice(0, starter.length).map(essentials)).toEqual(starter.map(essentials));
    expect(mergeSpeciesList(records, lists[0])).toMatchObject({ added: 0, changes: { renamed: [], merged: [] } });
  },
);
