import { createReadStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toUtm32 } from '@feltbog/core/atlas/grid';
import Sqlite from 'better-sqlite3';
import { type FindRecord, HEADINGS } from '../columns.ts';
import { GEOPACKAGE_SCHEMA, UTM_32N } from './geopackage-schema.ts';
import type { Writer } from './writer.ts';

/** The GeoPackage header (version 0, little-endian, no envelope), then a WKB point. */
function pointBlob(easting: number, northing: number): Buffer {
  const blob = Buffer.allocUnsafe(29);
  blob.write('GP\x00\x01', 'latin1');
  blob.writeInt32LE(UTM_32N, 4);
  blob.writeUInt8(1, 8);
  blob.writeUInt32LE(1, 9);
  blob.writeDoubleLE(easting, 13);
  blob.writeDoubleLE(northing, 21);
  return blob;
}

async function fill(file: Sqlite.Database, batches: AsyncIterable<FindRecord[]>, date: string) {
  file.exec(`pragma journal_mode = memory; pragma synchronous = off; ${GEOPACKAGE_SCHEMA}`);
  const insert = file.prepare(`insert into finds values (null, ?${', ?'.repeat(HEADINGS.length)})`);
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  const insertBatch = file.transaction((records: FindRecord[]) => {
    for (const record of records) {
      const [x, y] = toUtm32({ lat: record.decimalLatitude, lon: record.decimalLongitude });
      [west, south, east, north] = [Math.min(west, x), Math.min(south, y), Math.max(east, x), Math.max(north, y)];
      insert.run(pointBlob(x, y), ...HEADINGS.map((heading) => record[heading]));
    }
  });
  for await (const records of batches) insertBatch(records);
  file
    .prepare('update gpkg_contents set last_change = ?, min_x = ?, min_y = ?, max_x = ?, max_y = ?')
    .run(`${date}T00:00:00.000Z`, ...[west, south, east, north].map((edge) => (Number.isFinite(edge) ? edge : null)));
}

/** A GeoPackage is a database, which cannot be written from start to end. It is built on disk and then sent. */
export const writeGeoPackage: Writer = async function* (batches, { date }) {
  const folder = await mkdtemp(join(tmpdir(), 'feltbog-export-'));
  try {
    const path = join(folder, 'finds.gpkg');
    const file = new Sqlite(path);
    await fill(file, batches, date).finally(() => file.close());
    yield* createReadStream(path);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
};
