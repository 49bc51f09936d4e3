/** A closed ring, in degrees. */
export const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

export const polygon = (...rings) => ({ type: 'Polygon', coordinates: rings });

export const feature = (properties, geometry) => ({ type: 'Feature', properties, geometry });

export const geoJson = (features, members = {}) => JSON.stringify({ type: 'FeatureCollection', ...members, features });
