import type { AreaKind } from '@feltbog/core/areas/area';
import type { Position } from 'geojson';
import * as v from 'valibot';
import { ServiceError } from '../../fetching/request.ts';
import type { Settings } from '../../settings.ts';
import { nestRings } from '../nest-rings.ts';
import type { NewArea } from '../publish.ts';
import type { Tally } from '../tally.ts';
import { requestText } from './answers.ts';

const OVERPASS = 'https://overpass-api.de/api/interpreter';

const Line = v.array(v.object({ lat: v.number(), lon: v.number() }));

const Element = v.object({
  type: v.string(),
  id: v.number(),
  tags: v.optional(v.record(v.string(), v.string()), {}),
  geometry: v.optional(Line),
  members: v.optional(v.array(v.object({ role: v.string(), geometry: v.optional(Line) })), []),
});
type Element = v.InferOutput<typeof Element>;

const Answer = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ elements: v.array(Element), remark: v.optional(v.string()) }),
);

const endOf = (way: Position[]) => String(way.at(-1));

/** A border is many ways, in any order and direction. Undefined if they leave a gap. */
function joinIntoRings(ways: Position[][]): Position[][] | undefined {
  const unused = new Set(ways);
  const ends = ways.flatMap((way) => [way[0], way.at(-1)].map((end) => ({ way, end: String(end) })));
  const byEnd = Map.groupBy(ends, ({ end }) => end);
  const rings = [];
  for (const first of unused) {
    unused.delete(first);
    const ring = [...first];
    while (endOf(ring) !== String(ring[0])) {
      const next = byEnd.get(endOf(ring))?.find(({ way }) => unused.has(way))?.way;
      if (!next) return undefined;
      unused.delete(next);
      for (const position of (endOf(next) === endOf(ring) ? next.toReversed() : next).slice(1)) ring.push(position);
    }
    rings.push(ring);
  }
  return rings;
}

function polygonsOf({ geometry, members }: Element): Position[][][] {
  const borders = members.filter(({ role }) => ['outer', 'inner', ''].includes(role));
  const lines = geometry ? [geometry] : borders.flatMap((member) => (member.geometry ? [member.geometry] : []));
  return nestRings(joinIntoRings(lines.map((line) => line.map(({ lat, lon }) => [lon, lat]))) ?? []);
}

/** A municipality's number is the same in every source, and many nature sites share a name. */
function keyOf(kind: AreaKind, { type, id, tags }: Element): string | undefined {
  if (kind === 'municipality') return tags.ref?.replace(/^0+/, '');
  return kind === 'natureSite' ? `${type}/${id}` : undefined;
}

/** The named areas in Denmark that match any of some Overpass filters. */
export async function fetchFromOverpass(settings: Settings, kind: AreaKind, filters: string[], tally: Tally) {
  const url = settings.env.FELTBOG_OVERPASS_URL || OVERPASS;
  const statements = filters.map((filter) => `${filter}[name](area.denmark);`).join('');
  const data = `[out:json][timeout:240];area["ISO3166-1"="DK"][admin_level=2]->.denmark;(${statements});out geom;`;
  const text = await requestText(settings, url, { method: 'POST', body: new URLSearchParams({ data }) });
  const { success, output } = v.safeParse(Answer, text);
  if (!success) throw new ServiceError(url, 'gave an answer that is cut off, or not from Overpass.');
  // A query that runs out of time or memory still answers 200, with what it had so far.
  if (output.remark) throw new ServiceError(url, `answered: ${output.remark}`);

  const areas: NewArea[] = [];
  for (const element of output.elements) {
    tally.features++;
    const name = element.tags['name:da'] ?? element.tags.name;
    const coordinates = polygonsOf(element);
    if (name && coordinates.length > 0) {
      const area: NewArea = { kind, name, key: keyOf(kind, element), geometry: { type: 'MultiPolygon', coordinates } };
      tally.add(area);
      areas.push(area);
    } else tally.skip('without a name or a closed border');
  }
  if (areas.length === 0) throw new ServiceError(url, 'gave no areas.');
  return areas;
}
