import { readdirSync, readFileSync } from 'node:fs';
import { toUtm32 } from '@feltbog/core/atlas/grid';
import proj4 from 'proj4';
import { beforeEach, describe, expect, test } from 'vitest';
import { hasReferenceData, referenceFile } from '../../core/test/reference-data.ts';
import { importAreaFile } from '../src/areas/import-file.ts';
import { listAreaSources } from '../src/areas/loaded-sources.ts';
import { removeAreaSource } from '../src/areas/publish.ts';
import { noProgress } from '../src/importing/progress.ts';
import { geoPackageOf, shapefileOf, zipOf } from './support/area-files.ts';
import { box, feature, geoJson, polygon } from './support/areas.ts';
import { startServer } from './support/server.ts';

const { context, visitor, cli, file } = await startServer();
const load = (path, options = {}) => importAreaFile(context, path, options, noProgress);
const loadContent = async (name, content, options?) => load(await file(name, await content), options);
const at = async (lat, lon) => (await visitor.get(`/areas/at?lat=${lat}&lon=${lon}`)).body;
const inside = async (lat, lon) => (await at(lat, lon)).inside.map(({ type, name }) => `${type}: ${name}`);

async function removeAll() {
  for (const { name } of await listAreaSources(context.db)) await removeAreaSource(context, name);
}
beforeEach(removeAll);

const NAME = 'Søndersø og Åsen';
const rings = [box(10, 56, 10.1, 56.1), box(10.04, 56.04, 10.06, 56.06)];
const mapped = (convert) => rings.map((ring) => ring.map(convert));
const inMetres = mapped(([lon, lat]) => toUtm32({ lat, lon }));
const order = feature({ Fred_navn: NAME }, polygon(...rings));
const withRings = (rings) => [{ ...order, geometry: polygon(...rings) }];
const crs = (code) => ({ crs: { type: 'name', properties: { name: `urn:ogc:def:crs:EPSG::${code}` } } });
const shapefile = shapefileOf(inMetres, 'FRED_NAVN', NAME);
const zipped = ({ shp, dbf }) => zipOf({ 'Mappe/A.SHP': shp, 'Mappe/a.dbf': dbf, '__MACOSX/._a.shp': 'x' });

test.each(
  Object.entries({
    GeoJSON: geoJson([order]),
    'EPSG:25832': geoJson(withRings(inMetres), crs(25832)),
    'metres and no crs': geoJson(withRings(inMetres)),
    'EPSG:25833': geoJson(withRings(mapped((position) => proj4('EPSG:32633', position))), crs(25833)),
    'latitude first': geoJson(withRings(mapped(([lon, lat]) => [lat, lon, -999]))),
    'open rings, repeated points and an empty hole': geoJson(
      withRings([...rings.map((ring) => [ring[0], ...ring.slice(0, -1)]), []]),
    ),
    'a byte-order mark': `\ufeff${geoJson([order])}`,
    'Windows-1252': Buffer.from(geoJson([order]), 'latin1'),
    'UTF-16': Buffer.from(`\ufeff${geoJson([order])}`, 'utf16le'),
    'a lone feature': JSON.stringify(order),
    'a geometry collection': geoJson([
      { ...order, geometry: { type: 'GeometryCollection', geometries: [order.geometry] } },
    ]),
    'zipped GeoJSON': zipOf({ 'mappe/a.geojson': geoJson([order]) }),
    TopoJSON: JSON.stringify({
      type: 'Topology',
      arcs: inMetres,
      objects: { a: { type: 'Polygon', arcs: [[0], [1]], properties: order.properties } },
    }),
    'a Shapefile with its rings wound wrongly': zipped(shapefile),
    'a Shapefile in Windows-1252': zipped(shapefileOf(inMetres, 'Fred_navn', NAME, 'latin1')),
    GeoPackage: geoPackageOf({ fredede: order }),
    'a zipped GeoPackage': zipOf({ 'a.gpkg': geoPackageOf({ fredede: order }) }),
  }),
)('reads a polygon with a hole from %s', async (_, content) => {
  await loadContent('download', content);
  expect(await inside(56.02, 10.02)).toEqual([`protected: ${NAME}`]);
  const { nearby } = await at(56.05, 10.05);
  expect(Math.abs(nearby[0].distanceM - 621)).toBeLessThan(2);
});

