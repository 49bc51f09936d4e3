import { openDB } from 'idb';
import type { DeviceStorage } from './storage-types.ts';

const opened = openDB('feltbog', 1, {
  upgrade(db) {
    db.createObjectStore('entries');
    db.createObjectStore('photos');
  },
});

const objectUrls = new Map<string, string>();

const startWrite = async (store: 'entries' | 'photos') =>
  (await opened).transaction(store, 'readwrite', { durability: 'strict' });

// Photos are kept as bytes, because Safari refuses Blobs in private windows.
async function readPhoto(id: string) {
  const jpeg = await (await opened).get('photos', id);
  return jpeg && new Blob([jpeg], { type: 'image/jpeg' });
}

export const storage: DeviceStorage = {
  get: async (key) => (await opened).get('entries', key),
  list: async (prefix) => (await opened).getAll('entries', IDBKeyRange.bound(prefix, `${prefix}\uffff`)),
  async update(key, change) {
    const { store, done } = await startWrite('entries');
    const value = change(await store.get(key));
    await Promise.all([value === undefined ? store.delete(key) : store.put(value, key), done]);
    return value;
  },
  async putPhoto(id, jpeg) {
    const { store, done } = await startWrite('photos');
    await Promise.all([store.put(jpeg, id), done]);
  },
  readPhoto,
  async photoUri(id) {
    const photo = objectUrls.has(id) ? undefined : await readPhoto(id);
    if (photo && !objectUrls.has(id)) objectUrls.set(id, URL.createObjectURL(photo));
    return objectUrls.get(id);
  },
  async removePhoto(id) {
    await (await opened).delete('photos', id);
    URL.revokeObjectURL(objectUrls.get(id) ?? '');
    objectUrls.delete(id);
  },
};
