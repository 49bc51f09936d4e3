import { homedir } from 'node:os';
import { join } from 'node:path';
import { consoleProgress } from '../server/src/importing/progress.ts';
import { installModel, isModelInstalled } from '../server/src/recognition/model-files.ts';
import { readSettings } from '../server/src/settings.ts';

/** Tests and benchmarks share one copy of the recognition model, kept between runs. */
export const modelEnv = { FELTBOG_MODELS: process.env.FELTBOG_MODELS || join(homedir(), '.cache/feltbog/models') };

const env = { ...process.env, ...modelEnv };

export const hasModel = () => isModelInstalled({ env, dataDir: '' });

export const fetchModelIfMissing = () =>
  installModel(readSettings({}, env), consoleProgress()).catch((error) =>
    console.warn(`Skipping all that needs the recognition model: ${error.message}`),
  );
