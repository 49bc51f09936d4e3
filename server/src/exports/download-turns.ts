import { finished } from 'node:stream';
import type { FastifyReply } from 'fastify';
import { clientAddress } from '../http/request-limit.ts';
import { LimitReached } from '../operations/allowances.ts';

const MAX_DOWNLOADS = 12;
export const MAX_DOWNLOADS_PER_ADDRESS = 4;
const MAX_WAITING = 240;
/** Two school classes, behind one address. */
export const MAX_WAITING_PER_ADDRESS = 60;
const RETRY_AFTER_MS = 30_000;

interface Download {
  address: string;
  start(): void;
}

const countFrom = (address: string, downloads: Set<Download>) =>
  [...downloads].filter((download) => download.address === address).length;

/** Lets a few downloads run at a time. The rest wait their turn, since a browser shows a refusal as a failed file. */
export function createDownloadTurns() {
  const running = new Set<Download>();
  const waiting = new Set<Download>();

  function startThoseWithRoom() {
    for (const download of waiting) {
      if (running.size >= MAX_DOWNLOADS) return;
      if (countFrom(download.address, running) >= MAX_DOWNLOADS_PER_ADDRESS) continue;
      waiting.delete(download);
      running.add(download);
      download.start();
    }
  }

  /** Resolves when the download may start, with a signal that aborts when its reply has ended. */
  return (reply: FastifyReply) =>
    new Promise<AbortSignal>((resolve, reject) => {
      const refuse = () => reject(new LimitReached('rate_limited', RETRY_AFTER_MS));
      const address = clientAddress(reply.request);
      if (waiting.size >= MAX_WAITING || countFrom(address, waiting) >= MAX_WAITING_PER_ADDRESS) return refuse();

      const ended = new AbortController();
      const download = { address, start: () => resolve(ended.signal) };
      finished(reply.raw, () => {
        if (waiting.delete(download)) refuse();
        running.delete(download);
        ended.abort();
        startThoseWithRoom();
      });
      waiting.add(download);
      startThoseWithRoom();
    });
}
