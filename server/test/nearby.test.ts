import { distanceM } from '@feltbog/core/observations/position';
import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { reviseSpeciesList } from '../src/species/generations.ts';
import { pointAt } from './support/places.ts';
import { startServer } from './support/server.ts';
import { storeFinds } from './support/stored-finds.ts';

const server = await startServer();
const member = await server.member();
const ask = (query, part = '', client = server.visitor) =>
  client.get(`/observations/nearby${part}?${new URLSearchParams(query)}`);
const idsAt = async (query) => (await ask(query)).body.items.map(({ species }) => species.id);

let places = 0;
/** Far from every other test's finds. */
const newPlace = () => ({ lat: 54.6 + 0.12 * places++, lon: 9.013 });

afterEach(() => vi.useRealTimers());

test.each([
  ['2025-06-15', '2024-06-15'],
  ['2024-06-15', '2023-06-15'],
  ['2024-03-01', '2023-03-01'],
  ['2024-02-29', '2023-02-28'],
  ['2025-02-28', '2024-02-29'],
])('acceptance check 7: on %s, a find of %s at 400 m needs a radius of 500 m', async (today, lastYear) => {
  const here = newPlace();
  await member.report({ ...pointAt(here, 400), observedAt: `${lastYear}T10:00:00Z` });
  vi.setSystemTime(`${today}T10:00:00Z`);
  expect(await idsAt({ ...here, radiusM: 300, days: 0 })).toEqual([]);
  expect((await ask({ ...here, radiusM: 500, days: 0 })).body.items).toMatchObject([
    { species: { id: '1', danishName: 'Dagpåfugleøje' }, count: 1, latestDate: lastYear },
  ]);
});

test('acceptance check 8: the window wraps the end of the year, by Danish dates', async () => {
  const here = newPlace();
  await member.report({ ...here, observedAt: '2021-12-29T23:30:00Z' });
  vi.setSystemTime('2026-01-01T23:30:00Z');
  expect(await idsAt({ ...here, days: 5 })).toEqual(['1']);
  expect(await idsAt({ ...here, days: 3 })).toEqual(['1']);
  expect(await idsAt({ ...here, days: 2 })).toEqual([]);
});

test('a find counts until it is hidden, and a member sees what they have never reported', async () => {
  const query = { ...newPlace(), date: '2026-07-14' };
  const other = await server.member();
  const find = await member.report({ lat: query.lat, lon: query.lon });
  await other.report({ lat: query.lat, lon: query.lon, speciesId: '2' });
  const marks = async (client) => (await ask(query, '', client)).body.items.map(({ isNewToYou }) => isNewToYou);
  expect(await marks(other)).toEqual([true, false]);
  expect(await marks(server.visitor)).toEqual([undefined, undefined]);

  await member.patch(`/observations/${find.id}`, { version: 1, hidePlace: true });
  expect((await ask(query, '', member)).body).toMatchObject({ speciesCount: 1, findCount: 1 });
  expect((await ask(query, '/map')).body.items).toMatchObject([{ count: 1 }]);
  expect((await ask(query, '/finds', member)).body.items).toMatchObject([{ speciesId: '2' }]);
});

test('finds of merged species count as one species', async () => {
  const here = newPlace();
  await storeFinds(server.context, [
    { ...here, speciesId: 60, date: '2020-07-14' },
    { ...here, speciesId: 61, date: '2022-07-15' },
  ]);
  await reviseSpeciesList(server.context, (current) => ({
    records: current.map((record) => (record.id === 61 ? { ...record, mergedInto: 60 } : record)),
  }));
  expect((await ask({ ...here, date: '2026-07-14' })).body.items).toMatchObject([
    { species: { id: '60' }, count: 2, latestDate: '2022-07-15' },
  ]);
});

test.each([
  [{ radiusM: 99 }, 'radius_out_of_range'],
  [{ radiusM: 5001 }, 'radius_out_of_range'],
  [{ days: -1 }, 'days_out_of_range'],
  [{ days: 31 }, 'days_out_of_range'],
  [{ days: 1.5 }, 'days_out_of_range'],
  [{ date: '2025-02-29' }, 'not_a_calendar_date'],
  [{ lat: 48 }, 'outside_denmark'],
  [{ lon: 'east' }, 'invalid_value'],
  [{ groupId: 'dragons' }, 'invalid_value'],
  [{ cursor: 'x' }, 'invalid_value'],
])('%j is refused', async (change, code) => {
  const { status, body } = await ask({ lat: 56, lon: 10, ...change });
  expect({ status, ...body }).toMatchObject({ status: 400, code, field: Object.keys(change)[0] });
});

