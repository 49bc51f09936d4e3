import { Readable } from 'node:stream';
import { crc32 } from 'node:zlib';
import { type Entry, openPromise } from 'yauzl';
import { OperatorError } from '../operator-error.ts';

const MAX_ENTRIES = 10_000;
const MAX_EXPANSION = 200;
const ALWAYS_ALLOWED_BYTES = 50 * 1024 ** 2;

export interface ZipEntry {
  /** With its folders, as in the archive. */
  name: string;
  size: number;
  /** Fails if the entry turns out to be larger than it says. */
  open(): Promise<Readable>;
}

export interface Zip extends Disposable {
  /** Without folders, and without the files that macOS adds. */
  entries: ZipEntry[];
}

export const expansionLimit = (packedBytes: number, maxBytes: number) =>
  Math.min(maxBytes, Math.max(ALWAYS_ALLOWED_BYTES, packedBytes * MAX_EXPANSION));

/** yauzl leaves the checksum to its caller. */
async function* checked(chunks: Readable, entry: Entry) {
  let checksum = 0;
  for await (const chunk of chunks) {
    checksum = crc32(chunk, checksum);
    yield chunk;
  }
  if (checksum !== entry.crc32) throw new OperatorError(`${entry.fileName} in the zip file is damaged.`);
}

/** Refuses, before unpacking anything, an archive that would grow past `maxBytes` or to 200 times its size. */
export async function openZip(path: string, maxBytes: number): Promise<Zip> {
  const unreadable = (error: Error): never => {
    throw error instanceof OperatorError || 'code' in error
      ? error
      : new OperatorError(`${path} is not a whole zip file: ${error.message}`);
  };
  const zip = await openPromise(path, { autoClose: false }).catch(unreadable);
  try {
    if (zip.entryCount > MAX_ENTRIES) throw new OperatorError(`${path} holds more than ${MAX_ENTRIES} files.`);
    const files = (await Array.fromAsync(zip.eachEntry())).filter(
      ({ fileName }) => !/\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/.test(fileName),
    );
    const limit = expansionLimit(zip.fileSize, maxBytes);
    if (files.reduce((sum, file) => sum + file.uncompressedSize, 0) > limit) {
      throw new OperatorError(
        `${path} would unpack to more than ${Math.round(limit / 1024 ** 2)} MB, the limit for this archive.`,
      );
    }
    return {
      entries: files.map((file) => ({
        name: file.fileName,
        size: file.uncompressedSize,
        open: async () => Readable.from(checked(await zip.openReadStreamPromise(file), file), { objectMode: false }),
      })),
      [Symbol.dispose]: () => zip.close(),
    };
  } catch (error) {
    zip.close();
    return unreadable(error as Error);
  }
}
