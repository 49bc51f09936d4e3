import { randomUUID } from 'node:crypto';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { ExportFormat } from '@feltbog/core/exports/formats';
import type { Context } from '../context.ts';
import { logAction } from '../moderation/log.ts';
import { workerThreads } from '../worker-threads.ts';
import type { Order, Piece } from './export-worker.ts';
import { publisherOf } from './publisher.ts';
import type { Selection } from './selection.ts';

/** How long a file's receiver may leave a piece unread. */
export const STALL_LIMIT_MS = 120_000;

// All exports share one thread, so that they take one core at most and never hold up a member's report.
const thread = workerThreads(new URL('./export-worker.ts', import.meta.url), {
  concurrentTasksPerWorker: 100,
  idleTimeout: 2 * STALL_LIMIT_MS,
  resourceLimits: { maxYoungGenerationSizeMb: 48 },
});

export interface ExportJob {
  selection: Selection;
  format: ExportFormat;
  /** Null for a visitor or the command line. */
  actorId: string | null;
}

async function* piecesFromThread(order: Order, signal: AbortSignal): AsyncGenerator<Piece> {
  const id = randomUUID();
  const stop = () => thread.run(id, { name: 'stop' }).catch(() => {});
  await thread.run({ id, order }, { name: 'start' });
  signal.addEventListener('abort', stop);
  try {
    while (!signal.aborted) {
      const piece: Piece | undefined = await thread.run(id, { name: 'next' });
      if (!piece) return;
      yield piece;
    }
  } finally {
    signal.removeEventListener('abort', stop);
    await stop();
    signal.throwIfAborted();
  }
}

/** The pieces of a file. An export with exact places is logged before the first of them exists. */
export async function exportFinds(
  { db, settings, identity }: Context,
  { selection, format, actorId }: ExportJob,
  signal: AbortSignal,
) {
  const { exact, filter } = selection;
  if (exact) {
    const conditions = Object.entries(filter).flatMap(([name, value]) =>
      value && name !== 'places' ? `${name}=${value}` : [],
    );
    await logAction(db, { action: 'exactExport', actorId, detail: [format, ...conditions].join(' ') });
  }
  const facts = {
    date: danishDate(Date.now()),
    datasetId: identity.id,
    publisher: publisherOf(settings),
    ownFindsOnly: filter.origin === 'own',
  };
  const storage = { databaseUrl: settings.databaseUrl, dataDir: settings.dataDir };
  return piecesFromThread({ storage, selection, format, facts }, signal);
}
