import { buildWebsite } from './build.ts';

await buildWebsite();
process.argv.splice(2, 0, 'serve');
await import('../server/src/cli/main.ts');
