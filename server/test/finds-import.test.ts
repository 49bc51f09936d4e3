import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { hasReferenceData, referenceFile } from '../../core/test/reference-data.ts';
import { openContext } from '../src/context.ts';
import { readRevision } from '../src/database/revisions.ts';
import { hideSpecies } from '../src/hiding/hide-species.ts';
import { importFinds } from '../src/imported-finds/import.ts';
import { noProgress } from '../src/importing/progress.ts';
import { readValue, writeValue } from '../src/installation/values.ts';
import { doChores } from '../src/operations/chores.ts';
import { importSpeciesList } from '../src/species/import.ts';
import { readSpeciesList } from '../src/species/list-file.ts';
import { startServer } from './support/server.ts';
import { archiveOf, csvOf, workbookOf } from './support/tables.ts';

const server = await startServer();

const row = (changes = {}) => ({
  occurrenceID: `urn:test:${randomUUID()}`,
  scientificName: 'Bufo bufo (Linnaeus, 1758)',
  eventDate: '2020-05-17',
  decimalLatitude: '56.15',
  decimalLongitude: '10.21',
  ...changes,
});
function tableOf(rows) {
  const headings = [...new Set(rows.flatMap(Object.keys))];
  return csvOf([headings, ...rows.map((row) => headings.map((heading) => `"${row[heading] ?? ''}"`))], ';');
}

/** Gives the outcome, with the stored finds of a source that only this import has. */
async function importFile(content, options = {}) {
  const source = randomUUID();
  const outcome = await importFinds(
    server.context,
    await server.file(source, await content),
    { source, ...options },
    noProgress,
  );
  const finds = await server.context.db
    .selectFrom('observations')
    .selectAll()
    .where('sourceName', '=', source)
    .orderBy('lat')
    .execute();
  return { ...outcome, finds };
}
const importRows = (rows, options?) => importFile(tableOf(rows), options);

