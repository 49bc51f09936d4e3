/** Told often how far a long job has come. `total` is in the same unit as `done`. */
export type Progress = (step: string, done?: number, total?: number) => void;

export const noProgress: Progress = () => {};

const BAR_WIDTH = 24;

export function describeProgress(step: string, done?: number, total?: number): string {
  if (done === undefined) return step;
  if (!total) return `${step}: ${done.toLocaleString('en-GB')}`;
  const share = Math.min(1, done / total);
  return `${step} [${'#'.repeat(Math.round(share * BAR_WIDTH)).padEnd(BAR_WIDTH, '-')}] ${Math.floor(share * 100)}%`;
}

/** Shows progress on stderr: one changing line on a terminal, and a line every few seconds in a log. */
export function consoleProgress(): Progress {
  const { isTTY } = process.stderr;
  let shownAt = 0;
  return (...state) => {
    if (Date.now() - shownAt < (isTTY ? 100 : 5000)) return;
    shownAt = Date.now();
    // The cursor is left at the start of the line, so that whatever is printed next replaces it.
    process.stderr.write(isTTY ? `\x1b[2K${describeProgress(...state)}\r` : `${describeProgress(...state)}\n`);
  };
}

export function clearProgress() {
  if (process.stderr.isTTY) process.stderr.write('\x1b[2K');
}
