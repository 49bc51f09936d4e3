import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { watchLocation } from '../device/location';
import type { Fix, LocationFailure } from '../device/location-types.ts';
import { watchForeground } from '../device/network.ts';

/** A device often starts by offering where it last was. */
const MAX_FIX_AGE_MS = 60_000;
const MAX_SILENCE_MS = 30_000;

interface Location {
  fix?: Fix;
  /** Where the device last was, while it has nothing newer. Some devices at rest never have. */
  oldFix?: Fix;
  failure?: LocationFailure;
}

/** A device at rest may fall silent, so it is asked anew. If it stays silent, its last fix is withdrawn. */
function followLocation(update: (change: (current: Location) => Location) => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const watch = () => watchLocation(onFix, onFailure);
  let stop = watch();

  function onFix(fix: Fix) {
    if (Date.now() - fix.measuredAt > MAX_FIX_AGE_MS) return update((current) => ({ ...current, oldFix: fix }));
    update(() => ({ fix }));
    clearTimeout(timer);
    timer = setTimeout(() => {
      stop();
      stop = watch();
      timer = setTimeout(() => update(() => ({ oldFix: fix, failure: 'unavailable' })), MAX_SILENCE_MS);
    }, MAX_SILENCE_MS);
  }

  function onFailure(failure: LocationFailure) {
    update((current) => (current.fix && failure === 'unavailable' ? current : { failure }));
  }

  return () => {
    clearTimeout(timer);
    stop();
  };
}

/** The device's position, followed while `enabled` and the screen is in front. */
export function useLocation(enabled = true): Location {
  const [location, setLocation] = useState<Location>({});
  const watching = useIsFocused() && enabled;
  useEffect(() => {
    if (!watching) return;
    const stop = followLocation(setLocation);
    // Timers stand still while the phone is in a pocket.
    const stopWatchingForeground = watchForeground(() =>
      setLocation((current) => (current.fix && Date.now() - current.fix.measuredAt > MAX_FIX_AGE_MS ? {} : current)),
    );
    return () => {
      stop();
      stopWatchingForeground();
      setLocation({});
    };
  }, [watching]);
  return location;
}
