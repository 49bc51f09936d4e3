// Writes dist/, which is what the npm package holds. Node does not run TypeScript from inside node_modules.
import { cp, glob, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, relative } from 'node:path';
import { transform } from 'esbuild';
import { buildWebsite } from './build.ts';
import { fromRoot } from './run.ts';

const COPIED = ['package.json', 'core/src', 'server/src', 'app/dist'];
const RUNTIME_PLATFORMS = ['linux/x64', 'linux/arm64', `${process.platform}/${process.arch}`];

const copy = (path: string, filter?: (source: string) => boolean) =>
  cp(fromRoot(path), fromRoot(`dist/${path}`), { recursive: true, filter });

async function compile(path: string) {
  const { code } = await transform(await readFile(path, 'utf8'), { loader: 'ts', target: 'esnext' });
  const core = relative(dirname(path), fromRoot('dist/core/src')).replaceAll('\\', '/');
  const linked = code
    .replace(/"@feltbog\/core\/([^"]+)"/g, `"${core}/$1.js"`)
    .replace(/"(\.\.?\/[^"]+)\.ts"/g, '"$1.js"');
  await writeFile(path.replace(/\.ts$/, '.js'), linked);
  await rm(path);
}

/** As a dependency, onnxruntime-node would download CUDA when installed, and fail where it cannot. */
async function includeOnnxRuntime() {
  await copy('node_modules/onnxruntime-common');
  await copy('node_modules/onnxruntime-node', (source) => {
    const platform = source.replaceAll('\\', '/').match(/\/napi-v\d+\/(\w+\/\w+)/)?.[1];
    return !platform || RUNTIME_PLATFORMS.includes(platform);
  });
}

await buildWebsite();
await rm(fromRoot('dist'), { recursive: true, force: true });
for (const path of COPIED) await copy(path);
for (const path of await Array.fromAsync(glob('dist/{core,server}/**/*.ts', { cwd: fromRoot('.') })))
  await compile(fromRoot(path));
await includeOnnxRuntime();
