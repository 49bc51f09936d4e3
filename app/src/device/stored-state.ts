import { create } from 'zustand';
import { storage } from './storage';

/** State that screens can follow, and that is read from the device before the first screen is drawn. */
export function storedState<State extends object>(key: string, initial: State) {
  const useState = create<State>(() => initial);
  return Object.assign(useState, {
    async load() {
      useState.setState({ ...initial, ...(await storage.get<State>(key)) });
    },
    async save(change: Partial<State>) {
      useState.setState(change);
      await storage.update<Partial<State>>(key, (stored) => ({ ...stored, ...change }));
    },
  });
}
