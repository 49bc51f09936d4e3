import { expect, test, vi } from 'vitest';
import { unlessStalled } from '../src/api/stall.ts';

test('an upload may take any time while it moves, and is aborted once it stalls', async () => {
  vi.useFakeTimers();
  await unlessStalled({ timeoutMs: 30_000 }, async (signal, onProgress) => {
    for (let step = 0; step < 20; step++) {
      vi.advanceTimersByTime(29_000);
      onProgress();
    }
    expect(signal.aborted).toBe(false);
    vi.advanceTimersByTime(30_000);
    expect(signal.aborted).toBe(true);
  });
  vi.useRealTimers();
});
