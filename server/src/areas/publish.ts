// A source's new areas are written beside its old ones, in short transactions, and take over with one switch. So an
// import is all or nothing, and never holds up a report.
import { hash } from 'node:crypto';
import type { AreaKind } from '@feltbog/core/areas/area';
import type { MultiPolygon, Polygon } from 'geojson';
import { writeUntilDone } from '../database/batches.ts';
import type { Database, Db, Trx } from '../database/database.ts';
import { advanceRevision } from '../database/revisions.ts';
import { OperatorError } from '../operator-error.ts';
import { boundsOfRings, packShape, toShape } from './shape.ts';
import type { AreaPartRow } from './tables.ts';

export const AREAS_REVISION = 'areas';
const ROWS_PER_WRITE = 500;
const BYTES_PER_WRITE = 2 * 1024 ** 2;

export interface NewArea {
  kind: AreaKind;
  name: string;
  /** In WGS84. */
  geometry: Polygon | MultiPolygon;
  /** What tells it from other areas of its kind; by default its name. Those that share it are parts of one area. */
  key?: string;
}

type NewAreas = Iterable<NewArea> | AsyncIterable<NewArea>;

/** It depends on nothing but the area, so shared addresses outlive a new import. */
export const areaIdOf = ({ kind, name, key = name }: Omit<NewArea, 'geometry'>) =>
  hash('sha256', `${kind}:${key.toLowerCase()}`).slice(0, 16);

async function* inBatches(generation: number, areas: NewAreas) {
  let batch: AreaPartRow[] = [];
  let bytes = 0;
  let position = 0;
  for await (const area of areas) {
    const shape = toShape(area.geometry);
    if (shape.length === 0) continue;
    const { kind, name } = area;
    const part = { generation, position: position++, areaId: areaIdOf(area), kind, name, shape: packShape(shape) };
    batch.push({ ...part, ...boundsOfRings(shape.flat()) });
    bytes += part.shape.length;
    if (batch.length < ROWS_PER_WRITE && bytes < BYTES_PER_WRITE) continue;
    yield batch;
    [batch, bytes] = [[], 0];
  }
  if (batch.length > 0) yield batch;
}

async function dropUnclaimedParts(database: Database) {
  const { db } = database;
  const unclaimed = await db
    .selectFrom('areaParts')
    .select('generation')
    .distinct()
    .where('generation', 'not in', db.selectFrom('areaSources').select('generation'))
    .execute();
  for (const { generation } of unclaimed) {
    const some = db.selectFrom('areaParts').select('position').where('generation', '=', generation).limit(200);
    const deletion = db.deleteFrom('areaParts').where('generation', '=', generation).where('position', 'in', some);
    await writeUntilDone(database, async () => (await deletion.executeTakeFirst()).numDeletedRows);
  }
}

function changeSources<Result>({ db, lock }: Database, change: (trx: Trx) => Promise<Result>) {
  return db.transaction().execute(async (trx) => {
    await lock(trx, AREAS_REVISION);
    await advanceRevision(trx, AREAS_REVISION);
    return change(trx);
  });
}

async function switchTo(trx: Trx, source: string, generation: number) {
  const { numUpdatedRows } = await trx
    .updateTable('areaSources')
    .set({ publishedAt: Date.now() })
    .where('generation', '=', generation)
    .executeTakeFirst();
  if (!numUpdatedRows) throw new OperatorError(`The source "${source}" was imported or removed by another command.`);
  await trx.deleteFrom('areaSources').where('name', '=', source).where('generation', '<', generation).execute();
}

/** Replaces the areas of one source. If reading `areas` fails, the old ones stay. */
export async function publishAreas(database: Database, source: string, areas: NewAreas, credit?: string) {
  const { db } = database;
  const generation = await advanceRevision(db, 'areasStaging');
  await db.insertInto('areaSources').values({ generation, name: source, credit, publishedAt: null }).execute();
  try {
    for await (const batch of inBatches(generation, areas)) {
      await db.insertInto('areaParts').values(batch).execute();
      await database.letOthersWrite();
    }
    await changeSources(database, (trx) => switchTo(trx, source, generation));
  } finally {
    await db.deleteFrom('areaSources').where('generation', '=', generation).where('publishedAt', 'is', null).execute();
    await dropUnclaimedParts(database);
  }
}

/** Gives whether there was such a source. */
export async function removeAreaSource(database: Database, source: string): Promise<boolean> {
  const { numDeletedRows } = await changeSources(database, (trx) =>
    trx.deleteFrom('areaSources').where('name', '=', source).executeTakeFirst(),
  );
  await dropUnclaimedParts(database);
  return numDeletedRows > 0;
}

/** One query names the generations and reads them, so a switch meanwhile cannot give half a source. */
export const selectPublishedParts = (db: Db) =>
  db
    .selectFrom('areaParts')
    .innerJoin('areaSources', 'areaSources.generation', 'areaParts.generation')
    .where('publishedAt', 'is not', null);
