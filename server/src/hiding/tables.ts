import type { Generated } from 'kysely';
import type { Flag, Instant } from '../database/columns.ts';

export interface HidingTables {
  /** By name and not by id, so that the list can name a species before it is imported, and follow its splits. */
  sensitiveSpecies: { scientificName: string; addedAt: Instant; seeded: Generated<Flag> };
}
