// npm test                      every step
// npm test -- STEP [ARGS...]    one step, with arguments for its runner
import { writeAppAssets } from './app-assets.ts';
import { buildWebsite } from './build.ts';
import { installChromiumIfMissing } from './chromium.ts';
import { findPostgres } from './postgres.ts';
import { run } from './run.ts';
import { fetchModelIfMissing } from './test-model.ts';

const vitest = (project: string, args: string[]) => run('vitest', ['run', '--project', project, ...args]);

const steps: Record<string, (args: string[]) => unknown> = {
  lint: (args) => run('biome', ['check', '--error-on-warnings', ...args]),
  types() {
    for (const project of ['.', 'app', 'app/service-worker']) run('tsc', ['-p', project]);
  },
  model: fetchModelIfMissing,
  unit: (args) => vitest('unit', args),
  sqlite: (args) => vitest('sqlite', args),
  postgres: (args) =>
    findPostgres() ? vitest('postgres', args) : console.log('Skipped: PostgreSQL is not installed.'),
  native: (args) => run('jest', args, { cwd: 'app' }),
  async browser(args) {
    installChromiumIfMissing();
    await buildWebsite();
    run('playwright', ['test', ...args]);
  },
  bundles() {
    // Hermes ships no compiler for Linux on Arm.
    const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    run(
      'expo',
      [
        'export',
        '--platform',
        'android',
        '--platform',
        'ios',
        '--output-dir',
        'dist-native',
        '--max-workers',
        '2',
        ...bytecode,
      ],
      { cwd: 'app' },
    );
  },
};

const [only, ...args] = process.argv.slice(2);
if (only && !steps[only]) {
  console.error(`There is no step "${only}". The steps are: ${Object.keys(steps).join(', ')}.`);
  process.exit(1);
}

await writeAppAssets();
for (const name of only ? [only] : Object.keys(steps)) {
  const startedAt = Date.now();
  console.log(`\n=== ${name}`);
  await steps[name]?.(args);
  console.log(`=== ${name} passed in ${Math.round((Date.now() - startedAt) / 1000)} s`);
}
