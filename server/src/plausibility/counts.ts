const MIN_COUNTED_FINDS = 50;
const USUAL_SHARE = 0.99;
const UNUSUAL_FACTOR = 2;
const NEVER_UNUSUAL = 10;

/** The count that nearly all finds stay within. Undefined if too few of them have a count. */
export function learnUsualMax(tallies: { count: number; finds: number }[]): number | undefined {
  const total = tallies.reduce((sum, { finds }) => sum + finds, 0);
  if (total < MIN_COUNTED_FINDS) return undefined;
  let covered = 0;
  for (const { count, finds } of tallies.toSorted((a, b) => a.count - b.count)) {
    covered += finds;
    if (covered >= total * USUAL_SHARE) return count;
  }
}

export const isUnusualCount = (count: number, usualMax: number) =>
  count > Math.max(NEVER_UNUSUAL, usualMax * UNUSUAL_FACTOR);
