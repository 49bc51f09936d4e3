import * as v from 'valibot';

export interface Point {
  lat: number;
  lon: number;
}

export const DENMARK = { south: 54.4, north: 57.9, west: 7.7, east: 15.3 };

const between = (min: number, max: number) =>
  v.pipe(v.number('position_required'), v.minValue(min, 'outside_denmark'), v.maxValue(max, 'outside_denmark'));

export const Latitude = between(DENMARK.south, DENMARK.north);
export const Longitude = between(DENMARK.west, DENMARK.east);

export const isInDenmark = ({ lat, lon }: Point) => v.is(Latitude, lat) && v.is(Longitude, lon);

/** Worse than this shows a warning, but is allowed. */
export const GOOD_ACCURACY_M = 100;

export const AccuracyM = v.pipe(
  v.number('accuracy_invalid'),
  v.minValue(0, 'accuracy_invalid'),
  v.maxValue(100_000, 'accuracy_invalid'),
);

export const POSITION_SOURCES = ['gps', 'photo', 'hand'] as const;
export type PositionSource = (typeof POSITION_SOURCES)[number];

export interface Position extends Point {
  accuracyM: number;
  positionSource: PositionSource;
}

export const EARTH_RADIUS_M = 6_371_008.8;

export function distanceM(a: Point, b: Point): number {
  const radians = Math.PI / 180;
  const haversine =
    Math.sin(((b.lat - a.lat) * radians) / 2) ** 2 +
    Math.cos(a.lat * radians) * Math.cos(b.lat * radians) * Math.sin(((b.lon - a.lon) * radians) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}
