import { areasSource } from '../areas/source.ts';
import { modelSource } from '../recognition/source.ts';
import { checklistSource } from '../species/source.ts';
import { speciesInfoSource } from '../species-pages/source.ts';

/** In the order of fetching: descriptions need the checklist, and take the longest. */
export const sources = [checklistSource, areasSource, modelSource, speciesInfoSource];