test('list, map and finds agree with brute force', async () => {
  const DAY_MS = 86_400_000;
  const bearing = fc.integer({ min: 0, max: 359 });
  const centres = [
    { lat: 57.72, lon: 10.58 },
    { lat: 57.7134, lon: 10.6051 },
    { lat: 54.4049, lon: 15.29 },
  ];
  const radii = [100, 700, 1300, 5000];
  const date = fc
    .tuple(
      fc.constantFrom('2000', '2019', '2020', '2021', '2024'),
      fc.constantFrom('-02-28', '-12-31', '-07-01'),
      fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -35, max: 35 })),
    )
    .map(([year, day, shift]) => new Date(Date.parse(year + day) + shift * DAY_MS).toISOString().slice(0, 10));
  const onEdge = fc.tuple(fc.constantFrom(...radii), fc.constantFrom(-0.01, 0.01)).map(([radius, off]) => radius + off);
  const groupOf = (speciesId) => (speciesId % 2 ? 'butterflies' : 'birds');
  const find = fc
    .record({
      centre: fc.constantFrom(...centres),
      metres: fc.oneof(onEdge, fc.integer({ min: 0, max: 6000 })),
      bearing,
      date,
      speciesId: fc.integer({ min: 1, max: 24 }),
      kind: fc.constantFrom(
        {},
        {},
        {},
        { status: 'approved' },
        { status: 'rejected' },
        { hidden: 1 },
        { accuracyM: 1001 },
        { timePrecision: 'month' },
      ),
    })
    .map(({ centre, metres, bearing, date, speciesId, kind }) => ({
      ...pointAt(centre, metres, bearing),
      date,
      speciesId,
      groupId: groupOf(speciesId),
      ...kind,
    }));
  const stored = await storeFinds(server.context, await fc.sample(find, { seed: 4, numRuns: 4000, unbiased: true }));
  const counted = stored.filter(
    (one) => one.status !== 'rejected' && !one.hidden && one.accuracyM <= 1000 && one.timePrecision === 'time',
  );

  const isLeap = (day) => Number(day.slice(0, 4)) % 4 === 0;
  const standsFor = (day) => (day.endsWith('02-28') && !isLeap(day) ? ['02-28', '02-29'] : [day.slice(5)]);
  function bruteForce({ radiusM, days, date, groupId, ...centre }) {
    const window = Array.from(
      { length: 2 * days + 1 },
      (_, index) => Date.parse(date) + (index - days) * DAY_MS,
    ).flatMap((instant) => standsFor(new Date(instant).toISOString().slice(0, 10)));
    return counted.filter(
      (one) =>
        distanceM(centre, one) <= radiusM &&
        standsFor(one.observedOn).some((day) => window.includes(day)) &&
        (!groupId || one.groupId === groupId),
    );
  }

  async function allPages(query, part, limit, cursor?) {
    const { body } = await ask({ ...query, limit, ...(cursor && { cursor }) }, part);
    return body.nextCursor ? [...body.items, ...(await allPages(query, part, limit, body.nextCursor))] : body.items;
  }

  const queries = fc.record({
    centre: fc.oneof(
      fc.constantFrom(...centres),
      fc.tuple(fc.nat(4000), bearing).map((move) => pointAt(centres[0], ...move)),
    ),
    radiusM: fc.oneof(fc.constantFrom(...radii), fc.integer({ min: 100, max: 5000 })),
    days: fc.oneof(fc.nat(2), fc.nat(30)),
    date,
    group: fc.constantFrom({}, {}, { groupId: 'birds' }),
  });
  let matched = 0;
  await fc.assert(
    fc.property(queries, async ({ centre, group, ...rest }) => {
      const query = { ...centre, ...group, ...rest };
      const expected = bruteForce(query);
      matched += expected.length;
      const bySpecies = [...Map.groupBy(expected, ({ speciesId }) => speciesId)]
        .map(([id, finds]) => [
          id,
          finds.length,
          finds
            .map(({ observedOn }) => observedOn)
            .sort()
            .at(-1),
        ])
        .sort((a, b) => b[1] - a[1] || b[2].localeCompare(a[2]) || a[0] - b[0]);
      const listed = await allPages(query, '', 15);
      expect(listed.map(({ species, count, latestDate }) => [Number(species.id), count, latestDate])).toEqual(
        bySpecies,
      );

      const everywhere = { ...query, south: 50, east: 20 };
      const spots = (await ask(everywhere, '/map')).body.items;
      expect(spots.reduce((sum, { count }) => sum + count, 0)).toBe(expected.length);
      const finds = await allPages(everywhere, '/finds', 100);
      expect(finds.map(({ id }) => id).sort()).toEqual(expected.map(({ id }) => id).sort());
    }),
    { seed: 7, numRuns: 100, unbiased: true },
  );
  expect(matched).toBeGreaterThan(2000);
});
