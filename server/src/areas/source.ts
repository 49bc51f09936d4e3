import type { Source } from '../fetching/source.ts';

export const areasSource: Source = { name: 'areas', fetch: () => Promise.reject(new Error('Not built yet')) };
