import { requireOptionalNativeModule } from 'expo';
import type { ReactNode } from 'react';
import { Alert, Platform } from 'react-native';

export function showToast(title: string, kind: 'done' | 'error') {
  // On iOS, burnt throws on import where its native module is absent, as in Expo Go.
  if (Platform.OS === 'ios' && !requireOptionalNativeModule('Burnt')) return Alert.alert(title);
  const burnt: typeof import('burnt') = require('burnt');
  burnt.toast({ title, preset: kind });
}

export const Toasts = (): ReactNode => null;
