import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromRoot } from '../../../scripts/run.ts';

const MAIN = fromRoot('server/src/cli/main.ts');

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'feltbog-test-'));

/** A developer's own settings must never reach a test's server. */
export const testEnv = (env) => ({ PATH: process.env.PATH, FELTBOG_RATE_LIMITS: 'off', ...env });

/** Runs the real `feltbog` command. Gives `{code, stdout, stderr}`. */
export function feltbog(env, ...args: string[]) {
  return new Promise((resolve) => {
    execFile(process.execPath, [MAIN, ...args], { env: testEnv(env) }, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });
}

/** Starts `feltbog serve --offline` as a process of its own, on a new data folder unless one is given. */
export async function serveInProcess({ env: given = {}, args = [] } = {}) {
  const env = { ...given, FELTBOG_DATA: given.FELTBOG_DATA ?? (await temporaryFolder()) };
  const child = spawn(process.execPath, [MAIN, 'serve', '--offline', '--port', '0', ...args], {
    env: testEnv(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  const address = await new Promise((resolve, reject) => {
    exited.then(() => reject(new Error(`The server ended: ${output}`)));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const found = output.match(/running at (http\S+)/);
      if (found) resolve(found[1]);
    });
  });
  return {
    address,
    env,
    output: () => output,
    cli: (...args) => feltbog(env, ...args),
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await exited;
      if (!given.FELTBOG_DATA) await rm(env.FELTBOG_DATA, { recursive: true });
    },
  };
}
