import type { Command } from 'commander';
import { type Context, openContext } from '../context.ts';
import { lacksSqliteFile, refuseLostDatabase } from '../database/database.ts';
import { clearProgress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import { readSettings } from '../settings.ts';

/** The places where a feature can add its commands. */
export type CommandGroups = Record<'program' | 'imports' | 'user' | 'species', Command>;

export const settingsOf = (command: Command) => readSettings(command.optsWithGlobals(), process.env);

/** A command's action that gets the opened installation before its arguments and options. */
export function withContext<Args extends unknown[]>(action: (context: Context, ...args: Args) => Promise<void>) {
  return async function (this: Command, ...args: Args) {
    const settings = settingsOf(this);
    if (lacksSqliteFile(settings)) console.error(`Setting up a new installation in ${settings.dataDir}.`);
    const context = await openContext(settings);
    try {
      await action(context, ...args);
    } finally {
      clearProgress();
      await context.close();
    }
  };
}

/** A `preAction` hook for a command whose result on a new, empty installation would pass for a real one. */
export function requireInstallation(command: Command) {
  const settings = settingsOf(command);
  refuseLostDatabase(settings);
  if (lacksSqliteFile(settings))
    throw new OperatorError(`${settings.dataDir} holds no Feltbog data. Name the folder with --data.`);
}
