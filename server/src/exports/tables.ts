export type ExportsTables = Record<never, never>;
