import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { extname } from 'node:path';
import { EXPORT_FORMATS } from '@feltbog/core/exports/formats';
import type { Context } from '../context.ts';
import { consoleProgress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { type ExportOptions, selectByOptions } from './command-options.ts';
import { exportFinds } from './export-finds.ts';

function formatOf(file: string) {
  const format = EXPORT_FORMATS.find((ending) => extname(file).toLowerCase() === `.${ending}`);
  if (format) return format;
  throw new OperatorError(`The file's name must end in ${EXPORT_FORMATS.map((ending) => `.${ending}`).join(', ')}.`);
}

/** The file gets its name only when it is whole. Gives the number of finds. */
export async function exportToFile(context: Context, file: string, options: ExportOptions): Promise<number> {
  const format = formatOf(file);
  const selection = await selectByOptions(context, options);
  const progress = consoleProgress();
  const interrupted = new AbortController();
  process.once('SIGINT', () => interrupted.abort(new OperatorError('Interrupted. No file was written.')));

  const partial = `${file}.${randomUUID()}.part`;
  const output = await open(partial, 'wx', selection.exact ? 0o600 : 0o666).catch(({ code }) => {
    throw new OperatorError(`${file} cannot be written (${code}). Check that its folder exists and is yours.`);
  });
  try {
    let count = 0;
    for await (const piece of await exportFinds(context, { selection, format, actorId: null }, interrupted.signal)) {
      await output.appendFile(piece.bytes);
      count = piece.findsSoFar;
      if (count > 0) progress('Finds written', count);
    }
    await output.sync();
    await rename(partial, file);
    return count;
  } finally {
    await output.close();
    await rm(partial, { force: true });
  }
}
