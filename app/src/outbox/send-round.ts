import { Unreachable } from '@feltbog/core/api/client';
import type { ErrorCode } from '@feltbog/core/api/errors';
import { Problem } from '@feltbog/core/api/problem';
import { installationApi } from '@feltbog/core/installation/api';
import { toChanges } from './find-fields.ts';
import { type QueuedFind, syncStateOf } from './queued-find.ts';
import { type SenderDependencies, sendFind } from './sender.ts';

export interface RoundDependencies extends SenderDependencies {
  /** False while the member must sign in again. */
  maySend(): boolean;
  onError(error: unknown): void;
  /** How many finds this round has sent, or null when it is over. */
  onProgress(sent: number | null): void;
}

/** A proxy in between may give these, so they do not prove that an earlier try of the same write was refused too. */
const INCONCLUSIVE: ErrorCode[] = ['malformed_request', 'cross_site_request'];

function causeOf(error: unknown) {
  if (error instanceof Unreachable) return 'link';
  if (!(error instanceof Problem)) return 'failure';
  if (error.status === 503 || error.code === 'upload_limit') return 'busy';
  if (error.status === 401 || error.status === 429 || error.code === 'account_suspended') return 'account';
  return error.status >= 500 || INCONCLUSIVE.includes(error.code) ? 'failure' : 'refusal';
}

/** The link is tried often enough that finds arrive within 30 s of its return, even if the device does not notice. */
const BACKOFF = { link: { firstMs: 1000, longestMs: 15_000 }, server: { firstMs: 10_000, longestMs: 300_000 } };

/** Doubles with each try, and is spread out so that many devices do not return to a server at once. */
function backoffMs(kind: keyof typeof BACKOFF, tries: number) {
  const { firstMs, longestMs } = BACKOFF[kind];
  return Math.min(longestMs, firstMs * 2 ** tries) * (0.75 + Math.random() / 4);
}

/** A refusal belongs to what was sent. If the member has changed the find since, that gets a try of its own. */
function refused(find: QueuedFind, refusal: ErrorCode, wasDeleting: boolean): QueuedFind {
  if (find.deleted !== wasDeleting) return find;
  if (wasDeleting) return { ...find, refusal };
  const isOutdated = find.attempt && toChanges(find.attempt.sent, find.wanted);
  return { ...find, attempt: null, refusal: isOutdated ? null : refusal };
}

/** Goes through the queue. A find that gets into trouble waits on its own, and the others go on. */
export function createRounds(dependencies: RoundDependencies) {
  const { api, queue, maySend, onError, onProgress } = dependencies;
  const waits = new Map<string, { tries: number; until: number }>();
  let pauses = 0;

  const serverAnswers = () => api(installationApi.health, {}).then(Boolean, () => false);
  const unsent = async () => (await queue.list()).filter((find) => syncStateOf(find) === 'local');
  const triesOf = (id: string) => waits.get(id)?.tries ?? 0;
  const waitMs = ({ id }: QueuedFind) => (waits.get(id)?.until ?? 0) - Date.now();

  /** False if the next find would fare no better. */
  async function getsPast({ id, deleted }: QueuedFind, error: unknown): Promise<boolean> {
    onError(error);
    const cause = causeOf(error);
    if (cause === 'account') return false;
    if ((cause === 'link' || cause === 'busy') && !(await serverAnswers())) return false;
    if (cause === 'refusal') {
      await queue.change(id, (find) => refused(find, (error as Problem).code, deleted));
      return true;
    }
    const tries = triesOf(id);
    waits.set(id, { tries: tries + 1, until: Date.now() + backoffMs(cause === 'link' ? 'link' : 'server', tries) });
    if (cause === 'failure') await queue.change(id, (find) => ({ ...find, failures: find.failures + 1 }));
    return true;
  }

  async function sendDue(): Promise<number | undefined> {
    let sent = 0;
    while (maySend()) {
      const finds = await unsent();
      const [find] = finds.filter((find) => waitMs(find) <= 0).sort((a, b) => triesOf(a.id) - triesOf(b.id));
      if (!find) return finds.length > 0 ? Math.min(...finds.map(waitMs)) : undefined;
      onProgress(sent);
      try {
        await sendFind(dependencies, find.id);
        waits.delete(find.id);
        pauses = 0;
        sent++;
      } catch (error) {
        if (!(await getsPast(find, error))) return backoffMs('link', pauses++);
      }
    }
    return undefined;
  }

  return {
    /** Gives the time until the next round, if one is needed. */
    run: () =>
      sendDue()
        .catch((error) => {
          onError(error);
          return backoffMs('server', pauses++);
        })
        .finally(() => onProgress(null)),

    /** Ends the wait of one find, or of all. */
    hurry: (id?: string) => (id ? waits.delete(id) : waits.clear()),
  };
}
