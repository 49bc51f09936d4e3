import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { mapColors } from '../design/theme.ts';
import { denmarkOutline } from './denmark.ts';

export const SHAPES_SOURCE = 'shapes';
export const BASEMAP_LAND = 'basemap-land';

const outlineLayers: LayerSpecification[] = [
  { id: 'outline-sea', type: 'background', paint: { 'background-color': mapColors.sea } },
  { id: 'outline-land', type: 'fill', source: 'outline', paint: { 'fill-color': mapColors.land } },
];

const coast: LayerSpecification = {
  id: 'outline-coast',
  type: 'line',
  source: 'outline',
  paint: { 'line-color': mapColors.coast },
};

const shapeLayers: LayerSpecification[] = [
  {
    id: 'shape-fill',
    type: 'fill',
    source: SHAPES_SOURCE,
    paint: { 'fill-color': mapColors.shape, 'fill-opacity': 0.15 },
  },
  { id: 'shape-line', type: 'line', source: SHAPES_SOURCE, paint: { 'line-color': mapColors.shape, 'line-width': 2 } },
];

/** A basemap draws its land as a background, which starts hidden because it would cover the outline. */
const hidingLand = (layer: LayerSpecification, index: number): LayerSpecification =>
  layer.type === 'background' && index === 0 ? { ...layer, id: BASEMAP_LAND, layout: { visibility: 'none' } } : layer;

/** The grey map of Denmark, with the basemap over it if there is one. */
export function mapStyle(basemap?: StyleSpecification): StyleSpecification {
  return {
    ...basemap,
    version: 8,
    sources: {
      ...basemap?.sources,
      outline: { type: 'geojson', data: denmarkOutline },
      [SHAPES_SOURCE]: { type: 'geojson', data: { type: 'GeometryCollection', geometries: [] } },
    },
    layers: [...outlineLayers, coast, ...(basemap?.layers.map(hidingLand) ?? []), ...shapeLayers],
  };
}
