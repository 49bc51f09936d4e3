import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { areaIdOf, publishAreas } from '../src/areas/publish.ts';
import { reviseSpeciesList } from '../src/species/generations.ts';
import { blankRecord } from '../src/species/record.ts';
import { readCsv } from './support/export-readers.ts';
import { replaceFinds } from './support/exported-finds.ts';
import { startServer } from './support/server.ts';

const server = await startServer();
const { visitor } = server;
const [owner, other, reviewer, manager] = await Promise.all([
  server.member(),
  server.member(),
  server.member('reviewer'),
  server.member('manager'),
]);

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];
const area = (kind, name, ...coordinates) => ({ kind, name, geometry: { type: 'Polygon', coordinates } });
const bog = area('habitat', 'Bog', box(10.2, 56.15, 10.22, 56.16), box(10.202, 56.152, 10.204, 56.154));
const town = area('municipality', 'Town', box(10.21, 56.1, 10.3, 56.2));
const sea = area('birdProtection', 'Sea', box(8, 55, 12, 57.5));
await publishAreas(server.context, 'test', [bog, town, sea]);
const [inBog, inTown, inSea] = [
  `areaId=${areaIdOf(bog)}`,
  `municipalityId=${areaIdOf(town)}`,
  `areaId=${areaIdOf(sea)}`,
];

const [SUBSPECIES, MERGED] = [900_001, 900_002];
await reviseSpeciesList(server.context, (records) => ({
  records: [
    ...records.map((record) => ({ ...record, redList: { 2: 'EN', 3: 'NT', 4: 'LC' }[record.id] ?? null })),
    { ...blankRecord(SUBSPECIES, 'Aglais io caucasica'), groupId: 'butterflies' },
    { ...blankRecord(MERGED, 'Inachis io'), mergedInto: 1 },
  ],
}));

async function pagesOf(client, query) {
  const pages = [];
  do {
    const cursor = pages.length > 0 ? `&cursor=${pages.at(-1).nextCursor}` : '';
    pages.push((await client.get(`/finds?limit=2&${query}${cursor}`)).body);
  } while (pages.at(-1).nextCursor);
  return pages;
}

const exported = async (client, query = '') => readCsv((await client.get(`/finds/export?format=csv&${query}`)).body);

/** Stores named finds. Gives a function that names those a filter gives, having checked that table, map and file agree. */
async function withFinds(finds) {
  const ids = await replaceFinds(server, Object.values(finds));
  return async (query, client = visitor) => {
    const listed = (await pagesOf(client, query)).flatMap(({ items }) => items.map(({ id }) => id));
    expect((await exported(client, query)).map((row) => row.occurrenceID)).toEqual(listed);
    expect((await client.get(`/finds/overview?${query}`)).body.count).toBe(listed.length);
    return listed
      .map((id) => Object.keys(finds)[ids.indexOf(id)])
      .sort()
      .join(' ');
  };
}

test('finds are filtered by species, group and red list', async () => {
  const matching = await withFinds({
    peacock: {},
    subspecies: { speciesId: SUBSPECIES },
    merged: { speciesId: MERGED },
    endangered: { speciesId: 2 },
    near: { speciesId: 3 },
    common: { speciesId: 4 },
    bird: { speciesId: Number(await visitor.speciesId('Solsort')), groupId: 'birds' },
  });
  expect(await matching('speciesId=1')).toBe('merged peacock subspecies');
  expect(await matching(`speciesId=${SUBSPECIES}`)).toBe('subspecies');
  expect(await matching('groupId=birds')).toBe('bird');
  expect(await matching('redList=listed')).toBe('endangered near');
  expect(await matching('redList=threatened')).toBe('endangered');
  expect(await matching('redList=LC')).toBe('common');
  expect(await matching('redList=CR')).toBe('');
  expect(await matching('redList=listed&speciesId=3')).toBe('near');
});

