import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ZipFile } from 'yazl';
import type { Chunks } from './writer.ts';

export interface ZipEntry {
  name: string;
  content: Chunks;
}

/** Streams a zip file whose entries are all dated at noon on `date`. An entry is asked for when the last has ended. */
export async function* zipOf(entries: AsyncIterable<ZipEntry> | ZipEntry[], date: string): AsyncGenerator<Buffer> {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  const options = { mtime: new Date(`${date}T12:00`), forceDosTimestamp: true, compressionLevel: 3 };
  let source: Readable | undefined;

  async function addEntries() {
    for await (const { name, content } of entries) {
      if (output.destroyed) return;
      source = Readable.from(content, { objectMode: false });
      zip.addReadStream(source, name, options);
      await finished(source);
    }
    zip.end();
  }

  const fail = (error: Error) => output.destroy(error);
  zip.on('error', fail);
  addEntries().catch(fail);
  try {
    yield* output;
  } finally {
    source?.destroy();
  }
}
