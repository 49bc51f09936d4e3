export type ImportedFindsTables = Record<never, never>;
