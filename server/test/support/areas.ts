import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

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

/** A place in each situation that Where am I? has, among the areas of `importSampleAreas`. */
export const IN_PARK = { latitude: 56.22, longitude: 10.55 };
export const OUTSIDE_AREAS = { latitude: 56.22, longitude: 10.7 };

/** Loads a national park, two reserves and a municipality into a server that runs in its own process. */
export async function importSampleAreas({ cli, env }) {
  const named = (navn, ...bounds) => feature({ navn }, polygon(box(...bounds)));
  const files = {
    nationalPark: [named('Bakkerne', 10.5, 56.15, 10.6, 56.3)],
    reserve: [named('Fjerne Holme', 10.82, 56.2, 10.84, 56.24), named('Nære Vig', 10.71, 56.21, 10.73, 56.23)],
    municipality: [named('Østkyst', 10, 56, 11, 56.5)],
  };
  for (const [type, features] of Object.entries(files)) {
    const path = join(env.FELTBOG_DATA, `${type}.geojson`);
    await writeFile(path, geoJson(features));
    const { code, stderr } = await cli('import', 'areas', path, '--type', type);
    if (code !== 0) throw new Error(stderr);
  }
}
