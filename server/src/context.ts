import { mkdir } from 'node:fs/promises';
import { type Database, openDatabase } from './database/database.ts';
import { migrate } from './database/migrate.ts';
import { type Identity, loadIdentity } from './installation/identity.ts';
import { openPhotoStore, type PhotoStore } from './photos/store.ts';
import type { Settings } from './settings.ts';
import { type Catalog, watchCatalog } from './species/catalog.ts';
import { installStarterList } from './species/starter.ts';

/** What every route and command works with. A function names the parts it needs with `Pick`. */
export interface Context extends Database {
  settings: Settings;
  identity: Identity;
  photoStore: PhotoStore;
  /** The current species list. It queries, so call it before a transaction and not inside. */
  catalog(): Promise<Catalog>;
}

export async function openContext(settings: Settings): Promise<Context> {
  await mkdir(settings.dataDir, { recursive: true, mode: 0o700 });
  const database = openDatabase(settings);
  try {
    await migrate(database);
    await installStarterList(database);
    return {
      ...database,
      settings,
      identity: await loadIdentity(database.db),
      photoStore: openPhotoStore(settings),
      catalog: watchCatalog(database),
    };
  } catch (error) {
    await database.close();
    throw error;
  }
}
