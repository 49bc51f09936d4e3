import { DAY_MS } from '@feltbog/core/calendar/danish-time';
import type { DeviceStorage } from '../device/storage-types.ts';
import type { StoredDraft } from './drafts.ts';
import type { QueuedFind } from './queued-find.ts';
import type { SentFind } from './sent-finds.ts';

/**
 * A sent photo may be needed again if the server is restored from a backup. One that nothing names may be in an open
 * form, whose draft a full device could not store, or another tab has discarded.
 */
const KEEP_MS = 7 * DAY_MS;

export const thumbnailId = (photoId: string) => `${photoId}-thumb`;

interface Entry {
  id: string;
  storedAt: number;
}

export interface Holdings {
  queued: QueuedFind[];
  sent: SentFind[];
  drafts: StoredDraft[];
}

export type DevicePhotos = ReturnType<typeof openDevicePhotos>;

export const withThumbnails = (ids: string[]) => [...ids, ...ids.map(thumbnailId)];

/** One account's photos on the device. Each is listed before it is written, so that none is ever forgotten there. */
export function openDevicePhotos(storage: DeviceStorage, scope: string) {
  const prefix = `${scope}photos/`;
  const list = () => storage.list<Entry>(prefix);

  const enlist = (id: string) => storage.update<Entry>(prefix + id, () => ({ id, storedAt: Date.now() }));
  const unlist = (id: string) => storage.update(prefix + id, () => undefined);

  async function remove(id: string) {
    await storage.removePhoto(id);
    await unlist(id);
  }

  return {
    enlist,
    unlist,
    remove,

    async put(id: string, jpeg: Uint8Array<ArrayBuffer>) {
      await enlist(id);
      await storage.putPhoto(id, jpeg).catch(async (error) => {
        await remove(id);
        throw error;
      });
    },

    storedIds: async () => new Set((await list()).map(({ id }) => id)),

    /** Once the photo itself is gone, its thumbnail is all that the device can give a server that lacks it. */
    bestCopy: async (id: string) => (await storage.readPhoto(id)) ?? storage.readPhoto(thumbnailId(id)),

    /** Clears what nothing unsent needs. With `urgent`, also the photos that were sent lately. */
    async tidy({ queued, sent, drafts }: Holdings, urgent: boolean, released: string[] = []) {
      const needed = new Set(
        withThumbnails([
          ...queued.flatMap(({ wanted, attempt }) => [...wanted.photoIds, ...(attempt?.sent.photoIds ?? [])]),
          ...drafts.flatMap(({ draft }) => draft.photoIds),
          ...sent.flatMap(({ find, lost }) => (lost ? find.photoIds : [])),
        ]),
      );
      const sentAt = new Map(sent.flatMap(({ find }) => find.photoIds.map((id) => [id, Date.parse(find.updatedAt)])));
      const thumbnails = new Set([...sentAt.keys()].map(thumbnailId));
      const isReleased = new Set(released);
      for (const { id, storedAt } of await list()) {
        const sentTime = sentAt.get(id);
        const isDue = sentTime
          ? urgent || Date.now() - sentTime > KEEP_MS
          : isReleased.has(id) || Date.now() - storedAt > KEEP_MS;
        if (isDue && !needed.has(id) && !thumbnails.has(id)) await remove(id);
      }
    },
  };
}
