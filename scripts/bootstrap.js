// Runs a TypeScript file under Node 24 with the dependencies installed. Plain JavaScript, for whichever Node is here.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = dirname(dirname(fileURLToPath(import.meta.url)));
const runtime = join(root, '.runtime');
const isWindows = process.platform === 'win32';
const isNewEnough = (version) => {
  const [major, minor] = version.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 3);
};

/** Its output goes to stderr, which keeps the output of the command that follows clean. */
const succeeds = (command, args, env) =>
  spawnSync(command, args, { cwd: root, env, stdio: ['ignore', 2, 2], shell: isWindows }).status === 0;

function findNode() {
  if (isNewEnough(process.versions.node)) return process.execPath;
  const fromConda = join(runtime, 'conda', isWindows ? 'node.exe' : 'bin/node');
  const fromNpm = join(runtime, 'npm/node_modules/node/bin', isWindows ? 'node.exe' : 'node');
  const installed = [fromConda, fromNpm].find(existsSync);
  if (installed) return installed;

  console.error(`Feltbog needs Node 24, and this is ${process.version}. Installing one in ${runtime}.`);
  if (succeeds('micromamba', ['create', '-y', '-q', '-p', join(runtime, 'conda'), '-c', 'conda-forge', 'nodejs=24']))
    return fromConda;
  const npmArgs = ['install', '--prefix', join(runtime, 'npm'), '--ignore-scripts=false', 'node@24'];
  if (succeeds('npm', npmArgs) && existsSync(fromNpm)) return fromNpm;
  console.error('That failed. Install Node 24 from https://nodejs.org and try again.');
  process.exit(1);
}

function installDependencies(env) {
  const stamp = join(root, 'node_modules/.feltbog-installed');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error('Installing dependencies.');
  if (!succeeds('npm', ['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'], env)) process.exit(1);
  writeFileSync(stamp, wanted);
}

const node = findNode();
const env = {
  ...process.env,
  PATH: [dirname(node), join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
};
installDependencies(env);

const [script, ...args] = process.argv.slice(2);
const child = spawn(node, [join(root, script), ...args], { env, stdio: 'inherit' });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
child.on('exit', (code) => process.exit(code ?? 1));
