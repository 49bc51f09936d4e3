import type { Source } from '../fetching/source.ts';

export const checklistSource: Source = { name: 'species', fetch: () => Promise.reject(new Error('Not built yet')) };
