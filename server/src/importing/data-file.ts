import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../operator-error.ts';
import { type Metadata, readArchive } from './darwin-core-archive.ts';
import { delimitedPart } from './delimited.ts';
import type { Part } from './table.ts';
import type { ByteSource } from './text.ts';
import { readWorkbook, WORKBOOK } from './xlsx.ts';
import { expansionLimit, openZip } from './zip.ts';

const SIGNATURES = { zip: '504b0304', gzip: '1f8b', oldExcel: 'd0cf11e0' };

export interface DataFile extends Metadata, Disposable {
  /** The file itself, or what it holds. */
  files: ByteSource[];
  parts: Part[];
  /** How far the file that was read last has come, for showing progress. */
  position: { done: number; total: number };
}

export interface StoredFile {
  name: string;
  size: number;
  open(): Promise<Readable>;
}

const describeSize = (bytes: number) =>
  bytes >= 1024 ** 3 ? `${Math.round(bytes / 1024 ** 3)} GB` : `${Math.round(bytes / 1024 ** 2)} MB`;

export const onDisk = async (path: string): Promise<StoredFile> => ({
  name: basename(path),
  size: (await stat(path)).size,
  open: async () => createReadStream(path),
});

async function filesInFolder(path: string) {
  const entries = await readdir(path, { withFileTypes: true });
  return Promise.all(entries.filter((entry) => entry.isFile()).map(({ name }) => onDisk(join(path, name))));
}

export function byteSource(file: StoredFile, isGzipped: boolean, maxBytes: number, position: DataFile['position']) {
  const limit = isGzipped ? expansionLimit(file.size, maxBytes) : maxBytes;
  if (file.size > limit) throw new OperatorError(`${file.name} is larger than the limit of ${describeSize(limit)}.`);
  return {
    name: file.name,
    async *read() {
      const stored = await file.open();
      const gunzip = isGzipped ? pipeline(stored, createGunzip({ chunkSize: 64 * 1024 }), () => {}) : undefined;
      let bytes = 0;
      try {
        for await (const chunk of gunzip ?? stored) {
          bytes += chunk.length;
          if (bytes > limit)
            throw new OperatorError(
              `${file.name} unpacks to more than ${describeSize(limit)}, the limit for this file.`,
            );
          Object.assign(position, { done: gunzip?.bytesWritten ?? bytes, total: file.size });
          yield chunk as Buffer;
        }
      } catch (error) {
        if (error instanceof OperatorError || 'syscall' in (error as Error)) throw error;
        throw new OperatorError(`${file.name} is damaged or cut off: ${(error as Error).message}.`);
      }
    },
  };
}

async function readContents(files: ByteSource[]) {
  if (files.some(({ name }) => name === WORKBOOK)) return { parts: await readWorkbook(files) };
  const meta = files.find(({ name }) => /(^|\/)meta\.xml$/i.test(name));
  if (meta) return readArchive(meta, files);
  return { parts: files.filter(({ name }) => /\.(csv|tsv|tab|txt)(\.gz)?$/i.test(name)).map(delimitedPart) };
}

/** Opens a table (also gzipped), a workbook, or a zip or folder that holds a Darwin Core archive or tables. */
export async function openDataFile(path: string, maxBytes: number): Promise<DataFile> {
  const position = { done: 0, total: 0 };
  const isFolder = (await stat(path)).isDirectory();
  const signature = isFolder ? '' : (await buffer(createReadStream(path, { end: 3 }))).toString('hex');
  if (signature === SIGNATURES.oldExcel)
    throw new OperatorError(`${path} is an old or password-protected Excel file. Save it as .xlsx or CSV.`);
  if (!isFolder && signature !== SIGNATURES.zip) {
    const file = byteSource(await onDisk(path), signature.startsWith(SIGNATURES.gzip), maxBytes, position);
    return { files: [file], parts: [delimitedPart(file)], position, [Symbol.dispose]() {} };
  }

  const zip = isFolder ? undefined : await openZip(path, maxBytes);
  const close = () => zip?.[Symbol.dispose]();
  try {
    const stored = zip?.entries ?? (await filesInFolder(path));
    const files = stored.map((file) => byteSource(file, /\.gz$/i.test(file.name), maxBytes, position));
    return { files, position, ...(await readContents(files)), [Symbol.dispose]: close };
  } catch (error) {
    close();
    throw error;
  }
}
