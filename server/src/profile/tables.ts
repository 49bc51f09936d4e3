import type { Instant } from '../database/columns.ts';

export interface ProfileTables {
  passwordResets: { tokenHash: string; userId: string; expiresAt: Instant };
}
