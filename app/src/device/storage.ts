import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseSync } from 'expo-sqlite';
import type { DeviceStorage } from './storage-types.ts';

const db = openDatabaseSync('feltbog.sqlite');
db.execSync(`
  pragma journal_mode = WAL;
  pragma synchronous = FULL;
  create table if not exists entries (key text primary key, value text not null)
`);

type Entry = { value: string };

// Looked up at each use, because iOS moves the documents folder when the app is updated.
const photoFolder = () => new Directory(Paths.document, 'photos');
const photoFile = (id: string) => new File(photoFolder(), `${id}.jpg`);

function storedPhoto(id: string) {
  const file = photoFile(id);
  return file.exists ? file : undefined;
}

function read(key: string) {
  const entry = db.getFirstSync<Entry>('select value from entries where key = ?', key);
  return entry ? JSON.parse(entry.value) : undefined;
}

export const storage: DeviceStorage = {
  get: async (key) => read(key),
  list: async (prefix) =>
    db
      .getAllSync<Entry>('select value from entries where key >= ? and key < ? order by key', prefix, `${prefix}\uffff`)
      .map(({ value }) => JSON.parse(value)),
  async update(key, change) {
    const value = change(read(key));
    if (value === undefined) db.runSync('delete from entries where key = ?', key);
    else db.runSync('insert or replace into entries values (?, ?)', key, JSON.stringify(value));
    return value;
  },
  async putPhoto(id, jpeg) {
    photoFolder().create({ idempotent: true });
    await photoFile(id).write(jpeg);
  },
  readPhoto: async (id) => storedPhoto(id),
  photoUri: async (id) => storedPhoto(id)?.uri,
  removePhoto: async (id) => storedPhoto(id)?.delete(),
};
