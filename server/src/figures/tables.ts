import type { Counted } from './figure.ts';

export interface FiguresTables {
  /** The value is JSON. Any row may be deleted, and is then counted anew. */
  storedFigures: { name: string } & Counted<string>;
}
