import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { atlasSquare, squareCentre, squareOutline, toUtm32 } from '../src/atlas/grid.ts';
import { projectLink } from '../src/atlas/project.ts';
import { squareNames } from '../src/atlas/square-names.ts';

// Computed with PROJ 9.1.
const points = readFileSync(new URL('./atlas-points.csv', import.meta.url), 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => {
    const [lat, lon, easting, northing, code, ddkn, mgrs] = line.split(',').slice(-7);
    return {
      lat: Number(lat),
      lon: Number(lon),
      easting: Number(easting),
      northing: Number(northing),
      code,
      ddkn,
      mgrs,
    };
  });

test('the square equals PROJ’s on all 300 points', () => {
  expect(points).toHaveLength(300);
  expect(points.map(atlasSquare)).toEqual(points.map(({ code }) => code));
});

test('the projection is within a centimetre of PROJ', () => {
  for (const point of points) {
    const [easting, northing] = toUtm32(point);
    expect(Math.hypot(easting - point.easting, northing - point.northing)).toBeLessThan(0.01);
  }
});

test('a square’s centre lies in it, and its outline is a closed ring on its edges', () => {
  expect(atlasSquare(squareCentre('32U86612'))).toBe('32U86612');
  const outline = squareOutline('32U86612');
  expect(outline.at(-1)).toEqual(outline[0]);
  expect(toUtm32(outline[8]).map(Math.round)).toEqual([870_000, 6_130_000]);
});

test('the national grid name and the MGRS name equal the reference on all 300 points', () => {
  expect(points.map(squareNames)).toEqual(points.map(({ code, ddkn, mgrs }) => ({ code, ddkn, mgrs: mgrs.slice(-4) })));
});

test('a project’s link can use any of the three names', () => {
  const names = squareNames({ lat: 55.6761, lon: 12.5683 });
  expect(projectLink('https://example.org/{mgrs}?a={code}&b={ddkn}', names)).toBe(
    'https://example.org/UB47?a=32U72617&b=10km_617_72',
  );
});
