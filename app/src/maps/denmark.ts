import type { MultiPolygon } from 'geojson';
import outline from './denmark-outline.json';

/** From Natural Earth. The build writes the file. */
export const denmarkOutline = outline as MultiPolygon;
