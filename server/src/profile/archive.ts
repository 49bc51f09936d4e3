import { Readable } from 'node:stream';
import { danishDate } from '@feltbog/core/calendar/danish-time';
import type { Context } from '../context.ts';
import { type ZipEntry, zipOf } from '../exports/formats/zip.ts';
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

async function* entriesOf(context: Context, member: Member): AsyncIterable<ZipEntry> {
  const { account, lists, photos } = await personalRecords(context, member);
  yield { name: 'account.json', content: [JSON.stringify(account, null, 2)] };
  for (const [name, items] of Object.entries(lists)) yield { name: `${name}.json`, content: jsonArray(items) };
  const missing = [];
  for (const { id, storageHandle } of photos) {
    const jpeg = await context.photoStore.get(fileKey(storageHandle, 'full'));
    if (jpeg) yield { name: `photos/${id}.jpg`, content: [jpeg] };
    else missing.push(`photos/${id}.jpg`);
  }
  if (missing.length > 0) yield { name: 'missing-photos.json', content: jsonArray(missing) };
}

/** A zip of everything that a member has put in, read as it is sent. */
export const personalArchive = (context: Context, member: Member) =>
  Readable.from(zipOf(entriesOf(context, member), danishDate(Date.now())), { objectMode: false });