test('approved finds are the default, and rejected ones are given to nobody', async () => {
  const ownerId = owner.user.id;
  const matching = await withFinds({
    approved: {},
    identified: { ownerId, status: 'identified' },
    request: { ownerId, status: 'pendingId', speciesId: null },
    rejected: { ownerId, status: 'rejected' },
  });
  expect(await matching('')).toBe('approved');
  expect(await matching('status=identified')).toBe('identified');
  expect(await matching('status=all&origin=own')).toBe('identified request');
  expect(await matching('status=all&origin=imported')).toBe('approved');
  for (const client of [visitor, owner, reviewer, manager])
    expect(await matching('status=all', client)).toBe('approved identified request');
  expect(await exported(visitor, 'status=pendingId')).toMatchObject([
    {
      eventDate: '2026-07-14',
      coordinateUncertaintyInMeters: '7072',
      speciesGroup: expect.stringContaining('Dagsommer'),
    },
  ]);
});

test('areas honour holes, and leave out hidden, vague and unidentified finds', async () => {
  const matching = await withFinds({
    both: {},
    bog: { lon: 10.206 },
    hole: { lat: 56.153, lon: 10.203 },
    town: { lon: 10.25 },
    bornholm: { lat: 55.1, lon: 14.9 },
    vague: { accuracyM: 5000 },
    hidden: { hidden: 1 },
    request: { status: 'pendingId', speciesId: null },
  });
  expect(await matching(`status=all&${inBog}`)).toBe('bog both');
  expect(await matching(inTown)).toBe('both town');
  expect(await matching(`${inBog}&${inTown}&speciesId=1`)).toBe('both');
  expect(await matching(inSea)).toBe('bog both hole town');
  expect(await matching(`status=all&${inBog}`, manager)).toBe('bog both hidden request');
  expect(await matching('atlasSquare=32u57622')).toBe('bog both hidden hole town vague');
});

test('dates include both ends, and a month or year matches if any day of it does', async () => {
  const on = (day, changes?) => ({ observedAt: `2026-${day}T12:00:00Z`, ...changes });
  const matching = await withFinds({
    before: on('07-09'),
    first: on('07-10'),
    last: on('08-05'),
    after: on('08-06'),
    hiddenEarly: on('07-01', { hidden: 1 }),
    hiddenWithin: on('07-20', { hidden: 1 }),
    hiddenJune: on('06-30', { hidden: 1 }),
    month: on('08-01', { timePrecision: 'month' }),
    year: on('01-01', { timePrecision: 'year' }),
  });
  const period = 'from=2026-07-10&to=2026-08-05';
  expect(await matching(period)).toBe('first hiddenEarly hiddenWithin last month year');
  expect(await matching(period, manager)).toBe('first hiddenWithin last month year');
  expect(await matching('from=2027-01-01')).toBe('');
});

test.for([
  ['from=2026-02-30', 'not_a_calendar_date'],
  ['from=2026-02-02&to=2026-02-01', 'dates_reversed'],
  ['speciesId=0', 'species_unknown'],
  ['areaId=0123456789abcdef', 'area_unknown'],
  ["atlasSquare=32U57622'--", 'square_invalid'],
  ['status=rejected', 'invalid_value'],
  ['places=exact', 'forbidden'],
])('%s is refused', async ([query, code]) => {
  for (const path of ['/finds?', '/finds/export?format=csv&'])
    expect((await reviewer.get(path + query)).body.code).toBe(code);
});

test('a cursor out of range gives a page and no failure', async () => {
  for (const cursor of ['999999999999999_a', '-999999999999999_a'])
    expect((await visitor.get(`/finds?cursor=${cursor}`)).status).toBe(200);
});

