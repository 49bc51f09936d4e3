import { createHash } from 'node:crypto';
import { glob, readFile, stat, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { writeAppAssets } from './app-assets.ts';
import { fromRoot, run } from './run.ts';

const STAMP = fromRoot('app/dist/.source-hash');
const SOURCES = [
  'core/src/**',
  'app/{src,public,assets,service-worker}/**',
  'app/*.{ts,js}',
  'scripts/*',
  'package-lock.json',
];

async function hashSources(): Promise<string> {
  const hash = createHash('sha256');
  for (const path of (await Array.fromAsync(glob(SOURCES, { cwd: fromRoot('.') }))).sort()) {
    if ((await stat(fromRoot(path))).isFile()) hash.update(path).update(await readFile(fromRoot(path)));
  }
  return hash.digest('hex');
}

async function precompress(path: string) {
  const bytes = await readFile(path);
  await writeFile(`${path}.gz`, await promisify(gzip)(bytes));
  await writeFile(
    `${path}.br`,
    await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
  );
}

/** The worker lists every file of the website with its hash, so that any change makes it a new version. */
async function writeServiceWorker() {
  const [{ getManifest }, { build }] = await Promise.all([import('workbox-build'), import('esbuild')]);
  const { manifestEntries, warnings } = await getManifest({
    globDirectory: fromRoot('app/dist'),
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  await build({
    entryPoints: [fromRoot('app/service-worker/main.ts')],
    outfile: fromRoot('app/dist/service-worker.js'),
    bundle: true,
    minify: true,
    define: { WEBSITE_FILES: JSON.stringify(manifestEntries), 'process.env.NODE_ENV': '"production"' },
  });
}

/** Builds the website into app/dist, unless it is already built from these sources. */
export async function buildWebsite() {
  await writeAppAssets();
  const hash = await hashSources();
  if (hash === (await readFile(STAMP, 'utf8').catch(() => ''))) return;
  run('expo', ['export', '--platform', 'web', '--max-workers', '2'], { cwd: 'app' });
  await writeServiceWorker();
  const compressible = await Array.fromAsync(glob('**/*.{js,mjs,css,html,ttf}', { cwd: fromRoot('app/dist') }));
  await Promise.all(compressible.map((path) => precompress(fromRoot(`app/dist/${path}`))));
  await writeFile(STAMP, hash);
}

if (import.meta.main) await buildWebsite();
