import {
  AREA_TYPES,
  type AreasAt,
  NATURE_KINDS,
  type NatureArea,
  type NatureKind,
  NEARBY_AREAS_M,
  type NearbyArea,
  typeOfKind,
} from '@feltbog/core/areas/area';
import type { Point } from '@feltbog/core/observations/position';
import type { AreaIndex, Part } from './area-index.ts';
import { municipalityAt } from './lookup.ts';

const danishOrder = new Intl.Collator('da').compare;

function toNatureArea(part: Part): NatureArea {
  const kind = part.kind as NatureKind;
  return { id: part.areaId, type: typeOfKind(kind), kind, name: part.name };
}

function firstOfEach<Area extends NatureArea>(areas: Area[]): Area[] {
  const seen = new Set<string>();
  return areas.filter(({ id }) => !seen.has(id) && seen.add(id));
}

async function areasHolding(index: AreaIndex, point: Point): Promise<NatureArea[]> {
  const candidates = await index.withRegions([...index.namedAreasNear(point), ...index.paragraph3Near(point)]);
  const areas = candidates.filter(({ region }) => region.contains(point)).map(({ part }) => toNatureArea(part));
  const order = ({ kind }: NatureArea) => NATURE_KINDS.indexOf(kind);
  return firstOfEach(areas).sort((a, b) => order(a) - order(b) || danishOrder(a.name, b.name));
}

async function areasAround(index: AreaIndex, point: Point, inside: NatureArea[]): Promise<NearbyArea[]> {
  const others = index
    .namedAreasNear(point, NEARBY_AREAS_M)
    .filter(({ areaId }) => !inside.some(({ id }) => id === areaId));
  const areas = (await index.withRegions(others))
    .map(({ part, region }) =>
      Object.assign(toNatureArea(part), { distanceM: Math.round(region.distanceToEdgeM(point)) }),
    )
    .filter(({ distanceM }) => distanceM <= NEARBY_AREAS_M);
  return firstOfEach(areas.sort((a, b) => a.distanceM - b.distanceM || danishOrder(a.name, b.name)));
}

export async function areasAt(index: AreaIndex, point: Point): Promise<AreasAt> {
  const inside = await areasHolding(index, point);
  const isProtected = inside.some(({ type }) => type !== 'natureSite');
  return {
    inside,
    nearby: isProtected ? [] : await areasAround(index, point, inside),
    missingTypes: AREA_TYPES.filter((type) => index.counts[type] === 0),
    municipality: await municipalityAt(index, point),
    credits: index.credits,
  };
}
