import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { usePreferences } from '../settings/preferences.ts';

/** The website talks to the server that served it. A phone app has a setting. */
export const hasServerSetting = Platform.OS !== 'web';

export function serverAddress(): string {
  if (!hasServerSetting) return '';
  return usePreferences.getState().serverUrl ?? Constants.expoConfig?.extra?.serverUrl ?? '';
}
