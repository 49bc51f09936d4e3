import type { Source } from '../fetching/source.ts';

export const speciesInfoSource: Source = {
  name: 'species-info',
  fetch: () => Promise.reject(new Error('Not built yet')),
};
