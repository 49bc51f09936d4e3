// Writes the files that the app needs and that are made from packages or drawings, and so are not committed.
import { existsSync } from 'node:fs';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import sharp from 'sharp';
import { feature } from 'topojson-client';
import { fromRoot } from './run.ts';

const require = createRequire(import.meta.url);
const DENMARK_ISO_CODE = '208';

async function writeOutline() {
  const world = require('world-atlas/countries-10m.json');
  const denmark = world.objects.countries.geometries.find(({ id }: { id: string }) => id === DENMARK_ISO_CODE);
  const { geometry } = feature(world, denmark);
  const json = JSON.stringify(geometry, (_, value) => (typeof value === 'number' ? Number(value.toFixed(3)) : value));
  await writeFile(fromRoot('app/src/maps/denmark-outline.json'), json);
}

async function copyMapWorker() {
  const { version } = require('maplibre-gl/package.json');
  await mkdir(fromRoot('app/public/maplibre'), { recursive: true });
  await copyFile(
    require.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'),
    fromRoot(`app/public/maplibre/worker-${version}.mjs`),
  );
}

const drawIcon = (size: number, path: string) =>
  sharp(fromRoot('app/assets/icon.svg')).resize(size).removeAlpha().toFile(fromRoot(path));

export async function writeAppAssets() {
  await mkdir(fromRoot('app/public/icons'), { recursive: true });
  await Promise.all([
    writeOutline(),
    copyMapWorker(),
    // This one is committed, because EAS needs it before any script has run. Delete it to have it drawn again.
    existsSync(fromRoot('app/assets/icon.png')) || drawIcon(1024, 'app/assets/icon.png'),
    ...[192, 512].map((size) => drawIcon(size, `app/public/icons/${size}.png`)),
  ]);
}

if (import.meta.main) await writeAppAssets();
