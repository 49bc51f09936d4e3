import { once } from 'node:events';
import { Argument } from 'commander';
import { type CommandGroups, withContext } from '../cli/command.ts';
import { clearProgress, consoleProgress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { isMissing } from './missing.ts';
import { runFetch } from './run.ts';

export const SOURCE_NAMES = ['species', 'areas', 'model', 'species-info'];

export function addFetchCommand({ program }: CommandGroups) {
  program
    .command('fetch')
    .description('get data from the official sources')
    .addArgument(new Argument('[source]', 'by default all').choices(SOURCE_NAMES))
    .option('--missing', 'only what has never been fetched')
    .action(
      withContext(async (context, name: string | undefined, { missing }: { missing?: boolean }) => {
        const { sources } = await import('./sources.ts');
        const stop = new AbortController();
        const interrupted = Promise.race(['SIGINT', 'SIGTERM', 'disconnect'].map((event) => once(process, event))).then(
          () => {
            stop.abort();
            throw new OperatorError('Interrupted.');
          },
        );
        interrupted.catch(() => {});
        process.channel?.unref();

        for (const source of sources.filter((source) => !name || source.name === name)) {
          if (missing && !(await isMissing(context.db, source, stop.signal))) continue;
          if (stop.signal.aborted) process.exit(1);
          console.log(`Fetching ${source.name}.`);
          const { state, message } = await runFetch(context, source, consoleProgress(), interrupted);
          clearProgress();
          if (state === 'done') console.log(`Fetched ${source.name}. ${message}`);
          else console.error(`Could not fetch ${source.name}. ${message}`);
          if (state !== 'done') process.exitCode = 1;
          if (stop.signal.aborted) process.exit(1);
        }
      }),
    );
}
