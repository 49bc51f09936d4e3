import { Unreachable } from '@feltbog/core/api/client';
import { Problem } from '@feltbog/core/api/problem';
import type { ExactObservation } from '@feltbog/core/observations/observation';
import { type FindFields, fieldsOf, replay } from './find-fields.ts';
import { openQueue } from './queue.ts';
import { type QueuedFind, syncStateOf } from './queued-find.ts';
import { type SenderDependencies, sendFind } from './sender.ts';

export interface OutboxDependencies extends SenderDependencies {
  scope: string;
  onChange(finds: QueuedFind[]): void;
  onError(error: unknown): void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** Not the find's fault, so it costs none of its tries; and the next find would fare no better. */
const pausesQueue = (error: unknown) =>
  error instanceof Unreachable || (error instanceof Problem && [401, 429, 503].includes(error.status));

const FRESH_START = { failures: 0, refusal: null };

/** Holds one account's writes on the device until the server has them. Each save is on disk when it resolves. */
export function createOutbox(dependencies: OutboxDependencies) {
  const { storage, scope, onChange, onError } = dependencies;
  const queue = openQueue(storage, scope, onChange);
  let sending: Promise<void> = Promise.resolve();

  async function sendAll() {
    const finds = await queue.list();
    onChange(finds);
    for (const { id } of finds.filter((find) => syncStateOf(find) === 'local')) {
      try {
        await sendFind(dependencies, queue, id);
      } catch (error) {
        onError(error);
        if (pausesQueue(error)) return;
        const refusal = error instanceof Problem && error.status < 500 ? error.code : null;
        await queue.change(id, (find) =>
          refusal ? { ...find, refusal, attempt: null } : { ...find, failures: find.failures + 1 },
        );
      }
    }
  }

  function send() {
    sending = sending.then(sendAll).catch(onError);
    return sending;
  }

  async function save(id: string, change: (find: QueuedFind | undefined) => QueuedFind | undefined) {
    await queue.put(id, change);
    void send();
  }

  const enqueue = (id: string, base: ExactObservation | null, wanted: FindFields): QueuedFind => ({
    id,
    queuedAt: Date.now(),
    base,
    wanted,
    deleted: false,
    attempt: null,
    ...FRESH_START,
  });

  return {
    send,

    create: (id: string, fields: FindFields) => save(id, (find) => find ?? enqueue(id, null, fields)),

    /** Saves what the member changed since `shown`, the find as it stood on their screen. */
    edit: (shown: ExactObservation, changes: Partial<FindFields>) =>
      save(shown.id, (queued) => {
        const from = fieldsOf(shown);
        const find = queued ?? enqueue(shown.id, shown, from);
        return { ...find, wanted: replay(from, { ...from, ...changes }, find.wanted), ...FRESH_START };
      }),

    remove: (shown: ExactObservation) =>
      save(shown.id, (find) => ({
        ...(find ?? enqueue(shown.id, shown, fieldsOf(shown))),
        deleted: true,
        ...FRESH_START,
      })),

    retry: (id: string) => save(id, (find) => find && { ...find, ...FRESH_START }),

    /** Gives up the unsent changes, and keeps what the server has. */
    discard: (id: string) => queue.change(id, () => undefined),
  };
}
