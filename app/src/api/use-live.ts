import { useIsFocused } from 'expo-router';

const POLL_INTERVAL_MS = 15_000;

/** Query options that keep a screen up to date with other devices while it is in front, and on coming back to it. */
export const useLive = () => ({ subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS });
