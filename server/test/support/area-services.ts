import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { box, feature, polygon } from './areas.ts';

/** The stand-in's own limit, which is lower than what the client asks for. */
const PAGE_LIMIT = 2;

const LAYER_FIELDS = {
  'dai:habitat_omr': 'Objektnavn',
  'dai:fugle_bes_omr': 'Objektnavn',
  'dai:fredede_omr': 'Fred_navn',
  'dai:natur_vildt_reservat': 'Beken_navn',
  'dai:ramsar_omr': 'Objektnavn',
  'dai:bes_naturtyper': 'Natyp_navn',
};

/** Five squares in a row, the first around 56.2° N, 10.0° E. */
function wfsPage(query, edition) {
  const layer = query.get('typeNames');
  const start = Number(query.get('startIndex'));
  const features = [0, 1, 2, 3, 4].slice(start, start + PAGE_LIMIT).map((index) => ({
    id: `${layer}.${index}`,
    ...feature(
      { Objekt_id: `${layer}-${index}`, Statuskode: 3, [LAYER_FIELDS[layer]]: `${edition} ${index}` },
      polygon(box(560_000 + index * 10_000, 6_226_000, 565_000 + index * 10_000, 6_231_000)),
    ),
  }));
  const crs = { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG::25832' } };
  return {
    type: 'FeatureCollection',
    features,
    totalFeatures: 5,
    numberMatched: 5,
    numberReturned: features.length,
    crs,
  };
}

const line = (positions) => positions.map(([lon, lat]) => ({ lat, lon }));

/** A relation around the same place: its border in two ways that run against each other, and a hole further north. */
function overpassAnswer(query, edition) {
  const border = box(9.9, 56.1, 10.1, 56.4);
  const members = [
    { type: 'node', ref: 1, role: 'label', lat: 56.2, lon: 10 },
    { type: 'way', ref: 2, role: 'outer', geometry: line(border.slice(0, 3)) },
    { type: 'way', ref: 3, role: 'inner', geometry: line(box(9.99, 56.34, 10.01, 56.36)) },
    { type: 'way', ref: 4, role: 'outer', geometry: line(border.slice(2).reverse()) },
  ];
  const tags = { name: edition, ref: '751' };
  const broken = { type: 'relation', id: 6, members: members.slice(0, 2), tags: { name: 'With a gap' } };
  const elements = query.includes('nature_reserve')
    ? [{ type: 'way', id: 7, geometry: line(border), tags }]
    : [{ type: 'relation', id: 5, members, tags }, broken];
  return { version: 0.6, generator: 'Overpass API', elements };
}

/** Stands in for GeoServer's WFS and for Overpass. `tamper` may change an answer, or give a status to refuse with. */
export async function startAreaServices() {
  const services = { edition: 'First', requests: [], tamper: (_name, answer) => answer };
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://stand-in');
    const overpassQuery = new URLSearchParams(await text(request)).get('data');
    const name = overpassQuery ?? `${url.searchParams.get('typeNames')}@${url.searchParams.get('startIndex')}`;
    services.requests.push(name);
    const answer = services.tamper(
      name,
      overpassQuery ? overpassAnswer(overpassQuery, services.edition) : wfsPage(url.searchParams, services.edition),
    );
    if (typeof answer === 'number') response.writeHead(answer, { 'retry-after': '0' }).end();
    else response.end(typeof answer === 'string' ? answer : JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = `http://127.0.0.1:${server.address().port}`;
  return Object.assign(services, {
    env: { FELTBOG_WFS_URL: `${address}/geoserver/wfs`, FELTBOG_OVERPASS_URL: `${address}/api/interpreter` },
    stop: () => server.close(),
  });
}
