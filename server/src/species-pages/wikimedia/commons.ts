import { createHash } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { convert } from 'html-to-text';
import * as v from 'valibot';
import { download } from '../../fetching/download.ts';
import { ServiceError } from '../../fetching/request.ts';
import { noProgress } from '../../importing/progress.ts';
import { tidyName } from '../../species/names.ts';
import { queryPages } from './pages.ts';
import { StorableText, WebLink, type Wikimedia } from './service.ts';

export interface CommonsFile {
  fileName: string;
  author: string | null;
  license: string;
  link: string;
  imageUrl: string;
}

/** One of the few widths that Commons serves. */
const WIDTH = 960;
const MAX_IMAGE_BYTES = 20 * 1024 ** 2;
const MAX_AUTHOR_LENGTH = 300;

const Field = v.optional(
  v.pipe(
    v.object({ value: v.unknown() }),
    v.transform(({ value }) => String(value)),
    StorableText,
  ),
);
const ImageInfo = v.object({
  thumburl: v.optional(WebLink),
  descriptionurl: WebLink,
  extmetadata: v.object({
    LicenseShortName: Field,
    Artist: Field,
    Attribution: Field,
    AttributionRequired: Field,
    NonFree: Field,
  }),
});
const Page = v.object({
  title: v.string(),
  missing: v.optional(v.boolean()),
  imageinfo: v.fallback(v.array(ImageInfo), []),
});

function plainText(html: string) {
  const selectors = [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: '[style*="display: none"]', format: 'skip' },
  ];
  return tidyName(convert(html, { wordwrap: false, selectors }));
}

function fileOf(fileName: string, { missing, imageinfo: [info] }: v.InferOutput<typeof Page>) {
  if (missing) return 'withdrawn';
  if (!info) return undefined;
  const { LicenseShortName: license, Artist, Attribution, AttributionRequired, NonFree } = info.extmetadata;
  if (NonFree === 'true') return 'withdrawn';
  const author = plainText(Attribution || Artist || '').slice(0, MAX_AUTHOR_LENGTH) || null;
  const canCredit = author !== null || AttributionRequired === 'false';
  if (!license || !canCredit || !info.thumburl) return undefined;
  return { fileName, author, license, link: info.descriptionurl, imageUrl: info.thumburl };
}

/** Each file that may be shown and can be credited, and those that Commons has deleted or found not to be free. */
export async function describeFiles(wikimedia: Wikimedia, fileNames: string[]) {
  const parameters = { prop: 'imageinfo', iiprop: 'url|extmetadata', iiurlwidth: String(WIDTH) };
  const titles = fileNames.map((name) => `File:${name}`);
  const pages = await queryPages(wikimedia, wikimedia.commonsUrl, titles, parameters, Page);
  return new Map<string | undefined, CommonsFile | 'withdrawn' | undefined>(
    fileNames.map((name) => {
      const page = pages.get(`File:${name}`);
      return [name, page && fileOf(name, page)];
    }),
  );
}

export async function downloadImage({ settings, commonsUrl, waitForTurn }: Wikimedia, url: string): Promise<Buffer> {
  const { origin, hostname } = new URL(url);
  if (origin !== new URL(commonsUrl).origin && !hostname.endsWith('.wikimedia.org'))
    throw new ServiceError(url, 'is not an address of Commons.');
  await waitForTurn();
  const path = join(settings.dataDir, 'downloads', createHash('sha256').update(url).digest('hex'));
  await download(settings, { url, path, maxBytes: MAX_IMAGE_BYTES, progress: noProgress });
  return readFile(path).finally(() => rm(path));
}
