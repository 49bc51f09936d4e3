import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { watchKeys } from '../device/keys';
import type { KeyPress } from '../device/keys-types.ts';
import { storedState } from '../device/stored-state.ts';

/** Single keys can be turned off, since speech input sets them off by accident. */
export const useKeySetting = storedState('reviewKeys', { on: true });

/** A key that is held down must never decide on finds unseen. */
const REPEATABLE = ['j', 'k'];

/** Binds keys while the screen is in front. Those of a screen rest while a dialog is open. */
export function useKeys(actions: Record<string, (() => unknown) | undefined>, where: 'screen' | 'dialog' = 'screen') {
  const isOn = useKeySetting(({ on }) => on);
  const isFocused = useIsFocused();
  const onKey = useEffectEvent(({ key, isRepeat, inDialog }: KeyPress) => {
    const action = actions[key];
    if (!action || (inDialog && where === 'screen')) return false;
    if (!isRepeat || REPEATABLE.includes(key)) action();
    return true;
  });
  useEffect(() => void useKeySetting.load(), []);
  useEffect(() => (isOn && isFocused ? watchKeys(onKey) : undefined), [isOn, isFocused]);
}
