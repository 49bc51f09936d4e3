import type { Language } from '@feltbog/core/language';
import { storedState } from '../device/stored-state.ts';

export interface Preferences {
  language: Language | 'device';
  appearance: 'light' | 'dark' | 'device';
  /** Overrides the address that the phone app was built with. */
  serverUrl: string | null;
}

export const usePreferences = storedState<Preferences>('preferences', {
  language: 'device',
  appearance: 'device',
  serverUrl: null,
});
