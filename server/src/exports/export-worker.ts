// The thread that reads and writes exports, and gives one piece for each time it is asked.
import type { ExportFormat } from '@feltbog/core/exports/formats';
import { sql } from 'kysely';
import { openDatabase } from '../database/database.ts';
import type { Settings } from '../settings.ts';
import { writeCsv } from './formats/csv.ts';
import { writeDarwinCore } from './formats/darwin-core.ts';
import { writeGeoJson } from './formats/geojson.ts';
import { writeGeoPackage } from './formats/geopackage.ts';
import type { FileFacts, Writer } from './formats/writer.ts';
import { writeXlsx } from './formats/xlsx.ts';
import { readRecords } from './records.ts';
import type { Selection } from './selection.ts';

const writers: Record<ExportFormat, Writer> = {
  csv: writeCsv,
  xlsx: writeXlsx,
  geojson: writeGeoJson,
  gpkg: writeGeoPackage,
  zip: writeDarwinCore,
};

export interface Order {
  storage: Pick<Settings, 'databaseUrl' | 'dataDir'>;
  selection: Selection;
  format: ExportFormat;
  facts: FileFacts;
}

export interface Piece {
  bytes: Uint8Array;
  findsSoFar: number;
}

async function* piecesOf({ storage, selection, format, facts }: Order, signal: AbortSignal): AsyncGenerator<Piece> {
  const database = openDatabase(storage);
  let findsSoFar = 0;
  async function* countedRecords() {
    for await (const records of readRecords(database, selection, facts.publisher.url, signal)) {
      findsSoFar += records.length;
      yield records;
    }
  }
  try {
    // A mapped file would count as the server's memory, and an export reads all of it.
    if (database.engine === 'sqlite') await sql`pragma mmap_size = 0`.execute(database.db);
    for await (const chunk of writers[format](countedRecords(), facts)) yield { bytes: Buffer.from(chunk), findsSoFar };
  } finally {
    await database.close();
  }
}

/** The thread works on these while the server compresses and sends, instead of waiting to be asked. */
const PIECES_AHEAD = 4;

interface Job {
  pieces: AsyncGenerator<Piece>;
  ahead: Promise<IteratorResult<Piece>>[];
  stopped: AbortController;
}

const running = new Map<string, Job>();

export function start({ id, order }: { id: string; order: Order }) {
  const stopped = new AbortController();
  running.set(id, { pieces: piecesOf(order, stopped.signal), ahead: [], stopped });
}

/** Gives undefined when the file is whole. */
export async function next(id: string): Promise<Piece | undefined> {
  const job = running.get(id);
  if (!job) throw new Error('The export has been stopped');
  while (job.ahead.length <= PIECES_AHEAD) {
    const piece = job.pieces.next();
    // A failure is thrown when its piece is wanted.
    piece.catch(() => {});
    job.ahead.push(piece);
  }
  return (await job.ahead.shift())?.value;
}

export async function stop(id: string) {
  const job = running.get(id);
  running.delete(id);
  job?.stopped.abort();
  await job?.pieces.return(undefined);
}
