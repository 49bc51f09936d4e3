import type { PhotoLicense, Role } from '@feltbog/core/accounts/user';
import type { Instant } from '../database/columns.ts';

export interface UserRow {
  id: string;
  authSubject: string;
  email: string;
  passwordHash: string;
  displayName: string;
  photoLicense: PhotoLicense;
  suspendedAt: Instant | null;
  createdAt: Instant;
}

export interface AccountsTables {
  users: UserRow;
  userRoles: { userId: string; role: Role };
  signIns: { id: string; userId: string; userAgent: string | null; createdAt: Instant; renewedAt: Instant };
}
