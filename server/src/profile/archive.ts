import { type PassThrough, Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Context } from '../context.ts';
import type { Member } from '../http/endpoint.ts';
import { fileKey } from '../photos/files.ts';
import { personalRecords } from './personal-records.ts';

async function* jsonArray(items: AsyncIterable<unknown> | Iterable<unknown>) {
  let separator = '';
  yield '[';
  for await (const item of items) {
    yield `${separator}\n${JSON.stringify(item)}`;
    separator = ',';
  }
  yield '\n]\n';
}

async function fill(zip: ZipFile, context: Context, member: Member) {
  /** Waits until the reader has come to this file, so only one is held in memory. */
  const add = (name: string, content: AsyncIterable<string> | Buffer) =>
    new Promise((resolve, reject) =>
      zip.addReadStreamLazy(name, { compress: name.endsWith('.json') }, (provide) =>
        provide(null, Readable.from(content).on('error', reject).on('end', resolve)),
      ),
    );

  const { account, lists, photos } = await personalRecords(context, member);
  await add('account.json', Buffer.from(JSON.stringify(account, null, 2)));
  for (const [name, items] of Object.entries(lists)) await add(`${name}.json`, jsonArray(items));
  for (const { id, storageHandle } of photos) {
    const jpeg = await context.photoStore.get(fileKey(storageHandle, 'full'));
    if (jpeg) await add(`photos/${id}.jpg`, jpeg);
  }
  zip.end();
}

/** A zip of everything that a member has put in. A failure breaks the stream, so no partial file looks whole. */
export function personalArchive(context: Context, member: Member): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as PassThrough;
  const fail = (error: Error) => output.destroy(error);
  fill(zip.on('error', fail), context, member).catch(fail);
  return output;
}
