export type RecognitionTables = Record<never, never>;
