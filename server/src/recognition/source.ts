import type { Source } from '../fetching/source.ts';
import { createEncoder } from './encoder.ts';
import { storedPhotos } from './labelled-photos.ts';
import { installModel, MODEL_NAME } from './model-files.ts';
import { replaceReferences } from './references.ts';
import { MODEL_SPECIES } from './vectors.ts';

export const modelSource: Source = {
  name: 'model',
  async fetch(context, progress) {
    await installModel(context.settings, progress);
    using encoder = createEncoder(context.settings);
    const learnt = await replaceReferences(context.db, encoder, 'store', await storedPhotos(context), progress);
    return `${MODEL_NAME} recognises ${MODEL_SPECIES.length} butterflies. ${learnt}`;
  },
};
