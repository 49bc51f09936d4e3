import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import type { Settings } from '../settings.ts';

const MAIN = fileURLToPath(new URL('../cli/main.ts', import.meta.url));

/**
 * Fetches what has never been fetched, in a process of its own so that the server stays quick meanwhile. A demo keeps
 * its made-up areas, and gets only the recognition model.
 */
export function fetchMissingInBackground({ dataDir, demo, env }: Settings): Disposable {
  const child = fork(MAIN, ['fetch', ...(demo ? ['model'] : []), '--missing', '--data', dataDir], {
    env,
    execArgv: [],
  });
  return { [Symbol.dispose]: () => child.kill() };
}
