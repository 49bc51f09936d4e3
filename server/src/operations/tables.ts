import type { Instant } from '../database/columns.ts';

export interface OperationsTables {
  /** The id is a hash of the limit's name and whom it counts. */
  allowances: { id: string; used: number; renewsAt: Instant };
}
