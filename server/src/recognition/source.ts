import type { Source } from '../fetching/source.ts';

export const modelSource: Source = { name: 'model', fetch: () => Promise.reject(new Error('Not built yet')) };