test.each([
  [{ Temanavn: 'NATURA 2000 - Habitatområder', Objektnavn: 'A' }, 'habitat', 'habitat'],
  [{ Temanavn: 'NATURA 2000 - Fuglebeskyttelse', Objektnavn: 'A' }, 'birdProtection', 'birdProtection'],
  [{ loc_ident: 'SPA12', objektnavn: 'A' }, 'birdProtection', 'birdProtection'],
  [{ Temanavn: 'Ramsarområder', Objektnavn: 'A' }, 'birdProtection', 'ramsar'],
  [{ Beken_navn: 'A' }, 'reserve', 'reserve'],
  [{ Temanavn: 'Natur- og vildtreservater', Objektnavn: 'A' }, 'reserve', 'reserve'],
  [{ Natyp_navn: 'A', Statuskode: 0 }, 'protected', 'paragraph3'],
])('recognises the official layer of %j', async (properties, type, kind) => {
  await loadContent('layer.json', geoJson([{ ...order, properties }]));
  expect((await at(56.02, 10.02)).inside).toMatchObject([{ type, kind, name: 'A' }]);
});

test('says what it left out, and why', async () => {
  const summary = await loadContent(
    'mixed.geojson',
    geoJson([
      order,
      feature({ Fred_navn: 'Ophævet', Gyldig_til: '2001-01-01' }, order.geometry),
      feature({ Fred_navn: 'Forslag', Statuskode: 2 }, order.geometry),
      feature({ Fred_navn: 'Eg' }, { type: 'Point', coordinates: [10, 56] }),
      feature({ Fred_navn: 'Alperne' }, polygon(box(10, 46, 11, 47))),
    ]),
  );
  expect(summary).toContain('Left out: 2 not in force, 1 without a polygon, 1 outside Denmark.');
  expect(await inside(56.02, 10.02)).toEqual([`protected: ${NAME}`]);
});

test('an area that is cut up between files is one area', async () => {
  await loadContent('west.geojson', geoJson([order]));
  await loadContent('east.geojson', geoJson(withRings([box(10.1, 56, 10.2, 56.1)])));
  expect((await at(56.12, 10.1)).nearby).toHaveLength(1);
  expect(await inside(56.05, 10.15)).toEqual(await inside(56.02, 10.02));
});

test('--layer picks one layer of several', async () => {
  const content = geoPackageOf({ fredede: order, parker: feature({ navn: 'Parken' }, order.geometry) });
  await loadContent('two.gpkg', content, { layer: 'parker', type: 'nationalPark' });
  expect(await inside(56.02, 10.02)).toEqual(['nationalPark: Parken']);
});

test.each([
  ['', {}, 'is empty'],
  ['navn;type', {}, 'is not GeoJSON'],
  ['<?xml version="1.0"?><kml/>', {}, 'is XML'],
  ['{"sites": []}', {}, 'neither GeoJSON nor TopoJSON'],
  [geoJson([]), {}, 'no areas to import'],
  [geoJson([order, order]).slice(0, -20), {}, 'cut off'],
  ['{"type": nope}', {}, 'not valid JSON'],
  [`{"features":${'['.repeat(1000)}`, {}, 'nested more than'],
  [geoJson(withRings([[['10', null]]])), {}, 'Feature 1 has coordinates'],
  [geoJson(withRings(inMetres), crs(23032)), {}, '23032 is not supported'],
  [geoJson([order]), { nameField: 'titel' }, 'No feature has a name in the field titel'],
  [geoJson([feature({ navn: 'Andet' }, order.geometry)]), { type: 'reserve' }, 'give --source another name'],
  [zipOf({ 'a.shp': shapefile.shp }), {}, 'no .dbf file'],
  [zipped({ ...shapefile, shp: shapefile.shp.subarray(0, 200) }), {}, 'cut off'],
  [zipOf({ 'a.shp': Buffer.alloc(60 * 1024 ** 2) }), {}, 'would unpack to more than'],
  [geoPackageOf({ fredede: order }).subarray(0, 5000), {}, 'not a readable GeoPackage'],
])('bad file %# is refused, and the old areas stay', async (content, options, reason) => {
  await loadContent('same.json', geoJson([order]));
  await expect(loadContent('same.json', content, options)).rejects.toThrow(reason);
  expect(await inside(56.02, 10.02)).toEqual([`protected: ${NAME}`]);
});

