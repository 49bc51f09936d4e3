import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { fromRoot } from '../../scripts/run.ts';

const folder = resolve(process.env.FELTBOG_REFERENCE_DATA ?? fromRoot('../shared/data'));

/** Other people's real files, which are kept outside the repository. Tests on them are skipped without it. */
export const hasReferenceData = existsSync(folder);

export const referenceFile = (path: string) => resolve(folder, path);

if (!hasReferenceData) console.warn(`Tests on real Danish data are skipped: ${folder} is missing.`);
