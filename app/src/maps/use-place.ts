import { distanceM, isInDenmark, type Point } from '@feltbog/core/observations/position';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { LocationFailure } from '../device/location-types.ts';
import { useLocation } from './use-location.ts';

/** GPS wanders a little even at rest, which should not ask the server anew. */
const MIN_MOVE_M = 25;

export interface Place {
  /** Always in Denmark. */
  point: Point | undefined;
  isChosen: boolean;
  /** Why there is no point. Undefined while the device is still looking. */
  trouble: LocationFailure | 'abroad' | undefined;
  /** Null goes back to the device's position. */
  choose(point: Point | null): void;
}

/** The place that a screen is about: the `lat` and `lon` of its address, or else where the device is. */
export function usePlace(): Place {
  const params = useLocalSearchParams<{ lat?: string; lon?: string }>();
  const given = { lat: Number(params.lat), lon: Number(params.lon) };
  const isChosen = isInDenmark(given);
  const location = useLocation(!isChosen);
  // Nothing is recorded here, so the last known position will do until there is a newer.
  const fix = location.fix ?? location.oldFix;
  const failure = fix ? undefined : location.failure;
  const [settled, setSettled] = useState<Point>();
  if (fix && (!settled || distanceM(fix, settled) > MIN_MOVE_M)) setSettled({ lat: fix.lat, lon: fix.lon });

  const isAbroad = settled && !isInDenmark(settled);
  const here = isAbroad || failure ? undefined : settled;
  return {
    point: isChosen ? given : here,
    isChosen,
    trouble: isChosen ? undefined : (failure ?? (isAbroad ? 'abroad' : undefined)),
    choose: (point) => router.setParams({ lat: point?.lat.toFixed(5), lon: point?.lon.toFixed(5) }),
  };
}
