import { setTimeout } from 'node:timers/promises';
import { readBordersAhead } from '../areas/area-index.ts';
import type { Context } from '../context.ts';
import { countAhead } from '../figures/counting-ahead.ts';
import { assessQueue } from '../review/assessing.ts';

const PAUSE_MS = 5000;

/** Repeats the slow work that no request should wait for, until it is stopped. */
export function startBackgroundWork(context: Context, onError: (error: unknown) => void) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const running = [assessQueue, countAhead, readBordersAhead].map(async (work) => {
    while (!signal.aborted) {
      try {
        await setTimeout(PAUSE_MS, undefined, { signal });
        await work(context, signal);
      } catch (error) {
        if (!signal.aborted) onError(error);
      }
    }
  });
  return {
    async stop() {
      stopping.abort();
      await Promise.all(running);
    },
  };
}
