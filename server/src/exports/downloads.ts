import { Readable } from 'node:stream';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import { exportFileName, MEDIA_TYPES } from '@feltbog/core/exports/formats';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context.ts';
import { createDownloadTurns } from './download-turns.ts';
import { type ExportJob, exportFinds, STALL_LIMIT_MS } from './export-finds.ts';
import type { Piece } from './export-worker.ts';

const BUFFERED_BYTES = 1_000_000;

async function* unlessStalled(pieces: AsyncIterable<Piece> | Piece[], onStall: () => void) {
  for await (const { bytes } of pieces) {
    const timer = setTimeout(onStall, STALL_LIMIT_MS);
    try {
      yield bytes;
    } finally {
      clearTimeout(timer);
    }
  }
}

/** Sends exports over HTTP, a limited number at a time, each for only as long as its receiver is reading. */
export function createDownloads(context: Context) {
  const awaitTurn = createDownloadTurns();
  return async (reply: FastifyReply, job: ExportJob): Promise<Readable> => {
    // Fastify answers HEAD by reading the whole body and throwing it away.
    const pieces = reply.request.method === 'HEAD' ? [] : await exportFinds(context, job, await awaitTurn(reply));
    const fileName = exportFileName(job.format, danishDate(Date.now()), job.selection.exact);
    reply.type(MEDIA_TYPES[job.format]).header('content-disposition', `attachment; filename="${fileName}"`);
    return Readable.from(
      unlessStalled(pieces, () => reply.raw.destroy()),
      { objectMode: false, highWaterMark: BUFFERED_BYTES },
    );
  };
}
