import type { ExactObservation } from '@feltbog/core/observations/observation';
import type { DeviceStorage } from '../device/storage-types.ts';
import { type Holdings, openDevicePhotos, thumbnailId } from './device-photos.ts';
import { openDrafts } from './drafts.ts';
import { type FindFields, fieldsOf, type WholeField } from './find-fields.ts';
import { openQueue } from './queue.ts';
import { edited, enqueued, FRESH_START, type QueuedFind, settled, syncStateOf } from './queued-find.ts';
import { createRounds, type RoundDependencies } from './send-round.ts';
import { openSentFinds } from './sent-finds.ts';

export interface OutboxDependencies extends Omit<RoundDependencies, 'queue' | 'photos' | 'onAnswer'> {
  storage: DeviceStorage;
  scope: string;
  /** Runs work while no other tab runs its own. */
  exclusively(work: () => Promise<void>): Promise<void>;
  /** Asks for a call of `sendDue` after a delay, in place of any that was asked for before. */
  wake(delayMs: number): void;
  /** Undefined if the server no longer has the photo. */
  downloadThumbnail(photoId: string): Promise<Uint8Array<ArrayBuffer> | undefined>;
  /** Told which part of the holdings has changed, and is awaited. It must not reject. */
  onChange(part: keyof Holdings): Promise<void>;
  onSent(id: string, find: ExactObservation | null): void;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** Holds one account's writes on the device until the server has them. Each save is on disk when it resolves. */
export function createOutbox(dependencies: OutboxDependencies) {
  const { api, storage, scope, newId, exclusively, wake, maySend, onChange, onSent } = dependencies;
  // Sending writes too, so a device that made room only for saving could never empty its queue.
  const entries: DeviceStorage = { ...storage, update: (key, change) => withRoom(() => storage.update(key, change)) };
  const queue = openQueue(entries, scope, () => onChange('queued'));
  const sentFinds = openSentFinds(entries, scope, () => onChange('sent'));
  const drafts = openDrafts(entries, scope, () => onChange('drafts'));
  const photos = openDevicePhotos(storage, scope);
  const read = { drafts: drafts.list, queued: queue.list, sent: sentFinds.list };

  // Read in the order in which a photo moves, so that it cannot slip between two reads.
  const tidy = async (urgent: boolean, released?: string[]) =>
    photos.tidy(
      { drafts: await read.drafts(), queued: await read.queued(), sent: await read.sent() },
      urgent,
      released,
    );

  /** A full device gets one more try, after the photos that the server already has are cleared. */
  const withRoom = <Result>(write: () => Promise<Result>) => write().catch(() => tidy(true).then(write));

  async function onAnswer(id: string, find: ExactObservation | null) {
    await sentFinds.keep(id, find);
    onSent(id, find);
  }

  const rounds = createRounds({ ...dependencies, queue, photos, onAnswer });
  let running = Promise.resolve();
  function inTurn(work: () => Promise<void>) {
    const result = running.then(() => exclusively(work));
    running = result.catch(() => {});
    return result;
  }

  let waitingRound: Promise<void> | undefined;
  function sendDue() {
    waitingRound ??= inTurn(async () => {
      waitingRound = undefined;
      const delayMs = await rounds.run();
      if (delayMs !== undefined && !waitingRound) wake(delayMs);
    });
    return waitingRound;
  }

  async function save(id: string, change: (find: QueuedFind | undefined) => QueuedFind | undefined) {
    await queue.put(id, change);
    rounds.hurry(id);
    wake(0);
  }

  const queuedOrNew = (queued: QueuedFind | undefined, shown: ExactObservation) =>
    queued ?? enqueued(shown.id, shown, fieldsOf(shown));

  const retry = (id: string) => save(id, (find) => find && { ...find, ...FRESH_START });

  /** Queues a find as a report that the server has not seen, with the photos that the device still has. */
  async function reportAnew(id: string, fields: FindFields) {
    const stored = await photos.storedIds();
    const photoIds = fields.photoIds.filter((id) => stored.has(id) || stored.has(thumbnailId(id)));
    await save(id, (find) => (find?.deleted ? find : enqueued(id, null, { ...fields, photoIds })));
  }

  return {
    read,
    drafts,
    sendDue,
    reportAnew,

    /** Sends at once, whatever is waiting. */
    send() {
      rounds.hurry();
      return sendDue();
    },

    addPhoto: (id: string, jpeg: Uint8Array<ArrayBuffer>) => withRoom(() => photos.put(id, jpeg)),

    /** The same id again, as from a draft that was open in two tabs, adds to the same find. */
    async create(id: string, fields: FindFields) {
      const sent = await sentFinds.get(id);
      await save(id, (queued) => {
        const find = sent ? queuedOrNew(queued, sent) : queued;
        if (!find) return enqueued(id, null, fields);
        const { photoIds, note, hidePlace } = find.wanted;
        return edited(find, find.wanted, {
          ...fields,
          photoIds: [...new Set([...photoIds, ...fields.photoIds])],
          note: fields.note ?? note,
          hidePlace: fields.hidePlace || hidePlace,
        });
      });
    },

    /** Saves what the member changed since `shown`, the find as it stood on their screen. */
    edit: (shown: ExactObservation, changes: Partial<FindFields>) =>
      save(shown.id, (find) => edited(queuedOrNew(find, shown), fieldsOf(shown), { ...fieldsOf(shown), ...changes })),

    remove: (shown: ExactObservation) =>
      save(shown.id, (find) => ({ ...queuedOrNew(find, shown), deleted: true, clashes: [], ...FRESH_START })),

    cancelDeletion: (id: string) => save(id, (find) => find && { ...find, deleted: false, ...FRESH_START }),

    settle: (id: string, field: WholeField, keep: 'mine' | 'theirs') =>
      save(id, (find) => find && settled(find, field, keep)),

    retry,

    async retryAll() {
      for (const find of await queue.list()) if (syncStateOf(find) === 'failed') await retry(find.id);
    },

    /** Gives up the unsent changes, and keeps what the server has. */
    discard: (id: string) => queue.change(id, () => undefined),

    /** Keeps a find that was deleted elsewhere, under a new id. Gives that id. */
    async saveAsNew(id: string) {
      const find = await queue.change(id, (find) => ({ successorId: newId(), ...find }));
      if (!find?.successorId) return undefined;
      await reportAnew(find.successorId, find.wanted);
      await queue.change(id, () => undefined);
      return find.successorId;
    },

    /** Sends a find again that the server has lost, with any unsent changes. */
    async resend(id: string) {
      const sent = await sentFinds.get(id);
      const fields = (await queue.get(id))?.wanted ?? (sent && fieldsOf(sent));
      if (fields) await reportAnew(id, fields);
    },

    forgetLost: (id: string) => sentFinds.keep(id, null),

    /** Brings the copies of sent finds and their thumbnails up to date, and clears photos that are no longer needed. */
    async refreshCopies() {
      if (!maySend()) return;
      // In turn with sending, so that an old page cannot bring back a find that was just deleted.
      await inTurn(() => sentFinds.refresh(api));
      await tidy(false);
      const stored = await photos.storedIds();
      for (const id of (await read.sent()).flatMap(({ find, lost }) => (lost ? [] : find.photoIds))) {
        if (stored.has(thumbnailId(id)) || !maySend()) continue;
        const jpeg = await dependencies.downloadThumbnail(id);
        if (jpeg) await photos.put(thumbnailId(id), jpeg);
      }
    },

    /** Leaves only what is unsent on the device. */
    async clearCopies() {
      await sentFinds.clear();
      await tidy(true, [...(await photos.storedIds())]);
    },

    /** For an account that no longer exists. */
    async clearAll() {
      for (const { id } of await read.queued()) await queue.change(id, () => undefined);
      for (const { findId } of await read.drafts()) await drafts.remove(findId);
      for (const { find } of await read.sent()) await sentFinds.keep(find.id, null);
      await tidy(true, [...(await photos.storedIds())]);
    },
  };
}
