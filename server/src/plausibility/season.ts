const WEEKS = 53;
const WINDOW_WEEKS = 2;
const MIN_DAYS = 50;
const QUIET_WINDOW_SHARE = 0.02;
const MAX_OFF_SEASON_SHARE = 0.025;

interface WeekTally {
  week: number;
  /** A visit is one square on one day, however many finds were made there. */
  visits: number;
  days: number;
}

const weeksApart = (a: number, b: number) => Math.min(Math.abs(a - b), WEEKS - Math.abs(a - b));

const visitsIn = (tallies: WeekTally[]) => tallies.reduce((sum, { visits }) => sum + visits, 0);

/**
 * The weeks in and around which a species is hardly ever seen. They are taken from the quietest up, and only for as
 * long as they would flag few of the finds already held. None if it was seen on too few days to tell.
 */
export function learnOffWeeks(tallies: WeekTally[]): Set<number> {
  const offWeeks = new Set<number>();
  if (tallies.reduce((sum, { days }) => sum + days, 0) < MIN_DAYS) return offWeeks;

  const total = visitsIn(tallies);
  const within = (weeks: number, centre: number) =>
    visitsIn(tallies.filter(({ week }) => weeksApart(week, centre) <= weeks));
  const quietestFirst = Array.from({ length: WEEKS }, (_, index) => index + 1)
    .map((week) => ({ week, own: within(0, week), around: within(WINDOW_WEEKS, week) }))
    .sort((a, b) => a.around - b.around);

  let flagged = 0;
  for (const { week, own, around } of quietestFirst) {
    flagged += own;
    if (around >= total * QUIET_WINDOW_SHARE || flagged > total * MAX_OFF_SEASON_SHARE) break;
    offWeeks.add(week);
  }
  return offWeeks;
}
