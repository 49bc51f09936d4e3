import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { copyFile, rename, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { download } from '../fetching/download.ts';
import type { Progress } from '../importing/progress.ts';
import { OperatorError } from '../operator-error.ts';
import type { Settings } from '../settings.ts';
import manifest from './model/model.json' with { type: 'json' };

const { repository, revision, weights } = manifest;

export const MODEL_NAME = repository.split('/')[1] as string;

type Location = Pick<Settings, 'env' | 'dataDir'>;

const inFolder = ({ env, dataDir }: Location, name: string) =>
  join(resolve(env.FELTBOG_MODELS || join(dataDir, 'models')), MODEL_NAME, name);

/** It is put in place last, beside the weights that it refers to. */
export const graphPath = (settings: Location) => inFolder(settings, 'image-encoder.onnx');

const weightsPath = (settings: Location) => inFolder(settings, 'image-encoder.weights');

export const isModelInstalled = (settings: Location) =>
  existsSync(graphPath(settings)) && existsSync(weightsPath(settings));

/** The image encoder is the last third of the publisher's file, and all that is needed of it. */
async function obtainWeights(settings: Settings, path: string, progress: Progress) {
  const publishersFile = inFolder(settings, weights.file);
  if (existsSync(publishersFile))
    return pipeline(createReadStream(publishersFile, { start: weights.firstByte }), createWriteStream(path));
  const url = `${settings.env.FELTBOG_MODEL_HUB || 'https://huggingface.co'}/${repository}/resolve/${revision}/${weights.file}`;
  await download(settings, { url, path, firstByte: weights.firstByte, maxBytes: weights.bytes, progress });
}

export async function installModel(settings: Settings, progress: Progress) {
  if (isModelInstalled(settings)) return;
  const unchecked = inFolder(settings, 'weights');
  await obtainWeights(settings, unchecked, progress);

  progress('Checking the weights');
  const hash = createHash('sha256');
  await pipeline(createReadStream(unchecked), hash);
  if (hash.digest('hex') !== weights.sha256) {
    await rm(unchecked);
    throw new OperatorError(
      `The weights are not those of ${repository} at revision ${revision}: the checksum differs.`,
    );
  }
  await rename(unchecked, weightsPath(settings));
  await copyFile(new URL('./model/image-encoder.onnx', import.meta.url), graphPath(settings));
}
