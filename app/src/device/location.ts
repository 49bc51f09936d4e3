import * as Location from 'expo-location';
import { toFix, type WatchLocation } from './location-types.ts';

export const watchLocation: WatchLocation = (onFix, onFailure) => {
  const started = (async () => {
    if (!(await Location.requestForegroundPermissionsAsync()).granted) return onFailure('denied');
    const options = { accuracy: Location.Accuracy.Highest, timeInterval: 1000, distanceInterval: 0 };
    return Location.watchPositionAsync(
      options,
      (location) => onFix(toFix(location)),
      () => onFailure('unavailable'),
    );
  })().catch(() => onFailure('unavailable'));
  return () => void started.then((subscription) => subscription?.remove());
};
