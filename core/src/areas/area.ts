import * as v from 'valibot';

export const AREA_TYPES = ['nationalPark', 'birdProtection', 'habitat', 'protected', 'reserve', 'natureSite'] as const;
export type AreaType = (typeof AREA_TYPES)[number];

/** Finer than the types: Ramsar sites and §3 nature share a type with other areas, but have rules of their own. */
export const NATURE_KINDS = [...AREA_TYPES, 'ramsar', 'paragraph3'] as const;
export type NatureKind = (typeof NATURE_KINDS)[number];

export const AREA_KINDS = [...NATURE_KINDS, 'municipality'] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

export function typeOfKind(kind: NatureKind): AreaType {
  if (kind === 'ramsar') return 'birdProtection';
  return kind === 'paragraph3' ? 'protected' : kind;
}

export const NEARBY_AREAS_M = 10_000;

export const AreaId = v.pipe(v.string(), v.regex(/^[0-9a-f]{16}$/, 'area_unknown'));

/** A nature area or a municipality. */
export const AreaSummary = v.object({ id: v.string(), kind: v.picklist(AREA_KINDS), name: v.string() });
export type AreaSummary = v.InferOutput<typeof AreaSummary>;

export const NatureArea = v.object({
  id: v.string(),
  type: v.picklist(AREA_TYPES),
  kind: v.picklist(NATURE_KINDS),
  name: v.string(),
});
export type NatureArea = v.InferOutput<typeof NatureArea>;

export const NearbyArea = v.object({
  ...NatureArea.entries,
  distanceM: v.pipe(v.number(), v.description('To the nearest edge')),
});
export type NearbyArea = v.InferOutput<typeof NearbyArea>;

export const AreasAt = v.object({
  inside: v.array(NatureArea),
  nearby: v.pipe(
    v.array(NearbyArea),
    v.description('Within 10 km, nearest first. Empty inside any area but a natureSite'),
  ),
  missingTypes: v.pipe(v.array(v.picklist(AREA_TYPES)), v.description('The types that this server has no areas of')),
  municipality: v.nullable(AreaSummary),
  credits: v.pipe(v.array(v.string()), v.description('Whom to credit for the borders')),
});
export type AreasAt = v.InferOutput<typeof AreasAt>;

export const AreaOutline = v.object({
  ...AreaSummary.entries,
  bbox: v.pipe(v.tuple([v.number(), v.number(), v.number(), v.number()]), v.description('West, south, east, north')),
  polygon: v.pipe(
    v.object({ type: v.literal('MultiPolygon'), coordinates: v.array(v.array(v.array(v.array(v.number())))) }),
    v.description('GeoJSON, simplified for drawing'),
  ),
});
export type AreaOutline = v.InferOutput<typeof AreaOutline>;
