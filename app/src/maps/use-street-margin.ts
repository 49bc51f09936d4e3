import { Platform } from 'react-native';
import { useIsOnline } from '../api/queries.ts';
import { useInstallation } from '../installation/installation.ts';

/** How much to show around a point: its surroundings, or without tiles enough to bring a coast into view. */
export function useStreetMarginM(): number {
  const hasTiles = useInstallation(({ known }) => Platform.OS !== 'web' || Boolean(known?.mapStyleUrl));
  return useIsOnline() && hasTiles ? 300 : 20_000;
}
