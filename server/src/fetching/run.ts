import type { Context } from '../context.ts';
import { describeProgress, type Progress } from '../importing/progress.ts';
import type { Source } from './source.ts';
import { type FetchStatus, HEARTBEAT_MS, readFetchStatus, writeFetchStatus } from './status.ts';

/** Marks a source as being fetched, unless another process already has. */
function claim({ db, lock }: Context, name: string) {
  return db.transaction().execute(async (trx) => {
    await lock(trx, `fetch:${name}`);
    const status = await readFetchStatus(trx, name);
    if (status?.state === 'running') return undefined;
    const succeededAt = status?.succeededAt ?? null;
    await writeFetchStatus(trx, name, { state: 'running', message: 'Starting', succeededAt });
    return { succeededAt };
  });
}

/** Fetches one source, and keeps its status where admins can see it. An interruption counts as a failure. */
export async function runFetch(
  context: Context,
  source: Source,
  show: Progress,
  interrupted: Promise<never>,
): Promise<Pick<FetchStatus, 'state' | 'message'>> {
  const claimed = await claim(context, source.name);
  if (!claimed) return { state: 'running', message: 'Another process is fetching this already.' };

  let latest: Parameters<Progress> = ['Starting'];
  let written: Promise<unknown> = Promise.resolve();
  const heartbeat = setInterval(() => {
    const status = { ...claimed, state: 'running', message: describeProgress(...latest) } as const;
    written = writeFetchStatus(context.db, source.name, status).catch(() => {});
  }, HEARTBEAT_MS);

  const fetching = source.fetch(context, (...state) => {
    latest = state;
    show(...state);
  });
  const outcome = await Promise.race([fetching, interrupted]).then(
    (message) => ({ state: 'done', message, succeededAt: Date.now() }) as const,
    (error: Error) => ({ ...claimed, state: 'failed', message: error.message }) as const,
  );
  clearInterval(heartbeat);
  await written;
  await writeFetchStatus(context.db, source.name, outcome);
  return outcome;
}
