import type { CatalogSpecies } from './catalog.ts';

/** The ids that a species' finds, article and photo may be stored under, its own first. */
export const storedIds = ({ id, formerIds }: CatalogSpecies) => [Number(id), ...formerIds];
