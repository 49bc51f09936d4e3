const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS = Math.PI / 180;

/** The point at a great-circle distance from another, on a bearing in degrees from north. */
export function pointAt({ lat, lon }, metres: number, bearing = 0) {
  const [from, arc, angle] = [lat * RADIANS, metres / EARTH_RADIUS_M, bearing * RADIANS];
  const to = Math.asin(Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(angle));
  const east = Math.atan2(
    Math.sin(angle) * Math.sin(arc) * Math.cos(from),
    Math.cos(arc) - Math.sin(from) * Math.sin(to),
  );
  return { lat: to / RADIANS, lon: lon + east / RADIANS };
}
