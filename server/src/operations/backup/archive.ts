// The container: a tar file, written and read in one pass. Its last entry is a SHA-256 over all the others.
import { createHash, type Hash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tar from 'tar-stream';
import { OperatorError } from '../../operator-error.ts';

const SEAL = 'sha256';

export interface Entry {
  name: string;
  bytes: Buffer;
}

export type AddEntry = (name: string, bytes: Buffer) => Promise<void>;

const include = (hash: Hash, { name, bytes }: Entry) => hash.update(`${name}\0${bytes.length}\0`).update(bytes);

export async function writeArchive<Result>(path: string, fill: (add: AddEntry) => Promise<Result>): Promise<Result> {
  const pack = tar.pack();
  const hash = createHash('sha256');
  const written = pipeline(pack, createWriteStream(path, { flags: 'wx', mode: 0o600, flush: true }));
  const writeFault = written.then(
    () => undefined,
    (error: Error) => error,
  );
  const append = (name: string, bytes: Buffer) =>
    new Promise<void>((resolve, reject) =>
      pack.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve())).on('error', reject),
    );

  try {
    const result = await fill((name, bytes) => {
      include(hash, { name, bytes });
      return append(name, bytes);
    });
    await append(SEAL, Buffer.from(hash.digest('hex')));
    pack.finalize();
    await written;
    return result;
  } catch (error) {
    // When the disk fails, `fill` only learns that the stream has ended.
    if (!pack.destroying) pack.destroy(error as Error);
    throw (await writeFault) ?? error;
  }
}

/** Only a reader who comes to the end knows that the entries were whole. */
export async function* readArchive(path: string): AsyncGenerator<Entry> {
  const damaged = () =>
    new OperatorError(`${path} is not a whole Feltbog backup: it is damaged, cut short or something else.`);
  const extract = tar.extract();
  const file = createReadStream(path).on('error', (error) => extract.destroy(error));
  file.pipe(extract as unknown as NodeJS.WritableStream);

  const hash = createHash('sha256');
  try {
    for await (const source of extract) {
      const entry = { name: source.header.name, bytes: await buffer(source) };
      if (entry.name === SEAL) {
        if (entry.bytes.toString() === hash.digest('hex')) return;
        break;
      }
      include(hash, entry);
      yield entry;
    }
  } catch (error) {
    throw 'syscall' in (error as Error) ? error : damaged();
  } finally {
    file.destroy();
  }
  throw damaged();
}
