import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as v from 'valibot';
import type { Db } from '../database/database.ts';
import { download } from '../fetching/download.ts';
import { request, ServiceError } from '../fetching/request.ts';
import type { Source } from '../fetching/source.ts';
import { readValue, writeValue } from '../installation/values.ts';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';
import { importSpeciesList } from './import.ts';
import { MAX_LIST_BYTES, readSpeciesList } from './list-file.ts';

const REGISTRY_ENTRY = 'https://api.gbif.org/v1/dataset/4b3e4a71-704a-485c-917c-20a89944ea37';
const LAST_SIZE = 'nationalChecklistSize';

const Dataset = v.object({ endpoints: v.array(v.object({ type: v.string(), url: v.optional(v.string(), '') })) });

async function archiveAddress(settings: Settings): Promise<string> {
  if (settings.env.FELTBOG_CHECKLIST_URL) return settings.env.FELTBOG_CHECKLIST_URL;
  const entry = settings.env.FELTBOG_CHECKLIST_REGISTRY_URL || REGISTRY_ENTRY;
  const response = await request(settings, entry, { headers: { accept: 'application/json' } });
  const dataset = v.safeParse(Dataset, await response.json().catch(() => undefined));
  if (!dataset.success) throw new ServiceError(entry, 'did not answer with a whole registry entry.');
  const archive = dataset.output.endpoints.find(({ type, url }) => type === 'DWC_ARCHIVE' && /^https?:/.test(url));
  if (!archive) throw new ServiceError(entry, 'names no Darwin Core archive.');
  return archive.url;
}

/** A publisher's export can stop halfway and still be a whole zip file. */
async function refuseShrunken(db: Db, size: number) {
  const before = Number((await readValue(db, LAST_SIZE)) ?? 0);
  if (size >= before / 2) return;
  throw new OperatorError(
    `The checklist has ${size} species, against ${before} last time, so it was not used. If that is right, download it and use "import species".`,
  );
}

export const checklistSource: Source = {
  name: 'species',
  async fetch(context, progress) {
    const { settings, db } = context;
    const path = join(settings.dataDir, 'downloads', 'checklist.zip');
    await download(settings, { url: await archiveAddress(settings), path, maxBytes: MAX_LIST_BYTES, progress });
    const list = await readSpeciesList(path, progress).finally(() => rm(path));
    await refuseShrunken(db, list.species.length);
    const summary = await importSpeciesList(context, { ...list, isNational: true }, progress);
    await writeValue(db, LAST_SIZE, String(list.species.length));
    return summary;
  },
};
