import { distanceM } from '@feltbog/core/observations/position';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { countAreas, findArea } from '../src/areas/lookup.ts';
import { areaIdOf, publishAreas } from '../src/areas/publish.ts';
import { toRegion } from '../src/areas/region.ts';
import { packShape, toShape, unpackShape } from '../src/areas/shape.ts';
import { box, polygon } from './support/areas.ts';
import { startServer } from './support/server.ts';

const { context, visitor } = await startServer();
const at = async (lat, lon) => (await visitor.get(`/areas/at?lat=${lat}&lon=${lon}`)).body;
const names = (areas) => areas.map(({ name }) => name);
const area = (kind, name, ...rings) => ({ kind, name, geometry: polygon(...rings) });

const onEmptyServer = await at(56.2, 10.5);

const park = area('nationalPark', 'Bakkerne', box(10.4, 56.1, 10.6, 56.3), box(10.49, 56.24, 10.51, 56.26));
await publishAreas(context, 'fixture', [
  park,
  area('habitat', 'Skoven', box(10.45, 56.15, 10.55, 56.22)),
  area('reserve', 'Holmene', box(10.7, 56.1, 10.71, 56.11)),
  area('reserve', 'Holmene', box(10.7, 56.2, 10.71, 56.21)),
  area('natureSite', 'Ådalen', box(10.62, 56.19, 10.64, 56.21)),
  { ...area('paragraph3', 'Mose', box(10.66, 56.2, 10.661, 56.201)), key: 'bog' },
  area('municipality', 'Østkyst', box(10, 56, 10.65, 56.5)),
]);

describe('GET /areas/at', () => {
  test('names the types that are not loaded, and §3 nature does not count as conservation orders', async () => {
    expect(onEmptyServer).toMatchObject({ inside: [], nearby: [], municipality: null });
    expect(onEmptyServer.missingTypes).toHaveLength(6);
    expect((await at(56.2, 10.5)).missingTypes).toEqual(['birdProtection', 'protected']);
  });

  test('lists every nature area that holds the point, and the municipality apart', async () => {
    expect(await at(56.2, 10.5)).toMatchObject({
      inside: [
        { id: areaIdOf(park), type: 'nationalPark', name: 'Bakkerne' },
        { type: 'habitat', name: 'Skoven' },
      ],
      nearby: [],
      municipality: { name: 'Østkyst' },
    });
  });

  test('a hole is outside, and the distance is to its edge', async () => {
    const { inside, nearby } = await at(56.25, 10.5);
    expect(inside).toEqual([]);
    expect(nearby[0]).toMatchObject({ name: 'Bakkerne', distanceM: 618 });
  });

  test('a nature site keeps the nearby list, which has each area once and no §3 nature', async () => {
    const { inside, nearby } = await at(56.2, 10.63);
    expect(names(inside)).toEqual(['Ådalen']);
    expect(names(nearby)).toEqual(['Bakkerne', 'Holmene', 'Skoven']);
  });

  test('§3 nature is reported from inside', async () => {
    expect((await at(56.2005, 10.6605)).inside).toMatchObject([
      { type: 'protected', kind: 'paragraph3', name: 'Mose' },
    ]);
  });

  test('nearby ends at 10 km', async () => {
    expect(names((await at(56.389, 10.5)).nearby)).toEqual(['Bakkerne']);
    expect((await at(56.391, 10.5)).nearby).toEqual([]);
  });

  test.each([
    ['lat=48&lon=10', 'outside_denmark'],
    ['lat=56', 'required'],
    ['lat=north&lon=10', 'invalid_value'],
  ])('refuses %s', async (query, code) => {
    expect(await visitor.get(`/areas/at?${query}`)).toMatchObject({ status: 400, body: { code } });
  });
});

test('areas and municipalities are found by name, spelled either way', async () => {
  const search = async (query) => names((await visitor.get(`/areas/search?${query}`)).body.items);
  expect(await search('q=aadal')).toEqual(['Ådalen']);
  expect(await search('q=kyst')).toEqual(['Østkyst']);
  expect(await search('kind=municipality')).toEqual(['Østkyst']);
  expect(await search('q=mose')).toEqual([]);
});

test('other features can look up areas and municipalities', async () => {
  const found = await findArea(context, areaIdOf(park));
  expect(found.bounds).toEqual({ west: 10.4, south: 56.1, east: 10.6, north: 56.3 });
  expect((await visitor.get('/municipalities/at?lat=56.2&lon=10.7')).body.municipality).toBeNull();
  expect((await visitor.get('/municipalities/at?lat=56.2&lon=10.5')).body.municipality.name).toBe('Østkyst');
  expect(await countAreas(context)).toMatchObject({ nationalPark: 1, municipality: 1, ramsar: 0 });
});

