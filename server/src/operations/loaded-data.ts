import { statfs } from 'node:fs/promises';
import type { LoadedData } from '@feltbog/core/operations/api';
import manifest from '../../../package.json' with { type: 'json' };
import type { Context } from '../context.ts';
import { toIso } from '../database/columns.ts';
import type { Db } from '../database/database.ts';
import { sources } from '../fetching/sources.ts';
import { readFetchStatus } from '../fetching/status.ts';
import { readValue } from '../installation/values.ts';
import { cacheUntilFindsChange } from '../observations/changes.ts';
import { openMailer } from './mail.ts';

async function countRows(db: Db, table: 'users' | 'observations') {
  return (await db.selectFrom(table).select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

const countImportedFinds = (db: Db) =>
  db
    .selectFrom('observations')
    .select(['sourceName as source', db.fn.countAll<number>().as('count')])
    .where('sourceName', 'is not', null)
    .groupBy('sourceName')
    .orderBy('count', 'desc')
    .$narrowType<{ source: string }>()
    .execute();

const countAreas = (db: Db) =>
  db
    .selectFrom('areaParts')
    .innerJoin('areaSources', 'areaSources.generation', 'areaParts.generation')
    .select(({ fn }) => ['kind', fn.count<number>('areaId').distinct().as('count')])
    .where('publishedAt', 'is not', null)
    .groupBy('kind')
    .orderBy('kind')
    .execute();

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

export function watchLoadedData(context: Context): () => Promise<LoadedData> {
  const { db, reader } = context;
  const untilNextImport = cacheUntilFindsChange<LoadedData['importedFinds']>(db, 1);
  return async () => {
    const [{ species, starterOnly }, allFinds, importedFinds] = await Promise.all([
      context.catalog(),
      countRows(reader, 'observations'),
      untilNextImport('imported', [], () => countImportedFinds(reader)),
    ]);
    return {
      members: await countRows(reader, 'users'),
      species: { count: species.length, starterOnly },
      areas: await countAreas(reader),
      ownFinds: importedFinds.reduce((rest, { count }) => rest - count, allFinds),
      importedFinds,
      photos: await measurePhotos(reader),
      fetches: await Promise.all(sources.map(({ name }) => describeFetch(db, name))),
      server: await describeServer(context),
    };
  };
}
