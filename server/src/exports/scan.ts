import { sql } from 'kysely';
import { toRegion } from '../areas/region.ts';
import type { Context } from '../context.ts';
import type { Cursor } from '../http/paging.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { listedDay, withinDays } from './listed-day.ts';
import { allOf, type Narrowing, narrowingsOf } from './narrowings.ts';
import type { Selection } from './selection.ts';

const MAX_SORTED_FINDS = 10_000;

type Dependencies = Pick<Context, 'reader' | 'engine'>;

export type Scanned<Column extends keyof ObservationRow> = Pick<ObservationRow, Column | 'id' | 'lat' | 'lon'> & {
  listedDay: number;
};

export const cursorOf = ({ listedDay, id }: Scanned<never>): Cursor => [listedDay, id];

/**
 * A few finds are best looked up and sorted, and many are best read in the order of an index. PostgreSQL has
 * statistics to choose by. SQLite would sort a million finds again for every batch, so it is told.
 */
async function indexHint({ reader, engine }: Dependencies, narrowings: Narrowing[]) {
  if (engine === 'postgres') return sql``;
  for (const { condition, index } of narrowings) {
    if (!index) continue;
    const hint = sql`indexed by ${sql.id(index)}`;
    const { rows } =
      await sql`select 1 from observations ${hint} where ${condition} limit 1 offset ${MAX_SORTED_FINDS}`.execute(
        reader,
      );
    if (rows.length === 0) return hint;
  }
  return sql`indexed by "observationsByDay"`;
}

interface Options<Column> {
  /** All by default. */
  columns?: readonly Column[];
  batchSize: number;
  after?: Cursor;
  /** Reads the next batch while this one is being used. */
  readAhead?: boolean;
}

/** The selected finds, newest day first. Each batch is a query of its own, so a slow reader holds nothing open. */
export async function* scanFinds<Column extends keyof ObservationRow>(
  context: Dependencies,
  selection: Selection,
  { columns, batchSize, after, readAhead }: Options<Column>,
): AsyncGenerator<Scanned<Column>[]> {
  const { filter, exact, areas } = selection;
  const narrowings = narrowingsOf(selection);
  const condition = allOf(narrowings.map((narrowing) => narrowing.condition));
  const regions = areas.map(({ shape }) => toRegion(shape));
  const hint = await indexHint(context, narrowings);
  const selected = columns ? sql.join(['id', 'lat', 'lon', ...columns].map((name) => sql.id(name))) : sql`*`;
  async function read(cursor?: Cursor) {
    const query = sql<Scanned<Column>>`
      select ${selected}, ${listedDay} as "listedDay" from observations ${hint}
      where ${withinDays(filter, exact, cursor)} and ${condition}
      order by ${listedDay} desc, id desc limit ${batchSize}`;
    return (await query.execute(context.reader)).rows;
  }

  for (let rows = await read(after); ; ) {
    const last = rows[batchSize - 1];
    const ahead = last && readAhead ? read(cursorOf(last)) : undefined;
    // A failure is thrown when the batch is wanted, and not at all if it never is.
    ahead?.catch(() => {});
    yield rows.filter((find) => regions.every((region) => region.contains(find)));
    if (!last) return;
    rows = await (ahead ?? read(cursorOf(last)));
  }
}

/** The first `count` finds of a scan. */
export async function firstFinds<Row>(batches: AsyncIterable<Row[]>, count: number): Promise<Row[]> {
  const finds: Row[] = [];
  for await (const batch of batches) {
    if (finds.push(...batch) >= count) break;
  }
  return finds.slice(0, count);
}