test('the command adds finds beside a running server, once, and keeps the rest in a rejects file', async () => {
  const good = row({
    decimalLatitude: '55.5',
    datasetName: 'Paddeatlas',
    license: 'CC_BY_NC_4_0',
    references: 'https://example.org/1',
  });
  const path = await server.file(
    'finds.csv',
    tableOf([good, good, row({ scientificName: '=Ignota res' }), row({ decimalLatitude: '48' })]),
  );
  const nearby = async () =>
    (await server.visitor.get('/observations/nearby?lat=55.5&lon=10.21&radiusM=100&days=0&date=2026-05-17')).body.items;

  expect((await server.cli('import', 'finds', path, '--dry-run')).stdout).toContain('1 new find ');
  expect(await nearby()).toEqual([]);
  const { code, stdout } = await server.cli('import', 'finds', path);
  expect([code, stdout]).toEqual([0, expect.stringMatching(/1 new find .*1 row repeated.*1: outside Denmark/s)]);
  expect(await nearby()).toMatchObject([{ count: 1 }]);
  expect(await importRows([good])).toMatchObject({ added: 0, known: 1 });

  const rejects = await readFile(join(server.env.FELTBOG_DATA, 'rejects/finds.csv.rejects.csv'), 'utf8');
  expect(rejects).toMatch(/\n4;not identified to species;urn:test:.*;'=Ignota res;.*\n5;outside Denmark;/s);
  const { id } = await server.context.db
    .selectFrom('observations')
    .select('id')
    .where('sourceId', '=', good.occurrenceID)
    .executeTakeFirst();
  expect((await server.visitor.get(`/observations/${id}`)).body).toMatchObject({
    ownerId: null,
    status: 'identified',
    count: null,
    timePrecision: 'day',
    license: 'CC BY-NC 4.0',
    source: { name: 'Paddeatlas', link: 'https://example.org/1' },
  });
});

test.each([
  [{ eventDate: '2020-05-17T23:30:00Z' }, '2020-05-18', 'time'],
  [{ eventDate: '2020-05-17T00:00:00' }, '2020-05-17', 'day'],
  [{ eventDate: '2020-05-17', eventTime: '00:00:00+02:00' }, '2020-05-17', 'time'],
  [{ eventDate: '17.05.2020 kl. 9.30' }, '2020-05-17', 'time'],
  [{ eventDate: '17/05-2020' }, '2020-05-17', 'day'],
  [{ eventDate: '5/17/2020 9:30 PM' }, '2020-05-17', 'time'],
  [{ eventDate: '17. maj 2020' }, '2020-05-17', 'day'],
  [{ eventDate: 'May 17, 2020' }, '2020-05-17', 'day'],
  [{ eventDate: '2020-05-17/19' }, '2020-05-01', 'month'],
  [{ eventDate: '2020-01-01T00:00Z', year: '2020' }, '2020-01-01', 'year'],
  [{ eventDate: '', year: '2020', month: '5', day: '17' }, '2020-05-17', 'day'],
])('%j is %s, known to the %s', async (columns, observedOn, timePrecision) => {
  expect((await importRows([row(columns)])).finds).toMatchObject([{ observedOn, timePrecision }]);
});

test('the order of day and month comes from the file, or must be given', async () => {
  const ambiguous = () => row({ eventDate: '03/04/2020' });
  await expect(importRows([ambiguous()])).rejects.toThrow('03/04/2020 is ambiguous');
  expect((await importRows([ambiguous()], { dateOrder: 'dmy' })).finds).toMatchObject([{ observedOn: '2020-04-03' }]);
  const { finds } = await importRows([ambiguous(), row({ eventDate: '04/25/2020', decimalLatitude: '57' })]);
  expect(finds).toMatchObject([{ observedOn: '2020-03-04' }, { observedOn: '2020-04-25' }]);
});

test.each([
  [{ eventDate: '' }, 'no date'],
  [{ eventDate: '2021-02-29' }, 'a date that does not exist'],
  [{ eventDate: '0202-05-17' }, 'a date before 1800'],
  [{ eventDate: '2999-01-01' }, 'a date in the future'],
  [{ eventDate: '2018/2020' }, 'a date range that spans years'],
  [{ decimalLatitude: '10.21', decimalLongitude: '56.15' }, 'latitude and longitude swapped'],
  [{ decimalLatitude: '6223000' }, 'a position that is not in decimal degrees'],
  [{ scientificName: 'Ignota species' }, 'a species that is not on the species list'],
  [{ scientificName: 'Bufo Garsault, 1764' }, 'not identified to species'],
  [{ occurrenceStatus: 'ABSENT' }, 'a record of absence'],
  [{ basisOfRecord: 'FOSSIL_SPECIMEN' }, 'a fossil, or not wild'],
])('%j is rejected: %s', async (columns, reason) => {
  expect(await importRows([row(columns)])).toMatchObject({ finds: [], rejected: new Map([[reason, 1]]) });
});

test('a table from a Danish spreadsheet keeps its letters and numbers', async () => {
  const columns = {
    decimalLatitude: '56,15',
    decimalLongitude: '10,21',
    coordinateUncertaintyInMeters: '5.000',
    occurrenceRemarks: 'På\n€ø',
  };
  const { finds } = await importFile(iconv.encode(`Mine fund\n\n${tableOf([row(columns)])}`, 'windows-1252'));
  expect(finds).toMatchObject([{ lat: 56.15, lon: 10.21, accuracyM: 5000, cell: null, note: 'På\n€ø' }]);
});

test('a trinomial is its own species where the list says so, and otherwise counts as its species', async () => {
  const { finds } = await importRows([
    row({ scientificName: 'Corvus corone cornix' }),
    row({ scientificName: 'Bufo bufo bufo', decimalLatitude: '57' }),
  ]);
  const { byId } = await server.context.catalog();
  expect(finds.map(({ speciesId }) => byId(speciesId).scientificName)).toEqual(['Corvus cornix', 'Bufo bufo']);
});

test("Arter.dk's export keeps validation and obscuring, and GBIF's copy of a find does not double it", async () => {
  const link = () => `https://arter.dk/observation/record-details/${randomUUID()}`;
  const first = link();
  const { finds } = await importFile(
    workbookOf({
      'Info om udtræk': [['www.arter.dk']],
      Data: [
        [
          'Observationsdato',
          'Observationstidspunkt',
          'Antal',
          'Lat',
          'Long',
          'Valideret',
          'Link',
          'GBIF ID for fund',
          'Sløret',
          'Taxon latinsk navn',
        ],
        ['03/04-2020', '01:00', null, 55.1, 10.2, 'Ikke valideret', first, '4711', 'Nej', 'Bufo bufo'],
        [new Date('2020-07-01'), '13:25', 3, 55.2, 10.2, 'Ekspertvalideret', link(), null, 'Ja', 'Bufo bufo'],
      ],
    }),
  );
  expect(finds).toMatchObject([
    { observedOn: '2020-04-03', timePrecision: 'day', count: null, status: 'identified', hidden: 0, sourceLink: first },
    { observedAt: Date.parse('2020-07-01T11:25Z'), count: 3, status: 'approved', hidden: 1 },
  ]);
  expect(await importRows([row({ gbifID: '4711' }), row({ occurrenceID: first })])).toMatchObject({
    added: 0,
    known: 2,
  });
});

test('an occurrence gets date and place from its event and the events above it', async () => {
  const { finds } = await importFile(
    archiveOf({
      Event: [
        ['id', 'parentEventID', 'eventDate', 'decimalLatitude', 'decimalLongitude'],
        ['visit', 'pond', '2019-06-02', '', ''],
        ['pond', '', '2019', '55.7', '12.5'],
      ],
      Occurrence: [
        ['id', 'scientificName', 'individualCount'],
        ['visit', 'Bufo bufo', '2'],
        ['visit', 'Rana temporaria', '2'],
      ],
    }),
  );
  const expected = { observedOn: '2019-06-02', lat: 55.7, count: 2, license: 'CC BY-NC 4.0' };
  expect(finds).toMatchObject([expected, expected]);
});

test('finds of a sensitive species are stored hidden, as is one that its source has since obscured', async () => {
  await hideSpecies(server.context, 'Bombina bombina');
  const toad = row({ decimalLatitude: '57' });
  const { finds } = await importRows([row({ scientificName: 'Bombina bombina' }), toad]);
  const views = () =>
    Promise.all(finds.map(async ({ id }) => (await server.visitor.get(`/observations/${id}`)).body.view));
  expect(await views()).toEqual(['generalised', 'exact']);
  await importRows([{ ...toad, informationWithheld: 'Coordinates obscured' }]);
  expect(await views()).toEqual(['generalised', 'generalised']);
});

test('a find that is obscured under another of its identifiers becomes hidden', async () => {
  const { finds } = await importRows([row({ gbifID: '4712' })]);
  await importRows([row({ occurrenceID: '', gbifID: '4712', informationWithheld: 'Coordinates obscured' })]);
  expect((await server.visitor.get(`/observations/${finds[0].id}`)).body.view).toBe('generalised');
});

test('of two rows for one find the obscured one is kept, with the identifiers of both', async () => {
  const exact = row({ gbifID: '4713' });
  const obscured = row({ occurrenceID: exact.occurrenceID, decimalLatitude: '57', informationWithheld: 'Obscured' });
  expect((await importRows([exact, obscured])).finds).toMatchObject([{ lat: 57, hidden: 1 }]);
  expect(await importRows([row({ gbifID: '4713' })])).toMatchObject({ added: 0, known: 1 });
});

test('rows of one file are one find also when only one of them has an occurrence id', async () => {
  const exact = row({ gbifID: '4715' });
  const obscured = row({ occurrenceID: '', gbifID: '4715', decimalLatitude: '57', informationWithheld: 'Obscured' });
  const { finds } = await importRows([exact, { ...exact, gbifID: '4716' }, obscured]);
  expect(finds).toMatchObject([{ lat: 57, hidden: 1 }]);
  expect(await importRows([row({ occurrenceID: '', gbifID: '4716' })])).toMatchObject({ added: 0, known: 1 });
});

test('a second import waits for the first, and then hides what its source obscured and doubles nothing', async () => {
  const exact = row();
  const obscured = { ...exact, decimalLatitude: '57', informationWithheld: 'Obscured' };
  const other = await openContext(server.context.settings);
  onTestFinished(() => other.close());
  const source = randomUUID();
  const start = async (context, rows, progress) =>
    importFinds(context, await server.file(randomUUID(), tableOf(rows)), { source }, progress);

  // The first is held at the start of its turn, until the second asks for one.
  const [held, waiting] = [Promise.withResolvers(), Promise.withResolvers()];
  const holdingBack = async (whileWaiting) => {
    const mode = await server.context.enterBulkMode(whileWaiting);
    held.resolve();
    await waiting.promise;
    return mode;
  };
  const first = start({ ...server.context, enterBulkMode: holdingBack }, [exact], noProgress);
  await held.promise;
  const second = start(other, [obscured], (step) => step.startsWith('Waiting') && waiting.resolve());

  expect(await Promise.all([first, second])).toMatchObject([{ added: 1 }, { added: 0, known: 1 }]);
  const finds = await other.db.selectFrom('observations').selectAll().where('sourceName', '=', source).execute();
  expect(finds).toMatchObject([{ lat: 56.15, hidden: 1 }]);
});

test("an id tells no more than a find's year and square, and a corrected row does not double it", async () => {
  const rows = [row(), row({ eventDate: '2020-11-03', decimalLatitude: '56.16', decimalLongitude: '10.22' })];
  const [first, second] = (await importRows(rows)).finds.map(({ id }) => id.split('-'));
  expect([first[0] === second[0], first.at(-1) === second.at(-1)]).toEqual([true, false]);
  expect(await importRows([{ ...rows[0], eventDate: '2019-05-17', decimalLatitude: '55' }])).toMatchObject({
    added: 0,
    known: 1,
  });
});

test('an import that is cut off is finished by the next', async () => {
  const rows = [row({ gbifID: '4714' })];
  const cutOff = (step) => {
    if (step === 'Storing finds') throw new Error('Cut off');
  };
  await expect(importFinds(server.context, await server.file('cut.csv', tableOf(rows)), {}, cutOff)).rejects.toThrow();
  expect(await importRows([row({ occurrenceID: '', gbifID: '4714', eventDate: '2019' })])).toMatchObject({ added: 1 });
  expect(await importRows(rows)).toMatchObject({ added: 0, known: 1 });
});

test('the chores have the figures counted again after an import that was killed, and not after a whole one', async () => {
  const { db } = server.context;
  async function choresRecount() {
    const before = await readRevision(db, 'finds');
    await doChores(server.context);
    return (await readRevision(db, 'finds')) > before;
  }
  let markWhileStoring: string | undefined;
  const catalog = async () => {
    markWhileStoring ??= await readValue(db, 'findsImportedAt');
    return server.context.catalog();
  };
  await importFinds({ ...server.context, catalog }, await server.file('whole.csv', tableOf([row()])), {}, noProgress);
  expect(await choresRecount()).toBe(false);

  await writeValue(db, 'findsImportedAt', markWhileStoring);
  expect([await choresRecount(), await choresRecount()]).toEqual([true, true]);
  await writeValue(db, 'findsImportedAt', String(markWhileStoring - 3_600_000));
  expect([await choresRecount(), await choresRecount()]).toEqual([true, false]);
});

test('a file of many batches is stored whole, and commits wait for the disk again afterwards', async () => {
  const rows = Array.from({ length: 6000 }, (_, number) => row({ eventDate: `${1990 + (number % 30)}-05-17` }));
  const { added, usable, finds } = await importRows([...rows, ...rows.slice(0, 10)]);
  expect({ added, usable }).toEqual({ added: 6000, usable: 6010 });
  expect(finds.map(({ sourceId }) => sourceId).sort()).toEqual(rows.map(({ occurrenceID }) => occurrenceID).sort());
  if (server.context.engine === 'sqlite')
    expect((await sql`pragma synchronous`.execute(server.context.db)).rows).toEqual([{ synchronous: 2 }]);
});

test("short rows that an archive's defaults make long do not exhaust the memory", async () => {
  const { occurrenceID, ...constants } = row({ occurrenceRemarks: '€'.repeat(1000) });
  const defaults = { Occurrence: { ...constants, references: `https://example.org/${'a'.repeat(1900)}` } };
  const ids = Array.from({ length: 25_000 }, (_, number) => [number % 10]);
  const path = await server.file('defaults.zip', await archiveOf({ Occurrence: [['id'], ...ids] }, { defaults }));
  expect(await server.cli('import', 'finds', path, '--dry-run')).toMatchObject({
    code: 0,
    stdout: expect.stringContaining('10 new finds'),
  });
});

test('notes keep their quotes, backslashes, percent signs and emoji', async () => {
  const notes = ['100%s %d %% %q', 'a\\b \\u0000 \\', `'x' "y" ],[`, '🐸 æøå', '[1,2]', '1e5'];
  const { finds } = await importRows(notes.map((note) => row({ occurrenceRemarks: note.replaceAll('"', '""') })));
  expect(finds.map(({ note }) => note).sort()).toEqual(notes.sort());
});

test('classified species are added to the starter list, and to no other', async () => {
  const { context, file, visitor } = await startServer();
  const crab = (scientificName, changes?) => row({ scientificName, class: 'Malacostraca', ...changes });
  const rows = [
    crab('Eriocheir sinensis H.Milne Edwards, 1853', { 'Taxon dansk navn': 'Uldhåndskrabbe' }),
    row({ scientificName: 'Bufo buffo' }),
  ];
  const path = await file('crabs.csv', tableOf(rows));
  const found = async () => (await visitor.get('/species/search?q=Eriocheir')).body.items;
  const outcome = { added: 1, newSpecies: 1, unknownSpecies: new Set(['Bufo buffo']) };

  expect(await importFinds(context, path, { dryRun: true }, noProgress)).toMatchObject(outcome);
  expect(await found()).toEqual([]);
  expect(await importFinds(context, path, {}, noProgress)).toMatchObject(outcome);
  const [species] = await found();
  expect(species).toMatchObject({ scientificName: 'Eriocheir sinensis', danishName: 'Uldhåndskrabbe' });
  expect(await context.db.selectFrom('observations').select(['speciesId', 'groupId']).execute()).toEqual([
    { speciesId: Number(species.id), groupId: 'animals' },
  ]);
  expect((await context.catalog()).starterOnly).toBe(true);

  const list = await readSpeciesList(await file('list.csv', 'scientificName\nEriocheir sinensis\n'), noProgress);
  await importSpeciesList(context, list, noProgress);
  expect(await found()).toMatchObject([{ id: species.id }]);
  const other = await file('other.csv', tableOf([crab('Hemigrapsus takanoi')]));
  expect(await importFinds(context, other, {}, noProgress)).toMatchObject({ added: 0, newSpecies: 0 });
});

test('a long licence that is cut in the middle of a letter is stored', async () => {
  const { finds } = await importRows([row({ license: `${'x'.repeat(299)}🐸` })]);
  expect(finds).toMatchObject([{ license: `${'x'.repeat(299)}\ufffd` }]);
});

test('rows without ids are known by their contents, and row numbers of other data sets are not mistaken', async () => {
  const rows = [row({ occurrenceID: '', eventDate: '2001-01-02' }), row({ occurrenceID: '1' })];
  expect(await importRows(rows)).toMatchObject({ added: 2 });
  expect(await importRows([...rows, row({ occurrenceID: '1', eventDate: '2002-03-04' })])).toMatchObject({
    added: 1,
    known: 2,
  });
});

test('ids that a spreadsheet has rounded do not make two finds one', async () => {
  const rounded = (decimalLatitude) => row({ occurrenceID: '', gbifID: '2,88957E+09', decimalLatitude });
  expect(await importRows([rounded('55'), rounded('56')])).toMatchObject({ added: 2 });
});

test('a file that is damaged far down adds nothing', async () => {
  const rows = Array.from({ length: 1500 }, () => row({ datasetName: 'Damaged' }));
  await expect(importFile(`${tableOf(rows)}"unclosed;Bufo bufo\n`)).rejects.toThrow('row 1502');
  expect(await importRows(rows)).toMatchObject({ added: 1500, known: 0 });
});

test('our own exports double and revive nothing, here or by way of another server', async () => {
  const [here, there] = [await startServer(), await startServer()];
  const into = ({ context }, path) => importFinds(context, path, {}, noProgress);
  const exportFrom = async (server, name) => {
    const path = join(server.env.FELTBOG_DATA, name);
    await server.cli('export', path, '--status', 'all');
    return path;
  };
  const member = await here.member();
  const [deleted] = await Promise.all([
    member.report(),
    member.report({ note: '=1;"æ"' }),
    member.report({ hidePlace: true }),
  ]);
  const original = await here.file(
    'original.csv',
    tableOf([row(), row({ occurrenceID: '7' }), row({ occurrenceID: '' })]),
  );
  await into(here, original);
  const [csv, archive] = await Promise.all([exportFrom(here, 'all.csv'), exportFrom(here, 'all.zip')]);
  await member.delete(`/observations/${deleted.id}`);

  expect(await into(here, archive)).toMatchObject({ added: 0, known: 6 });
  expect(await into(there, csv)).toMatchObject({ added: 6, hidden: 1 });
  expect(await there.context.db.selectFrom('observations').select('note').execute()).toContainEqual({ note: '=1;"æ"' });
  for (const path of [archive, original]) expect(await into(there, path)).toMatchObject({ added: 0 });
  expect(await into(here, await exportFrom(there, 'back.csv'))).toMatchObject({
    added: 0,
    known: 5,
    rejected: new Map([['a generalised copy of a find from another source', 1]]),
  });
});

test.runIf(hasReferenceData)('real files import, or are refused for their true reason', async () => {
  const importReal = (path) => importFinds(server.context, referenceFile(`occurrences/${path}`), {}, noProgress);
  expect(await importReal('arter-dk/pelobates-fuscus-2022.xlsx')).toMatchObject({ added: 1257 });
  expect(await importReal('dwca/gbif-download.zip')).toMatchObject({ rejected: new Map([['outside Denmark', 1534]]) });
  expect(await importReal('dwca/event-core.zip')).toMatchObject({ rejected: new Map([['outside Denmark', 1]]) });
  await expect(importReal('dwca/plants.zip')).rejects.toThrow('no columns for position');
});
