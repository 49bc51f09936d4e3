import { instantOfDanishClock } from '@feltbog/core/calendar/danish-time';
import { ObservedAt } from '@feltbog/core/observations/fields';
import { AccuracyM, isInDenmark, type Position } from '@feltbog/core/observations/position';
import * as v from 'valibot';
import type { ExifTags } from '../device/camera-types.ts';

/** Most cameras do not say how good their fix was. */
const ASSUMED_ACCURACY_M = 50;

/** When and where a photo was taken, as far as it says so in a way that a find can use. */
export interface PhotoOrigin {
  takenAt?: string;
  position?: Position;
}

function takenAt({ DateTimeOriginal, OffsetTimeOriginal }: ExifTags): string | undefined {
  const clock = String(DateTimeOriginal).replace(/^(\d{4}):(\d\d):(\d\d) (.{8}).*/s, '$1-$2-$3T$4');
  const offset = String(OffsetTimeOriginal);
  const instant = /^[+-]\d\d:\d\d$/.test(offset) ? Date.parse(clock + offset) : instantOfDanishClock(clock);
  const iso = Number.isNaN(instant) ? undefined : new Date(instant).toISOString();
  return v.is(ObservedAt, iso) ? iso : undefined;
}

/** Phones give decimal degrees, and files degrees, minutes and seconds. */
function degrees(value: unknown, hemisphere: unknown): number {
  const size = [value].flat().reduce<number>((sum, part, index) => sum + Number(part) / 60 ** index, 0);
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(size) : size;
}

function position(tags: ExifTags): Position | undefined {
  const point = {
    lat: degrees(tags.GPSLatitude, tags.GPSLatitudeRef),
    lon: degrees(tags.GPSLongitude, tags.GPSLongitudeRef),
  };
  const error = Math.ceil(Number(tags.GPSHPositioningError));
  const accuracyM = error > 0 && v.is(AccuracyM, error) ? error : ASSUMED_ACCURACY_M;
  return isInDenmark(point) ? { ...point, accuracyM, positionSource: 'photo' } : undefined;
}

export const photoOrigin = (tags: ExifTags): PhotoOrigin => ({ takenAt: takenAt(tags), position: position(tags) });

/** Of several photos of one find, the first that says most. */
export const bestOrigin = (origins: PhotoOrigin[]) =>
  origins.find((origin) => origin.position) ?? origins.find((origin) => origin.takenAt) ?? origins[0];
