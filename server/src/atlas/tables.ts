export type AtlasTables = Record<never, never>;
