// The figures that take longest to count are kept counted in the database, so that no visitor waits for them, not
// even after a start.
import { setTimeout } from 'node:timers/promises';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import { squareFigure } from '../atlas/square-counts.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/database.ts';
import { lookUpFindRevisions } from '../observations/changes.ts';
import { countsPublicly } from '../observations/visibility.ts';
import { importedFindsFigure } from '../operations/loaded-data.ts';
import { profileFigure } from '../plausibility/profiles.ts';
import { storedIds } from '../species/stored-ids.ts';
import { overviewFigures } from '../species-pages/distribution.ts';
import { pageFigure } from '../species-pages/figures.ts';
import { readFigure } from './cache.ts';
import { countFigure, type Figure, mayBeServed } from './figure.ts';
import { keepStoredFigures, storeFigure } from './stored.ts';

/** Fewer finds than this are counted in a few tens of milliseconds. */
export const FINDS_WORTH_STORING = 10_000;
const RENEWAL_MS = 20 * 60_000;

const withManyFinds = <Column extends 'speciesId' | 'atlasSquare'>(reader: Db, column: Column) =>
  reader
    .selectFrom('observations')
    .select(column)
    .where(countsPublicly)
    .groupBy(column)
    .having(({ fn }) => fn.countAll(), '>=', FINDS_WORTH_STORING)
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .execute();

/** Reports alone outdate no figure of all the finds, so this one has a new name each day. */
const subjectsFigure = () =>
  ({
    name: `subjects ${danishDate(Date.now())}`,
    scopes: [],
    count: async (reader) => ({
      finds: 0,
      value: { species: await withManyFinds(reader, 'speciesId'), squares: await withManyFinds(reader, 'atlasSquare') },
    }),
  }) satisfies Figure<unknown>;

async function figuresWorthStoring(context: Context): Promise<Figure<unknown>[]> {
  const subjects = subjectsFigure();
  const { species, squares } = await readFigure(context, subjects);
  const { byId } = await context.catalog();
  const common = [...new Set(species.flatMap(({ speciesId }) => byId(speciesId) ?? []))].map(storedIds);
  return [
    ...common.flatMap((ids) => [pageFigure(ids), profileFigure(ids), ...overviewFigures(ids)]),
    importedFindsFigure,
    ...squares.map(({ atlasSquare }) => squareFigure(atlasSquare)),
    subjects,
  ];
}

/** Counts and stores those that are missing or outdated, one at a time, and rests as long as each took. */
export async function countAhead(context: Context, signal?: AbortSignal) {
  const { db, reader } = context;
  const figures = await figuresWorthStoring(context);
  const storedOf = await keepStoredFigures(db, figures);
  const revisionsOf = await lookUpFindRevisions(
    reader,
    figures.flatMap(({ scopes }) => scopes),
  );

  function isDue(figure: Figure<unknown>) {
    const [stored, current] = [storedOf(figure), revisionsOf(figure.scopes)];
    if (!stored || !mayBeServed(figure, stored, current, Date.now() + RENEWAL_MS)) return true;
    return stored.changes < current.changes && Date.now() >= stored.countedAt + RENEWAL_MS;
  }

  for (const figure of figures.filter(isDue)) {
    const startedAt = performance.now();
    const current = (await lookUpFindRevisions(db, figure.scopes))(figure.scopes);
    await storeFigure(db, figure, await countFigure(reader, figure, current));
    if (signal) await setTimeout(performance.now() - startedAt, undefined, { signal });
  }
}
