// Runs a TypeScript file of the checkout under Node 24, with the dependencies installed.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { findNode, handOver, succeeds } from './node-24.js';

const root = dirname(dirname(fileURLToPath(import.meta.url)));

function installDependencies(env) {
  const stamp = join(root, 'node_modules/.feltbog-installed');
  const wanted = createHash('sha256')
    .update(readFileSync(join(root, 'package-lock.json')))
    .digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  console.error('Installing dependencies.');
  // Every native dependency ships prebuilt; install scripts would only compile or download.
  const args = [
    'ci',
    '--global=false',
    '--dry-run=false',
    '--include=dev',
    '--ignore-scripts',
    '--no-audit',
    '--no-fund',
    '--loglevel=error',
  ];
  if (!succeeds('npm', args, { cwd: root, env })) process.exit(1);
  writeFileSync(stamp, wanted);
}

const node = findNode();
const env = {
  ...process.env,
  PATH: [dirname(node), join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
};
installDependencies(env);

const [script, ...args] = process.argv.slice(2);
handOver(node, [join(root, script), ...args], env);
