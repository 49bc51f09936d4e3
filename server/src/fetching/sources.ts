import { areasSource } from '../areas/source.ts';
import { learnFromStoredPhotos, modelSource } from '../recognition/source.ts';
import { checklistSource } from '../species/source.ts';
import { speciesInfoSource } from '../species-pages/source.ts';
import type { Source } from './source.ts';

/** The photos that it brings also sharpen recognition. */
const speciesInfoAndLearning: Source = {
  ...speciesInfoSource,
  follows: checklistSource,
  fetch: async (...args) => `${await speciesInfoSource.fetch(...args)} ${await learnFromStoredPhotos(...args)}`.trim(),
};

/** In the order of fetching: descriptions need the checklist, and take the longest. */
export const sources = [checklistSource, areasSource, modelSource, speciesInfoAndLearning];
