import type { Source } from '../fetching/source.ts';
import { createEncoder } from './encoder.ts';
import { storedPhotos } from './labelled-photos.ts';
import { installModel, isModelInstalled, MODEL_NAME } from './model-files.ts';
import { replaceReferences } from './references.ts';
import { MODEL_SPECIES } from './vectors.ts';

export const learnFromStoredPhotos: Source['fetch'] = async (context, progress) => {
  if (!isModelInstalled(context.settings)) return '';
  using encoder = createEncoder(context.settings);
  return await replaceReferences(context.db, encoder, 'store', await storedPhotos(context), progress);
};

export const modelSource: Source = {
  name: 'model',
  async fetch(context, progress) {
    await installModel(context.settings, progress);
    return `${MODEL_NAME} recognises ${MODEL_SPECIES.length} butterflies. ${await learnFromStoredPhotos(context, progress)}`;
  },
};
