export type PlausibilityTables = Record<never, never>;
