import { create } from 'zustand';
import { storage } from './storage';

/** State that screens can follow, and that is read from the device before the first screen is drawn. */
export function storedState<State extends object>(key: string, initial: State) {
  const useState = create<State>(() => initial);
  return Object.assign(useState, {
    async load() {
      useState.setState({ ...initial, ...(await storage.get<State>(key)) });
    },
    /** Shows the change once it is stored, so that a reload never takes back what was seen. A full device shows it too. */
    save: (change: Partial<State>, onlyIf: (current: Partial<State>) => boolean = () => true) =>
      storage
        .update<Partial<State>>(key, (stored = {}) => (onlyIf(stored) ? { ...stored, ...change } : stored))
        .finally(() => onlyIf(useState.getState()) && useState.setState(change)),
  });
}