describe('hidden finds', () => {
  const id = (digit) => `${String(digit).repeat(8)}-0000-4000-8000-000000000000`;
  const secret = (digit, day, changes) => ({ id: id(digit), hidden: 1, observedAt: `2026-07-${day}Z`, ...changes });
  const open = [5, 15, 25].map((day, index) => ({
    id: id(index * 2 + 2),
    ownerId: owner.user.id,
    observedAt: `2026-07-${String(day).padStart(2, '0')}T10:00:00Z`,
  }));

  async function everyAnswer(client) {
    const answers = [(await client.get('/gbif/dwca.zip')).body];
    for (const query of ['', inBog, inTown, inSea, 'from=2026-07-14', 'to=2026-07-14', 'atlasSquare=32U57622']) {
      answers.push(await pagesOf(client, query), (await client.get(`/finds/overview?${query}`)).body);
      for (const format of query ? ['csv'] : ['csv', 'xlsx', 'geojson', 'gpkg', 'zip']) {
        const { body, headers } = await client.get(`/finds/export?format=${format}&${query}`);
        answers.push(headers.get('content-disposition'), body);
      }
    }
    return answers.map((answer) => (Buffer.isBuffer(answer) ? answer.toString('base64') : answer));
  }

  test('where in its square, by whom and on which day of its month changes no byte of any answer', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: new Date().setUTCHours(10, 0) });
    onTestFinished(() => vi.useRealTimers());
    await replaceFinds(server, [
      secret(1, '02T08:00:00', { ownerId: owner.user.id }),
      ...open,
      secret(9, '28T20:00:00', { sourceId: 'A', accuracyM: 5000 }),
    ]);
    const before = [await everyAnswer(visitor), await everyAnswer(other)];
    expect(before[0][1].flatMap(({ items }) => items.map((find) => find.id))).toEqual([6, 4, 2, 9, 1].map(id));

    vi.setSystemTime(Date.now() + 600_000);
    await replaceFinds(server, [
      secret(9, '03T05:00:00', { sourceId: 'B', lat: 56.19, lon: 10.15 }),
      secret(1, '30T18:00:00', { ownerId: reviewer.user.id, lat: 56.13, lon: 10.18, accuracyM: 90, count: 7 }),
      ...open,
    ]);
    expect([await everyAnswer(visitor), await everyAnswer(other)]).toEqual(before);
  });

  const marked = { note: 'MARKER', sourceId: 'MARKER', sourceLink: 'https://example.org/MARKER', lifeStage: 'egg' };

  test('not even its owner or a reviewer exports more than the month and the square', async () => {
    await replaceFinds(server, [secret(1, '14T08:00:00', { ...marked, ownerId: owner.user.id })]);
    for (const client of [visitor, other, owner, reviewer]) {
      const [row] = await exported(client);
      expect(row).toMatchObject({
        eventDate: '2026-07',
        eventTime: '',
        day: '',
        individualCount: '',
        lifeStage: '',
        coordinateUncertaintyInMeters: '7072',
        informationWithheld: expect.stringContaining('Hidden place'),
        dataGeneralizations: expect.stringContaining('32U57622'),
      });
      const answers = [row, await pagesOf(client, ''), (await client.get('/finds/overview')).body];
      expect(JSON.stringify(answers)).not.toMatch(new RegExp(`MARKER|Observer|56.1572|10.2107|${owner.user.id}`));
    }
  });

  test('every format is the same with and without a marker in the withheld fields', async () => {
    vi.useFakeTimers({ toFake: ['Date'] });
    onTestFinished(() => vi.useRealTimers());
    await replaceFinds(server, [secret(1, '14T08:00:00', marked)]);
    const withMarker = await everyAnswer(other);
    await replaceFinds(server, [secret(1, '14T08:00:00')]);
    expect(await everyAnswer(other)).toEqual(withMarker);
  });

  test('a manager gets them whole and marked, and that is logged', async () => {
    const { db } = server.context;
    await db.deleteFrom('loggedActions').execute();
    await replaceFinds(server, [secret(1, '14T08:00:00', marked)]);
    await manager.send('HEAD', '/finds/export?format=csv');
    expect(await exported(manager, 'places=generalised')).toEqual(await exported(visitor));
    expect(await exported(manager)).toMatchObject([
      {
        decimalLatitude: '56,1572',
        eventDate: '2026-07-14',
        occurrenceRemarks: 'MARKER',
        informationWithheld: expect.stringContaining('do not pass it on'),
        dataGeneralizations: '',
      },
    ]);
    expect(await db.selectFrom('loggedActions').selectAll().execute()).toMatchObject([
      { action: 'exactExport', actorId: manager.user.id, detail: 'csv status=approved' },
    ]);
  });
});
