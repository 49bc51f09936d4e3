import { distanceM } from '@feltbog/core/observations/position';
import { useEffect, useEffectEvent, useState } from 'react';
import type { Fix } from '../device/location-types.ts';
import { useLocation } from '../maps/use-location.ts';
import type { DraftForm } from './draft.ts';

/** After this, a member who moves is walking on from the find, and not up to it. */
const SETTLE_MS = 2 * 60_000;

export type GpsPosition = ReturnType<typeof useGpsPosition>;

/** Lets the GPS place the find, until it has settled or something else places it. */
export function useGpsPosition({ getValues, setValue, formState }: DraftForm, atFirst: boolean, isBegun: boolean) {
  const [following, setFollowing] = useState(atFirst);
  const [settled, setSettled] = useState(false);
  const [settlesAt, setSettlesAt] = useState<number>();
  if (isBegun && settlesAt === undefined) setSettlesAt(Date.now() + SETTLE_MS);
  const { fix, oldFix, failure } = useLocation(following);

  const take = useEffectEvent((fix?: Fix) => {
    const position = getValues('position');
    if (!fix) return isBegun || position?.positionSource !== 'gps' ? undefined : setValue('position', null);
    if (position && Date.now() > (settlesAt ?? Number.POSITIVE_INFINITY)) {
      setSettled(true);
      const sharpens = fix.accuracyM < position.accuracyM && distanceM(fix, position) <= position.accuracyM;
      if (!sharpens) return;
    }
    const { lat, lon, accuracyM } = fix;
    setValue('position', { lat, lon, accuracyM, positionSource: 'gps' }, { shouldValidate: formState.isSubmitted });
  });
  useEffect(() => {
    if (following) take(fix);
  }, [fix, following]);

  return {
    isLive: following && !settled,
    status: following && !settled && !fix ? (failure ?? ('locating' as const)) : undefined,
    /** Offered, and never used unasked. */
    oldFix: fix ? undefined : oldFix,
    stop: () => setFollowing(false),
    follow() {
      setSettlesAt(undefined);
      setSettled(false);
      setFollowing(true);
    },
  };
}
