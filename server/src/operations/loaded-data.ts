import { statfs } from 'node:fs/promises';
import { AREA_KINDS } from '@feltbog/core/areas/area';
import type { LoadedData } from '@feltbog/core/operations/api';
import manifest from '../../../package.json' with { type: 'json' };
import { countAreas } from '../areas/lookup.ts';
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { sources } from '../fetching/sources.ts';
import { readFetchStatus } from '../fetching/status.ts';
import { readFigure } from '../figures/cache.ts';
import type { Figure } from '../figures/figure.ts';
import { readValue } from '../installation/values.ts';
import { openMailer } from './mail.ts';

const countMembers = (db: Db) =>
  db.selectFrom('users').select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow();

const countOwnFinds = (db: Db) =>
  db
    .selectFrom('observations')
    .select(db.fn.countAll<number>().as('count'))
    .where('sourceName', 'is', null)
    .executeTakeFirstOrThrow();

const countImportedFinds = (db: Db) =>
  db
    .selectFrom('observations')
    .select(['sourceName as source', db.fn.countAll<number>().as('count')])
    .where('sourceName', 'is not', null)
    .groupBy('sourceName')
    .orderBy('count', 'desc')
    .$narrowType<{ source: string }>()
    .execute();

export const importedFindsFigure: Figure<LoadedData['importedFinds']> = {
  name: 'imported finds',
  scopes: [],
  count: async (reader) => ({ finds: 0, value: await countImportedFinds(reader) }),
};

const measurePhotos = (db: Db) =>
  db
    .selectFrom('photos')
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('count'),
      fn.coalesce(fn.sum<number>('bytes'), lit(0)).as('bytes'),
    ])
    .executeTakeFirstOrThrow();

async function describeFetch(db: Db, source: string) {
  const status = await readFetchStatus(db, source);
  if (!status) return { source, last: null };
  const { updatedAt, succeededAt } = status;
  return {
    source,
    last: { ...status, updatedAt: toIso(updatedAt), succeededAt: succeededAt ? toIso(succeededAt) : null },
  };
}

async function describeServer({ db, engine, photoStore, settings }: Context): Promise<LoadedData['server']> {
  const disk = await statfs(settings.dataDir);
  return {
    version: manifest.version,
    database: engine,
    photoStore: photoStore.kind,
    freeBytes: disk.bavail * disk.bsize,
    sendsMail: openMailer(settings) !== undefined,
    offline: settings.offline,
    lastBackupAt: (await readValue(db, 'lastBackupAt')) ?? null,
  };
}

export async function loadedData(context: Context): Promise<LoadedData> {
  const { db, reader } = context;
  const [{ species, starterOnly }, members, areas, ownFinds, importedFinds] = await Promise.all([
    context.catalog(),
    countMembers(reader),
    countAreas(context),
    countOwnFinds(reader),
    readFigure(context, importedFindsFigure),
  ]);
  return {
    members: members.count,
    species: { count: species.length, starterOnly },
    areas: AREA_KINDS.toSorted()
      .map((kind) => ({ kind, count: areas[kind] }))
      .filter(({ count }) => count > 0),
    ownFinds: ownFinds.count,
    importedFinds,
    photos: await measurePhotos(reader),
    fetches: await Promise.all(sources.map(({ name }) => describeFetch(db, name))),
    server: await describeServer(context),
  };
}
