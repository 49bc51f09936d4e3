import { create } from 'zustand';
import type { Holdings } from './device-photos.ts';

export interface OutboxState extends Holdings {
  loaded: boolean;
  /** How many finds the round under way has sent. Null between rounds. */
  progress: number | null;
  /** Whether anything has been sent since the app was started. */
  hasSent: boolean;
}

export const EMPTY: OutboxState = { queued: [], sent: [], drafts: [], loaded: false, progress: null, hasSent: false };

/** What the device holds for the signed-in account, for screens to follow. */
export const useOutbox = create(() => EMPTY);
