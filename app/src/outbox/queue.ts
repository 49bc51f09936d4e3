import type { DeviceStorage } from '../device/storage-types.ts';
import type { QueuedFind } from './queued-find.ts';

export type Queue = ReturnType<typeof openQueue>;

/** One account's queued finds on the device, a row for each. */
export function openQueue(storage: DeviceStorage, scope: string, onChange: () => Promise<void>) {
  const prefix = `${scope}outbox/`;

  async function put(id: string, change: (find: QueuedFind | undefined) => QueuedFind | undefined) {
    const after = await storage.update(prefix + id, change);
    await onChange();
    return after;
  }

  return {
    list: async () => (await storage.list<QueuedFind>(prefix)).sort((a, b) => a.queuedAt - b.queuedAt),
    get: (id: string) => storage.get<QueuedFind>(prefix + id),
    put,
    /** Changes a find if it is still queued. Returning undefined takes it off the queue. */
    change: (id: string, change: (find: QueuedFind) => QueuedFind | undefined) =>
      put(id, (find) => find && change(find)),
  };
}
