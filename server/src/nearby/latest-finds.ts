import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Viewer } from '../http/endpoint.ts';
import { readCursor, toPage } from '../http/paging.ts';
import type { ObservationRow } from '../observations/tables.ts';
import { showObservations } from '../observations/visibility.ts';

/** A page of the finds that a query for `id` and `observedAt` gives. None of them may be hidden. */
export async function pageOfLatestFinds(
  context: Context,
  finds: RawBuilder<unknown>,
  { cursor, limit }: { cursor?: string; limit: number },
  viewer: Viewer,
) {
  const after = readCursor(cursor);
  const { rows } = await sql<ObservationRow>`
    select * from observations where id in (
      select id from (${finds}) as finds ${after ? sql`where ("observedAt", id) < (${sql.join(after)})` : sql``}
      order by "observedAt" desc, id desc limit ${limit + 1}
    ) order by "observedAt" desc, id desc`.execute(context.reader);
  const { items, nextCursor } = toPage(rows, limit, ({ observedAt, id }) => [observedAt, id]);
  return { items: await showObservations(context, items, viewer), nextCursor };
}
