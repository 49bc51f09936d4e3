import { toFix, type WatchLocation } from './location-types.ts';

// expo-location would ask the browser for a cached position of any age.
export const watchLocation: WatchLocation = (onFix, onFailure) => {
  const watch = navigator.geolocation.watchPosition(
    (position) => onFix(toFix(position)),
    (error) => onFailure(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
