import type { DeviceStorage } from '../device/storage-types.ts';
import type { QueuedFind } from './queued-find.ts';

export type Queue = ReturnType<typeof openQueue>;

const photosOf = (find?: QueuedFind) => [...(find?.wanted.photoIds ?? []), ...(find?.attempt?.photoIds ?? [])];

/** One account's queued finds on the device. A photo stays until no queued write needs it. */
export function openQueue(storage: DeviceStorage, scope: string, onChange: (finds: QueuedFind[]) => void) {
  const prefix = `${scope}outbox/`;
  const list = async () => (await storage.list<QueuedFind>(prefix)).sort((a, b) => a.queuedAt - b.queuedAt);

  async function put(id: string, change: (find: QueuedFind | undefined) => QueuedFind | undefined) {
    let photosBefore: string[] = [];
    const after = await storage.update<QueuedFind>(prefix + id, (find) => {
      photosBefore = photosOf(find);
      return change(find);
    });
    onChange(await list());
    for (const photoId of photosBefore.filter((id) => !photosOf(after).includes(id)))
      await storage.removePhoto(photoId);
    return after;
  }

  return {
    list,
    put,
    /** Changes a find if it is still queued. Returning undefined takes it off the queue. */
    change: (id: string, change: (find: QueuedFind) => QueuedFind | undefined) =>
      put(id, (find) => find && change(find)),
  };
}
