import type { Point } from '@feltbog/core/observations/position';

export interface Fix extends Point {
  accuracyM: number;
  /** When the device measured it, which may be long before it was delivered. */
  measuredAt: number;
}

export type LocationFailure = 'denied' | 'unavailable';

/** Asks for permission if need be. Gives the function that stops watching. */
export type WatchLocation = (onFix: (fix: Fix) => void, onFailure: (failure: LocationFailure) => void) => () => void;

const UNKNOWN_ACCURACY_M = 1000;

export function toFix({
  coords,
  timestamp,
}: {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: Math.ceil(coords.accuracy ?? UNKNOWN_ACCURACY_M),
    measuredAt: timestamp,
  };
}
