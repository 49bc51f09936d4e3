import type { Context } from '../context.ts';
import type { Progress } from '../importing/progress.ts';

/** Something that `feltbog fetch` gets from outside. Its addresses are settings. */
export interface Source {
  name: string;
  /** The source whose data this one adds to. */
  follows?: Source;
  /** Gives a summary of one or a few lines. If it throws, the old data must still be in force. */
  fetch(context: Context, progress: Progress): Promise<string>;
}
