import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { watchLocation } from '../device/location';
import type { Fix, LocationFailure } from '../device/location-types.ts';

/** A device often starts by offering where it last was. */
const MAX_FIX_AGE_MS = 30_000;

/** The device's position, followed while `enabled` and the screen is in front. */
export function useLocation(enabled = true): { fix?: Fix; failure?: LocationFailure } {
  const [state, setState] = useState<{ fix?: Fix; failure?: LocationFailure }>({});
  const watching = useIsFocused() && enabled;
  useEffect(() => {
    if (!watching) return;
    const stop = watchLocation(
      (fix) => Date.now() - fix.measuredAt <= MAX_FIX_AGE_MS && setState({ fix }),
      (failure) => setState((current) => (current.fix && failure === 'unavailable' ? current : { failure })),
    );
    return () => {
      stop();
      setState({});
    };
  }, [watching]);
  return state;
}
