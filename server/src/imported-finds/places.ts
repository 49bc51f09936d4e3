import { isInDenmark, type Point } from '@feltbog/core/observations/position';
import proj4 from 'proj4';
import type { Fields } from './columns.ts';

const ED50 = /ED ?(19)?50|European.*1950|\b4230\b/i;
const fromEd50 = proj4('+proj=longlat +ellps=intl +towgs84=-87,-98,-121', 'WGS84');

const DECIMAL = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i;
const readDecimal = (text: string) => (DECIMAL.test(text) ? Number(text.replace(',', '.')) : Number.NaN);

function readDegrees(text: string): number {
  const plain = readDecimal(text);
  return Number.isNaN(plain) ? readDecimal(text.replace(/\s?°?\s?[NEØ]?$/, '')) : plain;
}

/** A count or a distance. The row's coordinates show whether its comma is a decimal sign or parts thousands. */
export function readAmount(text: string, { lat, lon }: Fields): number {
  if (text === '') return Number.NaN;
  const grouped = `${lat}${lon}`.includes(',') ? /^\d{1,3}([.\s']\d{3})+(,\d+)?$/ : /^\d{1,3}([,\s']\d{3})+(\.\d+)?$/;
  const mark = grouped.exec(text)?.[1]?.charAt(0);
  return readDecimal(mark ? text.replaceAll(mark, '') : text);
}

/** Gives the reason when the row has no usable position. */
export function readPlace(row: Fields): (Point & { accuracyM: number | null }) | string {
  if (!row.lat || !row.lon) return 'no position';
  let [lon, lat] = [readDegrees(row.lon), readDegrees(row.lat)];
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return 'a position that is not in decimal degrees';
  if (ED50.test(row.datum)) [lon, lat] = fromEd50.forward<[number, number]>([lon, lat]);
  if (!isInDenmark({ lat, lon }))
    return isInDenmark({ lat: lon, lon: lat }) ? 'latitude and longitude swapped' : 'outside Denmark';
  const metres = readAmount(row.uncertainty.replace(/\s?m$/, ''), row);
  return { lat, lon, accuracyM: metres >= 0 && Number.isFinite(metres) ? metres : null };
}
