import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import { mapColors } from '../design/theme.ts';
import { denmarkOutline } from './denmark.ts';

export const SHAPES_SOURCE = 'shapes';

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

/** The grey map of Denmark, with the basemap over it if there is one: wherever a tile is missing, the grey shows. */
export function mapStyle(basemap?: StyleSpecification): StyleSpecification {
  const basemapLayers = basemap?.layers.filter(({ type }) => type !== 'background');
  return {
    ...basemap,
    version: 8,
    sources: {
      ...basemap?.sources,
      outline: { type: 'geojson', data: denmarkOutline },
      [SHAPES_SOURCE]: { type: 'geojson', data: { type: 'GeometryCollection', geometries: [] } },
    },
    layers: [...outlineLayers, ...(basemapLayers ?? [coast]), ...shapeLayers],
  };
}
