export type IdentificationTables = Record<never, never>;
