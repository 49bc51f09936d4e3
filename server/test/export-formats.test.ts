import { readdir, readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import ExcelJS from 'exceljs';
import { beforeAll, describe, expect, test } from 'vitest';
import { HEADINGS } from '../src/exports/columns.ts';
import { MAX_DOWNLOADS_PER_ADDRESS, MAX_WAITING_PER_ADDRESS } from '../src/exports/download-turns.ts';
import { writeXlsx } from '../src/exports/formats/xlsx.ts';
import { zipOf } from '../src/exports/formats/zip.ts';
import { needDwcaReader, needOgrinfo, ogrinfo, readArchive, readCsv } from './support/export-readers.ts';
import { replaceFinds } from './support/exported-finds.ts';
import { startServer } from './support/server.ts';

const NOTE = '=SUM(1,2); så "Rødhals"\nanden linje <&>';
const DWC = 'http://rs.tdwg.org/dwc/terms/';
const CC_BY = 'http://creativecommons.org/licenses/by/4.0/legalcode';

const server = await startServer({
  FELTBOG_URL: 'https://feltbog.example.org/',
  FELTBOG_PUBLISHER: 'Mose & Hede',
  FELTBOG_PUBLISHER_CONTACT: 'The Secretary',
  FELTBOG_PUBLISHER_EMAIL: 'data@example.org',
});
const member = await server.member();
const download = async (format, query = '') =>
  (await server.visitor.get(`/finds/export?format=${format}${query}`)).body;
const downloadToFile = async (format, query?) => {
  const body = await download(format, query);
  return server.file(`finds.${format}`, Buffer.isBuffer(body) ? body : JSON.stringify(body));
};
const sheetsOf = async (bytes) => (await new ExcelJS.Workbook().xlsx.load(bytes)).worksheets;
const cell = (sheet, row, heading) => sheet.getRow(row).getCell(HEADINGS.indexOf(heading) + 1);

describe('a Rødhals with an awkward note', () => {
  let robin = null;
  beforeAll(async () => {
    await replaceFinds(server, []);
    robin = await member.report({ speciesId: await member.speciesId('Rødhals'), note: NOTE, count: 2 });
    await server.context.db.updateTable('observations').set({ status: 'approved' }).execute();
    await server.context.db.updateTable('species').set({ isProtected: 1, isInvasive: null }).execute();
  });

  test('CSV is one row that Danish Excel reads, with no formula', async () => {
    const { body, headers } = await server.visitor.get('/finds/export?format=csv');
    expect(headers.get('content-disposition')).toMatch(/^attachment; filename="feltbog-[\d-]+\.csv"$/);
    expect(body.toString()).toMatch(/^\uFEFFoccurrenceID;vernacularName;.*\r\n/);
    expect(readCsv(body)).toMatchObject([
      {
        occurrenceID: robin.id,
        vernacularName: 'Rødhals',
        isProtected: '1',
        isInvasive: '',
        occurrenceRemarks: `'${NOTE}`,
        decimalLatitude: '56,1572',
        decimalLongitude: '10,2107',
        coordinateUncertaintyInMeters: '8',
        identificationVerificationStatus: 'approved',
        datasetName: 'Feltbog',
        license: CC_BY,
        recordedBy: 'Observer',
        references: `https://feltbog.example.org/observations/${robin.id}`,
      },
    ]);
  });

  test('xlsx holds the note as text and the coordinates as numbers', async () => {
    const [sheet] = await sheetsOf(await download('xlsx'));
    expect(sheet.rowCount).toBe(2);
    expect(cell(sheet, 2, 'occurrenceRemarks')).toMatchObject({ type: ExcelJS.ValueType.String, value: NOTE });
    expect(cell(sheet, 2, 'decimalLatitude').value).toBe(56.1572);
    expect(cell(sheet, 2, 'geodeticDatum').value).toBe('EPSG:4326');
  });

  test.for(['xlsx', 'geojson', 'gpkg'])('GDAL reads the %s file', async (format, context) => {
    needOgrinfo(context);
    const report = await ogrinfo(await downloadToFile(format));
    expect(report).toContain('Feature Count: 1\n');
    expect(report).toContain('vernacularName (String) = Rødhals');
    expect(report).toContain(`occurrenceRemarks (String) = ${NOTE}`);
    expect(report).toContain('decimalLatitude (Real) = 56.1572');
    expect(report).toContain('individualCount (Integer) = 2');
    if (format === 'geojson') expect(report).toContain('POINT (10.2107 56.1572)');
    if (format === 'gpkg') {
      expect(report).toContain('ID["EPSG",25832]');
      expect(report).toMatch(/POINT \(575199\.\d+ 6224235\.\d+\)/);
    }
  });

  test('GDAL reads the CSV file', async (context) => {
    needOgrinfo(context);
    const report = await ogrinfo(await downloadToFile('csv'), '-oo', 'AUTODETECT_TYPE=YES');
    expect(report).toContain('Feature Count: 1\n');
    expect(report).toContain('decimalLatitude (Real) = 56.1572');
  });

  test('python-dwca-reader reads the archive, with all that GBIF requires', async (context) => {
    needDwcaReader(context);
    const archive = await readArchive(await server.file('gbif.zip', (await server.visitor.get('/gbif/dwca.zip')).body));
    const terms = {
      occurrenceID: robin.id,
      basisOfRecord: 'HumanObservation',
      scientificName: 'Erithacus rubecula',
      eventDate: '2026-07-14',
      countryCode: 'DK',
      taxonRank: 'species',
      kingdom: 'Animalia',
      decimalLatitude: '56.1572',
      decimalLongitude: '10.2107',
      geodeticDatum: 'EPSG:4326',
      coordinateUncertaintyInMeters: '8',
      individualCount: '2',
      occurrenceRemarks: ` ${NOTE.replace('\n', ' ')}`,
    };
    const publisher = 'The Secretary Mose & Hede data@example.org https://feltbog.example.org';
    expect(archive).toMatchObject({
      rowType: `${DWC}Occurrence`,
      rows: [
        { id: robin.id, ...Object.fromEntries(Object.entries(terms).map(([term, value]) => [DWC + term, value])) },
      ],
      licenses: [CC_BY],
      metadata: {
        title: expect.stringContaining('Feltbog'),
        abstract: expect.stringContaining('Denmark'),
        creator: publisher,
        metadataProvider: publisher,
        contact: publisher,
      },
    });
  });
});

test('the GBIF archive holds only our own approved finds, generalised whoever asks', async (context) => {
  needDwcaReader(context);
  const ownerId = member.user.id;
  const [approved, ofFormerMember, hidden] = await replaceFinds(server, [
    { ownerId },
    { sourceName: null, observedAt: '2026-07-02T10:00:00Z' },
    { ownerId, hidden: 1 },
    { ownerId, status: 'identified' },
    { ownerId, status: 'rejected' },
    {},
  ]);
  const manager = await server.member('manager');
  const { rows } = await readArchive(await server.file('gbif.zip', (await manager.get('/gbif/dwca.zip')).body));
  expect(rows.map(({ id }) => id)).toEqual([approved, ofFormerMember, hidden]);
  expect(rows[2]).toMatchObject({
    [`${DWC}eventDate`]: '2026-07',
    [`${DWC}informationWithheld`]: expect.stringContaining('Hidden'),
  });

  const mixed = await readArchive(await downloadToFile('zip'));
  expect(mixed.rows).toHaveLength(4);
  expect(mixed.licenses).toEqual([]);
});

test('dates and times are Danish, also on the nights when the clocks change', async () => {
  await replaceFinds(server, []);
  const times = ['2026-10-25T02:30:00+02:00', '2026-07-01T00:30:00+02:00', '2026-03-29T00:07:00+01:00'];
  for (const observedAt of [...times, '2025-10-26T02:30:00+01:00']) await member.report({ observedAt });
  const stamps = async (query = '') =>
    readCsv(await download('csv', `&status=all${query}`)).map((row) => `${row.eventDate}T${row.eventTime}`);
  expect(await stamps()).toEqual([...times, '2025-10-26T02:30:00+01:00']);
  expect(await stamps('&from=2026-07-01&to=2026-07-01')).toEqual([times[1]]);
});

test('an imported find gives no more of its date than is known, and names its source', async () => {
  await replaceFinds(server, [
    { timePrecision: 'day', observedAt: '1850-07-14T11:00:00Z', sourceId: 'A1', sourceLink: 'https://example.org/a1' },
    { timePrecision: 'month', observedAt: '1850-07-01T11:00:00Z', accuracyM: null, license: 'Ask first' },
    { timePrecision: 'year', observedAt: '1850-01-01T11:00:00Z', accuracyM: 0 },
  ]);
  expect(readCsv(await download('csv'))).toMatchObject([
    { eventDate: '1850-07-14', eventTime: '', day: '14', datasetName: 'Test', catalogNumber: 'A1' },
    { eventDate: '1850-07', month: '7', day: '', coordinateUncertaintyInMeters: '', license: 'Ask first' },
    { eventDate: '1850', year: '1850', month: '', coordinateUncertaintyInMeters: '1' },
  ]);
});

test('a hidden imported find does not name its source, which may be named after the place', async () => {
  await replaceFinds(server, [{ hidden: 1, sourceName: 'Mygblomst i Vandplasken' }]);
  expect(readCsv(await download('csv'))).toMatchObject([{ datasetName: 'Imported' }]);
});

test('control characters break neither a workbook nor a CSV row', async () => {
  const note = 'bell\u0007 _x000A_ lone\rreturn 🦋 ';
  await replaceFinds(server, [{ note }]);
  const [sheet] = await sheetsOf(await download('xlsx'));
  expect(cell(sheet, 2, 'occurrenceRemarks').value).toBe('bell_x0007_ _x005F_x000A_ lone_x000D_return 🦋 ');
  expect((await download('csv')).toString()).toContain(`;"${note}";`);
});

test('a full sheet goes on in another', async () => {
  const blank = Object.fromEntries(HEADINGS.map((heading) => [heading, null]));
  async function* batches() {
    for (const years of [[1, 2, 3], [4], [5, 6]]) yield years.map((year) => ({ ...blank, year }));
  }
  const sheets = await sheetsOf(await buffer(writeXlsx(batches(), { date: '2026-01-01' }, 3)));
  expect(sheets.map((sheet) => [1, 2, 3].map((row) => cell(sheet, row, 'year').value))).toEqual([
    ['year', 1, 2],
    ['year', 3, 4],
    ['year', 5, 6],
  ]);
});

test('a failure on the way fails the file, and never ends it as if it were whole', async () => {
  async function* content() {
    yield 'some';
    throw new Error('The database is gone');
  }
  await expect(buffer(zipOf([{ name: 'a.txt', content: content() }], '2026-01-01'))).rejects.toThrow('gone');
});

test.for(['csv', 'geojson', 'gpkg'])('an empty %s file is valid', async (format, context) => {
  needOgrinfo(context);
  const report = await ogrinfo(await downloadToFile(format, '&to=1800-01-01'));
  expect(report).toContain('Feature Count: 0');
});

test('an empty workbook has its headings', async () => {
  const [sheet] = await sheetsOf(await download('xlsx', '&to=1800-01-01'));
  expect(sheet.getSheetValues().flat().filter(Boolean)).toEqual(HEADINGS);
});

test('a class behind one address all get their files', async () => {
  await replaceFinds(server, [{}, {}]);
  const files = await Promise.all(Array.from({ length: 30 }, () => download('csv')));
  expect(files.map((file) => readCsv(file).length)).toEqual(Array(30).fill(2));
});

test('downloads that are not being read hold up only their own address, and only until they are dropped', async () => {
  await replaceFinds(server, Array(12_000).fill({ note: 'x'.repeat(1000) }));
  const url = `${server.address}/api/v1/finds/export?format=geojson`;
  const stalled = await Promise.all(
    Array.from(
      { length: MAX_DOWNLOADS_PER_ADDRESS },
      () => new Promise((resolve) => request(url, { agent: false }, resolve).end()),
    ),
  );
  const nothing = '/finds/export?format=csv&speciesId=2';
  const further = Array.from({ length: MAX_WAITING_PER_ADDRESS + 1 }, () => server.visitor.get(nothing));
  expect((await Promise.race(further)).body.code).toBe('rate_limited');
  expect((await server.visitor.send('GET', nothing, undefined, { 'x-forwarded-for': '198.51.100.1' })).status).toBe(
    200,
  );
  expect((await member.report()).id).toBeDefined();
  for (const response of stalled) response.destroy();
  expect((await Promise.all(further)).filter(({ status }) => status === 200)).toHaveLength(MAX_WAITING_PER_ADDRESS);
  expect(new Set(readCsv(await download('csv')).map((row) => row.occurrenceID)).size).toBe(12_000);
  expect((await server.visitor.get('/finds/overview?speciesId=1')).body).toMatchObject({
    count: 10_000,
    hasMore: true,
  });
});

describe('feltbog export', () => {
  const path = (name) => join(server.env.FELTBOG_DATA, name);
  const logged = () => server.context.db.selectFrom('loggedActions').selectAll().execute();
  beforeAll(() =>
    replaceFinds(server, [{ hidden: 1 }, { status: 'identified' }, { speciesId: 2 }, { status: 'rejected' }]),
  );

  test('writes approved finds with hidden places generalised, just as the API does', async () => {
    expect(await server.cli('export', path('all.CSV'))).toMatchObject({
      code: 0,
      stdout: expect.stringContaining(': 2.'),
    });
    const written = await readFile(path('all.CSV'));
    expect(written).toEqual(await download('csv'));
    expect(readCsv(written).map((row) => row.coordinateUncertaintyInMeters)).toEqual(['8', '7072']);
    expect(await logged()).toEqual([]);
  });

  test('gives exact places when asked, in a private file, and logs it', async () => {
    const options = ['--exact-places', '--status', 'all', '--species', 'dagpåfugleøje', '--from', '2026-07-14'];
    await server.cli('export', path('exact.csv'), ...options);
    expect(readCsv(await readFile(path('exact.csv'))).map((row) => row.decimalLatitude)).toEqual([
      '56,1572',
      '56,1572',
    ]);
    expect((await stat(path('exact.csv'))).mode & 0o077).toBe(0);
    expect(await logged()).toMatchObject([
      { action: 'exactExport', byCommandLine: 1, detail: 'csv speciesId=1 from=2026-07-14 status=all' },
    ]);
  });

  test('writes a file that is not doubled by importing it again', async () => {
    const before = await download('csv', '&status=all');
    for (const format of ['csv', 'zip']) {
      const { stdout } = await server.cli('import', 'finds', await downloadToFile(format, '&status=all'));
      expect(stdout).toContain('3 already known');
    }
    expect(await download('csv', '&status=all')).toEqual(before);
  });

  test('says what is wrong, and leaves no file', async () => {
    const refusals = await Promise.all([
      server.cli('export', path('bad.shp')),
      server.cli('export', path('bad.csv'), '--to', '2026-02-30'),
      server.cli('export', path('bad.csv'), '--area', 'Atlantis'),
    ]);
    expect(refusals).toMatchObject([
      { code: 1, stderr: expect.stringContaining('.gpkg') },
      { code: 1, stderr: expect.stringContaining('--to: Give a date that exists') },
      { code: 1, stderr: expect.stringContaining('"Atlantis" is not the name') },
    ]);
    expect((await readdir(path(''))).filter((name) => name.startsWith('bad'))).toEqual([]);
  });
});
