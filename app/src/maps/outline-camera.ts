import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Point } from '@feltbog/core/observations/position';

export interface Size {
  width: number;
  height: number;
}

export interface Camera extends Point {
  pointsPerDegree: number;
}

/** At Denmark's middle a degree of longitude is this much shorter than one of latitude. */
const LONGITUDE_SCALE = Math.cos((56 * Math.PI) / 180);

export function cameraFor({ south, north, west, east }: Bounds, { width, height }: Size): Camera {
  const pointsPerDegree = Math.min(height / (north - south), width / ((east - west) * LONGITUDE_SCALE));
  return { lat: (south + north) / 2, lon: (west + east) / 2, pointsPerDegree };
}

export const toScreen = (camera: Camera, size: Size, { lat, lon }: Point) => ({
  x: size.width / 2 + (lon - camera.lon) * LONGITUDE_SCALE * camera.pointsPerDegree,
  y: size.height / 2 - (lat - camera.lat) * camera.pointsPerDegree,
});

export const fromScreen = (camera: Camera, size: Size, x: number, y: number): Point => ({
  lat: camera.lat - (y - size.height / 2) / camera.pointsPerDegree,
  lon: camera.lon + (x - size.width / 2) / (LONGITUDE_SCALE * camera.pointsPerDegree),
});

export function visibleBounds(camera: Camera, size: Size): Bounds {
  const { lat: north, lon: west } = fromScreen(camera, size, 0, 0);
  const { lat: south, lon: east } = fromScreen(camera, size, size.width, size.height);
  return { south, north, west, east };
}
