export type SpeciesPagesTables = Record<never, never>;