test('unknown fields are listed, and the commands work beside the running server', async () => {
  const path = await file('Parker.geojson', geoJson([feature({ Titel: 'Parken', KOMNAVN: 'Aarhus' }, order.geometry)]));
  const options = ['--type', 'nationalPark', '--name-field', 'titel'];
  await expect(load(path)).rejects.toThrow(/--type.*Titel: "Parken"/s);
  await loadContent('old.json', geoJson([order]));

  const [dry, list] = await Promise.all([cli('import', 'areas', path, ...options, '--dry-run'), cli('areas', 'list')]);
  expect(dry.stdout).toMatch(/1 area \(nationalPark\).*Dry run/s);
  expect(list.stdout).toBe('old\tprotected\t1\n');
  expect(await inside(56.02, 10.02)).toEqual([`protected: ${NAME}`]);

  const changes = await Promise.all([cli('import', 'areas', path, ...options), cli('areas', 'remove', 'old')]);
  expect(changes).toMatchObject([{ code: 0 }, { code: 0 }]);
  expect(await inside(56.02, 10.02)).toEqual(['nationalPark: Parken']);
});

describe.runIf(hasReferenceData)('real files', () => {
  const real = (path) => referenceFile(`areas/${path}`);

  async function checkPoints(checkedFile, importedFile = checkedFile) {
    await removeAll();
    await load(real(importedFile), importedFile.startsWith('habitat-2013') ? { type: 'habitat' } : {});
    const checks = readFileSync(real('point-checks.csv'), 'utf8')
      .split(/\r?\n/)
      .map((line) => line.split(','))
      .filter(([file]) => file === checkedFile);
    for (const [, , lat, lon, , ...name] of checks) {
      const found = (await at(lat, lon)).inside.map(({ name }) => name).join('|');
      expect(found, `${lat}, ${lon}`).toBe(name.join(',').replaceAll('"', ''));
    }
    return checks.length;
  }

  test('all 218 point checks agree', async () => {
    let checked = await checkPoints('habitat-2013/habitat-areas-2013.geojson');
    for (const name of ['fredede-koebenhavn', 'habitat-dragoer', 'paragraf3-koebenhavn']) {
      checked += await checkPoints(`miljoeportal/${name}.geojson`);
    }
    expect(checked).toBe(218);
  });

  test.each(['shp.zip', 'gpkg'])('the same areas as %s give the same answers', async (ending) => {
    const checkedFile = 'miljoeportal/fredede-koebenhavn.geojson';
    expect(await checkPoints(checkedFile, `converted/fredede-koebenhavn.${ending}`)).toBe(57);
  });

  test('every file of Miljøportal imports whole, with no options', async () => {
    for (const name of readdirSync(real('miljoeportal'))) {
      expect(await load(real(`miljoeportal/${name}`))).not.toContain('Left out');
    }
    expect(await load(real('miljoegis/ais_par3_sample.geojson'))).toContain('100 areas (paragraph3)');
  });

  test('a Shapefile with invalid geometries imports', async () => {
    const options = { type: 'natureSite', nameField: 'site_name' };
    expect(await load(real('other/UdtraeksPolygoner.zip'), options)).toContain('19 areas');
    expect((await visitor.get('/areas/search?q=helnaes')).body.items).toMatchObject([{ name: 'Helnæs' }]);
  });

  test('municipalities name a place, keep their ids between files, and are no nature areas', async () => {
    const answers = [];
    for (const name of ['kommuner-2014.geojson', 'kommuner-2026.topo.json']) {
      expect(await load(real(`municipalities/${name}`))).toContain('99 areas (municipality)');
      answers.push(await at(55.68, 12.52));
    }
    expect(answers[0]).toMatchObject({ inside: [], nearby: [], municipality: { name: 'Frederiksberg' } });
    expect(answers[1]).toEqual(answers[0]);
  });
});
