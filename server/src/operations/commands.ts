import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { LANGUAGES, type Language } from '@feltbog/core/language';
import { LEGAL_PAGES, type LegalPage } from '@feltbog/core/operations/api';
import { Argument, type Command } from 'commander';
import { type CommandGroups, settingsOf, withContext } from '../cli/command.ts';
import { OperatorError } from '../operator-error.ts';
import { readLegalPage, replaceLegalPage } from './legal-pages.ts';

const MAX_PAGE_BYTES = 200_000;

async function readPageFile(path: string): Promise<string> {
  const bytes = await readFile(path);
  if (bytes.length > MAX_PAGE_BYTES) throw new OperatorError(`${path} is larger than ${MAX_PAGE_BYTES / 1000} kB.`);
  if (!isUtf8(bytes) || bytes.includes(0)) throw new OperatorError(`${path} must be saved as plain text in UTF-8.`);
  const text = new TextDecoder().decode(bytes).replace(/\r\n?/g, '\n').trim();
  if (!text) throw new OperatorError(`${path} is empty.`);
  return text;
}

export function addOperationsCommands({ program }: CommandGroups) {
  program
    .command('backup')
    .description('write the database and the photos to one file, also while the server runs')
    .argument('<file>')
    .action(async (file: string, _options, command: Command) =>
      (await import('./backup/actions.ts')).runBackup(settingsOf(command), file),
    );

  program
    .command('restore')
    .description('read a backup into a new data folder or an empty database')
    .argument('<file>')
    .action(async (file: string, _options, command: Command) =>
      (await import('./backup/actions.ts')).runRestore(settingsOf(command), file),
    );

  program
    .command('page')
    .description('print the terms or the privacy page, or replace it with a text file')
    .addArgument(new Argument('<page>').choices(LEGAL_PAGES))
    .addArgument(new Argument('<language>').choices(LANGUAGES))
    .argument('[file]')
    .action(
      withContext(async ({ db }, page: LegalPage, language: Language, file: string | undefined) => {
        if (!file) return console.log((await readLegalPage(db, page, language)).trim());
        await replaceLegalPage(db, page, language, await readPageFile(file));
        console.log(`The page /${page} now shows ${file}.`);
      }),
    );
}
