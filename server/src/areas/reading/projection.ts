import type { Position } from 'geojson';
import proj4 from 'proj4';
import { OperatorError } from '../../operator-error.ts';

const utm = (zone: number) => `+proj=utm +zone=${zone} +ellps=GRS80 +units=m +no_defs`;

/** What Danish files in metres are in, unless they say otherwise. */
const UTM_32 = utm(32);

/** Degrees and metres are told apart by their size, so a system in degrees needs no entry of its own. */
const BY_EPSG_CODE: Record<string, string> = {
  84: UTM_32,
  4258: UTM_32,
  4326: UTM_32,
  25832: UTM_32,
  32632: UTM_32,
  7416: UTM_32,
  25833: utm(33),
  32633: utm(33),
  3857: 'EPSG:3857',
};

/** The older Danish datums lie some 200 m from these, and need grids to be converted. */
const KNOWN_DATUM = /ETRS|EUREF|European.Terrestrial|WGS.?(19)?84/i;

/** A straight line in metres is a curve in degrees. At this length they part by 3 cm. */
const MAX_EDGE_M = 1000;
const MAX_STEPS_PER_EDGE = 32;

function projectionOfMetres(crs: string | undefined): string {
  if (!crs) return UTM_32;
  const wktName = crs.match(/^\s*\w+\[\s*"([^"]*)"/)?.[1];
  const datum = crs.match(/(DATUM|ENSEMBLE)\[\s*"([^"]*)"/)?.[2] ?? '';
  if (KNOWN_DATUM.test(datum)) return /PROJC/.test(crs) ? crs : UTM_32;
  const known = BY_EPSG_CODE[crs.match(/\d+$/)?.[0] ?? ''];
  if (known) return known;
  throw new OperatorError(
    `The coordinate system ${wktName ?? crs.slice(0, 100)} is not supported. Save the file in EPSG:25832 or WGS84.`,
  );
}

/** Whether features that were read before their file named this system were read rightly. */
export const isAssumedCrs = (crs: string | undefined) => projectionOfMetres(crs) === UTM_32;

function withShortEdges(ring: Position[]): Position[] {
  const positions: Position[] = [];
  ring.forEach(([x = 0, y = 0], index) => {
    const [nextX = x, nextY = y] = ring[index + 1] ?? [];
    const steps = Math.min(MAX_STEPS_PER_EDGE, Math.ceil(Math.hypot(nextX - x, nextY - y) / MAX_EDGE_M) || 1);
    for (let step = 0; step < steps; step++) {
      positions.push([x + ((nextX - x) * step) / steps, y + ((nextY - y) * step) / steps]);
    }
  });
  return positions;
}

/** Around Denmark the northern coordinate is always the larger, whichever a file puts first. */
const eastFirst = (position: Position): Position => {
  const [first = 0, second = 0] = position;
  return first > second ? [second, first] : position;
};

/** Gives the function that turns a ring of this system into longitudes and latitudes. */
export function ringConverter(crs: string | undefined): (ring: Position[]) => Position[] {
  const metres = proj4(projectionOfMetres(crs), 'WGS84');
  return (ring) => {
    const ordered = ring.map(eastFirst);
    const isInDegrees = Math.abs(ordered[0]?.[1] ?? 0) <= 180;
    return isInDegrees ? ordered : withShortEdges(ordered).map((position) => metres.forward(position));
  };
}
