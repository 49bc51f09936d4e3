import type { AreaKind } from '@feltbog/core/areas/area';
import type { Bounds } from '@feltbog/core/nearby/spots';
import type { Instant } from '../database/columns.ts';

export interface AreaSourceRow {
  /** One for each import. */
  generation: number;
  name: string;
  /** Shown to users, as the source's licence asks. */
  credit: string | null;
  /** Null while it is being written. */
  publishedAt: Instant | null;
}

/** One feature of a source. An area is all the parts with its id, from whichever sources. */
export interface AreaPartRow extends Bounds {
  generation: number;
  position: number;
  areaId: string;
  kind: AreaKind;
  name: string;
  /** As `packShape` writes it. */
  shape: string;
}

export interface AreasTables {
  areaSources: AreaSourceRow;
  areaParts: AreaPartRow;
}
