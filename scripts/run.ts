import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

// Jest has no import.meta, and runs in app/, which like this folder lies in the root.
const beside = process.env.JEST_WORKER_ID ? '.' : import.meta.dirname;

export const fromRoot = (path: string) => resolve(beside, '..', path);

const quietExpo = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a program in a folder of the checkout, and ends this process if it fails. */
export function run(
  command: string,
  args: string[],
  { cwd = '.', env = {} }: { cwd?: string; env?: NodeJS.ProcessEnv } = {},
) {
  const { status, error } = spawnSync(command, args, {
    cwd: fromRoot(cwd),
    env: { ...process.env, ...quietExpo, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.join(' ')}`, error?.message ?? '');
  process.exit(status ?? 1);
}
