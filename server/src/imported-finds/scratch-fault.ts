import { OperatorError } from '../operator-error.ts';

/** SQLite says "database or disk is full" of its temporary files too, which may lie on another disk than the data. */
export function throwScratchFault(cause: unknown): never {
  throw new OperatorError(
    `The import's temporary files failed (${(cause as Error).message}). ` +
      'Make room for them, or name another folder in SQLITE_TMPDIR, and run the import again.',
    { cause },
  );
}
