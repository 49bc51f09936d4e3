// npm run screenshots                                        the README's pictures
// npm run screenshots -- --all DIR [LOOK…] [--only PATTERN]  every screen and state, checked for faults
import { mkdirSync } from 'node:fs';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startServer } from '../bench/server.ts';
import { buildWebsite } from './build.ts';
import { chromiumLaunchOptions } from './chromium.ts';
import { fromRoot } from './run.ts';
import { inspect } from './screenshots/inspect.ts';
import { addLongNames } from './screenshots/long-names.ts';
import { USUAL_LOOKS } from './screenshots/looks.ts';
import { everyScene } from './screenshots/scenes.ts';
import { visit } from './screenshots/visit.ts';

const { values: options, positionals: looks } = parseArgs({
  options: { all: { type: 'string' }, only: { type: 'string', default: '' } },
  allowPositionals: true,
});

await buildWebsite();
await using folder = await mkdtempDisposable(join(tmpdir(), 'feltbog-screenshots-'));
await using server = await startServer({ FELTBOG_DATA: folder.path }, ['--demo']);
await using browser = await chromium.launch(chromiumLaunchOptions());

function report(fault: string) {
  console.log(fault);
  process.exitCode = 1;
}

const stage = { browser, address: server.address, report };

async function checkEveryScene(into: string) {
  mkdirSync(into, { recursive: true });
  const scenes = everyScene(await addLongNames(server, folder.path)).filter(({ name }) => name.match(options.only));
  for (const look of looks.length > 0 ? looks : USUAL_LOOKS) {
    for await (const { page, name } of visit(stage, look, scenes)) {
      for (const fault of await inspect(page, join(into, `${look}.${name}.png`))) report(`${look} ${name}: ${fault}`);
    }
  }
  console.log(`Drew ${scenes.length} scenes in each look.`);
}

async function drawForReadme() {
  const draw = (look: string, account: string, paths: string[]) =>
    Array.fromAsync(
      visit(
        stage,
        look,
        paths.map((path) => ({ name: path, account, path })),
      ),
      ({ page }) => page.screenshot(),
    );
  const phones = await draw('phone-en-light', 'member', ['/', '/observations', '/nearby', '/species/1']);
  await sharp(phones, { join: { across: phones.length, shim: 16, background: 'white' } })
    .webp()
    .toFile(fromRoot('docs/phone.webp'));
  const [desk] = await draw('desk-en-light', 'reviewer', ['/review']);
  await sharp(desk).webp().toFile(fromRoot('docs/desk.webp'));
}

await (options.all ? checkEveryScene(resolve(options.all)) : drawForReadme());
