export type AreasTables = Record<never, never>;