const star = (radii, lon, lat) =>
  radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [lon + radius * Math.cos(angle), lat + radius * Math.sin(angle)];
  });

test('the outline of a detailed area stays small', async () => {
  const radii = Array.from({ length: 60_000 }, (_, index) => 0.1 + 0.001 * Math.sin(index / 50));
  const coast = area('habitat', 'Kysten', star(radii, 8.5, 57));
  await publishAreas(context, 'coast', [coast]);
  const { body } = await visitor.get(`/areas/${areaIdOf(coast)}`);
  expect(body.polygon.coordinates[0][0].length).toBeGreaterThan(500);
  expect(JSON.stringify(body).length).toBeLessThan(80_000);
  expect((await visitor.get('/areas/0123456789abcdef')).status).toBe(404);
});

describe('publishing', () => {
  test('replaces that source only, and keeps ids', async () => {
    await publishAreas(context, 'island', [area('reserve', 'Øen', box(14.8, 55, 14.9, 55.1))]);
    const [{ id }] = (await at(55.05, 14.85)).inside;
    await publishAreas(context, 'island', [area('reserve', 'Øen', box(15, 55, 15.1, 55.1))]);
    expect((await at(55.05, 14.85)).inside).toEqual([]);
    expect((await at(55.05, 15.05)).inside).toMatchObject([{ id }]);
    expect(names((await at(56.28, 10.5)).inside)).toEqual(['Bakkerne']);
  });

  test('shows nothing and leaves nothing when it fails half-way', async () => {
    await publishAreas(context, 'heath', [area('reserve', 'Heden', box(9, 55, 9.1, 55.1))]);
    const storedParts = async () => (await context.db.selectFrom('areaParts').select('position').execute()).length;
    const before = await storedParts();
    async function* breaking() {
      for (let index = 0; index < 600; index++) yield area('reserve', `Ny ${index}`, box(9, 55, 9.1, 55.1));
      expect(await storedParts()).toBeGreaterThan(before);
      expect(names((await at(55.05, 9.05)).inside)).toEqual(['Heden']);
      throw new Error('cut off');
    }
    await expect(publishAreas(context, 'heath', breaking())).rejects.toThrow('cut off');
    expect(names((await at(55.05, 9.05)).inside)).toEqual(['Heden']);
    expect(await storedParts()).toBe(before);
  });

  test('lets the later of two imports win', async () => {
    async function* overtaken() {
      yield area('reserve', 'Først', box(12, 55, 12.1, 55.1));
      await publishAreas(context, 'race', [area('reserve', 'Sidst', box(12, 55, 12.1, 55.1))]);
    }
    await expect(publishAreas(context, 'race', overtaken())).rejects.toThrow('another command');
    expect(names((await at(55.05, 12.05)).inside)).toEqual(['Sidst']);
  });
});

test('containment and distance agree with plain geometry on jagged rings', async () => {
  const between = (min, max) => fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
  const radii = fc.array(between(0.01, 0.06), { minLength: 5, maxLength: 300, size: 'max' });
  await fc.assert(
    fc.property(radii, between(9.92, 10.08), between(55.92, 56.08), (radii, lon, lat) => {
      const ring = star(radii, 10, 56);
      const edges = ring.map((from, index) => [from, ring[(index + 1) % ring.length]]);
      const samples = edges.flatMap(([[x1, y1], [x2, y2]]) =>
        Array.from({ length: 200 }, (_, step) => ({
          lon: x1 + ((x2 - x1) * step) / 200,
          lat: y1 + ((y2 - y1) * step) / 200,
        })),
      );
      const nearest = samples.reduce((least, sample) => Math.min(least, distanceM({ lat, lon }, sample)), Infinity);
      const turn = edges.reduce((sum, [[x1, y1], [x2, y2]]) => {
        const [ax, ay, bx, by] = [x1 - lon, y1 - lat, x2 - lon, y2 - lat];
        return sum + Math.atan2(ax * by - ay * bx, ax * bx + ay * by);
      }, 0);
      const region = toRegion(unpackShape(packShape(toShape(polygon(ring)))));
      expect(Math.abs(region.distanceToEdgeM({ lat, lon }) - nearest)).toBeLessThan(20);
      if (nearest > 20) expect(region.contains({ lat, lon })).toBe(Math.abs(turn) > Math.PI);
    }),
    { seed: 3, numRuns: 60 },
  );
});
